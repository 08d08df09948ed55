import { BILLING_RETURN_URL } from '../../contract/billing';
import { ApiError } from '../../src/services/apiError';
import { newLogin, sendForm } from './support/customer';
import { createPhone } from './support/phone';
import { expectFailure, setUpWorld } from './support/world';

const world = setUpWorld();
let phone;

beforeEach(() => {
  phone = createPhone(world.addInstall());
});

/** Starts a purchase, and returns once its page is open. */
async function startPurchase(billing, stopWaiting = undefined) {
  const opening = phone.nextPage();
  const purchase = billing.purchase('yearly', stopWaiting);
  return { purchase, url: await opening };
}

async function payThenGetKilled(card = 'succeeds') {
  const { url } = await startPurchase(phone.launch());
  await sendForm(url, { ...newLogin(), card });
  phone.events.removeAllListeners();
}

/** Runs between the server's next answer about a page and the phone hearing it. */
function afterNextCheck(meanwhile) {
  const { settleBillingPage } = phone.api;
  jest
    .spyOn(phone.api, 'settleBillingPage')
    .mockImplementationOnce(async id => {
      const result = await settleBillingPage(id);
      await meanwhile();
      return result;
    });
}

describe('coming back', () => {
  test.each([
    ['the return link', () => phone.events.emit('link', BILLING_RETURN_URL)],
    ['switching apps', () => phone.comeBack()],
    ['saying so', waiting => waiting.abort()],
  ])(
    'by %s ends the wait and leaves nothing behind',
    async (_how, comeBack) => {
      const waiting = new AbortController();
      const { purchase, url } = await startPurchase(
        phone.launch(),
        waiting.signal,
      );
      await sendForm(url, newLogin());
      comeBack(waiting);
      expect((await purchase).status).toBe('trial');
      expect(phone.pending).toBeNull();
      expect(phone.events.eventNames()).toEqual([]);
    },
  );

  test('by a forged return link grants nothing', async () => {
    const { purchase } = await startPurchase(phone.launch());
    phone.events.emit('link', `${BILLING_RETURN_URL}?state=completed`);
    await expectFailure(purchase, 'backed_out');
    expect(await phone.ask()).toBe('plan_required');
  });

  test('too early leaves the page for her to finish', async () => {
    const billing = phone.launch();
    phone.inBrowser = phone.comeBack;
    await expectFailure(billing.purchase('yearly'), 'backed_out');
    expect((await billing.recover()).status).toBe('none');
    await sendForm(phone.opened[0], newLogin());
    expect((await billing.recover()).status).toBe('trial');
  });

  test('from only looking at the portal is no failure', async () => {
    await phone.setPlanState('active');
    phone.inBrowser = phone.comeBack;
    expect((await phone.launch().manage()).status).toBe('active');
  });

  test('before the network has woken still finds the payment', async () => {
    jest
      .spyOn(phone.api, 'settleBillingPage')
      .mockRejectedValueOnce(new ApiError('unreachable'));
    phone.willSend(newLogin());
    const billing = phone.launch({ briefMs: 30_000 });
    expect((await billing.purchase('yearly')).status).toBe('trial');
  });
});

describe('a payment is never lost', () => {
  test('paid, then killed: the next launch is unlocked', async () => {
    await payThenGetKilled();
    const billing = phone.launch();
    expect((await billing.recover()).status).toBe('trial');
    expect(await phone.ask()).toBe('answered');
    expect(await billing.recover()).toBeNull();
  });

  test('a launch during an outage keeps the page for the next', async () => {
    await payThenGetKilled();
    world.standIn.setOutage(true);
    await expectFailure(phone.launch().recover(), 'unavailable');
    world.standIn.setOutage(false);
    expect((await phone.launch().recover()).status).toBe('trial');
  });

  test('a late confirmation is waited for', async () => {
    phone.willSend({ ...newLogin(), card: 'late' });
    afterNextCheck(world.standIn.confirmLatePayments);
    expect((await phone.launch().purchase('yearly')).status).toBe('trial');
  });

  test('a late confirmation is waited for at launch too', async () => {
    await payThenGetKilled('late');
    afterNextCheck(world.standIn.confirmLatePayments);
    expect((await phone.launch().recover()).status).toBe('trial');
  });

  test('a page that cannot be saved is not opened', async () => {
    jest.spyOn(phone.pendingPage, 'write').mockRejectedValue(new Error('full'));
    await expectFailure(phone.launch().purchase('yearly'), 'cannot_save');
    expect(phone.opened).toEqual([]);
  });

  test('recover leaves a waiting purchase alone', async () => {
    const billing = phone.launch();
    const { purchase, url } = await startPurchase(billing);
    await sendForm(url, newLogin());
    expect(await billing.recover()).toBeNull();
    phone.comeBack();
    expect((await purchase).status).toBe('trial');
  });

  test('a slow recover does not forget a newer page', async () => {
    await payThenGetKilled('refused');
    const billing = phone.launch();
    afterNextCheck(() => startPurchase(billing));
    await billing.recover();
    expect(phone.pending.page.url).toBe(phone.opened[1]);
  });
});

describe('no second purchase opens', () => {
  test('on a double tap, and either tap can stop the wait', async () => {
    const billing = phone.launch();
    const secondTap = new AbortController();
    const first = startPurchase(billing);
    const second = billing.purchase('monthly', secondTap.signal);
    const { purchase, url } = await first;
    await sendForm(url, newLogin());
    secondTap.abort();
    expect(await second).toEqual(await purchase);
    expect(phone.opened).toHaveLength(1);
  });

  test.each(['trial', 'active', 'past_due'])('while %s', async status => {
    await phone.setPlanState(status);
    await phone.launch().purchase('yearly');
    expect(phone.opened).toEqual([]);
  });

  test('after a payment that the app has not seen', async () => {
    await payThenGetKilled();
    expect((await phone.launch().purchase('monthly')).plan).toBe('yearly');
    expect(phone.opened).toHaveLength(1);
  });

  test('even if the saved page has become unreadable', async () => {
    await payThenGetKilled();
    jest.spyOn(phone.pendingPage, 'read').mockRejectedValue(new Error('bad'));
    expect((await phone.launch().purchase('monthly')).plan).toBe('yearly');
    expect(phone.opened).toHaveLength(1);
  });

  test('while a payment is unconfirmed', async () => {
    const billing = phone.launch({ confirmationMs: 20 });
    phone.willSend({ ...newLogin(), card: 'late' });
    await expectFailure(billing.purchase('yearly'), 'unconfirmed');
    await expectFailure(billing.purchase('yearly'), 'unconfirmed');
    expect(phone.opened).toHaveLength(1);
    world.standIn.confirmLatePayments();
    expect((await billing.recover()).status).toBe('trial');
  });
});

test('a browser that will not open can be tried again', async () => {
  const billing = phone.launch();
  jest.spyOn(phone.links, 'openInBrowser').mockRejectedValueOnce(new Error());
  await expectFailure(billing.purchase('yearly'), 'unavailable');
  expect(phone.events.eventNames()).toEqual([]);
  phone.willSend(newLogin());
  expect((await billing.purchase('yearly')).status).toBe('trial');
});

test('a saved page that the server does not know is dropped', async () => {
  await phone.setPlanState('active');
  phone.pending = { page: { id: 'long-gone' } };
  expect((await phone.launch().recover()).status).toBe('active');
  expect(phone.pending).toBeNull();
});
