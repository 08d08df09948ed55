import sharp from 'sharp';

const MARK_RED = [0xe0, 0, 0];
const BADGE_RED = [0xb0, 0, 0];

const range = length => Array.from({ length }, (_, at) => at);
const ANGLES = range(36).map(at => (at * Math.PI) / 18);

export async function readPixels(image: Buffer) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  function is(color, x, y) {
    const at = (Math.round(y) * info.width + Math.round(x)) * 3;
    return color.every(
      (wanted, channel) => Math.abs(data[at + channel] - wanted) < 22,
    );
  }

  const shareOfRing = (color, x, y, radius) =>
    ANGLES.filter(angle =>
      is(color, x + radius * Math.cos(angle), y + radius * Math.sin(angle)),
    ).length / ANGLES.length;

  return {
    /** A cue may cover part of the ring. */
    hasRingAround: (x, y) =>
      range(info.width / 5).some(
        at => shareOfRing(MARK_RED, x, y, at + 15) > 0.7,
      ),
    hasBadgeLevelWith: (y, radius) =>
      range(info.width).some(x => shareOfRing(BADGE_RED, x, y, radius) === 1),
  };
}
