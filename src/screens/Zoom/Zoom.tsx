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
import { frameWhole } from '../../utils/framePicture';
import type { Rect, Size } from '../../utils/geometry';
import { placeMarks } from '../../utils/placeMarks';
import { OPENING_SIZE, usePinchZoom } from './usePinchZoom';
import styles from './Zoom.style';

const BADGE_RADIUS = 22;

function enlarged({ width, height }: Size): Rect {
  return {
    x: 0,
    y: 0,
    width: width * OPENING_SIZE,
    height: height * OPENING_SIZE,
  };
}

export function Zoom() {
  const { t } = useTranslation();
  const { guide, stepIndex } = useOpenGuide();
  const uri = usePhone().device.files.uriOf(guide.imageUri);
  const kind = useRoom().isNarrow ? 'tile' : 'plain';
  const [view, onLayout] = useMeasuredSize();

  const picture = view && enlarged(frameWhole(guide, view));
  const steps = guide.steps.slice(stepIndex, stepIndex + 1);
  const marks = picture
    ? placeMarks(steps, picture, picture, BADGE_RADIUS)
    : [];
  const zoom = usePinchZoom(view, picture, marks[0]?.circle);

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
            <Animated.View
              style={[
                { width: picture.width, height: picture.height },
                zoom.style,
              ]}
            >
              <Screenshot uri={uri} {...picture} />
              <Marks view={picture} marks={marks} />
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
