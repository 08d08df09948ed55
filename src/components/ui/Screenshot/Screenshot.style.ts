import { StyleSheet } from 'react-native';
import { radii } from '../../../styles/theme';

export default StyleSheet.create({
  image: { position: 'absolute', borderRadius: radii.s },
});
