import { useEffect, useImperativeHandle, useRef } from 'react';
import { fonts } from '../../../src/config/theme';
import type {
  StageRenderer,
  StageViewProps,
} from '../../../src/device/stageRenderer';
import { useStableCallback } from '../../../src/hooks/common/useStableCallback';
import { isSwitchedOn } from '../../preview/phoneSwitches';
import { StageCanvas } from './StageCanvas';

const FILL = { position: 'absolute', inset: 0, overflow: 'hidden' } as const;

// Viro answers through a native call, so the app must cope with answers that come late.
const late = <Answer,>(answer: () => Answer) =>
  new Promise<Answer>(resolve => setTimeout(() => resolve(answer())));

function ThreeStageView({ mode, scene, ref, ...events }: StageViewProps) {
  const holder = useRef<HTMLDivElement>(null);
  const canvas = useRef<StageCanvas>(null);
  const onTracking = useStableCallback(events.onTracking);
  const onZoom = useStableCallback(events.onZoom);

  useEffect(() => {
    const mounted = new StageCanvas(holder.current!, {
      mode,
      scene,
      onTracking,
      onZoom,
    });
    canvas.current = mounted;
    return () => mounted.dispose();
  }, [mode, scene, onTracking, onZoom]);

  useImperativeHandle(
    ref,
    () => ({
      rayAt: point => late(() => canvas.current?.rayAt(point) ?? null),
      surfaceAt: point => late(() => canvas.current?.surfaceAt(point) ?? null),
    }),
    [],
  );

  return <div ref={holder} style={FILL} />;
}

export async function threeStage(): Promise<StageRenderer> {
  // A canvas does not wait for a font, so labels need it loaded beforehand.
  await document.fonts.load(`16px ${fonts.medium}`);
  return { supportsAr: async () => isSwitchedOn('ar'), View: ThreeStageView };
}
