import { angleBetween, IDENTITY, mix } from './space';
import type { NodeAnimation, Transform, Vec3 } from './types';

export interface Timing {
  ms: number;
  easing: 'linear' | 'easeInOut';
}

export interface Keyframe extends Timing {
  to: Transform;
}

const thereAndBack = (ms: number, there: Partial<Transform>): Keyframe[] => [
  { ms, easing: 'easeInOut', to: { ...IDENTITY, ...there } },
  { ms, easing: 'easeInOut', to: IDENTITY },
];

/** Each starts at rest, in the element's own axes, and ends looking as it began. */
export const ANIMATIONS: Record<NodeAnimation['kind'], Keyframe[]> = {
  spin: [
    { ms: 3000, easing: 'linear', to: { ...IDENTITY, rotation: [0, -360, 0] } },
  ],
  bob: thereAndBack(600, { position: [0, 0.04, 0] }),
  pulse: thereAndBack(500, { scale: 1.18 }),
};

export const GLIDE: Timing = { ms: 900, easing: 'easeInOut' };

/** How far a movement has come after `elapsedMs`, from 0 to 1. */
export function progressOf({ ms, easing }: Timing, elapsedMs: number): number {
  const share = Math.min(1, Math.max(0, elapsedMs / ms));
  return easing === 'linear' ? share : share * share * (3 - 2 * share);
}

export function mixTransforms(
  from: Transform,
  to: Transform,
  share: number,
): Transform {
  return {
    position: mix(from.position, to.position, share),
    rotation: mix(from.rotation, to.rotation, share),
    scale: from.scale + (to.scale - from.scale) * share,
  };
}

/** Where a glide starts, with its angles written so that mixing them turns the short way round. */
export function glideStart(from: Transform, to: Transform): Transform {
  const rotation = to.rotation.map(
    (angle, axis) => angle + angleBetween(angle, from.rotation[axis] ?? 0),
  ) as Vec3;
  return { ...from, rotation };
}
