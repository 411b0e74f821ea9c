import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../../config/theme';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// The base of everything tappable: it springs under the finger and dims when disabled.
export function Touchable({
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps) {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(0.96, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={[style, disabled && styles.disabled, pressed]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.55 },
});
