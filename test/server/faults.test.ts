import { connect } from '../../server/src/db/database';
import { refusal } from '../support/apiClient';
import { startDatabaseProxy } from '../support/databaseProxy';
import { modelReply } from '../support/modelReply';
import { eventually, setUpServices } from '../support/services';

const services = setUpServices();

const UNAVAILABLE = refusal(503, 'unavailable', /Try again/);
const UNREADABLE = refusal(502, 'unreadable_answer');

const phoneOn = async options =>
  services.newPhone({ server: await services.startApp(options) });

/** The next ask is answered by the same server, and is the first to count. */
async function expectRecovery(phone) {
  services.model.answerWith();
  await eventually(async () => expect((await phone.ask()).status).toBe(200));
  expect((await phone.usage()).count).toBe(1);
}

test.each([
  ['answers 429', call => call.respond(429, {}), UNAVAILABLE],
  ['answers 500', call => call.respond(500, {}), UNAVAILABLE],
  ['answers 401', call => call.respond(401, {}), UNAVAILABLE],
  ['answers in another protocol', call => call.respond(200, 'Hi'), UNAVAILABLE],
  ['drops the connection', call => call.disconnect(), UNAVAILABLE],
  ['refuses in words', call => call.answer('I cannot help.'), UNREADABLE],
  ['is filtered', call => call.answer('', 'content_filter'), UNREADABLE],
  ['is cut short', call => call.answer(modelReply(), 'length'), UNREADABLE],
])('a model that %s', async (_name, behaviour, expected) => {
  const phone = await services.newPhone();
  services.model.behave(behaviour);

  expect(await phone.ask()).toMatchObject(expected);
  expect(await phone.usage()).toEqual({ count: 0, attempts: 1 });
  await expectRecovery(phone);
});

test('a model that is overloaded for a moment is tried once more', async () => {
  const phone = await services.newPhone();
  const { model } = services;
  model.behave(call =>
    model.calls.length === 1 ? call.respond(529, {}) : call.answer(),
  );

  expect((await phone.ask()).status).toBe(200);
  expect(await phone.usage()).toEqual({ count: 1, attempts: 1 });
});

test('a model that hangs', async () => {
  const phone = await phoneOn({ limits: { askTimeoutMs: 2_000 } });
  services.model.hold();

  expect(await phone.ask()).toMatchObject(refusal(504, 'timed_out', /model/));
  await Promise.all(services.model.calls.map(call => call.closed));
  await expectRecovery(phone);
});

test('billing down is "try again", and never "no plan"', async () => {
  const phone = await services.newPhone();
  services.billing.setOutage(true);

  expect(await phone.ask()).toMatchObject(UNAVAILABLE);
  expect(services.model.calls).toHaveLength(0);

  services.billing.setOutage(false);
  await expectRecovery(phone);
});

test('PostgreSQL lost in the middle of an ask', async () => {
  const proxy = await startDatabaseProxy(services.database.url);
  const db = connect(proxy.url);
  services.afterTest(() => db.destroy().then(proxy.close));
  const phone = await phoneOn({ db });
  services.model.hold();
  const answered = phone.ask();
  await services.model.waitForCalls(1);
  const cautioned = phone.ask();
  const calls = await services.model.waitForCalls(2);

  proxy.cut();
  calls[0].answer();
  calls[1].answer({ caution: { reason: 'pin' } });

  expect(await answered).toMatchObject(UNAVAILABLE);
  expect((await cautioned).body.error.caution.reason).toBe('pin');
  expect(await phone.ask()).toMatchObject(UNAVAILABLE);
  expect(await phone.call('/health')).toMatchObject(UNAVAILABLE);
  expect(services.model.calls).toHaveLength(2);

  proxy.mend();
  await expectRecovery(phone);
  expect((await phone.call('/health')).body).toEqual({ status: 'ok' });
});

test('an upload that pauses is still answered', async () => {
  const phone = await services.newPhone();
  const upload = await phone.beginAsk();
  await phone.call('/v1/entitlement');

  upload.finish();

  expect((await upload.reply).status).toBe(200);
});

test('an upload that stalls', async () => {
  const phone = await phoneOn({
    limits: { askTimeoutMs: 1_000, maxAsksInFlight: 1 },
  });

  const { reply } = await phone.beginAsk();

  expect(await reply).toMatchObject(refusal(504, 'timed_out', /arrive/));
  await expectRecovery(phone);
});

test('an abandoned upload gives up its place', async () => {
  const phone = await phoneOn({ limits: { maxAsksInFlight: 1 } });
  const planChecks = jest.spyOn(services.billing.provider, 'findAccount');
  const upload = await phone.beginAsk();
  await eventually(() => expect(planChecks).toHaveBeenCalled());
  expect(await phone.ask()).toMatchObject(refusal(503, 'unavailable', /busy/));

  upload.abandon();

  await expectRecovery(phone);
  expect((await phone.usage()).attempts).toBe(1);
});

test('more asks in flight than the cap', async () => {
  const phone = await phoneOn({ limits: { maxAsksInFlight: 3 } });
  services.model.hold();
  const waiting = [phone.ask(), phone.ask(), phone.ask()];
  const calls = await services.model.waitForCalls(3);

  expect(await phone.ask()).toMatchObject(refusal(503, 'unavailable', /busy/));

  services.model.answerWith();
  calls.forEach(call => call.answer());
  await Promise.all(waiting);
  expect((await phone.ask()).status).toBe(200);
  expect(await phone.usage()).toEqual({ count: 4, attempts: 4 });
});
