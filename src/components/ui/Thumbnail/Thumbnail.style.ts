import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../styles/theme';

export default StyleSheet.create({
  frame: {
    width: 48,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.lavender,
    borderRadius: radii.s,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});
