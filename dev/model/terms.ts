/** A word reduced for comparing, and how much it says about a control. */
export interface Term {
  stem: string;
  weight: number;
}

// Hiragana is left out: in a goal it is nearly all grammar.
const WORD = /[a-z]+|\d+|\p{sc=Han}+|[\p{sc=Katakana}ー]{2,}/gu;

const NEW_CLAUSE =
  / (?=(?:in|on|at|to|from|under|below|above|beside|next to) )/i;
const JOINERS = /(?<=[a-z])['’-](?=[a-z])/g;
const ENDING = /(?<=[a-z]{3})(ings?|ed|es|e|(?<!s)s)$/;

/** Accents and voicing marks go too, being too small to read reliably. */
function stemsOf(text: string) {
  const bare = text.toLowerCase().normalize('NFKD').replace(/\p{M}/gu, '');
  const words = bare.replace(JOINERS, '').match(WORD) ?? [];
  return words.map(word => word.replace(ENDING, ''));
}

const GRAMMAR = new Set(
  stemsOf(`a an the i my me we you your it this that is are be do can how where
    what want need would please to of on in at for from with and or click tap
    press 押 方法 タップ`),
);

/** These usually describe a control, though one may be its name. */
const DESCRIBING = new Set(
  stemsOf(`button option icon tab section bar box field menu list page screen app
    phone top bottom left right upper lower middle center centre corner side
    red green blue yellow black white grey gray arrow first
    select choose open go turn make use see find change enter type
    ボタン 画面 開 見 選 変 変更 使 上 下 左 右 右上 右下 左上 左下`),
);

/** Everyday words, beside the ones that phones use for the same thing. */
const RELATED = [
  'loud louder quiet quieter sound volume 音 音量 サウンド',
  'text font letters display 文字 フォント ディスプレイ',
  'bright brighter darker brightness',
  'photo picture image gallery 写真 画像 アルバム',
  'delete remove erase trash bin 消 削除',
  'add new create 追加 新規 作成',
  'search find 探 検索',
  'settings preferences 設定',
  'internet wifi network ネット',
  'done finish ok 完了',
].map(stemsOf);

function weightOf(stem: string) {
  if (GRAMMAR.has(stem)) {
    return 0.02;
  }
  return DESCRIBING.has(stem) ? 0.1 : 1;
}

export const termsOf = (text: string): Term[] =>
  [...new Set(stemsOf(text))].map(stem => ({ stem, weight: weightOf(stem) }));

/** In "Tea under Drinks", the control is named first and the rest only places it. */
export function goalTermsOf(goal: string): Term[] {
  const clauses = goal.split(NEW_CLAUSE).map(termsOf);
  const naming = clauses.findIndex(terms =>
    terms.some(term => term.weight === 1),
  );
  return clauses.flatMap((terms, position) =>
    terms.map(({ stem, weight }) => ({
      stem,
      weight: position > naming ? weight / 2 : weight,
    })),
  );
}

function oneLetterApart(a: string, b: string) {
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  return [b.slice(at), b.slice(at + 1)].includes(a.slice(at + 1));
}

/** From 0 for unrelated words to 1 for the same word. */
function likeness(a: string, b: string) {
  if (a === b) {
    return 1;
  }
  const [long, short] = a.length >= b.length ? [a, b] : [b, a];
  const misspelt =
    /^([a-z]{5}|\W{4})/.test(short) && oneLetterApart(long, short);
  const compound = /^([a-z]{5}|\W{2})/.test(short) && long.includes(short);
  if (misspelt || compound) {
    return 0.8;
  }
  return RELATED.some(words => words.includes(a) && words.includes(b))
    ? 0.7
    : 0;
}

/** How much of `terms`, by weight, is found among `others`: 0 to 1. */
export function coverage(terms: Term[], others: Term[]) {
  let found = 0;
  let total = 0;
  for (const { stem, weight } of terms) {
    found +=
      weight * Math.max(0, ...others.map(other => likeness(stem, other.stem)));
    total += weight;
  }
  return total && found / total;
}
