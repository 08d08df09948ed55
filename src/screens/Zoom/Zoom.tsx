import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { MinusIcon, PlusIcon } from '../../assets/icons';
import { Backdrop } from '../../components/ui/Backdrop/Backdrop';
import { Button } from '../../components/ui/Button/Button';
import { Marks } from '../../components/ui/Marks/Marks';
import { Screenshot } from '../../components/ui/Screenshot/Screenshot';
import { TopBar } from '../../components/ui/TopBar/TopBar';
import { useBackBar } from '../../hooks/useBackBar';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useOpenGuide } from '../../hooks/useOpenGuide';
import { usePhone } from '../../hooks/usePhone';
import { useRoom } from '../../hooks/useRoom';
import {
  CIRCLE_MARGIN,
  frameWhole,
  type ImageSize,
} from '../../utils/framePicture';
import type { Size } from '../../utils/geometry';
import { placeMarks } from '../../utils/placeMarks';
import { OPENING_SIZE, usePinchZoom } from './usePinchZoom';
import styles from './Zoom.style';

const BADGE_RADIUS = 22;

/** The sheet that is zoomed, and the picture's place on it. */
function layOut(image: ImageSize, view: Size) {
  const fitted = frameWhole(image, view, CIRCLE_MARGIN);
  const sheet = {
    width: (fitted.width + CIRCLE_MARGIN * 2) * OPENING_SIZE,
    height: (fitted.height + CIRCLE_MARGIN * 2) * OPENING_SIZE,
  };
  return {
    sheet,
    picture: frameWhole(image, sheet, CIRCLE_MARGIN * OPENING_SIZE),
  };
}

export function Zoom() {
  const { t } = useTranslation();
  const { guide, stepIndex } = useOpenGuide();
  const uri = usePhone().device.files.uriOf(guide.imageUri);
  const kind = useRoom().isNarrow ? 'tile' : 'plain';
  const [view, onLayout] = useMeasuredSize();

  const { sheet, picture } = view
    ? layOut(guide, view)
    : { sheet: null, picture: null };
  const steps = guide.steps.slice(stepIndex, stepIndex + 1);
  const marks = picture ? placeMarks(steps, picture, sheet, BADGE_RADIUS) : [];
  const zoom = usePinchZoom(view, sheet, marks[0]?.circle);

  return (
    <Backdrop>
      <TopBar {...useBackBar(t('guide.zoom'))} />
      <GestureDetector gesture={zoom.gesture}>
        <View
          accessible
          role="img"
          aria-label={t('zoom.picture')}
          collapsable={false}
          onLayout={onLayout}
          style={styles.window}
        >
          {picture && (
            <Animated.View style={[sheet, zoom.style]}>
              <Screenshot uri={uri} {...picture} />
              <Marks view={sheet} marks={marks} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <Button
          kind={kind}
          label={t('zoom.out')}
          icon={MinusIcon}
          onPress={zoom.zoomOut}
          style={styles.button}
        />
        <Button
          kind={kind}
          label={t('zoom.in')}
          icon={PlusIcon}
          onPress={zoom.zoomIn}
          style={styles.button}
        />
      </View>
    </Backdrop>
  );
}
