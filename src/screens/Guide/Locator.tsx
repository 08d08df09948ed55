import { View } from 'react-native';
import type { Step } from '../../../contract/guide';
import { Marks } from '../../components/ui/Marks/Marks';
import { Screenshot } from '../../components/ui/Screenshot/Screenshot';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import layout from '../../styles/layout';
import {
  frameCloseUp,
  frameWhole,
  visiblePart,
  type ImageSize,
} from '../../utils/framePicture';
import type { Rect, Size } from '../../utils/geometry';
import { placeMarks } from '../../utils/placeMarks';
import styles from './Guide.style';

const BADGE_RADIUS = 5;

interface Props {
  uri: string;
  image: ImageSize;
  step?: Step;
  closeUp: Size | null;
}

function windowOn(whole: Rect, picture: Rect, view: Size) {
  const scale = whole.width / picture.width;
  const shown = visiblePart(picture, view);
  return {
    left: whole.x + (shown.x - picture.x) * scale,
    top: whole.y + (shown.y - picture.y) * scale,
    width: shown.width * scale,
    height: shown.height * scale,
  };
}

/** The whole screen in small, with a frame around the part that is shown large. */
export function Locator({ uri, image, step, closeUp }: Props) {
  const [view, onLayout] = useMeasuredSize();
  const whole = view && { ...frameWhole(image, view), y: 0 };
  return (
    <View aria-hidden onLayout={onLayout} style={layout.grow}>
      {whole && step && closeUp && (
        <>
          <Screenshot uri={uri} {...whole} />
          <View
            style={[
              styles.locatorWindow,
              windowOn(whole, frameCloseUp(image, closeUp, step), closeUp),
            ]}
          />
          <Marks
            view={view}
            marks={placeMarks([step], whole, view, BADGE_RADIUS)}
          />
        </>
      )}
    </View>
  );
}
