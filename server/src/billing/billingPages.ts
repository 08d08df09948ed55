import {
  BILLING_RETURN_URL,
  mayAsk,
  type BillingPage,
  type BillingPageRequest,
  type BillingPageResult,
  type BillingPageState,
} from '../../../contract/billing';
import { ApiError } from '../apiError';
import type { Db } from '../db/database';
import {
  isSubscribed,
  type Account,
  type BillingProvider,
  type HostedPage,
} from './billingProvider';
import { moveLink, withAccountLock } from './customerLinks';
import { entitlementOf, type Entitlements } from './entitlements';

export interface BillingParts {
  db: Db;
  provider: BillingProvider;
  entitlements: Entitlements;
}

const alreadySubscribed = () =>
  new ApiError('already_subscribed', 'This phone already has a plan.');

function refuseNeedlessPage(
  { purpose }: BillingPageRequest,
  account: Account | null,
) {
  const entitlement = entitlementOf(account);
  if (purpose === 'portal' && !account) {
    throw new ApiError('plan_required', 'This phone has no plan to manage.');
  }
  if (
    (purpose === 'checkout' && isSubscribed(entitlement)) ||
    (purpose === 'restore' && mayAsk(entitlement))
  ) {
    throw alreadySubscribed();
  }
}

export function createBillingPages({
  db,
  provider,
  entitlements,
}: BillingParts) {
  /** Links the account that a page proved to the page's install. Safe to repeat. */
  async function claim(page: HostedPage): Promise<BillingPageState> {
    const { state, reference: installHash, provenAccountCode: code } = page;
    if (state !== 'completed' || code === null) {
      return state;
    }
    const linked = await entitlements.accountOf(installHash);
    // Swapping a working plan out would free it of today's count.
    if (linked?.code === code || mayAsk(entitlementOf(linked))) {
      return state;
    }
    return withAccountLock(db, code, async transaction => {
      // Asked under the lock, so an older proof can never land after a newer one.
      const account = await provider.findAccount(code);
      if (account?.lastProvenBy !== installHash) {
        return 'abandoned';
      }
      await moveLink(transaction, code, installHash);
      return state;
    });
  }

  return {
    async open(
      installHash: string,
      request: BillingPageRequest,
    ): Promise<BillingPage> {
      const account = await entitlements.accountOf(installHash);
      refuseNeedlessPage(request, account);
      const page = await provider.createPage({
        ...request,
        reference: installHash,
        accountCode: account?.code ?? null,
        returnUrl: BILLING_RETURN_URL,
      });
      if (page.state === 'completed') {
        await claim(page);
        throw alreadySubscribed();
      }
      return { id: page.id, url: page.url };
    },

    async settle(installHash: string, id: string): Promise<BillingPageResult> {
      const page = await provider.findPage(id);
      if (page?.reference !== installHash) {
        throw new ApiError('not_found', 'This phone has no such page.');
      }
      const state = await claim(page);
      return { state, entitlement: await entitlements.of(installHash) };
    },
  };
}
