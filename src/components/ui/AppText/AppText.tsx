import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { surfaces } from '../../../styles/theme';
import { SurfaceContext } from '../Card/surface';
import { useTextStyle, type TextPreset } from './useTextStyle';

interface Props extends TextProps {
  preset?: TextPreset;
  quiet?: boolean;
}

export function AppText({ preset = 'body', quiet, style, ...props }: Props) {
  const { font, maxFontSizeMultiplier } = useTextStyle(preset);
  const surface = surfaces[useContext(SurfaceContext)];
  const color = quiet ? surface.quiet : surface.text;
  return (
    <Text
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[font, { color }, style]}
      {...props}
    />
  );
}
