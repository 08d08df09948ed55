import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export async function listenOnLoopback(server: Server) {
  server.listen({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, origin: `http://127.0.0.1:${port}` };
}
