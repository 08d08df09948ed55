import { newLogin, readPage, sendForm } from './support/customer';
import { expectFailure, setUpWorld } from './support/world';

const world = setUpWorld();
const accountOf = ({ email }) => world.standIn.findAccountByEmail(email);
let install;
let login;

beforeEach(() => {
  install = world.addInstall();
  login = newLogin();
});

describe('who may ask', () => {
  test('only trial and active, and each change counts at once', async () => {
    const outcomes = {};
    for (const status of ['none', 'trial', 'past_due', 'active', 'expired']) {
      await install.setPlanState(status);
      outcomes[status] = await install.ask();
    }
    expect(outcomes).toEqual({
      none: 'plan_required',
      trial: 'answered',
      past_due: 'plan_required',
      active: 'answered',
      expired: 'plan_required',
    });
  });

  test('an outage is "try again", never "no plan"', async () => {
    await install.setPlanState('active');
    world.standIn.setOutage(true);
    expect(await install.ask()).toBe('unavailable');
    await expectFailure(install.status(), 'unavailable');
    world.standIn.setOutage(false);
    expect(await install.ask()).toBe('answered');
  });
});

describe('nothing the phone sends grants a plan', () => {
  test("not someone else's paid page", async () => {
    const page = await world.addInstall().fillIn('checkout', login);
    await expectFailure(install.settle(page), 'not_found');
    expect(await install.status()).toBe('none');
  });

  test("not someone else's account code or reference", async () => {
    const owner = world.addInstall();
    await owner.finish('checkout', login);
    const forged = {
      accountCode: accountOf(login).code,
      reference: owner.hash,
    };
    await expectFailure(install.open('portal', forged), 'plan_required');
    const page = await install.open('checkout', forged);
    expect(await sendForm(page.url, forged)).toContain('Please enter an email');
    expect(await install.settle(page)).toMatchObject({
      state: 'open',
      entitlement: { status: 'none' },
    });
  });

  test.each([
    ['../plans', 'not_found'],
    ['a&id=b#円\ud83d', 'not_found'],
    ['', 'bad_request'],
    ['x'.repeat(256), 'bad_request'],
  ])('not a made-up page id (%#)', (id, kind) =>
    expectFailure(install.settle({ id }), kind),
  );
});

describe('nobody pays twice', () => {
  test.each(['trial', 'active', 'past_due'])('while %s', async status => {
    await install.setPlanState(status);
    await expectFailure(install.open('checkout'), 'already_subscribed');
  });

  test('of many checkouts opened together, one can be paid', async () => {
    const pages = await Promise.all(
      Array.from({ length: 4 }, () => install.open('checkout')),
    );
    await Promise.all(pages.map(({ url }) => sendForm(url, newLogin())));
    const results = await Promise.all(pages.map(install.settle));
    expect(results.map(({ state }) => state).sort()).toEqual([
      'abandoned',
      'abandoned',
      'abandoned',
      'completed',
    ]);
  });

  test('a paid checkout that was never settled is claimed instead', async () => {
    await install.fillIn('checkout', login);
    await expectFailure(install.open('checkout'), 'already_subscribed');
    expect(await install.status()).toBe('trial');
  });

  test('a processing checkout is handed back, with no form', async () => {
    const page = await install.fillIn('checkout', { ...login, card: 'late' });
    expect(await install.open('checkout')).toEqual(page);
    expect(await readPage(page.url)).not.toContain('<form');
    expect(await install.ask()).toBe('plan_required');
  });

  test('checkout on a new phone finds her plan and moves it', async () => {
    await install.finish('checkout', login);
    const newPhone = world.addInstall();
    await newPhone.finish('checkout', login);
    expect(accountOf(login).purchases).toBe(1);
    expect(await newPhone.status()).toBe('trial');
    expect(await install.status()).toBe('none');
  });
});

test('a new phone is told that the trial is used before it is charged', async () => {
  await install.finish('checkout', login);
  await install.setPlanState('expired');
  const newPhone = world.addInstall();
  const page = await newPhone.open('checkout');
  const offer = await readPage(page.url);
  expect(offer).toContain('Start free trial');

  await sendForm(page.url, login, offer);
  const afterDoubleTap = await sendForm(page.url, login, offer);
  expect(afterDoubleTap).toContain('already had the free trial');
  expect(afterDoubleTap).toContain('Pay ¥4,800');
  expect(accountOf(login).purchases).toBe(1);

  await sendForm(page.url, login, afterDoubleTap);
  expect((await newPhone.settle(page)).entitlement.status).toBe('active');
});
