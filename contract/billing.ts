import { z } from 'zod';
import { languageSchema } from './guide';

/** Where a billing page sends the user back to. It carries no proof of anything. */
export const BILLING_RETURN_URL = 'kokomaru://billing/return';

export const planIdSchema = z.enum(['yearly', 'monthly']);

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'past_due', 'expired']),
  plan: planIdSchema.nullable(),
  periodEnd: z.iso.datetime({ offset: true }).nullable(),
});

export const planSchema = z.object({
  id: planIdSchema,
  amount: z.int().min(0).describe("In the currency's smallest unit"),
  currency: z.string().regex(/^[A-Z]{3}$/),
  trialDays: z.int().min(0).describe('0 once this account has had its trial'),
});

export const planOfferSchema = z.object({
  plans: z.array(planSchema).min(1),
  trialUsed: z.boolean(),
  entitlement: entitlementSchema,
});

export const billingPageRequestSchema = z.discriminatedUnion('purpose', [
  z.object({
    purpose: z.literal('checkout'),
    plan: planIdSchema,
    language: languageSchema,
  }),
  z.object({
    purpose: z.enum(['portal', 'restore']),
    language: languageSchema,
  }),
]);

export const billingPageSchema = z.object({
  id: z.string().min(1),
  url: z.url({ protocol: /^https?$/ }),
});

export const billingPageStateSchema = z.enum([
  'open',
  'processing',
  'completed',
  'refused',
  'nothing_found',
  'abandoned',
]);

export const billingPageResultSchema = z.object({
  state: billingPageStateSchema,
  entitlement: entitlementSchema,
});

export type PlanId = z.infer<typeof planIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PlanOffer = z.infer<typeof planOfferSchema>;
export type BillingPageRequest = z.infer<typeof billingPageRequestSchema>;
export type BillingPage = z.infer<typeof billingPageSchema>;
export type BillingPageState = z.infer<typeof billingPageStateSchema>;
export type BillingPageResult = z.infer<typeof billingPageResultSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  plan: null,
  periodEnd: null,
};

export const mayAsk = ({ status }: Pick<Entitlement, 'status'>) =>
  status === 'trial' || status === 'active';
