/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import sharp from 'sharp';
import { startPhone } from './support/startPhone';

const WIDTH = 240;
const HEIGHT = 400;

/** Fine black stripes, like print, in the middle of a white page. */
const stripedJpeg = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <rect width="100%" height="100%" fill="white"/>
      <path d="M60 200H180" stroke="black" stroke-width="120" stroke-dasharray="4"/>
    </svg>`),
  )
    .jpeg()
    .toBuffer();

const greys = jpeg => sharp(jpeg).greyscale().raw().toBuffer();

const sharpestEdge = pixels =>
  pixels.reduce(
    (most, grey, at) =>
      Math.max(most, Math.abs(grey - (pixels[at - 1] ?? grey))),
    0,
  );

describe('blur', () => {
  it('wipes out fine detail and leaves the edges as bright as they were', async () => {
    const phone = startPhone('android');
    const original = await stripedJpeg();

    const uri = await phone.device.imaging.blur(
      phone.write('a.jpg', original),
      12,
    );

    const blurred = phone.read(uri);
    expect(await sharp(blurred).metadata()).toMatchObject({
      format: 'jpeg',
      width: WIDTH,
      height: HEIGHT,
    });
    const pixels = await greys(blurred);
    expect(sharpestEdge(await greys(original))).toBeGreaterThan(200);
    expect(sharpestEdge(pixels)).toBeLessThan(12);
    expect(pixels[(HEIGHT / 2) * WIDTH + WIDTH / 2]).toBeCloseTo(128, -1.5);
    const corners = [0, WIDTH - 1, -WIDTH, -1].map(at => pixels.at(at));
    expect(Math.min(...corners)).toBeGreaterThan(250);

    await phone.device.files.clearTemporary();
    expect(phone.allFiles()).toEqual(['a.jpg']);
  });

  it.each([0, 0.01, -3, NaN, Infinity])(
    'refuses a sigma of %d',
    async sigma => {
      const phone = startPhone('ios');
      const uri = phone.write('a.jpg', await stripedJpeg());
      await expect(phone.device.imaging.blur(uri, sigma)).rejects.toThrow(
        'would not blur',
      );
    },
  );

  it('writes nothing for a missing or unreadable picture', async () => {
    const phone = startPhone('ios');
    const uri = phone.write('a.jpg', 'not a picture');

    await expect(phone.device.imaging.blur(uri, 12)).rejects.toThrow(
      'decoding',
    );
    await expect(phone.device.imaging.blur(`${uri}.gone`, 12)).rejects.toThrow(
      'ENOENT',
    );

    expect(phone.allFiles()).toEqual(['a.jpg']);
  });
});

it('resizes into the cache, never enlarging and without metadata', async () => {
  const { device, native } = startPhone('ios');
  native.ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/b.jpg',
    uri: 'file:///cache/b.jpg',
    name: 'b.jpg',
    size: 9000,
    width: 724,
    height: 1568,
  });

  expect(await device.imaging.resize('file:///a.png', 1568, 80)).toEqual({
    temporaryUri: 'file:///cache/b.jpg',
    width: 724,
    height: 1568,
    bytes: 9000,
  });
  expect(native.ImageResizer.createResizedImage.mock.calls).toEqual([
    ['file:///a.png', 1568, 1568, 'JPEG', 80, 'contain', true, 0, null, false],
  ]);
});

it.each([
  ['ios', '/tmp/c.jpg', { width: 360, height: 800 }],
  ['android', 'file:///tmp/c.jpg', { width: 1080, height: 2400 }],
])('captures the same pixels to a file URI on %s', async (os, answer, size) => {
  const { device, native } = startPhone(os);
  jest.spyOn(require('react-native').PixelRatio, 'get').mockReturnValue(3);
  native.RNViewShot.captureRef.mockResolvedValue(answer);
  const viewTag = 42;

  const uri = await device.imaging.capture(viewTag, {
    width: 1080,
    height: 2399.6,
  });

  expect(uri).toBe('file:///tmp/c.jpg');
  expect(native.RNViewShot.captureRef).toHaveBeenCalledWith(
    viewTag,
    expect.objectContaining({ ...size, format: 'jpg', result: 'tmpfile' }),
  );
});
