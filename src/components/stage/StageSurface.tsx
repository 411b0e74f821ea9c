import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../config/theme';
import { useDevice } from '../../hooks/common/useDevice';
import { useStageGestures } from '../../hooks/stage/useStageGestures';
import type { StageSpace } from '../../hooks/stage/useStageSpace';

interface StageSurfaceProps {
  space: StageSpace;
  children: ReactNode;
}

// The renderer and the layer that takes its touches. It stays mounted under whatever controls
// come and go, since an AR view that is mounted again has lost its anchor.
export function StageSurface({
  space: { handle, mode, setTracking },
  children,
}: StageSurfaceProps) {
  const { stage } = useDevice();
  const gestures = useStageGestures(handle);
  return (
    <View style={styles.surface}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {mode && (
          <stage.View
            ref={handle.probe}
            mode={mode}
            scene={handle.scene}
            onTracking={setTracking}
            onZoom={factor => handle.preview.zoom(factor)}
          />
        )}
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: colors.stage },
});
