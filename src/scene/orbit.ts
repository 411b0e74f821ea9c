import { clamp } from '../course/limits';
import { previewEye, project } from './eye';
import {
  boxAround,
  centerOf,
  combineRotations,
  cornersOf,
  IDENTITY,
  matrixOf,
  mix,
  rotationMatrix,
  subtract,
  toDegrees,
  transformed,
  type Solid,
} from './space';
import type { Size, Transform, Vec3 } from './types';

/** How the user has turned the 3D preview, and how far in they have zoomed. */
export interface Orbit {
  yaw: number;
  pitch: number;
  zoom: number;
}

/** The stage view, and how much of each edge its controls cover. */
export interface Viewport extends Size {
  top: number;
  right: number;
  bottom: number;
}

/** The point of the stage that the preview turns about, and where that point stands before the eye. */
export interface Framing {
  pivot: Vec3;
  seenAt: Vec3;
}

export const DEFAULT_ORBIT: Orbit = { yaw: 0, pitch: 20, zoom: 1 };

const PITCH = { min: -10, max: 85 };
const ZOOM = { min: 0.2, max: 4 };
const DEGREES_PER_POINT = 0.4;
const SHARE_OF_FREE_AREA = 0.9;
const LEAST_FREE_POINTS = 120;

/** Always in the frame, so that one small element does not fill the screen. */
const WORKING_AREA: Solid = {
  size: [0.42, 0.3, 0.1],
  transform: { ...IDENTITY, position: [0, 0.15, 0] },
};

export function turnOrbit(orbit: Orbit, byX: number, byY: number): Orbit {
  return {
    ...orbit,
    yaw: orbit.yaw + byX * DEGREES_PER_POINT,
    pitch: clamp(orbit.pitch + byY * DEGREES_PER_POINT, PITCH),
  };
}

export function zoomOrbit(orbit: Orbit, factor: number): Orbit {
  return { ...orbit, zoom: clamp(orbit.zoom * factor, ZOOM) };
}

export function orbitRotation({
  yaw,
  pitch,
}: Pick<Orbit, 'yaw' | 'pitch'>): Vec3 {
  return combineRotations([0, yaw, 0], [pitch, 0, 0]);
}

/** The stage stands above the eye's axis when the dock is tall, and tips further to be seen from above all the same. */
function rotationAtSlope({ yaw, pitch }: Orbit, upwardSlope: number): Vec3 {
  return orbitRotation({
    yaw,
    pitch: pitch + toDegrees(Math.atan(upwardSlope)),
  });
}

/** Fits the solids, seen from the default orbit, into the part of the view that no control covers. */
export function frameContent(
  solids: readonly Solid[],
  viewport: Viewport,
): Framing {
  const { width, height, top, right, bottom } = viewport;
  const { focalLength } = previewEye(viewport);
  const corners = [WORKING_AREA, ...solids].flatMap(cornersOf);
  const pivot = centerOf(boxAround(corners));

  // Slopes: metres sideways for each metre away from the eye.
  const middleX = -right / 2 / focalLength;
  const middleY = (bottom - top) / 2 / focalLength;
  const reach = (free: number) =>
    (Math.max(LEAST_FREE_POINTS, free) * SHARE_OF_FREE_AREA) / 2 / focalLength;

  const turn = rotationMatrix(rotationAtSlope(DEFAULT_ORBIT, middleY));
  const away = Math.max(
    ...corners.map(corner => {
      const [x, y, z] = transformed(subtract(corner, pivot), turn);
      return (
        z +
        Math.max(
          Math.abs(x + middleX * z) / reach(width - right),
          Math.abs(y + middleY * z) / reach(height - top - bottom),
        )
      );
    }),
  );
  return { pivot, seenAt: [middleX * away, middleY * away, -away] };
}

export function mixFramings(
  from: Framing,
  to: Framing,
  share: number,
): Framing {
  return {
    pivot: mix(from.pivot, to.pivot, share),
    seenAt: mix(from.seenAt, to.seenAt, share),
  };
}

/** The eye never moves, so the preview orbits by placing the stage's origin before it. */
export function previewRoot(
  { pivot, seenAt }: Framing,
  orbit: Orbit,
): Transform {
  const rotation = rotationAtSlope(orbit, seenAt[1] / -seenAt[2]);
  const zoomed = seenAt.map(metres => metres / orbit.zoom) as Vec3;
  return {
    position: subtract(zoomed, transformed(pivot, rotationMatrix(rotation))),
    rotation,
    scale: 1,
  };
}

/** Whether all of the solids can be seen in the part of the preview that no control covers. */
export function isFramed(
  solids: readonly Solid[],
  root: Transform,
  viewport: Viewport,
): boolean {
  const { width, height, top, right, bottom } = viewport;
  const matrix = matrixOf(root);
  return solids.flatMap(cornersOf).every(corner => {
    const seen = project(previewEye(viewport), transformed(corner, matrix));
    return (
      seen &&
      seen.x >= 0 &&
      seen.x <= width - right &&
      seen.y >= top &&
      seen.y <= height - bottom
    );
  });
}
