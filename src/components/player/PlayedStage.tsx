import { useState } from 'react';
import type { StageElement } from '../../course/types';
import { useCue, useSpoken } from '../../hooks/player/useGuidanceSound';
import { useHint } from '../../hooks/player/useHint';
import { usePlayScene } from '../../hooks/player/usePlayScene';
import type { StageHandle } from '../../hooks/stage/StageHandle';
import { useStageInput } from '../../hooks/stage/useStageSpace';
import type { Visit } from '../../playback/session';
import { reactsToTap } from '../../playback/taps';
import { pickNode } from '../../scene/picking';
import type { ScreenPoint } from '../../scene/types';
import { MediaViewer } from '../media/MediaViewer';
import { ElementsForScreenReader } from './ElementsForScreenReader';
import { StageStatus } from './StageStatus';

interface PlayedStageProps {
  handle: StageHandle;
  courseId: string;
  visit: Visit;
  isRunning: boolean;
  onTap(elementId: string): void;
}

const CUES = {
  right: 'right',
  wrong: 'wrong',
  early: 'wrong',
  plain: null,
} as const;

// One visit to a stage: what is drawn, heard and tapped.
export function PlayedStage({
  handle,
  courseId,
  visit,
  isRunning,
  onTap,
}: PlayedStageProps) {
  const { stage, play } = visit;
  const hinted = useHint(visit, isRunning);
  const nodes = usePlayScene({
    handle,
    courseId,
    visit,
    isRunning,
    hintedId: hinted?.id ?? null,
  });
  const [viewed, setViewed] = useState<StageElement | null>(null);

  useCue(play.lastTap && CUES[play.lastTap.verdict], play.lastTap);
  useSpoken(
    isRunning
      ? (play.lastTap?.feedback ?? (stage.instruction || stage.title))
      : '',
  );

  const visible = stage.elements.filter(({ id }) => play.visible[id]);
  const viewable = visible.filter(({ id }) =>
    nodes.some(
      node => node.id === id && ['picture', 'video'].includes(node.body.type),
    ),
  );
  const activate = (element: StageElement) =>
    viewable.includes(element) && !reactsToTap(stage, element)
      ? setViewed(element)
      : onTap(element.id);

  async function tap(point: ScreenPoint) {
    const ray = await handle.rayAt(point);
    const node = ray && pickNode(nodes, ray);
    visible.filter(({ id }) => id === node?.id).forEach(activate);
  }
  useStageInput(handle, isRunning ? { tap } : null);

  return (
    <>
      {isRunning && (
        <ElementsForScreenReader elements={visible} onActivate={activate} />
      )}
      <StageStatus
        visit={visit}
        hinted={hinted}
        viewable={viewable}
        onView={setViewed}
      />
      {viewed && (
        <MediaViewer
          courseId={courseId}
          element={viewed}
          onClose={() => setViewed(null)}
        />
      )}
    </>
  );
}
