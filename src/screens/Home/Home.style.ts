import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export default StyleSheet.create({
  halfWidth: { flexBasis: '45%', paddingHorizontal: space.xs },
  choose: { minHeight: 88 },
  questionsLeft: {
    marginTop: 'auto',
    paddingVertical: space.xs,
    textAlign: 'center',
  },
});
