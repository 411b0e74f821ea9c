import { RANGES } from '../course/limits';
import { UserError } from '../course/UserError';
import { add, distance, mix, subtract, toDegrees, turnedAboutY } from './space';
import type { Transform, Vec3 } from './types';

export type MarkPoints = readonly [Vec3, Vec3];

export interface Nudge {
  /** Metres to the user's right, upwards, and towards them. */
  move?: Vec3;
  /** Degrees, anticlockwise from above. */
  turn?: number;
}

const DISTANCE_TOLERANCE = 0.15;

const level = (position: Vec3, heading: number): Transform => ({
  position,
  rotation: [0, heading, 0],
  scale: 1,
});
const centimetres = (metres: number) => Math.round(metres * 100);

/** Puts the origin on a surface, with +Z towards whoever tapped it. */
export function anchorFacing(surface: Vec3, viewer: Vec3): Transform {
  const [x, , z] = subtract(viewer, surface);
  return level(surface, toDegrees(Math.atan2(x, z)));
}

/** Puts the origin midway between two marks, with +X from the first to the second. Gravity gives the rest. */
export function anchorBetween([first, second]: MarkPoints): Transform {
  const [x, , z] = subtract(second, first);
  return level(mix(first, second, 0.5), toDegrees(Math.atan2(-z, x)));
}

/** `gaze` is the way the user looks, in stage space, so that "left" is their left from any side. */
export function nudgeAnchor(
  { position, rotation: [, heading] }: Transform,
  { move = [0, 0, 0], turn = 0 }: Nudge,
  gaze: Vec3 = [0, 0, -1],
): Transform {
  const facing = toDegrees(Math.atan2(-gaze[0], -gaze[2]));
  return level(
    add(position, turnedAboutY(move, heading + facing)),
    heading + turn,
  );
}

function requireSideBySide(
  [first, second]: MarkPoints,
  leastSpan: number,
): void {
  const [x, , z] = subtract(second, first);
  if (Math.hypot(x, z) < leastSpan) {
    throw new UserError('stage.marks.tooClose', {
      least: centimetres(RANGES.markDistance.min),
    });
  }
}

/** The distance between an author's new marks. Marks above one another give no heading, and are refused. */
export function measureMarks(marks: MarkPoints): number {
  requireSideBySide(marks, RANGES.markDistance.min);
  if (distance(...marks) > RANGES.markDistance.max) {
    throw new UserError('stage.marks.tooFar');
  }
  return Number(distance(...marks).toFixed(3));
}

/** Refuses taps that cannot be the marks which the author measured. */
export function requireMatchingMarks(
  marks: MarkPoints,
  authorDistance: number,
): void {
  const found = distance(...marks);
  if (Math.abs(found - authorDistance) > authorDistance * DISTANCE_TOLERANCE) {
    throw new UserError('stage.marks.mismatch', {
      found: centimetres(found),
      expected: centimetres(authorDistance),
    });
  }
  requireSideBySide(marks, RANGES.markDistance.min * (1 - DISTANCE_TOLERANCE));
}
