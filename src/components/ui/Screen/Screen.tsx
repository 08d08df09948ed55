import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRoom } from '../../../hooks/useRoom';
import { Backdrop } from '../Backdrop/Backdrop';
import { FadeIn } from '../FadeIn/FadeIn';
import { Scroller, type ScrollerProps } from '../Scroller/Scroller';
import { DisplacedTitle, TopBar, type TopBarProps } from '../TopBar/TopBar';
import styles from './Screen.style';

interface Props extends ScrollerProps {
  topBar?: TopBarProps;
  /** Stays in reach under the scrolling content. */
  pinned?: ReactNode;
  /** Stands under `pinned`, or at the end of the content on a short screen. */
  pinnedIfRoom?: ReactNode;
  children: ReactNode;
}

export function Screen({
  topBar,
  pinned,
  pinnedIfRoom,
  scrollKey,
  belowTheFold,
  children,
}: Props) {
  const { isShort } = useRoom();
  return (
    <Backdrop>
      {topBar && <TopBar {...topBar} />}
      <Scroller
        scrollKey={scrollKey}
        belowTheFold={
          belowTheFold && <View style={styles.content}>{belowTheFold}</View>
        }
      >
        <FadeIn style={styles.content}>
          <DisplacedTitle title={topBar?.title} />
          {children}
          {isShort && pinnedIfRoom}
        </FadeIn>
      </Scroller>
      <View style={styles.pinned}>
        {pinned}
        {!isShort && pinnedIfRoom}
      </View>
    </Backdrop>
  );
}
