import path from 'node:path';
import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import { plainForm } from '../../contract/text';
import type { Box } from '../samples/catalog';
import { inkPages, type InkPage } from './inkPages';

/** Words that stand together on one line, such as a button's. */
export interface Label {
  text: string;
  box: Box;
}

const MIN_CONFIDENCE = 50;
const WRITING = /[\p{L}\d&、。・]/u;
const JAPANESE =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]{2}|^\d*\p{sc=Han}$/u;
const SPACE_BESIDE_JAPANESE = / (?=[\u3000-\u9fff])|(?<=[\u3000-\u9fff]) /g;

export async function startWorker(language: 'eng' | 'jpn') {
  const data = path.dirname(require.resolve(`@tesseract.js-data/${language}`));
  const worker = await createWorker(language, OEM.LSTM_ONLY, {
    langPath: path.join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, a failed job ends the process as well as rejecting.
    errorHandler: console.error,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

export const joinWords = (parts: { text: string }[]) =>
  plainForm(parts.map(({ text }) => text).join(' ')).replace(
    SPACE_BESIDE_JAPANESE,
    '',
  );

/** An icon is read as a stray symbol, or as a few doubtful letters. */
const isIcon = ({ text, confidence }: Word) =>
  !WRITING.test(text) ||
  (confidence < MIN_CONFIDENCE && /^[!-~]{1,3}$/.test(text));

/** A row of tabs is one line to Tesseract, but several controls to a person. */
function splitAtGaps(words: Word[]) {
  const lineHeight = Math.max(...words.map(({ bbox }) => bbox.y1 - bbox.y0));
  const phrases: Word[][] = [];
  let edge = -Infinity;
  for (const word of words) {
    if (word.bbox.x0 - edge > lineHeight) {
      phrases.push([]);
    }
    phrases.at(-1)?.push(word);
    edge = Math.max(edge, word.bbox.x1);
  }
  return phrases;
}

const isLegible = (words: Word[]) =>
  words.some(word => word.confidence >= MIN_CONFIDENCE);

function toLabel(words: Word[], { width, height }: InkPage): Label {
  const edges = (edge: keyof Word['bbox']) =>
    words.map(({ bbox }) => bbox[edge]);
  const box: Box = [
    Math.min(...edges('x0')) / width,
    Math.min(...edges('y0')) / height,
    Math.max(...edges('x1')) / width,
    Math.max(...edges('y1')) / height,
  ];
  return { text: joinWords(words), box };
}

async function readWith(worker: Worker, page: InkPage) {
  const { data } = await worker.recognize(page.png, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => splitAtGaps(line.words.filter(word => !isIcon(word))))
    .filter(isLegible)
    .map(words => toLabel(words, page));
}

/** Reads English and Japanese. Its workers start with the first picture. */
export function createTextReader() {
  let workers: Promise<[Worker, Worker]> | undefined;
  return {
    async read(image: Buffer): Promise<Label[]> {
      workers ??= Promise.all([startWorker('eng'), startWorker('jpn')]);
      const [pages, [eng, jpn]] = await Promise.all([inkPages(image), workers]);
      const [english, captions, japanese] = await Promise.all([
        readWith(eng, pages.contrast),
        readWith(eng, pages.highlights),
        readWith(jpn, pages.contrast),
      ]);
      return [
        ...english,
        ...captions,
        ...japanese.filter(({ text }) => JAPANESE.test(text)),
      ];
    },
    async close() {
      await Promise.all(((await workers) ?? []).map(each => each.terminate()));
    },
  };
}
