import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Runs when she leaves the screen by any way back, but not when the app is killed. */
export function useOnLeave(listener: () => void) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('beforeRemove', () => listener()),
    [navigation, listener],
  );
}
