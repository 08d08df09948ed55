import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
