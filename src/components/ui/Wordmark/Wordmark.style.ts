import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  logo: { width: 48, height: 48 },
});
