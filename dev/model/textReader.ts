import path from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import { plainForm } from '../../contract/text';
import type { Box } from '../samples/catalog';

/** Words that stand together on one line, such as a button's. */
export interface Label {
  text: string;
  box: Box;
}

interface Size {
  width: number;
  height: number;
}

const READING_PIXELS = 2_500_000;
const MIN_CONFIDENCE = 45;
const JAPANESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const SPACE_BESIDE_JAPANESE = / (?=[\u3000-\u9fff])|(?<=[\u3000-\u9fff]) /g;

async function startWorker(language: 'eng' | 'jpn') {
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
  });
  return worker;
}

/** Dark ink on white, so that dark mode and coloured buttons read alike. */
async function flatten(image: Buffer) {
  const source = await sharp(image).metadata();
  const scale = Math.sqrt(READING_PIXELS / (source.width * source.height));
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const greyPixels = (picture: Buffer) =>
    sharp(picture)
      .resize(width, height, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();

  const withoutText = await sharp(image)
    .resize(Math.ceil(width / 6))
    .png()
    .toBuffer()
    .then(small => sharp(small).median(11).toBuffer());
  const background = await greyPixels(withoutText);
  const ink = (await greyPixels(image)).map((grey, at) =>
    Math.max(0, 255 - 1.6 * Math.abs(grey - background.readUInt8(at))),
  );
  const png = await sharp(ink, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
  return { png, width, height };
}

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

function toLabel(words: Word[], { width, height }: Size) {
  const edges = (edge: keyof Word['bbox']) =>
    words.map(({ bbox }) => bbox[edge]);
  const box: Box = [
    Math.min(...edges('x0')) / width,
    Math.min(...edges('y0')) / height,
    Math.max(...edges('x1')) / width,
    Math.max(...edges('y1')) / height,
  ];
  const text = plainForm(words.map(word => word.text).join(' '));
  const confidence =
    words.reduce((sum, word) => sum + word.confidence, 0) / words.length;
  return { text: text.replace(SPACE_BESIDE_JAPANESE, ''), box, confidence };
}

async function readWith(worker: Worker, page: Size & { png: Buffer }) {
  const { data } = await worker.recognize(page.png, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => splitAtGaps(line.words))
    .map(words => toLabel(words, page))
    .filter(label => label.confidence >= MIN_CONFIDENCE);
}

/** Reads English and Japanese. Its workers start with the first picture. */
export function createTextReader() {
  let workers: Promise<[Worker, Worker]> | undefined;
  return {
    async read(image: Buffer): Promise<Label[]> {
      workers ??= Promise.all([startWorker('eng'), startWorker('jpn')]);
      const [page, [eng, jpn]] = await Promise.all([flatten(image), workers]);
      const [english, japanese] = await Promise.all([
        readWith(eng, page),
        readWith(jpn, page),
      ]);
      return [
        ...english,
        ...japanese.filter(({ text }) => JAPANESE.test(text)),
      ];
    },
    async close() {
      await Promise.all(((await workers) ?? []).map(each => each.terminate()));
    },
  };
}
