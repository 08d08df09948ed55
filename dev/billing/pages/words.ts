import type { Plan } from '../../../contract/billing';
import type { Language } from '../../../contract/guide';

const yen = ({ amount }: Plan) => amount.toLocaleString('en');
const longDate = (language: Language, time: string) =>
  new Date(time).toLocaleDateString(language, { dateStyle: 'long' });

const en = {
  standIn: 'Stand-in billing page. No money moves.',
  back: 'Back to Kokomaru',
  plans: { yearly: 'Yearly plan', monthly: 'Monthly plan' },
  price: (plan: Plan) =>
    `¥${yen(plan)} ${plan.id === 'yearly' ? 'a year' : 'a month'}`,
  trialTerms: (plan: Plan, end: string) =>
    `Free for ${plan.trialDays} days. On ${longDate('en', end)} you pay ¥${yen(plan)}, unless you cancel first.`,
  paidTerms: (plan: Plan) =>
    `You pay ¥${yen(plan)} today. It renews until you cancel.`,
  startTrial: 'Start free trial',
  pay: (plan: Plan) => `Pay ¥${yen(plan)}`,
  email: 'Email',
  password: 'Password',
  signUpHint: 'A new email makes a new account.',
  card: 'Test card',
  cards: {
    succeeds: 'Payment succeeds',
    refused: 'Payment is refused',
    late: 'Confirms a few seconds late',
  },
  restoreTitle: 'Find my subscription',
  restoreHint: 'Your plan moves to this phone and stops on the old one.',
  restore: 'Move my plan here',
  portalTitle: 'Your subscription',
  statuses: {
    trial: (end: string) => `Free until ${longDate('en', end)}.`,
    active: (end: string) => `Renews on ${longDate('en', end)}.`,
    cancelled: (end: string) => `You can use it until ${longDate('en', end)}.`,
    past_due: () => 'The last payment did not go through.',
    expired: () => 'This plan has ended.',
    none: () => 'There is no plan.',
  },
  fixPayment: 'Fix payment',
  cancel: 'Cancel subscription',
  objections: {
    login_needed: 'Please enter an email and a password.',
    wrong_password: 'That password does not match this email.',
    trial_used:
      'You have already had the free trial. Nothing has been charged yet.',
  },
  endings: {
    subscribed: { title: 'Your plan has started', detail: 'Thank you.' },
    restored: { title: 'We found your plan', detail: 'Nothing was charged.' },
    payment_fixed: { title: 'Payment fixed', detail: 'Your plan works again.' },
    cancelled: {
      title: 'Subscription cancelled',
      detail: 'You will not be charged again.',
    },
    processing: {
      title: 'Confirming your payment',
      detail: 'You can go back and wait there.',
    },
    refused: {
      title: 'Payment did not go through',
      detail: 'Nothing was charged.',
    },
    nothing_found: {
      title: 'No subscription found',
      detail: 'This email has no plan.',
    },
    closed: {
      title: 'This page has closed',
      detail: 'Please start again in Kokomaru.',
    },
  },
};

export type Words = typeof en;

const ja: Words = {
  standIn: 'テスト用のページです。お金はかかりません。',
  back: 'ここまるに戻る',
  plans: { yearly: '年額プラン', monthly: '月額プラン' },
  price: plan => `${plan.id === 'yearly' ? '1年' : '1か月'} ${yen(plan)}円`,
  trialTerms: (plan, end) =>
    `${plan.trialDays}日間は無料です。解約しない場合、${longDate('ja', end)}に${yen(plan)}円をお支払いいただきます。`,
  paidTerms: plan =>
    `本日、${yen(plan)}円をお支払いいただきます。解約するまで自動で続きます。`,
  startTrial: '無料体験を始める',
  pay: plan => `${yen(plan)}円を支払う`,
  email: 'メールアドレス',
  password: 'パスワード',
  signUpHint: '初めてのアドレスは、新しく登録されます。',
  card: 'テスト用カード',
  cards: {
    succeeds: '支払いができる',
    refused: '支払いを断られる',
    late: '確認が数秒遅れる',
  },
  restoreTitle: 'ご契約を探す',
  restoreHint: 'プランをこのスマホに移します。前のスマホでは使えなくなります。',
  restore: 'このスマホに移す',
  portalTitle: 'ご契約の内容',
  statuses: {
    trial: end => `${longDate('ja', end)}まで無料です。`,
    active: end => `${longDate('ja', end)}に更新されます。`,
    cancelled: end => `${longDate('ja', end)}までお使いいただけます。`,
    past_due: () => '前回のお支払いができませんでした。',
    expired: () => 'このプランは終了しました。',
    none: () => 'ご契約はありません。',
  },
  fixPayment: '支払いをやり直す',
  cancel: '解約する',
  objections: {
    login_needed: 'メールアドレスとパスワードを入力してください。',
    wrong_password: 'パスワードが違います。',
    trial_used: '無料体験はご利用済みです。まだ料金はかかっていません。',
  },
  endings: {
    subscribed: {
      title: 'プランが始まりました',
      detail: 'ありがとうございます。',
    },
    restored: {
      title: 'ご契約が見つかりました',
      detail: '料金はかかっていません。',
    },
    payment_fixed: {
      title: 'お支払いができました',
      detail: 'またお使いいただけます。',
    },
    cancelled: { title: '解約しました', detail: '今後、料金はかかりません。' },
    processing: {
      title: 'お支払いを確認しています',
      detail: 'ここまるに戻ってお待ちください。',
    },
    refused: {
      title: 'お支払いができませんでした',
      detail: '料金はかかっていません。',
    },
    nothing_found: {
      title: 'ご契約が見つかりません',
      detail: 'このアドレスでのご契約はありません。',
    },
    closed: {
      title: 'このページは終了しました',
      detail: 'ここまるから、やり直してください。',
    },
  },
};

export const WORDS: Record<Language, Words> = { en, ja };
