import { StyleSheet } from 'react-native';
import { space } from '../../../styles/theme';

export default StyleSheet.create({
  card: { gap: space.m, paddingVertical: space.xl },
});
