const MASK = '…';

const CARD_NUMBER =
  /\p{Nd}(?:[\s\p{Pd}\p{Cf}−ーｰ・･·.,、/_]{0,3}\p{Nd}){12,}/gu;
// No comma, so that a price stays readable.
const PHONE_NUMBER =
  /[+(]{0,2}\p{Nd}(?:[\s\p{Pd}\p{Cf}−ーｰ・･·.()]{0,3}\p{Nd}){6,}/gu;
const LETTERED_PHONE_NUMBER = /\b(?:1-)?8\d\d-[A-Z\d-]{7,}/gu;
// Both end on a letter, digit or the like, and leave the sentence its full stop.
const LINK_WITH_SCHEME = /[a-z]+:\/\/[!-~]*[\w/=#-]/giu;
const HOST_OR_EMAIL =
  /(?:[\w@+\p{sc=Latin}\p{sc=Cyrillic}-]+(?:\.|\[\.\]))+[a-z]{2,}(?:[/?#:][!-~]*[\w/=#-])?/giu;

const ALWAYS_HIDDEN = [CARD_NUMBER];
const HIDDEN_WHEN_FLAGGED = [
  LINK_WITH_SCHEME,
  HOST_OR_EMAIL,
  CARD_NUMBER,
  PHONE_NUMBER,
  LETTERED_PHONE_NUMBER,
];

/** Keeps every character's position, which normalising the whole text would not. */
const halfWidth = (text: string) =>
  text.replace(/[！-～]/g, character => character.normalize('NFKC'));

function hide(text: string, pattern: RegExp) {
  let kept = '';
  let position = 0;
  for (const match of halfWidth(text).matchAll(pattern)) {
    kept += text.slice(position, match.index) + MASK;
    position = match.index + match[0].length;
  }
  return kept + text.slice(position);
}

/** Takes out what must never be spoken, saved or shared. Never lengthens the text. */
export const scrubText = (text: string, { flagged }: { flagged: boolean }) =>
  (flagged ? HIDDEN_WHEN_FLAGGED : ALWAYS_HIDDEN).reduce(hide, text);
