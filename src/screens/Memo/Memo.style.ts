import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  counter: { textAlign: 'right' },
});
