import type { Question } from '../../../contract/guide';

/** How a model writes a box: left, top, right, bottom, or top first for `yx`. */
export const COORDINATE_CONVENTIONS = [
  'pixels',
  'thousandths',
  'thousandths_yx',
] as const;

export type CoordinateConvention = (typeof COORDINATE_CONVENTIONS)[number];

/** Small enough that the strictest common providers do not shrink it further. */
export const DEFAULT_PIXEL_BUDGET = 1_150_000;

/** Upright, and within the model's pixel budget. */
export interface FittedImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

export interface VisionModel {
  coordinates: CoordinateConvention;
  /** The most pixels that it reads without shrinking the picture. */
  pixelBudget?: number;
  /** The model's reply as it wrote it; the relay parses and checks it. */
  read(
    image: FittedImage,
    question: Question,
    signal: AbortSignal,
  ): Promise<string>;
}
