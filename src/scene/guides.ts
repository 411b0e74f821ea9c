import { colors } from '../config/theme';
import { createElement } from '../course/create';
import type { StageElement } from '../course/types';
import { elementNode } from './elementNodes';
import { bearingTo, isInView, type Eye } from './eye';
import { boundsOf, centerOf, IDENTITY, multiply, ORIGIN } from './space';
import type { SceneNode, Transform, Vec3 } from './types';

// Nodes that the app adds to a stage, to show where things are.

const FLOOR_HALF_WIDTH = 0.8;
const FLOOR_SQUARES = 8;
const OUTLINE_MARGIN = 0.012;
const HINT_ID = 'hint';

function lineNode(
  id: string,
  points: Vec3[],
  color: string,
  transform: Transform,
): SceneNode {
  return {
    id,
    name: id,
    body: { type: 'line', points, color },
    size: ORIGIN,
    transform,
    opacity: 1,
    animation: null,
    glideFrom: null,
  };
}

function markerNode(
  id: string,
  [posX, posY, posZ]: Vec3,
  look: Partial<StageElement>,
): SceneNode {
  return elementNode(
    createElement({
      id,
      name: id,
      kind: 'shape',
      color: colors.accent,
      posX,
      posY,
      posZ,
      ...look,
    }),
  );
}

/** One line that snakes over the floor, first one way and then the other. */
export function floorNode(): SceneNode {
  const ticks = Array.from(
    { length: FLOOR_SQUARES + 1 },
    (_, tick) => FLOOR_HALF_WIDTH * ((2 * tick) / FLOOR_SQUARES - 1),
  );
  const rows = ticks.flatMap((z, row) =>
    ticks.map((x): Vec3 => [row % 2 === 0 ? x : -x, 0, z]),
  );
  return lineNode(
    'floor',
    [...rows, ...rows.map(([x, y, z]): Vec3 => [-z, y, -x])],
    colors.floorLine,
    IDENTITY,
  );
}

// A walk along all twelve edges of a box; each word gives the signs of one corner.
const BOX_WALK =
  '--- +-- +-+ --+ --- -+- ++- +-- ++- +++ +-+ +++ -++ --+ -++ -+-'
    .split(' ')
    .map(
      corner => [...corner].map(sign => (sign === '+' ? 0.5 : -0.5)) as Vec3,
    );

export function outlineNode({ id, size, transform }: SceneNode): SceneNode {
  const outer = size.map(
    metres => metres * transform.scale + OUTLINE_MARGIN,
  ) as Vec3;
  return lineNode(
    `outline ${id}`,
    BOX_WALK.map(corner => multiply(corner, outer)),
    colors.accent,
    { ...transform, scale: 1 },
  );
}

export function reticleNode(surface: Vec3): SceneNode {
  return markerNode('reticle', surface, {
    shape: 'ring',
    scale: 0.8,
    stretchY: 0.3,
  });
}

export function markNode(point: Vec3, index: number): SceneNode {
  return markerNode(`mark ${index + 1}`, point, {
    shape: 'sphere',
    scale: 0.12,
    color: colors.right,
  });
}

/** A bobbing arrow over what should be tapped next. */
export function hintNode(target: SceneNode): SceneNode {
  const bounds = boundsOf([target]);
  const [x] = centerOf(bounds);
  const arrow = markerNode(
    HINT_ID,
    [x, bounds.max[1] + 0.05, bounds.max[2] + 0.03],
    { shape: 'arrow', scale: 0.5, color: colors.right },
  );
  return { ...arrow, animation: { kind: 'bob', loop: true, run: 0 } };
}

/** Which way to turn to find the hint or, without one, any of the stage. Null if it is in view. */
export function bearingToContent(
  eye: Eye,
  nodes: readonly SceneNode[],
): number | null {
  const hints = nodes.filter(({ id }) => id === HINT_ID);
  const sought =
    hints.length > 0 ? hints : nodes.filter(({ opacity }) => opacity > 0);
  const isFound =
    sought.length === 0 ||
    sought.some(({ transform }) => isInView(eye, transform.position));
  return isFound ? null : bearingTo(eye, centerOf(boundsOf(sought)));
}
