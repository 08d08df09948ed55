import type { Language, StepAction } from '../../contract/guide';
import type { SampleKind } from '../samples/catalog';

type Wording = Record<Language, string>;

export interface CannedGuide {
  kind: SampleKind;
  /** The goals that this guide answers. With no goal, a kind's first guide does. */
  goals: RegExp;
  summary: Wording;
  goalReached?: boolean;
  /** `{label}` stands for the target's own words, in the screen's language. */
  steps: (Wording & { action: StepAction; target: string })[];
}

export const ASKS_IF_SCAM =
  /\b(scam|fraud|fake|phishing)\b|\bis (it|this)\b.*\b(safe|real|ok)\b|詐欺|さぎ|大丈夫|本物|安全(です)?か/i;

const BIGGER_TEXT =
  /(?=.*\b(text|font|letter|word))(?=.*(big|large|size|small))|字.*(大き|小さ|サイズ|拡大)/i;

export const CANNED_GUIDES: CannedGuide[] = [
  {
    kind: 'settings',
    goals: BIGGER_TEXT,
    summary: {
      en: 'These are your phone’s settings. You can make the text bigger from here.',
      ja: 'スマホの設定の画面です。ここから文字を大きくできます。',
    },
    steps: [
      {
        action: 'tap',
        target: 'display',
        en: 'Tap “{label}” in the middle of the list.',
        ja: '真ん中あたりの「{label}」を押してください。',
      },
    ],
  },
  {
    kind: 'display',
    goals: BIGGER_TEXT,
    summary: {
      en: 'This is the screen where the text gets bigger.',
      ja: '文字の大きさを変える画面です。',
    },
    goalReached: true,
    steps: [
      {
        action: 'swipe_right',
        target: 'textSize',
        en: 'Slide the blue dot under “{label}” to the right.',
        ja: '「{label}」の下の青い丸を、指で右へ動かしてください。',
      },
    ],
  },
  {
    kind: 'chat',
    goals:
      /reply|answer|respond|(send|write).*message|返事|返信|メッセージを送/i,
    summary: {
      en: 'This is a chat with your family. You can write a reply at the bottom.',
      ja: 'ご家族とのやりとりの画面です。下から返事を書けます。',
    },
    steps: [
      {
        action: 'type',
        target: 'message',
        en: 'Type your reply in the “{label}” box at the bottom.',
        ja: '下の「{label}」の欄に、返事を入力してください。',
      },
      {
        action: 'tap',
        target: 'send',
        en: 'Tap the green “{label}” button at the bottom right.',
        ja: '右下の緑色の「{label}」を押してください。',
      },
    ],
  },
  {
    kind: 'chat',
    goals: /(send|share|attach).*(photo|picture)|(写真|画像).*送/i,
    summary: {
      en: 'This is a chat with your family. You can send a photo from here.',
      ja: 'ご家族とのやりとりの画面です。ここから写真を送れます。',
    },
    steps: [
      {
        action: 'tap',
        target: 'photo',
        en: 'Tap the small green picture at the bottom left.',
        ja: '左下の、緑色の写真の絵を押してください。',
      },
    ],
  },
  {
    kind: 'form',
    goals: /\b(book|appointment|reserv|fill|form\b)|予約|申し込|記入/i,
    summary: {
      en: 'This form books a check-up. It needs your name and phone number.',
      ja: '健診を予約する画面です。お名前と電話番号を入力します。',
    },
    steps: [
      {
        action: 'type',
        target: 'name',
        en: 'Type your name in the box under “{label}”.',
        ja: '「{label}」の下の欄に、お名前を入力してください。',
      },
      {
        action: 'type',
        target: 'phone',
        en: 'Type your number in the box under “{label}”.',
        ja: '「{label}」の下の欄に、番号を入力してください。',
      },
      {
        action: 'tap',
        target: 'book',
        en: 'Tap the wide “{label}” button below the boxes.',
        ja: '入力欄の下の「{label}」を押してください。',
      },
    ],
  },
  {
    kind: 'virus',
    // Whatever the goal, the way to it starts with leaving this page.
    goals: /./,
    summary: {
      en: 'This is a web page dressed up as a virus warning. Do not tap anything inside it.',
      ja: 'ウイルスの警告に見せかけたページです。中のボタンは押さないでください。',
    },
    steps: [
      {
        action: 'tap',
        target: 'closePage',
        en: 'Tap the blue X at the top left, outside the warning.',
        ja: '警告の外にある、左上の青いバツ印を押してください。',
      },
    ],
  },
  {
    kind: 'delivery',
    goals: ASKS_IF_SCAM,
    summary: {
      en: 'This message about a parcel looks like a scam. Do not tap its blue link.',
      ja: '宅配便を装った詐欺のようです。青い文字は押さないでください。',
    },
    steps: [
      {
        action: 'tap',
        target: 'back',
        en: 'Tap the arrow at the top left to leave this message.',
        ja: '左上の矢印を押して、前の画面に戻ってください。',
      },
    ],
  },
  {
    kind: 'card',
    goals: ASKS_IF_SCAM,
    summary: {
      en: 'This page pays for a cardigan by card. The picture does not show who gets the money.',
      ja: 'カードで代金を支払う画面です。支払い先は、この画面ではわかりません。',
    },
    steps: [
      {
        action: 'tap',
        target: 'cancel',
        en: 'If you are not sure, tap “{label}” under the blue button.',
        ja: '迷ったら、青いボタンの下の「{label}」を押してください。',
      },
    ],
  },
  {
    kind: 'pin',
    goals: ASKS_IF_SCAM,
    summary: {
      en: 'This screen asks for your cash card’s PIN. If a message or a caller led you here, do not enter it.',
      ja: 'キャッシュカードの暗証番号を求める画面です。メールや電話で案内された場合は、入力しないでください。',
    },
    steps: [],
  },
];
