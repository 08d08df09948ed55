import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../../styles/theme';
import { moved, type Point } from '../../../utils/geometry';
import type { Mark } from '../../../utils/placeMarks';

const line = (...points: Point[]) =>
  `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

function arrowPath({ arrow: { tail, tip, direction }, badge, step }: Mark) {
  // Beside a swipe, an arrowhead would be read as the way to move.
  if (step.action.startsWith('swipe')) {
    return line(tail, tip);
  }
  const wing = badge.radius * 0.7;
  const base = moved(tip, direction, -wing);
  const across = { x: direction.y, y: direction.x };
  return (
    line(tail, tip) +
    line(moved(base, across, wing), tip, moved(base, across, -wing))
  );
}

/** A mark's circle and arrow: red, over a wider white line. */
export function MarkLines({ mark }: { mark: Mark }) {
  const unit = mark.badge.radius;
  const ring = { cx: mark.circle.x, cy: mark.circle.y, r: mark.circle.radius };
  const arrow = arrowPath(mark);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <G stroke={colors.white} strokeWidth={unit * 0.56}>
        <Circle {...ring} />
        <Path d={arrow} />
      </G>
      <G stroke={colors.mark} strokeWidth={unit * 0.32}>
        <Circle testID="mark-circle" {...ring} />
        <Path testID="mark-arrow" d={arrow} />
      </G>
    </G>
  );
}
