import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePhone } from '../hooks/usePhone';
import { usePlanGate } from '../hooks/usePlanGate';
import { useActions, useOnline } from '../hooks/useRuntime';
import { stackOf } from './routes';
import type { PhotoPick } from '../services/device/device';

/** Takes a picture shared into the app to the reminder, from any screen. */
export function SharedInPictures() {
  const navigation = useNavigation();
  const { photos } = usePhone().device;
  const { acceptPick } = useActions('draft');
  const showPlanIfNeeded = usePlanGate();
  const online = useOnline();

  const receive = useEffectEvent(async (pick: PhotoPick) => {
    if ((await acceptPick(pick)) === 'ready') {
      navigation.dispatch(stackOf('Home', 'Reminder'));
      if (online) {
        await showPlanIfNeeded();
      }
    }
  });

  useEffect(() => photos.onSharedIn(pick => receive(pick)), [photos]);
  return null;
}
