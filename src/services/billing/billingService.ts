import type { Entitlement, PlanId, PlanOffer } from '../../../contract/billing';
import type { Language } from '../../../contract/guide';
import type { PendingBillingPage } from '../../db/records';
import type { SingleRecord } from '../../db/recordStorage';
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

export interface BillingContext {
  api: Api;
  device: Pick<Device, 'links' | 'onForeground'>;
  language: Language;
  pendingPage: SingleRecord<PendingBillingPage>;
}

export type CreateBilling = (context: BillingContext) => BillingService;
