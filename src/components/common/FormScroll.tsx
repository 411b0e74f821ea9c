import { useRef, type RefObject } from 'react';
import {
  ScrollView,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { space } from '../../config/theme';

// Scrolls fields, and keeps the one in use in sight when the keyboard takes its room.
export function FormScroll(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const focused = useRef<HostInstance | null>(null);
  const scrolled = useRef(0);

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent) {
    focused.current?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + space.section - layout.height);
        if (y > scrolled.current) {
          scroller.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      tabIndex={0}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        (scrolled.current = nativeEvent.contentOffset.y)
      }
      onFocus={({ target }) => (focused.current = target)}
      onBlur={() => (focused.current = null)}
      onLayout={revealFocused}
    />
  );
}
