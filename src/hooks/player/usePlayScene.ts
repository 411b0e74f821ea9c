import { useLayoutEffect, useMemo } from 'react';
import type { Stage } from '../../course/types';
import type { Visit } from '../../playback/session';
import { elementNode } from '../../scene/elementNodes';
import { hintNode } from '../../scene/guides';
import { playNodes } from '../../scene/playNodes';
import type { SceneNode } from '../../scene/types';
import type { StageHandle } from '../stage/StageHandle';
import { useMaterials } from '../stage/useMaterials';

interface PlaySceneOptions {
  handle: StageHandle;
  courseId: string;
  visit: Visit;
  /** Videos fall silent while time stands still. */
  isRunning: boolean;
  hintedId: string | null;
}

/** Draws a visit, and gives the nodes that can be tapped. */
export function usePlayScene({
  handle,
  courseId,
  visit,
  isRunning,
  hintedId,
}: PlaySceneOptions): SceneNode[] {
  const { number, stage, cameFrom } = visit;
  const { visible, animationRuns, playing } = visit.play;
  const materials = useMaterials(courseId, stage);
  const nodes = useMemo(
    () =>
      playNodes(
        stage,
        { visible, animationRuns, playing: isRunning ? playing : {} },
        cameFrom,
        materials,
      ),
    [stage, visible, animationRuns, playing, isRunning, cameFrom, materials],
  );

  useLayoutEffect(
    () =>
      handle.preview.frame(
        stage.elements.map(element => elementNode(element, materials)),
      ),
    [handle, stage, materials],
  );
  useLayoutEffect(() => {
    handle.draw(`play ${number} ${stage.id}`, [
      ...nodes,
      ...nodes.filter(({ id }) => id === hintedId).map(hintNode),
    ]);
  }, [handle, number, stage.id, nodes, hintedId]);
  return nodes;
}

/** Draws a stage that has not begun, standing still, so that it can be lined up. */
export function useStillScene(
  handle: StageHandle,
  courseId: string,
  stage: Stage,
): void {
  const materials = useMaterials(courseId, stage);
  useLayoutEffect(
    () =>
      handle.draw(
        `still ${stage.id}`,
        stage.elements.map(element => elementNode(element, materials)),
      ),
    [handle, stage, materials],
  );
}
