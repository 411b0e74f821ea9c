import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markNode, reticleNode } from '../../scene/guides';
import type { ScreenPoint, Vec3 } from '../../scene/types';
import { useStableCallback } from '../common/useStableCallback';
import { useToast } from '../common/useToast';
import type { StageHandle } from './StageHandle';
import { usePolling } from './usePolling';
import { useStageInput } from './useStageSpace';

const RETICLE_PAUSE_MS = 60;

/** Shows a reticle on the surface in view, and hands over each point of the room that the user picks. */
export function useSurfacePicking(
  handle: StageHandle,
  onPick: (surface: Vec3, viewer: Vec3) => void,
  marks: readonly Vec3[] = [],
) {
  const { t } = useTranslation();
  const toast = useToast();
  const pick = useStableCallback(onPick);
  const [hasSurface, setHasSurface] = useState(false);
  const { scene, probe } = handle;

  usePolling(
    RETICLE_PAUSE_MS,
    async () => probe.current?.surfaceAt(handle.aimingPoint()),
    surface => {
      setHasSurface(Boolean(surface));
      const guides = replaceEqualDeep(scene.get().guides, [
        ...marks.map(markNode),
        ...(surface ? [reticleNode(surface)] : []),
      ]);
      if (guides !== scene.get().guides) {
        scene.update({ guides });
      }
    },
  );
  useEffect(() => () => scene.update({ guides: [] }), [scene]);

  async function tap(point: ScreenPoint) {
    const [surface, ray] = await Promise.all([
      probe.current?.surfaceAt(point),
      probe.current?.rayAt(point),
    ]);
    if (surface && ray) {
      pick(surface, ray.origin);
    } else {
      toast(t('stage.anchor.noSurface'));
    }
  }
  useStageInput(handle, { tap });

  return { hasSurface, pickAtReticle: () => tap(handle.aimingPoint()) };
}
