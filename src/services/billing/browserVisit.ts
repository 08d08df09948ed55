import { BILLING_RETURN_URL } from '../../../contract/billing';
import type { Unsubscribe } from '../device/device';
import type { BillingContext } from './billingService';

/** Opens a page and resolves when the user is back, whatever she did there. */
export async function visitInBrowser(
  device: BillingContext['device'],
  url: string,
  stopWaiting: AbortSignal,
) {
  if (stopWaiting.aborted) {
    return;
  }
  let subscriptions: Unsubscribe[] = [];
  const isBack = new Promise<void>(resolve => {
    stopWaiting.addEventListener('abort', () => resolve());
    subscriptions = [
      device.onForeground(resolve),
      device.links.onAppLink(link => {
        if (link.startsWith(BILLING_RETURN_URL)) {
          resolve();
        }
      }),
    ];
  });
  try {
    await device.links.openInBrowser(url);
    await isBack;
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe());
  }
}
