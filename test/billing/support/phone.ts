import { EventEmitter } from 'node:events';
import { createHostedCheckout } from '../../../src/services/billing/hostedCheckout';
import { sendForm } from './customer';

/** A phone's storage and browser, which outlive each `launch` of the app. */
export function createPhone(install) {
  const events = new EventEmitter();
  const listenTo = name => listener => {
    events.on(name, listener);
    return () => events.off(name, listener);
  };

  const phone = {
    ...install,
    events,
    pending: null,
    opened: [],
    /** What she does once a page has opened. */
    inBrowser: async () => undefined,
    comeBack: () => events.emit('foreground'),
    willSend(fields) {
      phone.inBrowser = url => sendForm(url, fields).then(phone.comeBack);
    },
    nextPage: () =>
      new Promise(resolve => {
        phone.inBrowser = resolve;
      }),
    pendingPage: {
      read: async () => phone.pending,
      async write(page) {
        phone.pending = page;
      },
      async remove() {
        phone.pending = null;
      },
    },
    links: {
      onAppLink: listenTo('link'),
      async openInBrowser(url) {
        phone.opened.push(url);
        phone.inBrowser(url);
      },
    },
    launch: (patience = {}) =>
      createHostedCheckout(
        {
          api: install.api,
          language: 'en',
          device: { links: phone.links, onForeground: listenTo('foreground') },
          pendingPage: phone.pendingPage,
        },
        { pollMs: 5, briefMs: 20, confirmationMs: 30_000, ...patience },
      ),
  };
  return phone;
}
