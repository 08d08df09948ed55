import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { CommonServerOptions } from 'vite';
import { viteConfig } from '../preview/viteConfig';
import { OFFLINE_COOKIE } from './devContract';
import type { Teardown } from './teardown';

interface Options {
  host: string;
  port: number;
  allowedHosts: string[];
  built: boolean;
  apiUrl: string;
  billingUrl: string;
}

/** Serves the preview with the API and the billing pages on its own origin. Returns its port. */
export async function servePreview(
  { built, apiUrl, billingUrl, ...address }: Options,
  teardown: Teardown,
) {
  const vite = await import('vite');
  const serving: CommonServerOptions = {
    ...address,
    strictPort: true,
    proxy: {
      '/v1/': {
        target: apiUrl,
        bypass(request) {
          if (request.headers.cookie?.includes(OFFLINE_COOKIE)) {
            request.socket.destroy();
            return false;
          }
        },
      },
      '/dev/': apiUrl,
      '/billing-pages/': billingUrl,
    },
  };

  async function serveBuild() {
    const outDir = path.join(__dirname, '../../build/preview', randomUUID());
    const config = vite.mergeConfig(viteConfig('production'), {
      build: { outDir },
      preview: serving,
    });
    teardown.add(() => rm(outDir, { recursive: true, force: true }));
    await vite.build(config);
    const server = await vite.preview(config);
    teardown.add(() => server.close());
    return server;
  }

  async function serveSource() {
    const server = await vite.createServer({
      ...viteConfig('development'),
      server: serving,
    });
    teardown.add(() => server.close());
    return server.listen();
  }

  const { httpServer } = await (built ? serveBuild() : serveSource());
  return (httpServer!.address() as AddressInfo).port;
}
