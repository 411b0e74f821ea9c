import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { Device } from '../../device/Device';
import type { StageMode } from '../../device/stageRenderer';
import { useAppActive } from '../common/useAppActive';
import { useDevice } from '../common/useDevice';
import { usePreference } from '../common/usePreference';

type CameraAccess = 'granted' | 'denied' | 'unsupported';

async function findAccess(
  { stage, permissions }: Device,
  mayAsk: boolean,
): Promise<CameraAccess> {
  if (!(await stage.supportsAr())) {
    return 'unsupported';
  }
  const status = await permissions[mayAsk ? 'request' : 'check']('camera');
  return status === 'granted' ? 'granted' : 'denied';
}

/** Chooses between AR and the 3D preview. The mode is null until that is known. */
export function useStageMode() {
  const device = useDevice();
  const isFocused = useIsFocused();
  const isActive = useAppActive();
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const [preferredMode, setMode] = usePreference<StageMode>('stageMode', 'ar');
  const hasAsked = useRef(false);

  // It looks again on each return to the foreground, since the user may have been to Settings.
  useEffect(() => {
    if (isActive) {
      let isLatest = true;
      findAccess(device, !hasAsked.current)
        .catch((): CameraAccess => 'unsupported')
        .then(found => isLatest && setAccess(found));
      hasAsked.current = true;
      return () => {
        isLatest = false;
      };
    }
  }, [device, isActive]);

  const mode: StageMode | null =
    access === 'granted' ? (preferredMode ?? null) : access && 'preview';
  // A phone has one renderer, so a stage that another screen covers gives it up.
  return { access, mode: isFocused ? mode : null, setMode };
}
