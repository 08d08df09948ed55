import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import type { BillingPageState } from '../../contract/billing';
import type {
  Account,
  PageOrder,
} from '../../server/src/billing/billingProvider';

export interface AccountRecord extends Account {
  login: { email: string; passwordHash: string } | null;
  /** The subscription ends with its period instead of renewing. */
  cancelled: boolean;
  purchases: number;
}

export type PageRecord = PageOrder & {
  id: string;
  state: BillingPageState;
  closesAt: number;
  outcome?: 'subscribed' | 'restored' | 'payment_fixed' | 'cancelled';
};

export type CheckoutRecord = Extract<PageRecord, { purpose: 'checkout' }>;

export interface Records {
  accounts: Map<string, AccountRecord>;
  pages: Map<string, PageRecord>;
}

export function readRecords(file: string | undefined): Records {
  const saved =
    file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
  return { accounts: new Map(saved.accounts), pages: new Map(saved.pages) };
}

/** Renames into place, so that Ctrl-C cannot leave half a file. */
export function writeRecords(file: string, { accounts, pages }: Records) {
  const saved = { accounts: [...accounts], pages: [...pages] };
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(`${file}.new`, JSON.stringify(saved));
  renameSync(`${file}.new`, file);
}
