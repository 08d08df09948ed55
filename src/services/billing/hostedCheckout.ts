import {
  mayAsk,
  type BillingPageRequest,
  type BillingPageResult,
  type BillingPageState,
  type Entitlement,
} from '../../../contract/billing';
import { ApiError } from '../apiError';
import {
  BillingError,
  type BillingContext,
  type BillingFailure,
  type BillingService,
} from './billingService';
import { visitInBrowser } from './browserVisit';
import { createPageTracker, type Patience } from './pageTracker';

const PATIENCE: Patience = {
  pollMs: 1_000,
  briefMs: 2_000,
  confirmationMs: 30_000,
};

const FAILURES: Record<BillingPageState, BillingFailure | null> = {
  completed: null,
  open: 'backed_out',
  abandoned: 'backed_out',
  processing: 'unconfirmed',
  refused: 'refused',
  nothing_found: 'nothing_to_restore',
};

function conclude(
  { purpose }: BillingPageRequest,
  { state, entitlement }: BillingPageResult,
) {
  const failure = FAILURES[state];
  const gotWhatSheCameFor =
    purpose === 'portal' ? failure === 'backed_out' : mayAsk(entitlement);
  if (failure && !gotWhatSheCameFor) {
    throw new BillingError(failure);
  }
  return entitlement;
}

function nullIfNeedless(error: unknown) {
  const kind = error instanceof ApiError && error.kind;
  if (kind === 'already_subscribed' || kind === 'plan_required') {
    return null;
  }
  throw error;
}

function failAsBillingError(error: unknown): never {
  throw error instanceof BillingError ? error : new BillingError('unavailable');
}

export function createHostedCheckout(
  context: BillingContext,
  patience = PATIENCE,
): BillingService {
  const { api, device, language } = context;
  const tracker = createPageTracker(context, patience);
  let call: { outcome: Promise<Entitlement>; stop(): void } | null = null;
  let recovery: Promise<Entitlement | null> | null = null;

  async function settlePending() {
    const pending = await tracker.readPending();
    return pending && tracker.settle(pending.page.id);
  }

  async function goThroughPage(
    request: BillingPageRequest,
    stopWaiting: AbortSignal,
  ) {
    const earlier = await settlePending();
    if (earlier?.state === 'processing') {
      throw new BillingError('unconfirmed');
    }
    const page = await api.createBillingPage(request).catch(nullIfNeedless);
    if (!page) {
      return api.getEntitlement();
    }
    await tracker.save({ request, page });
    await visitInBrowser(device, page.url, stopWaiting);
    const waitWhileOpen = request.purpose !== 'portal';
    return conclude(request, await tracker.settle(page.id, { waitWhileOpen }));
  }

  function startOrJoin(request: BillingPageRequest, stopWaiting?: AbortSignal) {
    if (!call) {
      const waiting = new AbortController();
      const outcome = goThroughPage(request, waiting.signal)
        .catch(failAsBillingError)
        .finally(() => {
          call = null;
        });
      call = { outcome, stop: () => waiting.abort() };
    }
    if (stopWaiting?.aborted) {
      call.stop();
    }
    stopWaiting?.addEventListener('abort', call.stop);
    return call.outcome;
  }

  return {
    getPlans: () => api.getPlans().catch(failAsBillingError),
    purchase: (plan, stopWaiting) =>
      startOrJoin({ purpose: 'checkout', plan, language }, stopWaiting),
    restore: stopWaiting =>
      startOrJoin({ purpose: 'restore', language }, stopWaiting),
    manage: stopWaiting =>
      startOrJoin({ purpose: 'portal', language }, stopWaiting),

    async recover() {
      // A call that is under way reports its own end.
      if (call) {
        return null;
      }
      recovery ??= settlePending()
        .then(result => result?.entitlement ?? null, failAsBillingError)
        .finally(() => {
          recovery = null;
        });
      return recovery;
    },
  };
}
