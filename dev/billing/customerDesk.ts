import { mayAsk } from '../../contract/billing';
import { isSubscribed } from '../../server/src/billing/billingProvider';
import { passwordFits, type Accounts } from './accounts';
import { EXAMPLE_PLANS, subscriptionIn } from './examplePlans';
import type { HostedPages } from './hostedPages';
import type { AccountRecord, CheckoutRecord, PageRecord } from './records';
import type { Login, TestCard } from './testCustomer';

/** Why a page stays open after its form was sent. */
export type Objection = 'login_needed' | 'wrong_password' | 'trial_used';

export interface Payment {
  login: Login | undefined;
  card: TestCard;
  /** The trial that the page showed when she pressed the button. */
  trialDaysShown: number;
}

export const trialDaysFor = (page: CheckoutRecord, account?: AccountRecord) =>
  account?.trialUsed ? 0 : EXAMPLE_PLANS[page.plan].trialDays;

/** What a customer can do on an open page. */
export function createCustomerDesk(
  accounts: Accounts,
  pages: HostedPages,
  onLatePayment: (page: PageRecord) => void,
) {
  function subscribe(page: CheckoutRecord, account: AccountRecord) {
    if (isSubscribed(account.subscription)) {
      return pages.completeWithProof(page, account, 'restored');
    }
    const hasTrial = trialDaysFor(page, account) > 0;
    account.subscription = subscriptionIn(
      hasTrial ? 'trial' : 'active',
      page.plan,
    );
    account.trialUsed ||= hasTrial;
    account.cancelled = false;
    account.purchases += 1;
    pages.completeWithProof(page, account, 'subscribed');
  }

  function signInOrUp(page: CheckoutRecord, login: Login | undefined) {
    if (!login) {
      return 'login_needed';
    }
    const account =
      accounts.findByEmail(login.email) ?? accounts.open(page.reference, login);
    return passwordFits(account, login.password) ? account : 'wrong_password';
  }

  return {
    pay(page: CheckoutRecord, payment: Payment): Objection | undefined {
      const account =
        accounts.find(page.accountCode) ?? signInOrUp(page, payment.login);
      if (typeof account === 'string') {
        return account;
      }
      if (isSubscribed(account.subscription)) {
        pages.completeWithProof(page, account, 'restored');
      } else if (trialDaysFor(page, account) < payment.trialDaysShown) {
        return 'trial_used';
      } else if (payment.card === 'refused') {
        page.state = 'refused';
      } else if (payment.card === 'late') {
        page.state = 'processing';
        page.accountCode = account.code;
        onLatePayment(page);
      } else {
        subscribe(page, account);
      }
    },

    confirmLatePayment(page: PageRecord) {
      const account = accounts.find(page.accountCode);
      if (
        account &&
        page.purpose === 'checkout' &&
        page.state === 'processing'
      ) {
        subscribe(page, account);
      }
    },

    restore(page: PageRecord, login?: Login): Objection | undefined {
      if (!login) {
        return 'login_needed';
      }
      const account = accounts.findByEmail(login.email);
      if (account && !passwordFits(account, login.password)) {
        return 'wrong_password';
      }
      if (account && isSubscribed(account.subscription)) {
        pages.completeWithProof(page, account, 'restored');
      } else {
        page.state = 'nothing_found';
      }
    },

    fixPayment(page: PageRecord, account: AccountRecord, card: TestCard) {
      const { status, plan } = account.subscription;
      if (card === 'refused') {
        page.state = 'refused';
      } else if (plan && status === 'past_due') {
        account.subscription = subscriptionIn('active', plan);
        page.state = 'completed';
        page.outcome = 'payment_fixed';
      }
    },

    cancel(page: PageRecord, account: AccountRecord) {
      account.cancelled = true;
      if (!mayAsk(account.subscription)) {
        account.subscription = { ...account.subscription, status: 'expired' };
      }
      page.state = 'completed';
      page.outcome = 'cancelled';
    },
  };
}

export type CustomerDesk = ReturnType<typeof createCustomerDesk>;
