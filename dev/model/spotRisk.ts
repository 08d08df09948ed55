import type { CautionReason } from '../../contract/guide';

export interface Risk {
  caution: CautionReason | null;
  sensitive: boolean;
}

const LINK = /https?:|www\.|\b[a-z0-9-]{2,}\.[a-z]{2,}\/\w/i;

/** A rule fires when all of its patterns are on the screen; the first one wins. */
const RULES: [CautionReason, ...RegExp[]][] = [
  [
    'fake_warning',
    /virus|malware|spyware|trojan|hacke[dr]|ウ[イィ]ルス|ハッキング/i,
    /infected|detected|damaged|warning|alert|感染|検出|警告/i,
  ],
  [
    'fake_warning',
    /you(.ve| have)? won\b(?!['’])|claim (your|the) (prize|reward|gift)|当選(しま|され|です|おめでと)/i,
  ],
  [
    'money',
    /card number|\bcv[vc]\b|\bpay (now|[$£€¥\d])|(confirm|complete) (your )?(payment|purchase)|send money|カード番号|支払う|購入を確定|振り?込んで|送金する/i,
  ],
  [
    'pin',
    /\b(enter|type|confirm|forgot)\b.{0,30}\b(pin|passcode|password|otp)\b|(verification|one.time) (code|password)/i,
  ],
  ['pin', /暗証番号|パスワード|パスコード|(認証|確認)(コード|番号)/, /入力/],
  [
    'other',
    LINK,
    /parcel|package|deliver|suspend|locked|verify|unpaid|overdue|refund|urgent|expire|不在|荷物|未払|未納|停止|至急|本人確認/i,
  ],
  [
    'other',
    /call (this number|support|us) (now|immediately)|remote (access|control of)|unknown (apps|sources)|遠隔操作|今すぐ電話|提供元不明/i,
  ],
];

const CARD_NUMBER = /\b\d{4}([ -]?\d{4}){3}\b|\b3\d{3}[ -]?\d{6}[ -]?\d{5}\b/;

export function spotRisk(screenText: string): Risk {
  const rule = RULES.find(([, ...patterns]) =>
    patterns.every(pattern => pattern.test(screenText)),
  );
  return {
    caution: rule?.[0] ?? null,
    sensitive: CARD_NUMBER.test(screenText),
  };
}
