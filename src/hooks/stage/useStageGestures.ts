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
import { onJsThread } from '../common/useSlide';
import type { StageHandle } from './StageHandle';
import { stageTouches } from './stageTouches';

/** A finger that moves less than this is tapping, and moves nothing. */
const TAP_SLOP = 10;
const LONG_PRESS_MS = 600;

export function useStageGestures(handle: StageHandle) {
  const touches = useMemo(() => stageTouches(handle), [handle]);
  return useCompetingGestures(
    useSimultaneousGestures(
      usePanGesture(
        onJsThread({
          ...touches.pan,
          minDistance: TAP_SLOP,
          maxPointers: 1,
        }),
      ),
      usePinchGesture(onJsThread(touches.pinch)),
      useRotationGesture(onJsThread(touches.rotation)),
    ),
    useLongPressGesture(
      onJsThread({
        ...touches.longPress,
        minDuration: LONG_PRESS_MS,
        maxDistance: TAP_SLOP,
      }),
    ),
    useTapGesture(
      onJsThread({
        ...touches.tap,
        maxDuration: LONG_PRESS_MS,
        maxDistance: TAP_SLOP,
      }),
    ),
  );
}
