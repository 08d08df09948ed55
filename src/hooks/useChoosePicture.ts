import { useNavigation } from '@react-navigation/native';
import { stackOf } from '../navigation/routes';
import type { PhotoScope } from '../services/device/device';
import { usePlanGate } from './usePlanGate';
import { useActions } from './useRuntime';

/** Opens the photo library, then the screen that the outcome calls for. */
export function useChoosePicture() {
  const navigation = useNavigation();
  const ensurePlan = usePlanGate();
  const { pickPicture } = useActions('draft');

  return async (scope: PhotoScope = 'screenshots') => {
    const outcome = (await ensurePlan()) ? await pickPicture(scope) : null;
    if (outcome === 'ready') {
      navigation.dispatch(stackOf('Home', 'Reminder'));
    } else if (outcome === 'denied') {
      navigation.navigate('PhotoAccess');
    }
    return outcome;
  };
}
