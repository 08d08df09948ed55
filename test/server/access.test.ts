import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { refusal } from '../support/apiClient';
import { setUpServices } from '../support/services';

const services = setUpServices();

const from = address => ({ headers: { 'x-forwarded-for': address } });

test.each([
  '',
  'Install',
  'Install 1234',
  'Bearer 3b241101-e2bb-4255-8caf-4136c566a962',
])('refuses the authorization "%s"', async authorization => {
  const phone = await services.newPhone();
  const options = { headers: { authorization } };

  for (const reply of [
    await phone.ask({}, options),
    await phone.call('/v1/usage', options),
    await phone.call('/v1/entitlement', options),
  ]) {
    expect(reply).toMatchObject(refusal(401, 'unknown_install'));
  }
});

test('an id in capitals is the same install', async () => {
  const phone = await services.newPhone({ plan: 'trial' });
  const headers = { authorization: `Install ${phone.id.toUpperCase()}` };

  expect((await phone.ask({}, { headers })).status).toBe(200);
  expect((await phone.usage()).count).toBe(1);
});

test.each([
  [{ plan: 'none' }, refusal(402, 'plan_required')],
  [{ plan: 'past_due' }, refusal(402, 'plan_required')],
  [{ plan: 'expired' }, refusal(402, 'plan_required')],
  [{ usage: { count: 100, attempts: 100 } }, refusal(429, 'daily_limit')],
])('refuses %j without waiting for the upload', async (state, expected) => {
  const phone = await services.newPhone(state);

  const { reply } = await phone.beginAsk();

  expect(await reply).toMatchObject(expected);
  expect(services.model.calls).toHaveLength(0);
});

test.each(['close', 'keep-alive'])(
  'a refusal reaches a client that reads only after uploading (connection: %s)',
  async connection => {
    const server = await services.startApp();
    const phone = await services.newPhone({ server, plan: 'none' });
    const chunk = Buffer.alloc(2 ** 20);
    const socket = connect(new URL(server.origin).port, '127.0.0.1');
    const write = promisify(socket.write).bind(socket);
    const head = [
      'POST /v1/guide HTTP/1.1',
      'host: localhost',
      `connection: ${connection}`,
      `authorization: ${phone.headers.authorization}`,
      'content-type: multipart/form-data; boundary=b',
      `content-length: ${4 * chunk.length}`,
    ];

    await write(`${head.join('\r\n')}\r\n\r\n`);
    await once(socket, 'readable');
    for (let sent = 0; sent < 4; sent++) {
      await write(chunk);
    }

    expect(await text(socket.end())).toMatch(/^HTTP\/1.1 402.*plan_required/s);
  },
);

test('limits a burst from one install, and not its neighbour', async () => {
  const server = await services.startApp({ limits: { asksPerMinute: 2 } });
  const phone = await services.newPhone({ server });
  const neighbour = await services.newPhone({ server });
  await phone.ask();
  await phone.ask();

  const third = await phone.ask();

  expect(third).toMatchObject(refusal(429, 'too_fast'));
  expect(Number(third.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await phone.usage()).toEqual({ count: 2, attempts: 2 });
  expect((await neighbour.ask()).status).toBe(200);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  expect((await phone.ask()).status).toBe(200);
});

test.each([
  ['believes a trusted proxy', ['loopback'], 200],
  ['ignores a forwarded address from anyone else', undefined, 429],
])(
  'limits a burst from one address, and %s',
  async (_name, trustProxy, status) => {
    const server = await services.startApp({
      limits: { asksPerMinute: 1 },
      trustProxy,
    });
    const busy = await services.newPhone({ server });
    const other = await services.newPhone({ server });
    for (let call = 0; call < 30; call++) {
      await busy.call('/v1/usage', from('192.0.2.1'));
    }

    expect(await other.ask({}, from('192.0.2.1'))).toMatchObject(
      refusal(429, 'too_fast'),
    );
    expect((await other.ask({}, from('192.0.2.2'))).status).toBe(status);
  },
);

test('an unknown route or a broken address gets the usual error body', async () => {
  const phone = await services.newPhone();
  expect(await phone.call('/dev/entitlement')).toMatchObject(
    refusal(404, 'not_found'),
  );
  expect(await phone.call('/v1/%zz')).toMatchObject(
    refusal(400, 'bad_request'),
  );
});
