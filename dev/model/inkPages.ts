import sharp from 'sharp';

/** Black words on white, as Tesseract likes them. */
export interface InkPage {
  png: Buffer;
  width: number;
  height: number;
}

const PAGE_PIXELS = 2_500_000;
const WHITE = 255;
const FAINTEST_INK = 170;
const LONGEST_STROKE = 80;
const TILE = 24;
const LEAST_CONTRAST = 70;

/** Darkens each tile up to its strongest mark, so pale words equal black ones. */
function evenInk(contrast: Uint8Array, width: number) {
  const tileOf = (at: number) =>
    Math.floor(at / width / TILE) * width + Math.floor((at % width) / TILE);
  const peaks = Buffer.alloc(contrast.length, LEAST_CONTRAST);
  contrast.forEach((value, at) => {
    peaks[tileOf(at)] = Math.max(value, peaks.readUInt8(tileOf(at)));
  });
  return contrast.map(
    (value, at) => WHITE - (WHITE * value) / peaks.readUInt8(tileOf(at)),
  );
}

/** Tesseract takes a word with a frame around it for a picture. */
function withoutFrames(ink: Uint8Array, width: number) {
  const cleaned = Uint8Array.from(ink);
  const isInk = (at: number) => (ink[at] ?? WHITE) < FAINTEST_INK;
  for (const stride of [1, width]) {
    for (let start = width; start < ink.length; start++) {
      if (!isInk(start) || isInk(start - stride)) {
        continue;
      }
      let length = 1;
      while (isInk(start + length * stride)) {
        length++;
      }
      for (let step = 0; length > LONGEST_STROKE && step < length; step++) {
        cleaned[start + step * stride] = WHITE;
      }
    }
  }
  return cleaned;
}

export async function inkPages(image: Buffer) {
  const source = await sharp(image).metadata();
  const scale = Math.sqrt(PAGE_PIXELS / (source.width * source.height));
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);

  const greysOf = (picture: Buffer) =>
    sharp(picture)
      .resize(width, height, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
  const toPage = async (pixels: Uint8Array): Promise<InkPage> => ({
    png: await sharp(pixels, { raw: { width, height, channels: 1 } })
      .png()
      .toBuffer(),
    width,
    height,
  });

  const small = await sharp(image)
    .resize(Math.ceil(width / 6))
    .png()
    .toBuffer();
  const background = await greysOf(await sharp(small).median(11).toBuffer());
  const greys = await greysOf(image);
  const contrast = greys.map((grey, at) =>
    Math.abs(grey - background.readUInt8(at)),
  );
  return {
    /** Whatever differs from its surroundings, so dark mode reads like light. */
    contrast: await toPage(withoutFrames(evenInk(contrast, width), width)),
    /** Only what is nearly white, for captions over photos. */
    highlights: await toPage(
      greys.map(grey => Math.min(WHITE, 4 * (WHITE - grey))),
    ),
  };
}
