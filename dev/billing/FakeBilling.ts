import {
  NO_ENTITLEMENT,
  type Entitlement,
  type PlanId,
} from '../../contract/billing';
import { isSubscribed } from '../../server/src/billing/billingProvider';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
} from '../../src/services/billing/billingService';
import { EXAMPLE_PLANS, subscriptionIn } from './examplePlans';

/** Billing in memory, with no server and no pages. */
export class FakeBilling implements BillingService {
  private entitlement = NO_ENTITLEMENT;
  private trialUsed = false;
  private nextFailure: BillingFailure | null = null;

  setPlanState(status: Entitlement['status']) {
    this.entitlement = subscriptionIn(status);
    this.trialUsed = status !== 'none';
  }

  /** Makes the next call, other than `recover`, reject. */
  failNext(failure: BillingFailure) {
    this.nextFailure = failure;
  }

  async getPlans() {
    this.failIfAsked();
    return {
      plans: Object.values(EXAMPLE_PLANS).map(plan => ({
        ...plan,
        trialDays: this.trialDaysOf(plan.id),
      })),
      trialUsed: this.trialUsed,
      entitlement: this.entitlement,
    };
  }

  async purchase(plan: PlanId) {
    this.failIfAsked();
    if (!isSubscribed(this.entitlement)) {
      const hasTrial = this.trialDaysOf(plan) > 0;
      this.entitlement = subscriptionIn(hasTrial ? 'trial' : 'active', plan);
      this.trialUsed ||= hasTrial;
    }
    return this.entitlement;
  }

  async restore() {
    this.failIfAsked();
    if (!isSubscribed(this.entitlement)) {
      throw new BillingError('nothing_to_restore');
    }
    return this.entitlement;
  }

  /** Stands for a visit in which she mends a failed payment, if there is one. */
  async manage() {
    this.failIfAsked();
    const { status, plan } = this.entitlement;
    if (plan && status === 'past_due') {
      this.entitlement = subscriptionIn('active', plan);
    }
    return this.entitlement;
  }

  /** Every call ends at once, so none is ever left over. */
  async recover() {
    return null;
  }

  private trialDaysOf(plan: PlanId) {
    return this.trialUsed ? 0 : EXAMPLE_PLANS[plan].trialDays;
  }

  private failIfAsked() {
    const failure = this.nextFailure;
    this.nextFailure = null;
    if (failure) {
      throw new BillingError(failure);
    }
  }
}
