import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  billingPageRequestSchema,
  billingPageResultSchema,
  billingPageSchema,
  entitlementSchema,
  planOfferSchema,
} from '../../../contract/billing';
import { ERROR_RESPONSES } from '../apiError';
import { createBillingPages, type BillingParts } from './billingPages';
import { hostedPageSchema } from './billingProvider';
import { entitlementOf } from './entitlements';

export const billingRoutes: FastifyPluginAsyncZod<BillingParts> = async (
  app,
  { db, provider, entitlements },
) => {
  const pages = createBillingPages({ db, provider, entitlements });

  app.get(
    '/v1/entitlement',
    {
      schema: {
        summary: "This install's plan",
        response: { 200: entitlementSchema, ...ERROR_RESPONSES },
      },
    },
    request => entitlements.of(request.installHash),
  );

  app.get(
    '/v1/plans',
    {
      schema: {
        summary: 'Prices, and the trial that this install may still have',
        response: { 200: planOfferSchema, ...ERROR_RESPONSES },
      },
    },
    async request => {
      const [plans, account] = await Promise.all([
        provider.listPlans(),
        entitlements.accountOf(request.installHash),
      ]);
      const trialUsed = account?.trialUsed ?? false;
      return {
        plans: trialUsed
          ? plans.map(plan => ({ ...plan, trialDays: 0 }))
          : plans,
        trialUsed,
        entitlement: entitlementOf(account),
      };
    },
  );

  app.post(
    '/v1/billing/pages',
    {
      schema: {
        summary: 'Create a checkout, portal or restore page',
        body: billingPageRequestSchema,
        response: { 200: billingPageSchema, ...ERROR_RESPONSES },
      },
    },
    request => pages.open(request.installHash, request.body),
  );

  app.post(
    '/v1/billing/results',
    {
      schema: {
        summary: "Read a page's state, and link the account that it proved",
        body: z.object({ id: hostedPageSchema.shape.id }),
        response: { 200: billingPageResultSchema, ...ERROR_RESPONSES },
      },
    },
    request => pages.settle(request.installHash, request.body.id),
  );
};
