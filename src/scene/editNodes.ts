import type { StageElement } from '../course/types';
import { animationOf, elementNode, type Materials } from './elementNodes';
import type { SceneNode } from './types';

const GHOST_OPACITY = 0.3;

/**
 * Gives the function that turns elements into the editor's nodes: hidden ones ghosted, and only
 * `animatedId` moving. It builds each element's node once, so a drag costs only what moves.
 */
export function editNodeMaker(
  materials: Materials,
): (elements: readonly StageElement[], animatedId?: string) => SceneNode[] {
  const built = new WeakMap<StageElement, SceneNode>();
  return (elements, animatedId) =>
    elements.map(element => {
      const node = built.get(element) ?? {
        ...elementNode(element, materials),
        opacity: element.visible ? 1 : GHOST_OPACITY,
      };
      built.set(element, node);
      return element.id === animatedId
        ? { ...node, animation: animationOf(element, 0) }
        : node;
    });
}
