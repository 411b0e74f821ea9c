import { isInView, type Eye } from './eye';
import { UNIT_SIZE } from './shapes';
import {
  add,
  boundsOf,
  centerOf,
  distance,
  intersectPlane,
  ORIGIN,
  pointAlong,
  subtract,
  UP,
  type Solid,
} from './space';
import type { Box, Vec3 } from './types';

const GAP = 0.02;
const SEARCH_STEP = 0.05;
const SEARCH_STEPS = 24;
const FARTHEST_FOCUS = 3;
const ARMS_LENGTH = 0.8;

/** A step behind or in front counts as this many to the side, since things there hide each other. */
const DEPTH_COST = 1.6;

let searchOrder: Vec3[] | undefined;

function nearestFirst(): Vec3[] {
  const steps = Array.from(
    { length: 2 * SEARCH_STEPS + 1 },
    (_, index) => (SEARCH_STEPS - index) * SEARCH_STEP,
  );
  const cost = ([x, , z]: Vec3) => Math.hypot(x, z * DEPTH_COST);
  return (searchOrder ??= steps
    .flatMap(x => steps.map((z): Vec3 => [x, 0, z]))
    .sort((a, b) => cost(a) - cost(b)));
}

/** The bounding box, at least `UNIT_SIZE` deep, so that flat elements do not occlude each other. */
function getClearanceBox(solids: readonly Solid[]): Box {
  const { min, max } = boundsOf(solids);
  const missingDepth = Math.max(0, UNIT_SIZE - (max[2] - min[2]));
  const padding: Vec3 = [0, 0, missingDepth / 2];
  return { min: subtract(min, padding), max: add(max, padding) };
}

function areApart(a: Box, b: Box): boolean {
  return [...subtract(a.min, b.max), ...subtract(b.min, a.max)].some(
    gap => gap >= GAP,
  );
}

/** The spot on the surface that the user is looking at. */
export function focusOf({ position, forward }: Eye): Vec3 {
  const gaze = { origin: position, direction: forward };
  const hit = intersectPlane(gaze, ORIGIN, UP);
  return hit && distance(hit, position) <= FARTHEST_FOCUS
    ? hit
    : pointAlong(gaze, ARMS_LENGTH);
}

/** The translation that puts `newSolids` on the surface near `focus`, clear of `others` and within the view of `eye`. */
export function findPlacementOffset(
  newSolids: readonly Solid[],
  others: readonly Solid[],
  focus: Vec3,
  eye: Eye | null,
): Vec3 {
  const box = getClearanceBox(newSolids);
  const middle = centerOf(box);
  const onGrid = (metres: number) =>
    Math.round(metres / SEARCH_STEP) * SEARCH_STEP;
  const toFocus: Vec3 = [
    onGrid(focus[0]) - middle[0],
    -box.min[1],
    onGrid(focus[2]) - middle[2],
  ];

  const occupiedBoxes = others.map(other => getClearanceBox([other]));
  const isClear = (move: Vec3) =>
    occupiedBoxes.every(other =>
      areApart(other, { min: add(box.min, move), max: add(box.max, move) }),
    );
  const moves = nearestFirst().map(offset => add(toFocus, offset));
  return (
    moves.find(
      move => (!eye || isInView(eye, add(middle, move))) && isClear(move),
    ) ?? toFocus
  );
}
