import { useMemo } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import type { ScreenPoint } from '../../scene/types';
import type { Grip } from '../stage/StageHandle';
import { useStableCallback } from './useStableCallback';

/**
 * For gestures whose callbacks touch the app's state, which a worklet cannot. It is a function
 * because the worklets plugin refuses a spread written straight into a gesture hook.
 */
export const onJsThread = <Config>(config: Config) => ({
  ...config,
  runOnJS: true,
  disableReanimated: true,
});

interface PanEvent extends ScreenPoint {
  absoluteX: number;
  absoluteY: number;
}

/** A one-finger drag on a control. `begin` gets the point touched; its grip hears how far the finger has gone. */
export function useSlide(
  begin: (touched: ScreenPoint) => Grip<ScreenPoint> | null,
) {
  const beginLatest = useStableCallback(begin);
  const callbacks = useMemo(() => {
    let slide: { from: PanEvent; grip: Grip<ScreenPoint> | null } | null = null;
    return {
      onBegin(from: PanEvent) {
        slide = { from: { ...from }, grip: beginLatest(from) };
      },
      onUpdate: ({ absoluteX, absoluteY }: PanEvent) =>
        slide?.grip?.move({
          x: absoluteX - slide.from.absoluteX,
          y: absoluteY - slide.from.absoluteY,
        }),
      onFinalize: () => slide?.grip?.release(),
    };
  }, [beginLatest]);
  return usePanGesture(
    onJsThread({
      ...callbacks,
      minDistance: 1,
      maxPointers: 1,
    }),
  );
}
