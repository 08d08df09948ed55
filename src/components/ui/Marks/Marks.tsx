import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import layout from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import type { Rect, Size } from '../../../utils/geometry';
import type { Mark } from '../../../utils/placeMarks';
import { MarkLines } from './MarkLines';
import { MarkSigns } from './MarkSigns';

interface Props {
  marks: Mark[];
  view: Size;
  /** The part to shade, apart from the circles. */
  dimmed?: Rect;
}

function shadeAround(marks: Mark[], area: Rect) {
  const holes = marks.map(
    ({ circle: { x, y, radius: r } }) =>
      `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`,
  );
  return `M${area.x} ${area.y}h${area.width}v${area.height}H${area.x}Z${holes.join('')}`;
}

/** Draws placed marks over the picture that shares its parent. */
export function Marks({ marks, view, dimmed }: Props) {
  return (
    <View aria-hidden style={layout.untouchable}>
      <Svg width={view.width} height={view.height}>
        {dimmed && marks.length > 0 && (
          <Path
            d={shadeAround(marks, dimmed)}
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
