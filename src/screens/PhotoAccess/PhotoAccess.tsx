import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureIcon, SettingsIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { Note } from '../../components/ui/Note/Note';
import { NumberedList } from '../../components/ui/NumberedList/NumberedList';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBackBar } from '../../hooks/useBackBar';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePhone } from '../../hooks/usePhone';
import { useActions, useAppStore } from '../../hooks/useRuntime';

export function PhotoAccess() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos, platform } = usePhone().device;
  const choosePicture = useChoosePicture();
  const { waitFor } = useActions('draft');
  const waitingFor = useAppStore('draft', state => state.draft.waitingFor);

  async function carryOnIfAllowed() {
    if ((await photos.requestAccess()) && navigation.isFocused()) {
      const outcome = await choosePicture();
      if (outcome === 'cancelled' && navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  // iOS restarts the app when a permission changes, so the wait is saved.
  const startWaiting = useEffectEvent(() => {
    if (waitingFor === 'photo_access') {
      carryOnIfAllowed();
    }
    waitFor('photo_access');
  });

  useEffect(() => startWaiting(), []);
  useOnForeground(carryOnIfAllowed);
  useOnLeave(() => waitFor(null));

  return (
    <Screen
      topBar={useBackBar(t('photoAccess.title'))}
      pinned={
        <Button
          kind="main"
          label={t('photoAccess.openSettings')}
          icon={SettingsIcon}
          onPress={photos.openAccessSettings}
        />
      }
    >
      <Note icon={PictureIcon} text={t('photoAccess.why')} />
      <Card>
        <NumberedList
          items={t(`photoAccess.${platform}`, { returnObjects: true })}
        />
      </Card>
    </Screen>
  );
}
