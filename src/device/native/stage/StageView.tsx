import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../config/theme';
import { previewEye, rayThrough } from '../../../scene/eye';
import type { Size } from '../../../scene/types';
import type { StageProbe, StageViewProps } from '../../stageRenderer';
import { LabelPictures } from './LabelPictures';
import { Navigator } from './Navigator';

/** Draws the scene with Viro. Touches belong to the overlay above, since Viro drops some on Android. */
export function StageView({ mode, scene, onTracking, ref }: StageViewProps) {
  const size = useRef<Size>(null);
  const arProbe = useRef<StageProbe>(null);

  useImperativeHandle(
    ref,
    () => ({
      rayAt: async point =>
        mode === 'ar'
          ? (arProbe.current?.rayAt(point) ?? null)
          : size.current && rayThrough(previewEye(size.current), point),
      surfaceAt: async point => arProbe.current?.surfaceAt(point) ?? null,
    }),
    [mode],
  );

  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={styles.layer}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
    >
      <LabelPictures scene={scene}>
        <View style={styles.layer}>
          <Navigator
            key={mode}
            mode={mode}
            scene={scene}
            onTracking={onTracking}
            arProbe={arProbe}
          />
        </View>
      </LabelPictures>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that it covers the labels being drawn beneath.
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.stage,
  },
});
