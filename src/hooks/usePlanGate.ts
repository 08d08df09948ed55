import { useNavigation } from '@react-navigation/native';
import { useActions } from './useRuntime';

/** Returns a check that says whether she may ask, and shows why when not. */
export function usePlanGate() {
  const navigation = useNavigation();
  const { checkAccess } = useActions('plan');
  const { tell } = useActions('dialogs');

  return async () => {
    const access = await checkAccess();
    if (!navigation.isFocused()) {
      return false;
    }
    if (access === 'needs_plan') {
      navigation.navigate('Plan');
    } else if (access === 'unknown') {
      tell('planUnknown');
    }
    return access === 'allowed';
  };
}
