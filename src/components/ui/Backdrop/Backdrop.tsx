import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaPadding } from '../../../hooks/useSafeAreaPadding';
import layout from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import { Gradient } from '../Gradient/Gradient';

/** The violet ground, with its content clear of the system bars and the keyboard. */
export function Backdrop({ children }: PropsWithChildren) {
  return (
    <View style={layout.fill}>
      <Gradient
        from={colors.backdropTop}
        to={colors.backdropBottom}
        direction="down"
      />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[layout.fill, useSafeAreaPadding()]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}
