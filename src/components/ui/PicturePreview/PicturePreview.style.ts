import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  area: { flexGrow: 1, minHeight: 180 },
});
