import { randomUUID } from 'node:crypto';
import {
  isSubscribed,
  type PageOrder,
} from '../../server/src/billing/billingProvider';
import type { Accounts } from './accounts';
import type { AccountRecord, PageRecord, Records } from './records';

const OPEN_FOR_MS = 3_600_000;

export const provenAccountCode = (page: PageRecord) =>
  page.state === 'completed' && page.purpose !== 'portal'
    ? page.accountCode
    : null;

export function createHostedPages({ pages }: Records, accounts: Accounts) {
  function abandonOpen(matches: (page: PageRecord) => boolean) {
    for (const page of pages.values()) {
      if (page.state === 'open' && matches(page)) {
        page.state = 'abandoned';
      }
    }
  }

  /** The reference paid on this page, and its new order doesn't know yet. */
  function isUnclaimedPayment(page: PageRecord, order: PageOrder) {
    const account = accounts.find(page.accountCode);
    if (!account || page.reference !== order.reference) {
      return false;
    }
    return (
      page.state === 'processing' ||
      (provenAccountCode(page) !== null &&
        account.code !== order.accountCode &&
        account.lastProvenBy === order.reference &&
        isSubscribed(account.subscription))
    );
  }

  return {
    find(id: string) {
      abandonOpen(({ closesAt }) => closesAt <= Date.now());
      return pages.get(id);
    },

    create(order: PageOrder) {
      const paid = [...pages.values()].find(page =>
        isUnclaimedPayment(page, order),
      );
      if (paid && order.purpose !== 'portal') {
        return paid;
      }
      abandonOpen(({ reference }) => reference === order.reference);
      const page: PageRecord = {
        ...order,
        id: randomUUID(),
        state: 'open',
        closesAt: Date.now() + OPEN_FOR_MS,
      };
      pages.set(page.id, page);
      return page;
    },

    completeWithProof(
      page: PageRecord,
      account: AccountRecord,
      outcome: PageRecord['outcome'],
    ) {
      page.state = 'completed';
      page.outcome = outcome;
      page.accountCode = account.code;
      account.lastProvenBy = page.reference;
      // The old phone's pages are signed in, and must not outlive its link.
      abandonOpen(({ accountCode }) => accountCode === account.code);
    },

    processing: () =>
      [...pages.values()].filter(({ state }) => state === 'processing'),
  };
}

export type HostedPages = ReturnType<typeof createHostedPages>;
