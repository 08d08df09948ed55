import { View } from 'react-native';
import { Backdrop } from '../../components/ui/Backdrop/Backdrop';
import { Wordmark } from '../../components/ui/Wordmark/Wordmark';
import styles from './Launching.style';

export function Launching() {
  return (
    <Backdrop>
      <View style={styles.middle}>
        <Wordmark />
      </View>
    </Backdrop>
  );
}
