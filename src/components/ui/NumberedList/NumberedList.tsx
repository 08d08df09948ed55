import { View } from 'react-native';
import layout from '../../../styles/layout';
import { AppText } from '../AppText/AppText';
import styles from './NumberedList.style';

export function NumberedList({ items }: { items: string[] }) {
  return items.map((item, at) => (
    <View key={at} accessible style={styles.item}>
      <AppText preset="label" style={styles.number}>{`${at + 1}.`}</AppText>
      <AppText preset="label" style={layout.fill}>
        {item}
      </AppText>
    </View>
  ));
}
