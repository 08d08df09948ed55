import { NO_ENTITLEMENT, type Entitlement } from '../../../contract/billing';
import type { Db } from '../db/database';
import type { Account, BillingProvider } from './billingProvider';
import { readAccountCode } from './customerLinks';

export const entitlementOf = (account: Account | null): Entitlement =>
  account?.subscription ?? NO_ENTITLEMENT;

/** Nothing is cached, so a purchase, a lapse or a moved link counts at once. */
export function createEntitlements(db: Db, provider: BillingProvider) {
  async function accountOf(installHash: string) {
    const code = await readAccountCode(db, installHash);
    return code === null ? null : provider.findAccount(code);
  }

  return {
    accountOf,
    of: async (installHash: string) =>
      entitlementOf(await accountOf(installHash)),
  };
}

export type Entitlements = ReturnType<typeof createEntitlements>;
