import { createContext, useContext } from 'react';
import { usePhone } from '../../../hooks/usePhone';
import { textPresets } from '../../../styles/theme';

export type TextPreset = keyof typeof textPresets;

/** Beyond this, a long word no longer fits across a phone. */
const LARGEST_FONT_SIZE = 42;
const LINE_HEIGHT = 1.28;

/** Words that are part of a picture keep their size, as a picture does. */
export const PartOfPictureContext = createContext(false);

/**
 * Follows the phone's text size. It is applied here and not natively, because
 * Android scales line heights out of step with their letters.
 */
export function useTextStyle(preset: TextPreset) {
  const { fontSize: baseSize, fontWeight } = textPresets[preset];
  const { textScale } = usePhone();
  const fontSize = useContext(PartOfPictureContext)
    ? baseSize
    : Math.min(baseSize * textScale, LARGEST_FONT_SIZE);
  return {
    fontSize,
    fontWeight,
    lineHeight: Math.round(fontSize * LINE_HEIGHT),
  };
}
