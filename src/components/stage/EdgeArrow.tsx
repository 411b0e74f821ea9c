import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, textColors } from '../../config/theme';
import type { StageHandle } from '../../hooks/stage/StageHandle';
import { usePolling } from '../../hooks/stage/usePolling';
import { bearingToContent } from '../../scene/guides';

interface EdgeArrowProps {
  handle: StageHandle;
}

const LOOK_PAUSE_MS = 200;

// Points the way to the stage while none of it is in view.
export function EdgeArrow({ handle }: EdgeArrowProps) {
  const { t } = useTranslation();
  const [bearing, setBearing] = useState<number | null>(null);
  usePolling(
    LOOK_PAUSE_MS,
    () => handle.eye(),
    eye => setBearing(eye && bearingToContent(eye, handle.scene.get().nodes)),
  );
  if (bearing === null) {
    return null;
  }
  const [x, y] = [Math.cos(bearing), Math.sin(bearing)];
  const toEdge = 50 / Math.max(Math.abs(x), Math.abs(y));
  return (
    <View style={styles.track}>
      <View
        accessible
        role="img"
        aria-label={t('stage.outOfView')}
        style={[
          styles.arrow,
          {
            left: `${50 + x * toEdge}%`,
            top: `${50 + y * toEdge}%`,
            transform: [{ rotate: `${bearing}rad` }],
          },
        ]}
      >
        <ArrowRight size={26} color={textColors.onLight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    ...StyleSheet.absoluteFill,
    margin: sizes.touch / 2 + space.tight,
    pointerEvents: 'none',
  },
  arrow: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    margin: -sizes.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
