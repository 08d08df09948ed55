import { once } from 'node:events';
import { createServer } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createHttpBillingProvider } from '../../server/src/billing/httpBillingProvider';

let server;

async function providerAnswering(answer, options = {}) {
  server = createServer((request, response) => answer(response, request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/billing/`;
  return createHttpBillingProvider({ url, apiKey: 'key', ...options });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the key, keeps the base path and reuses its connection', async () => {
  const requests = [];
  const provider = await providerAnswering((response, request) => {
    requests.push(request);
    response.end('{"account":null}');
  });
  expect(await provider.findAccount('a&b')).toBeNull();
  await nextTurn();
  await provider.findAccount('c');
  expect(requests[0].url).toBe('/billing/account?code=a%26b');
  expect(requests[0].headers.authorization).toBe('Bearer key');
  expect(requests[1].socket.remotePort).toBe(requests[0].socket.remotePort);
});

test.each([
  ['a refused key', response => response.writeHead(401).end()],
  ['a 404', response => response.writeHead(404).end('{"account":null}')],
  ['a 429', response => response.writeHead(429).end()],
  ['a 500', response => response.writeHead(500).end()],
  ['a web page', response => response.end('<h1>Maintenance</h1>')],
  ['an empty object', response => response.end('{}')],
  ['half an account', response => response.end('{"account":{"code":"a"}}')],
  ['a dropped connection', response => response.destroy()],
  ['a body that stalls', response => response.write('{"account":')],
  ['silence', () => undefined],
])('%s is unavailable, never "no plan"', async (_what, answer) => {
  const provider = await providerAnswering(answer, { timeoutMs: 200 });
  await expect(provider.findAccount('a')).rejects.toMatchObject({
    code: 'unavailable',
  });
});
