import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../../contract/guide';
import { PictureMissingIcon, ZoomIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { Note } from '../../components/ui/Note/Note';
import { Tappable } from '../../components/ui/Tappable/Tappable';
import type { Guide } from '../../db/records';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePhone } from '../../hooks/usePhone';
import { useRoom } from '../../hooks/useRoom';
import { CloseUp } from './CloseUp';
import styles from './Guide.style';
import { Locator } from './Locator';

export function GuidePicture({ guide, step }: { guide: Guide; step?: Step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useRoom();
  const uri = usePhone().device.files.uriOf(guide.imageUri);
  const [view, onLayout] = useMeasuredSize();
  const [missing, setMissing] = useState(false);
  const showMissing = useCallback(() => setMissing(true), []);

  if (missing) {
    return <Note icon={PictureMissingIcon} text={t('common.pictureMissing')} />;
  }

  const zoom = () => navigation.navigate('Zoom');

  return (
    <View style={styles.pictureRow}>
      <Tappable
        label={
          step
            ? t('guide.pictureWithCircle', { step: step.index })
            : t('guide.picture')
        }
        onPress={zoom}
        style={styles.closeUp}
      >
        <View
          testID="close-up"
          onLayout={onLayout}
          style={StyleSheet.absoluteFill}
        >
          {view && <CloseUp uri={uri} view={view} onError={showMissing} />}
        </View>
      </Tappable>
      <View style={styles.side}>
        <Locator uri={uri} image={guide} step={step} closeUp={view} />
        {!isNarrow && (
          <Button
            kind="tile"
            label={t('guide.zoom')}
            icon={ZoomIcon}
            onPress={zoom}
          />
        )}
      </View>
    </View>
  );
}
