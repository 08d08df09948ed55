import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../utils/tapGuard';

/** Catches the second half of a double tap that began in the system's picker. */
export function PickerTapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
