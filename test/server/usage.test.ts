import {
  moveLink,
  readAccountCode,
} from '../../server/src/billing/customerLinks';
import {
  moveTodaysUsage,
  purgeOldUsage,
} from '../../server/src/usage/usageRepository';
import { refusal } from '../support/apiClient';
import { eventually, setUpServices } from '../support/services';

const services = setUpServices();

const setClock = time =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

test('ask 101 is refused without the model, until midnight in Japan', async () => {
  setClock('2027-03-01T23:59:59+09:00');
  const phone = await services.newPhone({ usage: { count: 99, attempts: 99 } });

  expect((await phone.ask()).status).toBe(200);
  expect(await phone.ask()).toMatchObject(
    refusal(
      429,
      'daily_limit',
      /^You've used today's 100 questions\. Try again tomorrow\.$/,
    ),
  );
  expect(services.model.calls).toHaveLength(1);
  expect(await phone.usage()).toEqual({ count: 100, attempts: 100 });

  setClock('2027-03-02T00:00:00+09:00');
  expect((await phone.call('/v1/usage')).body.count).toBe(0);
  expect((await phone.ask()).status).toBe(200);
});

test('failed asks are free, but end at 300 a day', async () => {
  const phone = await services.newPhone({ usage: { count: 5, attempts: 299 } });
  services.model.answerWith('Not JSON');

  expect(await phone.ask()).toMatchObject(refusal(502, 'unreadable_answer'));
  expect(await phone.ask()).toMatchObject(refusal(429, 'daily_limit', /300/));
  expect(services.model.calls).toHaveLength(1);
  expect(await phone.usage()).toEqual({ count: 5, attempts: 300 });
});

test('cancelling drops the call to the model, and uses no question', async () => {
  const phone = await services.newPhone();
  const cancel = new AbortController();
  services.model.hold();

  const asking = phone.ask({}, { signal: cancel.signal });
  const [call] = await services.model.waitForCalls(1);
  cancel.abort();

  await expect(asking).rejects.toMatchObject({ name: 'AbortError' });
  await call.closed;
  await eventually(async () =>
    expect(await phone.usage()).toEqual({ count: 0, attempts: 1 }),
  );
});

test('asks that wait on the model hold no database connection', async () => {
  const phone = await services.newPhone();
  const moreThanThePool = 25;
  services.model.hold();

  const asks = Array.from({ length: moreThanThePool }, () => phone.ask());
  const calls = await services.model.waitForCalls(moreThanThePool);

  expect((await phone.call('/v1/usage')).body.count).toBe(0);
  calls.forEach(call => call.answer());
  await Promise.all(asks);
  expect((await phone.usage()).count).toBe(moreThanThePool);
});

test("moving usage adds it to the new install's, up to the limit", async () => {
  const old = await services.newPhone({ usage: { count: 70, attempts: 80 } });
  const next = await services.newPhone({ usage: { count: 40, attempts: 45 } });

  await services.database.db
    .transaction()
    .execute(transaction => moveTodaysUsage(transaction, old.hash, next.hash));

  expect(await old.usage()).toEqual({ count: 0, attempts: 0 });
  expect(await next.usage()).toEqual({ count: 100, attempts: 125 });
});

test('an ask gets no uncounted answer when the plan moves under it', async () => {
  const { db } = services.database;
  const old = await services.newPhone({ usage: { count: 99, attempts: 99 } });
  const next = await services.newPhone({ plan: 'none' });
  services.model.hold();
  const asking = old.ask();
  const [call] = await services.model.waitForCalls(1);

  await moveLink(db, await readAccountCode(db, old.hash), next.hash);
  call.answer();

  expect(await asking).toMatchObject(refusal(402, 'plan_required'));
  expect((await next.usage()).count).toBe(99);
});

test('the purge takes only rows older than a week', async () => {
  const countAfterPurgeOn = async day => {
    setClock(`${day}T12:00:00+09:00`);
    await purgeOldUsage(services.database.db);
    setClock('2026-05-01T12:00:00+09:00');
    return (await phone.usage()).count;
  };
  setClock('2026-05-01T12:00:00+09:00');
  const phone = await services.newPhone({ usage: { count: 3, attempts: 3 } });

  expect(await countAfterPurgeOn('2026-05-08')).toBe(3);
  expect(await countAfterPurgeOn('2026-05-09')).toBe(0);
});
