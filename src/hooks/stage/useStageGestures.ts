import { useMemo } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { ON_JS_THREAD } from '../common/useSlide';
import type { StageHandle } from './StageHandle';
import { stageTouches } from './stageTouches';

/** A finger that moves less than this is tapping, and moves nothing. */
const TAP_SLOP = 10;
const LONG_PRESS_MS = 600;

export function useStageGestures(handle: StageHandle) {
  const touches = useMemo(() => stageTouches(handle), [handle]);
  return useCompetingGestures(
    useSimultaneousGestures(
      usePanGesture({
        ...ON_JS_THREAD,
        ...touches.pan,
        minDistance: TAP_SLOP,
        maxPointers: 1,
      }),
      usePinchGesture({ ...ON_JS_THREAD, ...touches.pinch }),
      useRotationGesture({ ...ON_JS_THREAD, ...touches.rotation }),
    ),
    useLongPressGesture({
      ...ON_JS_THREAD,
      ...touches.longPress,
      minDuration: LONG_PRESS_MS,
      maxDistance: TAP_SLOP,
    }),
    useTapGesture({
      ...ON_JS_THREAD,
      ...touches.tap,
      maxDuration: LONG_PRESS_MS,
      maxDistance: TAP_SLOP,
    }),
  );
}
