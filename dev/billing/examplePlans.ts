import {
  NO_ENTITLEMENT,
  type Entitlement,
  type Plan,
  type PlanId,
} from '../../contract/billing';

export const EXAMPLE_PLANS: Record<PlanId, Plan> = {
  yearly: { id: 'yearly', amount: 4800, currency: 'JPY', trialDays: 7 },
  monthly: { id: 'monthly', amount: 600, currency: 'JPY', trialDays: 0 },
};

const DAY_MS = 86_400_000;
const PERIOD_DAYS: Record<PlanId, number> = { yearly: 365, monthly: 30 };

export const daysFromNow = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toISOString();

/** A subscription that has just reached the given status. */
export function subscriptionIn(
  status: Entitlement['status'],
  plan: PlanId = 'yearly',
): Entitlement {
  if (status === 'none') {
    return NO_ENTITLEMENT;
  }
  const daysLeft = {
    trial: EXAMPLE_PLANS[plan].trialDays,
    active: PERIOD_DAYS[plan],
    past_due: 0,
    expired: 0,
  }[status];
  return { status, plan, periodEnd: daysFromNow(daysLeft) };
}
