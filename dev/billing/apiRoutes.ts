import type { FastifyPluginAsync } from 'fastify';
import {
  accountSchema,
  type HostedPage,
  type PageOrder,
} from '../../server/src/billing/billingProvider';
import type { Accounts } from './accounts';
import { EXAMPLE_PLANS } from './examplePlans';
import { provenAccountCode, type HostedPages } from './hostedPages';
import type { PageRecord } from './records';

interface ApiOptions {
  apiKey: string;
  accounts: Accounts;
  pages: HostedPages;
  urlOf(page: PageRecord): string;
}

/** The `BILLING_URL` contract of docs/billing.md. */
export const apiRoutes: FastifyPluginAsync<ApiOptions> = async (
  app,
  { apiKey, accounts, pages, urlOf },
) => {
  const describe = (page: PageRecord): HostedPage => ({
    id: page.id,
    url: urlOf(page),
    reference: page.reference,
    state: page.state,
    provenAccountCode: provenAccountCode(page),
  });

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) {
      return reply.code(401).send({ message: 'Wrong API key.' });
    }
  });

  app.get('/plans', () => ({ plans: Object.values(EXAMPLE_PLANS) }));

  app.post<{ Body: PageOrder }>('/pages', request => ({
    page: describe(pages.create(request.body)),
  }));

  app.get<{ Querystring: { id: string } }>('/page', request => {
    const page = pages.find(request.query.id);
    return { page: page ? describe(page) : null };
  });

  app.get<{ Querystring: { code: string } }>('/account', request => {
    const account = accounts.find(request.query.code);
    // Parsing leaves the login out.
    return { account: account ? accountSchema.parse(account) : null };
  });
};
