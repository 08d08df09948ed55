import fc from 'fast-check';
import sharp from 'sharp';
import { isTooLongToRead } from '../../contract/limits';
import { fitImage, fittedSize } from '../../server/src/guide/fitImage';
import { DEFAULT_PIXEL_BUDGET } from '../../server/src/guide/visionModel';
import { blankImage } from '../support/askForm';

fc.configureGlobal({ seed: 1, numRuns: 500 });

/** 200 by 400, dark in its top left quarter only. */
async function marked() {
  const create = { width: 100, height: 200, channels: 3, background: 'black' };
  const quarter = { input: { create }, left: 0, top: 0 };
  return sharp(
    await blankImage(200, 400).composite([quarter]).png().toBuffer(),
  );
}

async function expectUprightAndMarked({ jpeg, width, height }) {
  const found = await sharp(jpeg).metadata();
  const quarters = await sharp(jpeg)
    .resize(2, 2, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();

  expect({ width, height }).toEqual({ width: 200, height: 400 });
  expect(found).toMatchObject({ format: 'jpeg', space: 'srgb', width, height });
  expect(found.orientation ?? 1).toBe(1);
  expect([...quarters].map(grey => grey < 128)).toEqual([
    true,
    false,
    false,
    false,
  ]);
}

test.each([
  ['a CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['a grey JPEG', image => image.toColourspace('b-w').jpeg()],
  ['a progressive JPEG', image => image.jpeg({ progressive: true })],
  ['a palette PNG', image => image.png({ palette: true })],
  ['a 16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['a see-through PNG', image => image.threshold().unflatten().png()],
  ['a WebP', image => image.webp()],
])('reads %s', async (_name, encode) => {
  const upload = await encode(await marked()).toBuffer();
  await expectUprightAndMarked(await fitImage(upload));
});

test.each([
  [2, image => image.flop()],
  [3, image => image.rotate(180)],
  [6, image => image.rotate(270)],
  [8, image => image.rotate(90)],
])('turns EXIF orientation %d upright', async (orientation, store) => {
  const stored = store(await marked()).withMetadata({ orientation });
  await expectUprightAndMarked(await fitImage(await stored.jpeg().toBuffer()));
});

test('reads a JPEG that a phone has added its own bytes to', async () => {
  const jpeg = await (await marked()).jpeg().toBuffer();
  const upload = Buffer.concat([jpeg, Buffer.from('trailer')]);
  await expectUprightAndMarked(await fitImage(upload));
});

test.each([
  ['tall phone', [1179, 2556], [723, 1568]],
  ['landscape phone', [2556, 1179], [1568, 723]],
  ['tablet', [1536, 2048], [928, 1238]],
])('fits a %s', async (_name, [width, height], expected) => {
  const image = await fitImage(
    await blankImage(width, height).jpeg().toBuffer(),
  );
  const found = await sharp(image.jpeg).metadata();

  expect([image.width, image.height]).toEqual(expected);
  expect([found.width, found.height]).toEqual(expected);
});

test('any size keeps its shape within the budget, and is never enlarged', () => {
  const side = fc.integer({ min: 1, max: 5000 });
  const budget = fc.integer({ min: 100_000, max: 5_000_000 });
  fc.assert(
    fc.property(side, side, budget, (width, height, pixels) => {
      fc.pre(!isTooLongToRead({ width, height }));
      const fitted = fittedSize({ width, height }, pixels);

      expect(fitted.width * fitted.height).toBeLessThanOrEqual(pixels);
      expect(fitted.width).toBeLessThanOrEqual(Math.min(width, 1568));
      expect(fitted.height).toBeLessThanOrEqual(Math.min(height, 1568));
      expect(
        Math.abs(fitted.width / width - fitted.height / height),
      ).toBeLessThan(1 / Math.min(width, height));
    }),
  );
});

test('the default budget stays within 1,568 patches of 28 pixels', () => {
  const side = fc.integer({ min: 700, max: 3500 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), size => {
      const { width, height } = fittedSize(size, DEFAULT_PIXEL_BUDGET);
      const patches = Math.ceil(width / 28) * Math.ceil(height / 28);
      expect(patches).toBeLessThanOrEqual(1568);
    }),
  );
});

const refused = (code, cause) => ({
  code,
  message: expect.stringMatching(cause),
});

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
  ['webp', {}],
])('refuses a %s %j cut off anywhere', async (format, options) => {
  const whole = await (await marked()).toFormat(format, options).toBuffer();
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 12, max: whole.length - 30 }), length =>
      expect(fitImage(whole.subarray(0, length))).rejects.toMatchObject(
        refused('not_an_image', /cut off/),
      ),
    ),
    { numRuns: 40 },
  );
});

test.each([
  ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', /HEIC/],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>', /not a picture/],
  ['PDF', '%PDF-1.7', /not a picture/],
])('refuses %s', async (_name, content, cause) => {
  await expect(fitImage(Buffer.from(content))).rejects.toMatchObject(
    refused('not_an_image', cause),
  );
});

test.each([
  [5001, 5000, /25 megapixels/],
  [300, 1501, /too long/],
  [1501, 300, /too long/],
])('refuses %d by %d', async (width, height, cause) => {
  const upload = await blankImage(width, height).jpeg().toBuffer();
  await expect(fitImage(upload)).rejects.toMatchObject(
    refused('image_too_large', cause),
  );
});
