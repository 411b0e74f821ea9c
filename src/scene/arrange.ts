import type { ElementChanges } from '../course/edits/elements';
import { clamp, RANGES } from '../course/limits';
import {
  add,
  boundsOf,
  boxAround,
  centerOf,
  combineRotations,
  intersectPlane,
  normalized,
  ORIGIN,
  scaled,
  subtract,
  turnedAboutY,
  UP,
} from './space';
import type { Ray, SceneNode, Vec3 } from './types';

/** What a gesture has done to the selection since it began. */
export interface Adjustment {
  move?: Vec3;
  /** Degrees about the vertical, anticlockwise from above. */
  turn?: number;
  grow?: number;
}

const GRID_METRES = 0.01;
const TURN_STEP = 15;
const SURFACE_PULL_METRES = 0.015;

/** The sine of the flattest gaze under which a finger can still steer over a level plane. */
const FLATTEST_GAZE = 0.15;

const snapped = (value: number, step: number) =>
  Math.round(value / step) * step;
const perAxis = (value: (axis: 0 | 1 | 2) => number): Vec3 => [
  value(0),
  value(1),
  value(2),
];

/** Gives the level movement that keeps something at `held` under the finger, for each later ray. */
export function dragOnPlane(
  held: Vec3,
  firstRay: Ray,
): (ray: Ray) => Vec3 | null {
  const [x, y, z] = normalized(firstRay.direction);
  // Seen edge on, the level plane would fling things to the horizon, so they only go sideways.
  const normal: Vec3 = Math.abs(y) < FLATTEST_GAZE ? [x, 0, z] : UP;
  const from = intersectPlane(firstRay, held, normal);
  return ray => {
    const to = intersectPlane(ray, held, normal);
    return from && to && [to[0] - from[0], 0, to[2] - from[2]];
  };
}

function snapMove(move: Vec3, lead: Vec3, bottom: number): Vec3 {
  const onGrid = perAxis(axis =>
    move[axis] === 0
      ? 0
      : snapped(lead[axis] + move[axis], GRID_METRES) - lead[axis],
  );
  const landsOnSurface =
    move[1] !== 0 && Math.abs(bottom + move[1]) < SURFACE_PULL_METRES;
  return landsOnSurface ? [onGrid[0], -bottom, onGrid[2]] : onGrid;
}

/**
 * Moves, turns and scales the nodes as one rigid group, by element id. When one of them reaches a
 * limit they all stop, so the group keeps its form.
 */
export function arrange(
  nodes: readonly SceneNode[],
  { move = ORIGIN, turn = 0, grow = 1 }: Adjustment,
  isSnapping = false,
): Record<string, ElementChanges> {
  const transforms = nodes.map(({ transform }) => transform);
  const [lead] = transforms;
  if (!lead) {
    return {};
  }
  const bounds = boundsOf(nodes);
  const [middleX, , middleZ] = centerOf(bounds);
  const pivot: Vec3 =
    nodes.length === 1 ? lead.position : [middleX, bounds.min[1], middleZ];

  const scales = transforms.map(({ scale }) => scale);
  const factor = clamp(grow, {
    min: RANGES.scale.min / Math.min(...scales),
    max: RANGES.scale.max / Math.max(...scales),
  });
  const degrees = isSnapping ? snapped(turn, TURN_STEP) : turn;
  const swung = (position: Vec3) =>
    add(
      pivot,
      turnedAboutY(scaled(subtract(position, pivot), factor), degrees),
    );

  const reach = boxAround(transforms.map(({ position }) => swung(position)));
  const wanted = isSnapping
    ? snapMove(move, lead.position, bounds.min[1])
    : move;
  const shift = perAxis(axis =>
    clamp(wanted[axis], {
      min: RANGES.position.min - reach.min[axis],
      max: RANGES.position.max - reach.max[axis],
    }),
  );

  return Object.fromEntries(
    nodes.map(({ id, transform: { position, rotation, scale } }) => {
      const [posX, posY, posZ] = add(swung(position), shift);
      const [rotX, rotY, rotZ] =
        degrees === 0 ? rotation : combineRotations(rotation, [0, degrees, 0]);
      return [
        id,
        { posX, posY, posZ, rotX, rotY, rotZ, scale: scale * factor },
      ];
    }),
  );
}
