import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useChoosePicture } from '../../hooks/useChoosePicture';
import { useGoalProblem } from '../../hooks/useGoalProblem';
import { usePhone } from '../../hooks/usePhone';
import { useOnline } from '../../hooks/useRuntime';
import type { PhotoScope } from '../../services/device/device';

export function useChooser() {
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

  return { choose, disabled, offersAllPhotos };
}
