import type {
  BillingPage,
  BillingPageRequest,
  Entitlement,
  PlanId,
  PlanOffer,
} from '../../../contract/billing';
import type { Language } from '../../../contract/guide';
import type { Api } from '../api';
import type { Device } from '../device/device';

export type BillingFailure =
  | 'refused'
  | 'backed_out'
  | 'nothing_to_restore'
  /** Payment was sent but is not confirmed yet; `recover` finds it later. */
  | 'unconfirmed'
  | 'cannot_save'
  | 'unavailable';

export class BillingError extends Error {
  constructor(readonly kind: BillingFailure) {
    super(kind);
  }
}

/**
 * Every call rejects only with a `BillingError`. Aborting `stopWaiting` means
 * the user says she is back: the call then settles on what has happened so far.
 */
export interface BillingService {
  getPlans(): Promise<PlanOffer>;
  purchase(plan: PlanId, stopWaiting?: AbortSignal): Promise<Entitlement>;
  restore(stopWaiting?: AbortSignal): Promise<Entitlement>;
  manage(stopWaiting?: AbortSignal): Promise<Entitlement>;
  /** Checks a call whose end the app never saw. Null when there is none. */
  recover(): Promise<Entitlement | null>;
}

export interface PendingBillingPage {
  request: BillingPageRequest;
  page: BillingPage;
}

export interface BillingContext {
  api: Api;
  device: Pick<Device, 'links' | 'onForeground'>;
  language: Language;
  pendingPage: {
    read(): Promise<PendingBillingPage | null>;
    write(page: PendingBillingPage): Promise<void>;
    remove(): Promise<void>;
  };
}

export type CreateBilling = (context: BillingContext) => BillingService;
