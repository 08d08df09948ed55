import sharp from 'sharp';
import { SAMPLES, type Sample } from '../samples/catalog';
import { sampleFile } from '../samples/sampleFile';

const GRID = { width: 39, height: 84 };
/** In grey levels. Resizing and JPEG stay under it; one changed word does not. */
const CELL_TOLERANCE = 24;

/** Two stages, since one steep shrink shifts the cells by the source's size. */
async function signatureOf(image: Buffer | string) {
  const { data, info } = await sharp(image)
    .resize(GRID.width * 10, GRID.height * 10, {
      fit: 'fill',
      fastShrinkOnLoad: false,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).resize(GRID).greyscale().raw().toBuffer();
}

let sampleSignatures: Promise<Buffer[]> | undefined;

export async function recogniseSample(
  image: Buffer,
): Promise<Sample | undefined> {
  sampleSignatures ??= Promise.all(SAMPLES.map(sampleFile).map(signatureOf));
  const [seen, known] = await Promise.all([
    signatureOf(image),
    sampleSignatures,
  ]);
  const index = known.findIndex(signature =>
    signature.every(
      (grey, cell) => Math.abs(grey - seen.readUInt8(cell)) <= CELL_TOLERANCE,
    ),
  );
  return SAMPLES[index];
}
