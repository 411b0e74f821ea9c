import type { Stage } from '../course/types';
import type { StagePlay } from '../playback/stagePlay';
import { glideStart } from './animations';
import { animationOf, elementNode, type Materials } from './elementNodes';
import { transformOf } from './space';
import type { SceneNode } from './types';

type Appearance = Pick<StagePlay, 'visible' | 'animationRuns' | 'playing'>;

/** The stage as the learner sees it now. Parts that `cameFrom` also had travel from their old poses. */
export function playNodes(
  stage: Stage,
  { visible, animationRuns, playing }: Appearance,
  cameFrom: Stage | null,
  materials: Materials,
): SceneNode[] {
  return stage.elements.map(element => {
    const { id, partId } = element;
    const node = elementNode(element, materials);
    const run = visible[id] ? (animationRuns[id] ?? 0) : 0;
    const earlier = cameFrom?.elements.find(
      other => partId !== null && other.partId === partId,
    );
    const start = earlier && glideStart(transformOf(earlier), node.transform);
    return {
      ...node,
      body:
        node.body.type === 'video'
          ? { ...node.body, isPlaying: Boolean(visible[id] && playing[id]) }
          : node.body,
      opacity: visible[id] ? 1 : 0,
      animation: run > 0 ? animationOf(element, run) : null,
      glideFrom:
        start && JSON.stringify(start) !== JSON.stringify(node.transform)
          ? start
          : null,
    };
  });
}
