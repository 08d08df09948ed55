import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePhone } from '../../hooks/usePhone';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useActions, useOnline } from '../../hooks/useRuntime';
import { stackOf } from '../../navigation/routes';
import type { PhotoPick } from '../../services/device/device';

/** Lives on Home, which stays mounted under every screen after the welcome. */
export function useSharedInPictures() {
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
}
