import formBody from '@fastify/formbody';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import { z } from 'zod';
import { plainForm } from '../../contract/text';
import type { Accounts } from './accounts';
import type { CustomerDesk, Objection } from './customerDesk';
import type { HostedPages } from './hostedPages';
import { renderMissingPage, renderPage } from './pages/renderPage';
import type { PageRecord } from './records';
import { TEST_CARDS } from './testCustomer';

export const pagePath = (id: string) => `/billing-pages/${id}`;

const formSchema = z.object({
  intent: z.enum(['send', 'cancel']).catch('send'),
  email: z.string().catch(''),
  password: z.string().catch(''),
  card: z.enum(TEST_CARDS).catch('succeeds'),
  trialDaysShown: z.coerce.number().catch(0),
});

export type SentForm = z.infer<typeof formSchema>;

const loginSchema = z.object({
  email: z
    .string()
    .transform(email => plainForm(email).toLowerCase())
    .pipe(z.email()),
  password: z.string().min(1),
});

interface PageOptions {
  accounts: Accounts;
  pages: HostedPages;
  desk: CustomerDesk;
}

type PageRoute = { Params: { id: string } };

const sendHtml = (reply: FastifyReply, html: string) =>
  reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(html);

export const pageRoutes: FastifyPluginAsync<PageOptions> = async (
  app,
  { accounts, pages, desk },
) => {
  function act(page: PageRecord, form: SentForm): Objection | undefined {
    const login = loginSchema.safeParse(form).data;
    if (page.purpose === 'checkout') {
      return desk.pay(page, { ...form, login });
    }
    if (page.purpose === 'restore') {
      return desk.restore(page, login);
    }
    const account = accounts.find(page.accountCode);
    if (account && form.intent === 'cancel') {
      desk.cancel(page, account);
    } else if (account) {
      desk.fixPayment(page, account, form.card);
    }
  }

  await app.register(formBody);

  app.get<PageRoute>(pagePath(':id'), async (request, reply) => {
    const page = pages.find(request.params.id);
    if (!page) {
      return sendHtml(reply.code(404), renderMissingPage());
    }
    const account = accounts.find(page.accountCode);
    return sendHtml(reply, renderPage({ page, account }));
  });

  app.post<PageRoute>(pagePath(':id'), async (request, reply) => {
    const page = pages.find(request.params.id);
    if (!page) {
      return sendHtml(reply.code(404), renderMissingPage());
    }
    const form = formSchema.parse(request.body ?? {});
    const objection = page.state === 'open' ? act(page, form) : undefined;
    if (!objection) {
      return reply.redirect(pagePath(page.id), 303);
    }
    const account = accounts.find(page.accountCode);
    return sendHtml(reply, renderPage({ page, account, form, objection }));
  });
};
