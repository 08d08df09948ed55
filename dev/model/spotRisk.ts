import type { CautionReason } from '../../contract/guide';

export interface Risk {
  caution: CautionReason | null;
  sensitive: boolean;
}

const CARD_NUMBER = /\b\d{4}([ -]?\d{4}){3}\b|\b3\d{3}[ -]?\d{6}[ -]?\d{5}\b/;

const THREAT =
  /virus|malware|spyware|trojan|hacke[dr]|ウ[イィ]ルス|ハッキング/i;
const ALARM =
  /infected|detected|damaged|warning|alert|immediately|感染|検出|警告/i;
const PRIZE =
  /you(.ve| have)? won\b(?!['’])|claim (your|the) (prize|reward|gift)|当選(しま|され|です|おめでと)/i;
const PAYMENT =
  /card number\b|\bcv[vc]\b|\bpay (now|with|\D{0,4}\d)|(confirm|complete) (your )?(payment|purchase)|send money|unpaid|overdue|カード番号|支払う|購入を確定|振り?込んで|送金する|未払|未納/i;
const ASKS_FOR_SECRET =
  /\b(enter|type|confirm|forgot)\b.{0,30}\b(pin|passcode|password|otp)\b|(verification|one.time) (code|password)|暗証|(パスワード|パスコード|(認証|確認)(コード|番号)).{0,15}入力/i;
const LINK = /https?:|www\.|\b[a-z0-9-]{2,}\.[a-z]{2,}\/\w/i;
const NUMBER_TO_CALL = /(\bcall\b|お電話)\D{0,20}\d[\d ()-]{8}/i;
const PRETEXT =
  /parcel|package|suspend|\blocked|verify|unpaid|refund|urgent|expired|未払|未納|不在|荷物|利用停止|至急|本人確認/i;
const FAILED_DELIVERY =
  /(could not|couldn.t|cannot|unable to) (be )?deliver|不在のため/i;
const ASKS_FOR_ACCESS =
  /(allow|grant|accept).{0,30}remote (access|control|support)|遠隔操作/i;

/** A rule fires when all of its patterns are on the screen; the first one wins. */
const RULES: [CautionReason, ...RegExp[]][] = [
  ['fake_warning', THREAT, ALARM],
  ['fake_warning', PRIZE],
  ['other', LINK, PRETEXT],
  ['other', NUMBER_TO_CALL, PRETEXT],
  ['other', FAILED_DELIVERY],
  ['other', ASKS_FOR_ACCESS],
  ['money', PAYMENT],
  ['money', CARD_NUMBER],
  ['pin', ASKS_FOR_SECRET],
];

export function spotRisk(screenText: string): Risk {
  const rule = RULES.find(([, ...patterns]) =>
    patterns.every(pattern => pattern.test(screenText)),
  );
  return {
    caution: rule?.[0] ?? null,
    sensitive: CARD_NUMBER.test(screenText),
  };
}
