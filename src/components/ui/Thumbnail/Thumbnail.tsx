import { useState } from 'react';
import { Image, View } from 'react-native';
import { PictureMissingIcon } from '../../../assets/icons';
import { thumbnailName } from '../../../db/pictureRepository';
import { usePhone } from '../../../hooks/usePhone';
import { colors } from '../../../styles/theme';
import { Icon } from '../Icon/Icon';
import styles from './Thumbnail.style';

export function Thumbnail({ pictureId }: { pictureId: string }) {
  const uri = usePhone().device.files.uriOf(thumbnailName(pictureId));
  const [missingUri, setMissingUri] = useState<string>();
  return (
    <View aria-hidden style={styles.frame}>
      {missingUri === uri ? (
        <Icon glyph={PictureMissingIcon} color={colors.violet} />
      ) : (
        <Image
          source={{ uri }}
          onError={() => setMissingUri(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}
