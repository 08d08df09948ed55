import type {
  BillingPageResult,
  BillingPageState,
} from '../../../contract/billing';
import type { PendingBillingPage } from '../../db/records';
import { createSerialQueue } from '../../utils/serialQueue';
import { sleep } from '../../utils/sleep';
import { succeeds } from '../../utils/succeeds';
import { ApiError } from '../apiError';
import { BillingError, type BillingContext } from './billingService';

export interface Patience {
  pollMs: number;
  /** For a page that still looks untouched, or a network that is still waking. */
  briefMs: number;
  confirmationMs: number;
}

const isFinal = (state: BillingPageState) =>
  state !== 'open' && state !== 'processing';

/** Keeps a page saved on the phone until the server has seen its end. */
export function createPageTracker(
  { api, pendingPage }: BillingContext,
  patience: Patience,
) {
  // Forgetting an old page must not remove a newer one saved meanwhile.
  const inTurn = createSerialQueue();

  // Unreadable is as good as none: the server refuses a second purchase too.
  const readPending = () => pendingPage.read().catch(() => null);

  const forget = (id: string) =>
    inTurn(async () => {
      if ((await readPending())?.page.id === id) {
        // A page that stays saved is only settled once more.
        await succeeds(pendingPage.remove());
      }
    });

  async function askServer(id: string): Promise<BillingPageResult> {
    try {
      return await api.settleBillingPage(id);
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'not_found') {
        return { state: 'abandoned', entitlement: await api.getEntitlement() };
      }
      throw error;
    }
  }

  return {
    readPending,

    save: (pending: PendingBillingPage) =>
      inTurn(() => pendingPage.write(pending)).catch(() => {
        throw new BillingError('cannot_save');
      }),

    /** The page's end, or the last that was heard of it once patience runs out. */
    async settle(id: string, { waitWhileOpen = false } = {}) {
      const startedAt = Date.now();
      const limitMs = {
        unheard: patience.briefMs,
        open: waitWhileOpen ? patience.briefMs : 0,
        processing: patience.confirmationMs,
      };
      let heard: BillingPageResult | undefined;
      for (;;) {
        heard = await askServer(id).catch(() => heard);
        const state = heard?.state ?? 'unheard';
        if (state !== 'unheard' && isFinal(state)) {
          await forget(id);
          break;
        }
        if (Date.now() - startedAt >= limitMs[state]) {
          break;
        }
        await sleep(patience.pollMs);
      }
      if (!heard) {
        throw new BillingError('unavailable');
      }
      return heard;
    },
  };
}
