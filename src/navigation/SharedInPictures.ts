import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePhone } from '../hooks/usePhone';
import { usePlanGate } from '../hooks/usePlanGate';
import { useActions, useOnline, useRuntime } from '../hooks/useRuntime';
import type { PhotoPick } from '../services/device/device';
import { stackOf } from './routes';

/** Takes a picture shared into the app to the reminder, from any screen. */
export function SharedInPictures() {
  const navigation = useNavigation();
  const { photos } = usePhone().device;
  const { acceptPick } = useActions('draft');
  const { guide } = useRuntime().stores;
  const ensurePlan = usePlanGate();
  const online = useOnline();

  /** She left an open guide to do its step, so this is that goal's next screen. */
  function continueOpenGuide() {
    const { current, awaitNextScreen } = guide.getState();
    const isOnScreen = navigation
      .getState()
      ?.routes.some(route => route.name === 'Guide');
    if (isOnScreen && !current?.readOnly) {
      awaitNextScreen();
    }
  }

  const receive = useEffectEvent(async (pick: PhotoPick) => {
    if ((await acceptPick(pick)) === 'ready') {
      continueOpenGuide();
      navigation.dispatch(stackOf('Home', 'Reminder'));
      if (online) {
        await ensurePlan();
      }
    }
  });

  useEffect(() => photos.onSharedIn(pick => receive(pick)), [photos]);
  return null;
}
