import { z } from 'zod';
import {
  billingPageSchema,
  billingPageStateSchema,
  entitlementSchema,
  mayAsk,
  type BillingPageRequest,
  type Entitlement,
  type Plan,
} from '../../../contract/billing';

export const hostedPageSchema = billingPageSchema.extend({
  id: z.string().min(1).max(255),
  reference: z.string().min(1),
  state: billingPageStateSchema,
  /** The account that a completed checkout or restore proved to own. */
  provenAccountCode: z.string().min(1).nullable(),
});

export const accountSchema = z.object({
  code: z.string().min(1),
  /** The reference of the newest page that proved to own this account. */
  lastProvenBy: z.string().min(1),
  trialUsed: z.boolean(),
  subscription: entitlementSchema,
});

export type HostedPage = z.infer<typeof hostedPageSchema>;
export type Account = z.infer<typeof accountSchema>;

export type PageOrder = BillingPageRequest & {
  /** The hash of the install that asks. */
  reference: string;
  /** The account that this install is linked to. */
  accountCode: string | null;
  returnUrl: string;
};

/**
 * The operator's billing service; docs/billing.md has the rules it must keep.
 * Null means "certainly no such thing". Any doubt is a rejection.
 */
export interface BillingProvider {
  listPlans(): Promise<Plan[]>;
  /**
   * Abandons the reference's open page and makes a new one. A checkout or
   * restore for a reference that has paid already gets the paid page instead.
   */
  createPage(order: PageOrder): Promise<HostedPage>;
  findPage(id: string): Promise<HostedPage | null>;
  findAccount(code: string): Promise<Account | null>;
}

/** Past due counts: its payment is mended, never bought a second time. */
export const isSubscribed = (subscription: Entitlement) =>
  mayAsk(subscription) || subscription.status === 'past_due';
