import sharp from 'sharp';

const near = (value, wanted) => Math.abs(value - wanted) < 22;

export const MARK_RED = [0xe0, 0, 0];
export const BADGE_RED = [0xb0, 0, 0];

export async function readPixels(image: Buffer) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  function is(color, x, y) {
    const at = (Math.round(y) * info.width + Math.round(x)) * 3;
    return color.every((wanted, channel) => near(data[at + channel], wanted));
  }

  /** Whether an all but unbroken red ring is centred on this point. */
  function hasRingAround(x, y) {
    const angles = Array.from({ length: 36 }, (_, at) => (at * Math.PI) / 18);
    const radii = Array.from({ length: info.width / 5 }, (_, at) => at + 15);
    return radii.some(
      radius =>
        angles.filter(angle =>
          is(
            MARK_RED,
            x + radius * Math.cos(angle),
            y + radius * Math.sin(angle),
          ),
        ).length >= 26,
    );
  }

  function count(color, top = 0) {
    let found = 0;
    for (let y = top; y < info.height; y += 1) {
      for (let x = 0; x < info.width; x += 1) {
        found += is(color, x, y) ? 1 : 0;
      }
    }
    return found;
  }

  return { ...info, hasRingAround, count };
}
