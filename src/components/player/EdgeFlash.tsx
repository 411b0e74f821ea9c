import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors } from '../../config/theme';
import { useEntrance } from '../../hooks/common/useEntrance';
import { useIsRecent } from '../../hooks/common/useIsRecent';
import type { TapOutcome } from '../../playback/stagePlay';
import { isMistake } from '../../playback/taps';

interface EdgeFlashProps {
  tap: TapOutcome | null;
}

const GLOW_MS = 700;

// A red glow round the screen after a mistake, which a learner notices in a loud workshop too.
export function EdgeFlash({ tap }: EdgeFlashProps) {
  return useIsRecent(tap, GLOW_MS) && isMistake(tap?.verdict) && <Glow />;
}

function Glow() {
  return (
    <Animated.View testID="edge-flash" style={[styles.glow, useEntrance()]} />
  );
}

const styles = StyleSheet.create({
  glow: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    boxShadow: `inset 0 0 36px 10px ${colors.wrong}`,
    borderWidth: 3,
    borderColor: colors.wrong,
  },
});
