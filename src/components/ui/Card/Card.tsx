import { View, type ViewProps } from 'react-native';
import styles from './Card.style';
import { SurfaceContext } from './surface';

export function Card({ style, ...props }: ViewProps) {
  return (
    <SurfaceContext value="card">
      <View {...props} style={[styles.card, style]} />
    </SurfaceContext>
  );
}
