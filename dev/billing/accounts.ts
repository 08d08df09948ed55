import { createHash, randomUUID } from 'node:crypto';
import { mayAsk, NO_ENTITLEMENT } from '../../contract/billing';
import { subscriptionIn } from './examplePlans';
import type { AccountRecord, Records } from './records';
import type { Login } from './testCustomer';

const hash = (password: string) =>
  createHash('sha256').update(password).digest('hex');

export const passwordFits = (account: AccountRecord, password: string) =>
  account.login?.passwordHash === hash(password);

/** Renews or ends a subscription whose period has run out. */
function bringUpToDate(account: AccountRecord) {
  const { plan, periodEnd } = account.subscription;
  const ranOut = periodEnd !== null && Date.parse(periodEnd) <= Date.now();
  if (plan && ranOut && mayAsk(account.subscription)) {
    account.subscription = account.cancelled
      ? { status: 'expired', plan, periodEnd }
      : subscriptionIn('active', plan);
  }
  return account;
}

export function createAccounts({ accounts }: Records) {
  return {
    find(code: string | null) {
      const account = code ? accounts.get(code) : undefined;
      return account && bringUpToDate(account);
    },

    findByEmail(email: string) {
      const account = [...accounts.values()].find(
        ({ login }) => login?.email === email,
      );
      return account && bringUpToDate(account);
    },

    open(reference: string, login: Login | null) {
      const account: AccountRecord = {
        code: randomUUID(),
        lastProvenBy: reference,
        trialUsed: false,
        subscription: NO_ENTITLEMENT,
        login: login && {
          email: login.email,
          passwordHash: hash(login.password),
        },
        cancelled: false,
        purchases: 0,
      };
      accounts.set(account.code, account);
      return account;
    },

    remove: (code: string) => accounts.delete(code),
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
