import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import layout from '../../../styles/layout';

interface Props {
  from: string;
  to: string;
  direction: 'down' | 'across';
}

/** Fills its parent. */
export const Gradient = memo(({ from, to, direction }: Props) => {
  const id = useId();
  const down = direction === 'down';
  return (
    <View aria-hidden style={layout.untouchable}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x2={down ? 0 : 1} y2={down ? 1 : 0}>
            <Stop offset={0} stopColor={from} />
            <Stop offset={1} stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
