import { setTimeout as sleep } from 'node:timers/promises';
import { addTodaysUsage } from '../../server/src/usage/usageRepository';
import { newLogin, sendForm } from './support/customer';
import { expectFailure, setUpWorld } from './support/world';

const world = setUpWorld();
let login;
let oldPhone;
let newPhone;
let checkout;

beforeEach(async () => {
  login = newLogin();
  oldPhone = world.addInstall();
  newPhone = world.addInstall();
  checkout = await oldPhone.finish('checkout', login);
  await addTodaysUsage(world.db, oldPhone.hash, { count: 99, attempts: 99 });
});

const statuses = () => Promise.all([oldPhone.status(), newPhone.status()]);

test("the link moves with today's count", async () => {
  const page = await newPhone.finish('restore', login);
  await newPhone.settle(page);
  expect(await oldPhone.ask()).toBe('plan_required');
  expect(await newPhone.ask()).toBe('answered');
  expect(await newPhone.ask()).toBe('daily_limit');
});

test('an email in capitals, full width and spaces is the same', async () => {
  const email = ` ${login.email.toUpperCase().replace('@', '＠')}\u3000`;
  await newPhone.finish('restore', { ...login, email });
  expect(await statuses()).toEqual(['none', 'trial']);
});

test.each([
  ['a wrong password', { password: 'guess' }, 'open'],
  ['no password', { password: '' }, 'open'],
  ['an unknown email', { email: 'nobody@example.com' }, 'nothing_found'],
])('%s moves nothing', async (_what, changes, state) => {
  const result = await newPhone.finish('restore', { ...login, ...changes });
  expect(result.state).toBe(state);
  expect(await statuses()).toEqual(['trial', 'none']);
});

test('an expired plan is nothing to restore', async () => {
  await oldPhone.setPlanState('expired');
  expect((await newPhone.finish('restore', login)).state).toBe('nothing_found');
});

test('a restore page works only for the install that asked', async () => {
  const page = await newPhone.fillIn('restore', login);
  await expectFailure(world.addInstall().settle(page), 'not_found');
  expect(await statuses()).toEqual(['trial', 'none']);
});

describe('the old phone', () => {
  test('cannot replay its page, but can prove ownership anew', async () => {
    await newPhone.finish('restore', login);
    expect((await oldPhone.settle(checkout)).state).toBe('abandoned');
    expect(await statuses()).toEqual(['none', 'trial']);

    await oldPhone.finish('restore', login);
    expect(await statuses()).toEqual(['trial', 'none']);
    expect(await oldPhone.count()).toBe(99);
  });

  test('loses a signed-in page that it had left open', async () => {
    await oldPhone.setPlanState('expired');
    const leftOpen = await oldPhone.open('checkout');
    await newPhone.finish('checkout', { ...login, trialDaysShown: 0 });
    await sendForm(leftOpen.url, {});
    await oldPhone.settle(leftOpen);
    expect(await statuses()).toEqual(['none', 'active']);
  });
});

describe('a phone that has another link', () => {
  test.each(['expired', 'past_due'])(
    'gives up one that is %s',
    async status => {
      await newPhone.setPlanState(status);
      await newPhone.finish('restore', login);
      expect(await statuses()).toEqual(['none', 'trial']);
    },
  );

  test('keeps one that works', async () => {
    const page = await newPhone.fillIn('restore', login);
    await newPhone.setPlanState('active');
    await newPhone.settle(page);
    await expectFailure(newPhone.open('restore'), 'already_subscribed');
    expect(await statuses()).toEqual(['trial', 'active']);
  });
});

describe('in a race', () => {
  test('the newest proof alone gets the plan and the count', async () => {
    const phones = Array.from({ length: 6 }, () => world.addInstall());
    const settlers = [() => oldPhone.settle(checkout)];
    for (const phone of phones) {
      const page = await phone.fillIn('restore', login);
      settlers.push(() => phone.settle(page));
    }
    await Promise.all([...settlers, ...settlers].map(settle => settle()));
    const outcomes = await Promise.all(
      [oldPhone, ...phones].map(async phone => [
        await phone.status(),
        await phone.count(),
      ]),
    );
    expect(outcomes).toEqual([...Array(6).fill(['none', 0]), ['trial', 99]]);
  });

  test('an older proof that is answered slowly cannot land last', async () => {
    const slowPhone = world.addInstall();
    const slowPage = await slowPhone.fillIn('restore', login);
    const { provider } = world.standIn;
    const { findAccount } = provider;
    let overtaking;
    jest.spyOn(provider, 'findAccount').mockImplementationOnce(async code => {
      const staleAccount = await findAccount(code);
      overtaking = newPhone.finish('restore', login);
      await Promise.race([overtaking, sleep(300)]);
      return staleAccount;
    });
    await slowPhone.settle(slowPage);
    await overtaking;
    expect(await slowPhone.status()).toBe('none');
    expect(await statuses()).toEqual(['none', 'trial']);
    expect(await newPhone.count()).toBe(99);
  });
});
