import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export default StyleSheet.create({
  commonGoal: { flexGrow: 1, minWidth: '45%' },
  choose: { minHeight: 88 },
  questionsLeft: {
    marginTop: 'auto',
    paddingVertical: space.xs,
    textAlign: 'center',
  },
});
