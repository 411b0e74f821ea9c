import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../config/theme';
import { useEntrance } from '../../hooks/common/useEntrance';
import { useOverlayLayer } from '../../hooks/common/useOverlays';

interface OverlayProps {
  label: string;
  /** Called for Back, swipe-back and a tap beside the panel. */
  onDismiss(): void;
  ignoresOutsideTaps?: boolean;
  placement: StyleProp<ViewStyle>;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

// A panel over the dimmed screen. It is no native Modal: iOS drops a picker or a second
// modal that opens while the first is closing, and toasts would hide behind it.
export function Overlay(props: OverlayProps) {
  useOverlayLayer(props.onDismiss, <Panel {...props} />);
  return null;
}

function Panel({
  label,
  onDismiss,
  ignoresOutsideTaps,
  placement,
  panelStyle,
  children,
}: OverlayProps) {
  const { top } = useSafeAreaInsets();
  const fade = useEntrance();
  const rise = useEntrance(32);
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoresOutsideTaps ? undefined : onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <View
        style={[styles.room, placement, { paddingTop: top + space.gutter }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, panelStyle, rise]}
        >
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  room: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.sheet,
  },
});
