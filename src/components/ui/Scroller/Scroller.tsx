import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { MoreBelowIcon } from '../../../assets/icons';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import layout from '../../../styles/layout';
import { colors, space } from '../../../styles/theme';
import { Icon } from '../Icon/Icon';
import styles from './Scroller.style';

export interface ScrollerProps {
  /** The content scrolls back to its top whenever this changes. */
  scrollKey?: string | number;
  /** Starts after the first screenful, so that it takes no room from it. */
  belowTheFold?: ReactNode;
}

/** Shows when there is more below, since a cut can look like the end. */
export function Scroller({
  scrollKey,
  belowTheFold,
  children,
}: PropsWithChildren<ScrollerProps>) {
  const scrollView = useRef<ScrollView>(null);
  const lengths = useRef({ viewport: Infinity, content: 0, scrolled: 0 });
  const [area, onLayout] = useMeasuredSize();
  const [hasMore, setHasMore] = useState(false);

  function measure(changed: Partial<typeof lengths.current>) {
    lengths.current = { ...lengths.current, ...changed };
    const { viewport, content, scrolled } = lengths.current;
    setHasMore(content - scrolled - viewport > space.s);
  }

  function scrollOn() {
    const { viewport, scrolled } = lengths.current;
    scrollView.current?.scrollTo({ y: scrolled + viewport / 2 });
  }

  useEffect(() => {
    if (lengths.current.scrolled > 0) {
      scrollView.current?.scrollTo({ y: 0, animated: false });
    }
  }, [scrollKey]);

  return (
    <View style={styles.area} onLayout={onLayout}>
      <ScrollView
        ref={scrollView}
        onLayout={event =>
          measure({ viewport: event.nativeEvent.layout.height })
        }
        onContentSizeChange={(_, content) => measure({ content })}
        onScroll={event =>
          measure({ scrolled: event.nativeEvent.contentOffset.y })
        }
        scrollEventThrottle={16}
        contentContainerStyle={layout.grow}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        indicatorStyle="white"
      >
        <View
          style={[
            layout.grow,
            belowTheFold ? { minHeight: area?.height } : null,
          ]}
        >
          {children}
        </View>
        {belowTheFold}
      </ScrollView>
      {hasMore && (
        <View style={styles.cut}>
          {/* Only a sign, but people tap it. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            hitSlop={space.s}
            onPress={scrollOn}
            style={styles.sign}
          >
            <Icon glyph={MoreBelowIcon} color={colors.violet} size={20} />
          </Pressable>
        </View>
      )}
    </View>
  );
}
