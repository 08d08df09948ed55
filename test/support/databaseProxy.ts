import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { listenOnLoopback } from './listenOnLoopback';

/** A way to the database that a test can cut, leaving PostgreSQL itself alone. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  let isCut = false;

  const server = createServer(socket => {
    if (isCut) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((await listenOnLoopback(server)).port));

  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: url.href,
    cut,
    mend() {
      isCut = false;
    },
    close() {
      cut();
      server.close();
    },
  };
}
