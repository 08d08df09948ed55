import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { BILLING_RETURN_URL } from '../../contract/billing';
import { startStandInBilling } from '../../dev/billing/standInBilling';
import { TEST_LOGIN } from '../../dev/billing/testCustomer';
import { readPage, sendForm } from './support/customer';

let folder;
let standIn;

const start = (options = {}) =>
  startStandInBilling({ stateFile: join(folder, 'billing.json'), ...options });

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'kokomaru-billing-'));
  standIn = await start();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await standIn.close();
  await rm(folder, { recursive: true });
});

const open = (changes = {}) =>
  standIn.provider.createPage({
    purpose: 'checkout',
    plan: 'yearly',
    language: 'en',
    reference: 'install',
    accountCode: null,
    returnUrl: BILLING_RETURN_URL,
    ...changes,
  });

async function startTrial(card = 'succeeds') {
  await sendForm((await open()).url, { ...TEST_LOGIN, card });
  return standIn.findAccountByEmail(TEST_LOGIN.email).code;
}

const statusOf = async code =>
  (await standIn.provider.findAccount(code)).subscription.status;

function skipDays(days) {
  const later = Date.now() + days * 86_400_000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

test.each(['succeeds', 'late'])(
  'a purchase with the card "%s" survives a restart',
  async card => {
    const code = await startTrial(card);
    await standIn.close();
    standIn = await start({ lateByMs: 1 });
    await sleep(2);
    expect(await statusOf(code)).toBe('trial');
  },
);

test('a trial turns into a paid plan', async () => {
  const code = await startTrial();
  skipDays(8);
  expect(await statusOf(code)).toBe('active');
});

test('a cancelled trial runs to its end, then expires', async () => {
  const accountCode = await startTrial();
  const portal = await open({ purpose: 'portal', accountCode });
  await sendForm(portal.url, { intent: 'cancel' });
  expect(await statusOf(accountCode)).toBe('trial');
  skipDays(8);
  expect(await statusOf(accountCode)).toBe('expired');
});

test('a page left open is abandoned in the end', async () => {
  const { id } = await open();
  skipDays(1);
  expect((await standIn.provider.findPage(id)).state).toBe('abandoned');
});

test.each(['checkout', 'portal', 'restore'])(
  'the %s page speaks Japanese and ends with the way back',
  async purpose => {
    const html = await readPage((await open({ purpose, language: 'ja' })).url);
    expect(html).toContain('テスト用のページです');
    expect(html).toContain(
      `<a href="${BILLING_RETURN_URL}">ここまるに戻る</a></main>`,
    );
  },
);

test('typed text stays text', async () => {
  const fields = { email: '"><b>me</b>', password: 'x' };
  const html = await sendForm((await open()).url, fields);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;me&lt;/b&gt;"');
});
