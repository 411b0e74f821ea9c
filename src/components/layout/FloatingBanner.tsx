import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../config/theme';
import { useEntrance } from '../../hooks/common/useEntrance';
import { Banner } from '../common/Banner';

const BELOW_HEADER = 64;

// A banner above whatever screen is open. Touches pass through it unless it offers something.
export function FloatingBanner(props: ComponentProps<typeof Banner>) {
  const { top } = useSafeAreaInsets();
  const entrance = useEntrance(-16);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(props.message),
    [props.message],
  );
  return (
    <Animated.View
      role="alert"
      style={[
        styles.floating,
        !props.action && styles.untouchable,
        { top: top + BELOW_HEADER },
        entrance,
      ]}
    >
      <Banner {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.gutter,
  },
  untouchable: { pointerEvents: 'none' },
});
