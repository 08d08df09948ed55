import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import layout from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import type { Size } from '../../../utils/geometry';
import type { Mark } from '../../../utils/placeMarks';
import { MarkLines } from './MarkLines';
import { MarkSigns } from './MarkSigns';

interface Props {
  marks: Mark[];
  view: Size;
  /** Shades everything outside the circles. */
  dimmed?: boolean;
}

function shadeAround(marks: Mark[], { width, height }: Size) {
  const holes = marks.map(
    ({ circle: { x, y, radius: r } }) =>
      `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`,
  );
  return `M0 0H${width}V${height}H0Z${holes.join('')}`;
}

/** Draws placed marks over the picture that shares its parent. */
export function Marks({ marks, view, dimmed }: Props) {
  return (
    <View aria-hidden style={layout.untouchable}>
      <Svg width={view.width} height={view.height}>
        {dimmed && marks.length > 0 && (
          <Path
            d={shadeAround(marks, view)}
            fill={colors.pictureDim}
            fillRule="evenodd"
          />
        )}
        {marks.map((mark, at) => (
          <MarkLines key={at} mark={mark} />
        ))}
      </Svg>
      {marks.map((mark, at) => (
        <MarkSigns key={at} mark={mark} />
      ))}
    </View>
  );
}
