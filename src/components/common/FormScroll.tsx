import { useRef } from 'react';
import {
  ScrollView,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { space } from '../../config/theme';

// A ScrollView that keeps the focused input visible when the keyboard reduces its height.
export function FormScroll({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const focusedInput = useRef<HostInstance | null>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput({
    nativeEvent: { layout },
  }: LayoutChangeEvent) {
    if (!contentView.current) {
      return;
    }
    focusedInput.current?.measureLayout(
      contentView.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + space.section - layout.height);
        if (y > scrollOffset.current) {
          scrollView.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) =>
        (scrollOffset.current = nativeEvent.contentOffset.y)
      }
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentView}
        collapsable={false}
        style={contentContainerStyle}
        onFocus={({ target }) => (focusedInput.current = target)}
        onBlur={() => (focusedInput.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
