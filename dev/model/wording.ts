const en = {
  found: (label: string) =>
    `“${label}” is the closest thing on this screen to what you want.`,
  tap: (label: string, place: string) => `Tap “${label}” ${place}.`,
  places: [
    ['at the top left', 'at the top', 'at the top right'],
    ['on the left', 'in the middle', 'on the right'],
    ['at the bottom left', 'at the bottom', 'at the bottom right'],
  ],
  nothingFits:
    'I found no words on this screen that fit what you want. Try other words or another screenshot.',
  needsGoal:
    'I cannot tell what comes next here. Say what you want to do and send the picture again.',
  cannotJudge:
    'I cannot tell whether this screen is a scam. If you are unsure, stop and ask family.',
  leave:
    'This screen may be a trick. Do not tap anything on it, and go back to your home screen.',
  caution: {
    money: 'This screen asks for a payment or card details.',
    pin: 'This screen asks for a PIN, a password or a code.',
    fake_warning: 'This looks like a fake alert that is made to rush you.',
    other: 'This screen urges you to open a link, call, or let something in.',
  },
};

const ja: typeof en = {
  found: label => `この画面では「${label}」が、やりたいことに近いようです。`,
  tap: (label, place) => `${place}の「${label}」を押してください。`,
  places: [
    ['左上', '上', '右上'],
    ['左側', '真ん中', '右側'],
    ['左下', '下', '右下'],
  ],
  nothingFits:
    'やりたいことに合う言葉が、この画面には見つかりませんでした。別の言い方か、別の画面でお試しください。',
  needsGoal:
    '次に押す場所がわかりませんでした。やりたいことを入力して、もう一度送ってください。',
  cannotJudge:
    '詐欺かどうかは、わかりませんでした。迷ったら、やめてご家族に相談してください。',
  leave: '詐欺の画面かもしれません。何も押さずに、ホーム画面に戻ってください。',
  caution: {
    money: 'お金やカードの情報を求める画面です。',
    pin: '暗証番号やパスワードを求める画面です。',
    fake_warning: 'あわてさせるための、にせのお知らせのようです。',
    other: '別のページや電話などへ、誘い出そうとしています。',
  },
};

export const WORDING = { en, ja };
