import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BatteryIcon,
  BellIcon,
  LockIcon,
  SpeakerIcon,
  SunIcon,
} from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { PartOfPictureContext } from '../../components/ui/AppText/useTextStyle';
import { Card } from '../../components/ui/Card/Card';
import { Icon } from '../../components/ui/Icon/Icon';
import { Marks } from '../../components/ui/Marks/Marks';
import { colors } from '../../styles/theme';
import type { Circle } from '../../utils/geometry';
import { placeMarks } from '../../utils/placeMarks';
import styles, { SAMPLE_ROW_HEIGHT, SAMPLE_SIZE } from './Welcome.style';

const ROWS = [
  { name: 'notifications', icon: BellIcon },
  { name: 'sound', icon: SpeakerIcon },
  { name: 'display', icon: SunIcon },
  { name: 'battery', icon: BatteryIcon },
  { name: 'privacy', icon: LockIcon },
] as const;

const MARKS = placeMarks(
  [
    {
      index: 1,
      action: 'tap',
      x: 0.365,
      y: (SAMPLE_ROW_HEIGHT * 3.5) / SAMPLE_SIZE.height,
      radius: 0.175,
      arrowFrom: 'right',
    },
  ],
  { x: 0, y: 0, ...SAMPLE_SIZE },
  SAMPLE_SIZE,
  20,
);

/** A made-up settings screen with "Display" circled. */
export function SampleScreen({
  overlay,
}: {
  overlay?(circle: Circle): ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.centred, styles.sample]}>
      <PartOfPictureContext value>
        <View aria-hidden>
          <View style={styles.sampleHeading}>
            <AppText preset="step">{t('welcome.practice.heading')}</AppText>
          </View>
          <View style={styles.sampleList}>
            {ROWS.map(({ name, icon }) => (
              <View key={name} style={styles.sampleRow}>
                <Icon glyph={icon} color={colors.brightViolet} size={22} />
                <AppText>{t(`welcome.practice.rows.${name}`)}</AppText>
              </View>
            ))}
          </View>
        </View>
      </PartOfPictureContext>
      <Marks view={SAMPLE_SIZE} marks={MARKS} />
      {MARKS[0] && overlay?.(MARKS[0].circle)}
    </Card>
  );
}
