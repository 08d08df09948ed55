import { useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DeleteIcon } from '../../assets/icons';
import { Icon } from '../../components/ui/Icon/Icon';
import { colors } from '../../styles/theme';
import styles from './PastGuides.style';

const renderBin = () => (
  <View style={styles.bin}>
    <Icon glyph={DeleteIcon} color={colors.white} size={34} />
  </View>
);

/** The row springs back, since a swipe only asks whether to delete. */
export function SwipeToDelete({
  onSwiped,
  children,
}: PropsWithChildren<{ onSwiped(): void }>) {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      renderRightActions={renderBin}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onSwiped();
      }}
      containerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}
