export const LIMITS = {
  asksPerDay: 100,
  goalCharacters: 300,
  summaryCharacters: 500,
  cautionCharacters: 300,
  stepCharacters: 200,
  steps: 8,
  imageLongSide: 1568,
  imageBytes: 5 * 1024 * 1024,
  imagePixels: 25_000_000,
  /** Past this, fitting the long side leaves the words too small to read. */
  imageAspectRatio: 5,
} as const;

export function isTooLongToRead(size: { width: number; height: number }) {
  const { width, height } = size;
  return Math.max(width / height, height / width) > LIMITS.imageAspectRatio;
}
