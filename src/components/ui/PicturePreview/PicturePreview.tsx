import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Picture } from '../../../db/records';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { usePhone } from '../../../hooks/usePhone';
import { frameWhole } from '../../../utils/framePicture';
import { Screenshot } from '../Screenshot/Screenshot';
import styles from './PicturePreview.style';

/** The whole picture, in the height that the rest of the screen leaves. */
export function PicturePreview({ picture }: { picture: Picture | null }) {
  const { t } = useTranslation();
  const { files } = usePhone().device;
  const [view, onLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reminder.picture')}
      onLayout={onLayout}
      style={styles.area}
    >
      {picture && view && (
        <Screenshot
          uri={files.uriOf(picture.imageUri)}
          {...frameWhole(picture, view)}
        />
      )}
    </View>
  );
}
