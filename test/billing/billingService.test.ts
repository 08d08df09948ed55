import { NO_ENTITLEMENT } from '../../contract/billing';
import { FakeBilling } from '../../dev/billing/FakeBilling';
import { BillingError } from '../../src/services/billing/billingService';
import { newLogin } from './support/customer';
import { createPhone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

function fake() {
  const billing = new FakeBilling();
  return {
    billing,
    setPlanState: status => billing.setPlanState(status),
    refuseCard: () => billing.failNext('refused'),
    backOut: () => billing.failNext('backed_out'),
    goDown: () => billing.failNext('unavailable'),
  };
}

function hosted() {
  const phone = createPhone(world.addInstall());
  const login = newLogin();
  phone.willSend(login);
  return {
    billing: phone.launch(),
    setPlanState: phone.setPlanState,
    refuseCard: () => phone.willSend({ ...login, card: 'refused' }),
    backOut() {
      phone.inBrowser = phone.comeBack;
    },
    goDown: () => world.standIn.setOutage(true),
  };
}

const expectBillingError = (call, kind) =>
  Promise.all([
    expect(call).rejects.toBeInstanceOf(BillingError),
    expect(call).rejects.toHaveProperty('kind', kind),
  ]);

const daysLeft = ({ periodEnd }) =>
  Math.round((Date.parse(periodEnd) - Date.now()) / 86_400_000);

describe.each([
  ['FakeBilling', fake],
  ['hosted checkout', hosted],
])('%s', (_name, setUp) => {
  test('offers a yearly plan with a trial and a monthly one', async () => {
    expect(await setUp().billing.getPlans()).toEqual({
      plans: [
        { id: 'yearly', amount: 4800, currency: 'JPY', trialDays: 7 },
        { id: 'monthly', amount: 600, currency: 'JPY', trialDays: 0 },
      ],
      trialUsed: false,
      entitlement: NO_ENTITLEMENT,
    });
  });

  test.each([
    ['yearly', 'trial', 7],
    ['monthly', 'active', 30],
  ])('buying %s gives %s for %i days', async (plan, status, days) => {
    const { billing } = setUp();
    const entitlement = await billing.purchase(plan);
    expect(entitlement).toMatchObject({ status, plan });
    expect(daysLeft(entitlement)).toBe(days);
    expect((await billing.getPlans()).entitlement).toEqual(entitlement);
    expect(await billing.recover()).toBeNull();
  });

  test.each([
    ['refuseCard', 'refused'],
    ['backOut', 'backed_out'],
  ])('%s rejects as %s and grants nothing', async (mishap, kind) => {
    const scene = setUp();
    scene[mishap]();
    await expectBillingError(scene.billing.purchase('yearly'), kind);
    expect(await scene.billing.getPlans()).toMatchObject({
      trialUsed: false,
      entitlement: NO_ENTITLEMENT,
    });
  });

  test('after expiry there is no second trial', async () => {
    const { billing, setPlanState } = setUp();
    await billing.purchase('yearly');
    await setPlanState('expired');
    expect(await billing.getPlans()).toMatchObject({
      plans: [{ trialDays: 0 }, { trialDays: 0 }],
      trialUsed: true,
      entitlement: { status: 'expired' },
    });
    expect((await billing.purchase('yearly')).status).toBe('active');
  });

  test.each(['trial', 'active', 'past_due'])(
    'buying while %s keeps the plan she has',
    async status => {
      const { billing, setPlanState } = setUp();
      await setPlanState(status);
      expect(await billing.purchase('monthly')).toMatchObject({
        status,
        plan: 'yearly',
      });
    },
  );

  test('restore finds a plan, or says that there is none', async () => {
    const { billing } = setUp();
    await expectBillingError(billing.restore(), 'nothing_to_restore');
    const bought = await billing.purchase('monthly');
    expect(await billing.restore()).toEqual(bought);
  });

  test('manage mends a failed payment', async () => {
    const { billing, setPlanState } = setUp();
    await setPlanState('past_due');
    expect((await billing.manage()).status).toBe('active');
  });

  test('manage with no plan resolves with none', async () => {
    expect(await setUp().billing.manage()).toEqual(NO_ENTITLEMENT);
  });

  test.each([
    ['getPlans', billing => billing.getPlans()],
    ['purchase', billing => billing.purchase('yearly')],
    ['restore', billing => billing.restore()],
    ['manage', billing => billing.manage()],
  ])('%s is unavailable in an outage', async (_call, call) => {
    const { billing, setPlanState, goDown } = setUp();
    await setPlanState('active');
    goDown();
    await expectBillingError(call(billing), 'unavailable');
  });
});
