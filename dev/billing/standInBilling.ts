import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import type { Entitlement } from '../../contract/billing';
import { createHttpBillingProvider } from '../../server/src/billing/httpBillingProvider';
import type { Db } from '../../server/src/db/database';
import { createAccounts } from './accounts';
import { apiRoutes } from './apiRoutes';
import { createCustomerDesk } from './customerDesk';
import { createHostedPages } from './hostedPages';
import { pagePath, pageRoutes } from './pageRoutes';
import { readRecords, writeRecords, type PageRecord } from './records';
import { setPlanState } from './setPlanState';

interface StandInOptions {
  /** Keeps accounts and pages across restarts. */
  stateFile?: string;
  host?: string;
  port?: number;
  /** The origin at which a browser reaches `/billing-pages/`, if proxied. */
  pagesUrl?: string | (() => string);
  /** How long the late test card stays `processing`. */
  lateByMs?: number;
}

/** A billing service that moves no money. */
export async function startStandInBilling({
  stateFile,
  host = '127.0.0.1',
  port = 0,
  pagesUrl,
  lateByMs = 5_000,
}: StandInOptions = {}) {
  const records = readRecords(stateFile);
  const accounts = createAccounts(records);
  const pages = createHostedPages(records, accounts);
  const desk = createCustomerDesk(accounts, pages, confirmLater);
  const apiKey = randomUUID();
  const timers: ReturnType<typeof setTimeout>[] = [];
  let isDown = false;

  function save() {
    if (stateFile) {
      writeRecords(stateFile, records);
    }
  }

  function confirm(page: PageRecord) {
    desk.confirmLatePayment(page);
    save();
  }

  function confirmLater(page: PageRecord) {
    timers.push(setTimeout(() => confirm(page), lateByMs));
  }

  function urlOf(page: PageRecord): string {
    const origin = typeof pagesUrl === 'function' ? pagesUrl() : pagesUrl;
    return new URL(pagePath(page.id), origin ?? app.listeningOrigin).href;
  }

  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (_request, reply) => {
    if (isDown) {
      return reply.code(503).send('The stand-in billing service is down.');
    }
  });
  app.addHook('onSend', async request => {
    if (request.method === 'POST') {
      save();
    }
  });
  app.register(apiRoutes, { apiKey, accounts, pages, urlOf });
  app.register(pageRoutes, { accounts, pages, desk });
  const url = await app.listen({ host, port });
  pages.processing().forEach(confirmLater);

  return {
    url,
    apiKey,
    /** The shipped HTTP adapter, pointed at this service. */
    provider: createHttpBillingProvider({ url, apiKey }),
    async setPlanState(
      db: Db,
      installHash: string,
      status: Entitlement['status'],
    ) {
      await setPlanState(accounts, db, installHash, status);
      save();
    },
    setOutage(on: boolean) {
      isDown = on;
    },
    confirmLatePayments: () => pages.processing().forEach(confirm),
    findAccountByEmail: accounts.findByEmail,
    async close() {
      timers.forEach(clearTimeout);
      await app.close();
    },
  };
}

export type StandInBilling = Awaited<ReturnType<typeof startStandInBilling>>;
