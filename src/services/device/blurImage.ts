import { ImageFormat, Skia, TileMode } from '@shopify/react-native-skia';

const JPEG_QUALITY = 85;

function required<Value>(value: Value | null, step: string): Value {
  if (!value) {
    throw new Error(`Could not blur the picture: ${step} failed`);
  }
  return value;
}

/** Blurs on the CPU. It throws rather than return a picture that is still sharp. */
export function blurJpegBase64(base64: string, sigma: number): string {
  // Skia skips a blur that is tiny or not a number, without an error.
  if (!Number.isFinite(sigma) || sigma < 1) {
    throw new RangeError(`A sigma of ${sigma} would not blur the picture`);
  }

  const held: { dispose(): void }[] = [];
  const hold = <Resource extends { dispose(): void }>(resource: Resource) => {
    held.unshift(resource);
    return resource;
  };

  try {
    const data = Skia.Data.fromBase64(base64);
    const image = hold(
      required(Skia.Image.MakeImageFromEncoded(data), 'decoding'),
    );
    const surface = hold(
      required(Skia.Surface.Make(image.width(), image.height()), 'allocating'),
    );
    const paint = hold(Skia.Paint());
    // Clamping repeats the edge pixels, so that the edges do not fade to black.
    paint.setImageFilter(
      hold(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp)),
    );
    surface.getCanvas().drawImage(image, 0, 0, paint);

    const blurred = hold(surface.makeImageSnapshot());
    return required(
      blurred.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
      'encoding',
    );
  } finally {
    held.forEach(resource => resource.dispose());
  }
}
