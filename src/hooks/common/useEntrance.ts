import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../config/theme';

/** A style that fades a view in and springs it up from `rise` points below, unless motion is reduced. */
export function useEntrance(rise = 0) {
  const isStill = useReducedMotion();
  const opacity = useSharedValue(isStill ? 1 : 0);
  const offset = useSharedValue(isStill ? 0 : rise);
  useEffect(() => {
    opacity.value = withTiming(1, { duration: motion.fadeMs });
    offset.value = withSpring(0, motion.spring);
  }, [opacity, offset]);
  return useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [{ translateY: offset.value }],
  }));
}
