import { StyleSheet, View } from 'react-native';
import { useElapsed } from '../../hooks/useElapsed';
import { DOUBLE_TAP_MS } from '../../utils/tapGuard';

/** Catches the second half of a double tap that began in the system's picker. */
export function PickerTapShield() {
  const raised = !useElapsed(DOUBLE_TAP_MS);
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
