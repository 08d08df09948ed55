import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../styles/theme';

export default StyleSheet.create({
  bubble: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.s,
    backgroundColor: colors.tint,
  },
});
