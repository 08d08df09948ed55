import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useRoom } from '../../../hooks/useRoom';
import layout from '../../../styles/layout';
import { Backdrop } from '../Backdrop/Backdrop';
import { FadeIn } from '../FadeIn/FadeIn';
import { DisplacedTitle, TopBar, type TopBarProps } from '../TopBar/TopBar';
import styles from './Screen.style';

interface Props {
  topBar?: TopBarProps;
  /** Stays in reach under the scrolling content. */
  pinned?: ReactNode;
  /** Stands under `pinned`, or at the end of the content on a short screen. */
  pinnedIfRoom?: ReactNode;
  /** The content scrolls back to its top whenever this changes. */
  scrollKey?: string | number;
  children: ReactNode;
}

export function Screen({
  topBar,
  pinned,
  pinnedIfRoom,
  scrollKey,
  children,
}: Props) {
  const { isShort } = useRoom();
  const scroller = useRef<ScrollView>(null);
  const [viewport, onViewportLayout] = useMeasuredSize();
  const [content, onContentLayout] = useMeasuredSize();
  const overflows = viewport && content && content.height > viewport.height + 1;

  useEffect(() => {
    if (overflows) {
      scroller.current?.flashScrollIndicators();
    }
  }, [overflows, scrollKey]);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  return (
    <Backdrop>
      {topBar && <TopBar {...topBar} />}
      <ScrollView
        ref={scroller}
        onLayout={onViewportLayout}
        style={[styles.scroller, overflows && styles.cutOff]}
        contentContainerStyle={layout.grow}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        indicatorStyle="white"
        persistentScrollbar
      >
        <FadeIn onLayout={onContentLayout} style={styles.content}>
          {topBar && <DisplacedTitle title={topBar.title} />}
          {children}
          {isShort && pinnedIfRoom}
        </FadeIn>
      </ScrollView>
      <View style={styles.pinned}>
        {pinned}
        {!isShort && pinnedIfRoom}
      </View>
    </Backdrop>
  );
}
