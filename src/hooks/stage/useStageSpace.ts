import { useEffect, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Tracking } from '../../device/stageRenderer';
import { floorNode } from '../../scene/guides';
import type { Transform } from '../../scene/types';
import { PreviewRig } from './PreviewRig';
import { StageHandle, type StageInput } from './StageHandle';
import { useStageMode } from './useStageMode';

export interface Anchor {
  transform: Transform;
  /** False while the user is still nudging it. */
  isConfirmed: boolean;
}

export type StageSpace = ReturnType<typeof useStageSpace>;

/** Where a screen's stage stands: anchored in the room, or before the eye of the 3D preview. */
export function useStageSpace() {
  const isMotionReduced = useReducedMotion();
  const [handle] = useState(
    () => new StageHandle(new PreviewRig(isMotionReduced)),
  );
  const { access, mode, setMode } = useStageMode();
  const [tracking, setTracking] = useState<Tracking>('starting');
  const [anchor, setAnchor] = useState<Anchor | null>(null);

  useLayoutEffect(() => {
    const { scene, preview } = handle;
    if (mode !== 'preview') {
      scene.update({ root: anchor?.transform ?? null, ground: [] });
      return undefined;
    }
    const followPreview = () => scene.update(preview.placement.get());
    scene.update({ ground: [floorNode()] });
    followPreview();
    return preview.placement.subscribe(followPreview);
  }, [handle, mode, anchor]);

  // Each AR session has a world of its own, in which an earlier anchor means nothing.
  useEffect(() => {
    if (mode !== 'ar') {
      setAnchor(null);
      setTracking('starting');
    }
  }, [mode]);

  const isPlaced = mode === 'preview' || Boolean(anchor?.isConfirmed);
  return {
    handle,
    access,
    mode,
    setMode,
    tracking,
    setTracking,
    anchor,
    setAnchor,
    isPlaced,
  };
}

/** Takes the stage's touches for as long as `input` is given. */
export function useStageInput(
  handle: StageHandle,
  input: StageInput | null,
): void {
  useLayoutEffect(() => {
    if (input) {
      handle.input = input;
      return () => {
        handle.input = null;
      };
    }
  }, [handle, input]);
}
