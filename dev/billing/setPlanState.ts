import type { Entitlement } from '../../contract/billing';
import {
  moveLink,
  readAccountCode,
} from '../../server/src/billing/customerLinks';
import type { Db } from '../../server/src/db/database';
import type { Accounts } from './accounts';
import { subscriptionIn } from './examplePlans';
import { TEST_LOGIN } from './testCustomer';

/**
 * Skips the pages. `none` forgets the account, its used trial included. A new
 * account takes the test login if that is free, so that it can be restored.
 */
export async function setPlanState(
  accounts: Accounts,
  db: Db,
  installHash: string,
  status: Entitlement['status'],
) {
  const linked = accounts.find(await readAccountCode(db, installHash));
  if (status === 'none') {
    if (linked) {
      accounts.remove(linked.code);
    }
    return;
  }
  const login = accounts.findByEmail(TEST_LOGIN.email) ? null : TEST_LOGIN;
  const account = linked ?? accounts.open(installHash, login);
  account.subscription = subscriptionIn(status);
  account.trialUsed = true;
  account.cancelled = false;
  await moveLink(db, account.code, installHash);
}
