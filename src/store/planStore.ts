import { createStore } from 'zustand';
import {
  mayAsk,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../../contract/billing';
import type { CachedEntitlement } from '../db/records';
import type { SingleRecord } from '../db/recordStorage';
import type { Api } from '../services/api';
import { ApiError, isRefusal } from '../services/apiError';
import type { BillingService } from '../services/billing/billingService';
import {
  checkedAt,
  isRecheckDue,
  isTrusted,
  seenAt,
} from '../services/entitlementCache';
import { succeeds } from '../utils/succeeds';

interface PlanState {
  /** Null while unknown, which is not the same as having no plan. */
  entitlement: CachedEntitlement | null;
  /** She is waiting for the server's word. */
  checking: boolean;
  accept(entitlement: Entitlement): void;
  /** The server has refused an ask, so whatever is cached is wrong. */
  forget(): void;
  /** For each launch and return to the app; calls the server only when due. */
  refresh(): Promise<void>;
  checkAccess(): Promise<'allowed' | 'needs_plan' | 'unknown'>;
}

interface Dependencies {
  api: Pick<Api, 'getEntitlement'>;
  billing: Pick<BillingService, 'recover'>;
  record: SingleRecord<CachedEntitlement>;
}

export const createPlanStore = (
  { api, billing, record }: Dependencies,
  saved: CachedEntitlement | null,
) =>
  createStore<PlanState>((set, get) => {
    let answersAccepted = 0;

    function cache(entitlement: CachedEntitlement | null) {
      set({ entitlement });
      succeeds(entitlement ? record.write(entitlement) : record.remove());
    }

    /** A slow answer must not undo a purchase that finished in the meantime. */
    async function learnFrom(source: () => Promise<Entitlement | null>) {
      const acceptedBefore = answersAccepted;
      const entitlement = await source().catch(error =>
        error instanceof ApiError && isRefusal(error.kind)
          ? NO_ENTITLEMENT
          : null,
      );
      if (entitlement && answersAccepted === acceptedBefore) {
        get().accept(entitlement);
      }
    }

    function cachedAccess() {
      const { entitlement } = get();
      if (!entitlement || !isTrusted(entitlement, Date.now())) {
        return 'unknown';
      }
      return mayAsk(entitlement) ? 'allowed' : 'needs_plan';
    }

    return {
      entitlement: saved,
      checking: false,

      accept(entitlement) {
        answersAccepted += 1;
        cache(checkedAt(entitlement, Date.now()));
      },

      forget: () => cache(null),

      async refresh() {
        await learnFrom(() => billing.recover());
        const { entitlement } = get();
        if (entitlement) {
          cache(seenAt(entitlement, Date.now()));
        }
        if (!entitlement || isRecheckDue(entitlement, Date.now())) {
          await learnFrom(api.getEntitlement);
        }
      },

      async checkAccess() {
        if (cachedAccess() === 'unknown') {
          set({ checking: true });
          await learnFrom(api.getEntitlement);
          set({ checking: false });
        }
        return cachedAccess();
      },
    };
  });

export type PlanStore = ReturnType<typeof createPlanStore>;
