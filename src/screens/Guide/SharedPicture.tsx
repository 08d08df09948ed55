import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { PartOfPictureContext } from '../../components/ui/AppText/useTextStyle';
import { Card } from '../../components/ui/Card/Card';
import { CautionBanner } from '../../components/ui/CautionBanner/CautionBanner';
import { Marks } from '../../components/ui/Marks/Marks';
import { NumberedList } from '../../components/ui/NumberedList/NumberedList';
import { Screenshot } from '../../components/ui/Screenshot/Screenshot';
import type { LibraryEntry } from '../../db/libraryRepository';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import layout from '../../styles/layout';
import { CIRCLE_MARGIN, frameWhole } from '../../utils/framePicture';
import type { Size } from '../../utils/geometry';
import { placeMarks } from '../../utils/placeMarks';
import styles, { SCREENSHOT_AREA } from './SharedPicture.style';

const BADGE_RADIUS = 16;

interface Props {
  entry: LibraryEntry;
  screenshotUri: string;
  onDrawn(view: View, size: Size): void;
  onError(): void;
}

/** The whole guide as one picture, drawn behind the screen to be photographed. */
export function SharedPicture({
  entry: { guide, goal },
  screenshotUri,
  onDrawn,
  onError,
}: Props) {
  const { t } = useTranslation();
  const sheet = useRef<View>(null);
  const [size, onLayout] = useMeasuredSize();
  const [loaded, setLoaded] = useState(false);
  const onLoad = useCallback(() => setLoaded(true), []);

  const isReady = loaded && size !== null;
  const reportDrawn = useEffectEvent(() => {
    if (sheet.current && size) {
      onDrawn(sheet.current, size);
    }
  });
  useEffect(() => {
    if (isReady) {
      const frame = requestAnimationFrame(() => reportDrawn());
      return () => cancelAnimationFrame(frame);
    }
  }, [isReady]);

  const picture = {
    ...frameWhole(guide, SCREENSHOT_AREA, CIRCLE_MARGIN),
    y: CIRCLE_MARGIN,
  };
  const view = {
    width: SCREENSHOT_AREA.width,
    height: picture.height + CIRCLE_MARGIN * 2,
  };

  return (
    <View aria-hidden style={styles.backstage}>
      <PartOfPictureContext value>
        <View
          ref={sheet}
          collapsable={false}
          onLayout={onLayout}
          style={styles.sheet}
        >
          <View style={view}>
            <Screenshot
              uri={screenshotUri}
              {...picture}
              onLoad={onLoad}
              onError={onError}
            />
            <Marks
              view={view}
              marks={placeMarks(guide.steps, picture, view, BADGE_RADIUS)}
            />
          </View>
          {guide.sensitive && (
            <AppText preset="small">{t('sharedPicture.blurred')}</AppText>
          )}
          <CautionBanner caution={guide.caution} />
          <Card>
            {goal?.text ? (
              <AppText preset="heading">{goal.text}</AppText>
            ) : null}
            <AppText preset="small" quiet>
              {guide.summary}
            </AppText>
            <NumberedList items={guide.steps.map(step => step.text)} />
          </Card>
          <AppText preset="small" quiet style={layout.centredText}>
            {t('sharedPicture.credit')}
          </AppText>
        </View>
      </PartOfPictureContext>
    </View>
  );
}
