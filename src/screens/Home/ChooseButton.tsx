import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AllPhotosIcon, PictureIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useGoalProblem } from '../../hooks/useGoalProblem';
import { usePhone } from '../../hooks/usePhone';
import { useOnline } from '../../hooks/useRuntime';
import type { PhotoScope } from '../../services/device/device';
import styles from './Home.style';

export function ChooseButton() {
  const { t } = useTranslation();
  const { platform } = usePhone().device;
  const choosePicture = useChoosePicture();
  const goalProblem = useGoalProblem();
  const disabled = !useOnline() || goalProblem !== undefined;
  const [offersAllPhotos, setOffersAllPhotos] = useState(false);

  async function choose(scope: PhotoScope) {
    Keyboard.dismiss();
    const outcome = await choosePicture(scope);
    // The iOS picker shows screenshots only, so hers may not have been there.
    setOffersAllPhotos(outcome === 'cancelled' && platform === 'ios');
  }

  return (
    <>
      <Button
        kind="main"
        label={t('home.choose')}
        icon={PictureIcon}
        disabled={disabled}
        onPress={() => choose('screenshots')}
        style={styles.choose}
      />
      {offersAllPhotos && !disabled && (
        <Button
          label={t('home.allPhotos')}
          icon={AllPhotosIcon}
          onPress={() => choose('all')}
        />
      )}
    </>
  );
}
