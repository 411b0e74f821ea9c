import type { ShapeKind } from '../course/types';
import {
  boxQuads,
  latheQuads,
  roundProfile,
  straightProfile,
  triangulate,
  type Quad,
} from './meshes';
import { boxAround, sizeOf } from './space';

/** At scale 1, every shape, picture and model fits a cube of this many metres. */
export const UNIT_SIZE = 0.2;

const HALF = UNIT_SIZE / 2;
const SMOOTH_SEGMENTS = 32;
const ROUGH_SEGMENTS = 16;

// Round shapes turn about Y, which is also the axis that `spin` uses.
const SHAPES: Record<ShapeKind, (segments: number) => Quad[]> = {
  cube: () => boxQuads([UNIT_SIZE, UNIT_SIZE, UNIT_SIZE]),
  panel: () => boxQuads([UNIT_SIZE, 0.14, 0.01]),
  sphere: segments =>
    latheQuads(
      roundProfile({
        center: 0,
        radius: HALF,
        turns: 0.5,
        steps: segments / 2,
      }),
      segments,
    ),
  cylinder: segments =>
    latheQuads(
      straightProfile([0, -HALF], [HALF, -HALF], [HALF, HALF], [0, HALF]),
      segments,
    ),
  cone: segments =>
    latheQuads(straightProfile([0, -HALF], [HALF, -HALF], [0, HALF]), segments),
  arrow: segments =>
    latheQuads(
      straightProfile(
        [0, -HALF],
        [0.045, -0.015],
        [0.017, -0.015],
        [0.017, HALF],
        [0, HALF],
      ),
      segments / 2,
    ),
  ring: segments =>
    latheQuads(
      roundProfile({
        center: 0.089,
        radius: 0.011,
        turns: 1,
        steps: (segments * 3) / 8,
      }),
      segments * 2,
    ),
};

function oncePerShape<Result>(
  compute: (shape: ShapeKind) => Result,
): (shape: ShapeKind) => Result {
  const results: Partial<Record<ShapeKind, Result>> = {};
  return shape => (results[shape] ??= compute(shape));
}

/** What both renderers draw. */
export const shapeMesh = oncePerShape(shape =>
  triangulate(SHAPES[shape](SMOOTH_SEGMENTS)),
);

/** Enough detail for picking and thumbnails. */
export const roughMesh = oncePerShape(shape =>
  triangulate(SHAPES[shape](ROUGH_SEGMENTS)),
);

export const shapeSize = oncePerShape(shape =>
  sizeOf(boxAround(roughMesh(shape).positions)),
);
