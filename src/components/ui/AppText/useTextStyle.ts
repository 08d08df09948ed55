import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import { usePhone } from '../../../hooks/usePhone';
import { textPresets } from '../../../styles/theme';

export type TextPreset = keyof typeof textPresets;

/** Beyond this, a long word no longer fits across a phone. */
const LARGEST_FONT_SIZE = 42;
const LINE_HEIGHT = 1.28;

/** Android would scale a set line height out of step with its letters. */
export const lineHeightOf = (fontSize: number) =>
  Platform.OS === 'android' ? undefined : Math.round(fontSize * LINE_HEIGHT);

/** Words that are part of a picture keep their size, as a picture does. */
export const PartOfPictureContext = createContext(false);

export function useTextStyle(preset: TextPreset) {
  const { fontSize: baseSize, fontWeight } = textPresets[preset];
  const maxFontSizeMultiplier = useContext(PartOfPictureContext)
    ? 1
    : LARGEST_FONT_SIZE / baseSize;
  const fontSize =
    baseSize *
    Math.min(usePhone().device.textMultiplier, maxFontSizeMultiplier);
  return {
    maxFontSizeMultiplier,
    font: {
      fontSize,
      fontWeight,
      lineHeight: lineHeightOf(fontSize),
    },
  };
}
