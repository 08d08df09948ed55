import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { PhoneKind } from '../../hooks/usePhoneKind';
import { colors } from '../../styles/theme';
import styles from './Welcome.style';

const LEFT = 47;
const RIGHT = 173;

const sideKey = (x: number, y: number, length: number, pressed = false) => ({
  x,
  y,
  width: 7,
  height: length,
  pressed,
});

const FULL_SCREEN = { y: 12, height: 226, rx: 17 };

const PHONES = {
  iphone: {
    screen: FULL_SCREEN,
    camera: { x: 92, y: 19, width: 36, height: 10 },
    keys: [
      sideKey(LEFT, 66, 24, true),
      sideKey(LEFT, 108, 24),
      sideKey(RIGHT, 80, 32, true),
    ],
  },
  iphoneWithHomeButton: {
    screen: { y: 34, height: 166, rx: 2 },
    camera: { x: 96, y: 18, width: 28, height: 4 },
    keys: [
      sideKey(LEFT, 66, 20),
      sideKey(LEFT, 94, 20),
      sideKey(RIGHT, 66, 24, true),
      { x: 110, y: 222, width: 26, height: 26, pressed: true },
    ],
  },
  android: {
    screen: FULL_SCREEN,
    camera: { x: 105, y: 19, width: 10, height: 10 },
    keys: [
      sideKey(RIGHT, 48, 28),
      sideKey(RIGHT, 76, 28, true),
      sideKey(RIGHT, 134, 24, true),
    ],
  },
};

/** This kind of phone, with the two buttons to press circled. */
export function PhoneDrawing({ kind }: { kind: PhoneKind }) {
  const { screen, camera, keys } = PHONES[kind];
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={242} height={277} viewBox="0 0 220 252">
        <Rect x={50} y={5} width={120} height={240} rx={23} fill={colors.ink} />
        <Rect x={57} width={106} {...screen} fill={colors.lavender} />
        <Rect {...camera} rx={5} fill={colors.quietInk} />
        {keys.map(({ x, y, width, height, pressed }) => (
          <G key={`${x} ${y}`}>
            {pressed && (
              <G fill="none">
                <Circle
                  cx={x}
                  cy={y}
                  r={24}
                  stroke={colors.white}
                  strokeWidth={8}
                />
                <Circle
                  cx={x}
                  cy={y}
                  r={24}
                  stroke={colors.mark}
                  strokeWidth={4.5}
                />
              </G>
            )}
            <Rect
              x={x - width / 2}
              y={y - height / 2}
              width={width}
              height={height}
              rx={width / 2}
              fill={pressed ? colors.mark : colors.quietInk}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
