import { mat4, quat, vec3 } from 'gl-matrix';
import type { Pose } from '../course/types';
import type { Box, Ray, SceneNode, Transform, Vec3 } from './types';

export const ORIGIN: Vec3 = [0, 0, 0];
export const UP: Vec3 = [0, 1, 0];
export const IDENTITY: Transform = {
  position: ORIGIN,
  rotation: ORIGIN,
  scale: 1,
};

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

// gl-matrix writes into its first argument. Plain arrays keep double precision, and cross to native code.
const fresh = (): Vec3 => [0, 0, 0];
const freshMatrix = () => new Array<number>(16) as mat4;

export const add = (a: Vec3, b: Vec3) => vec3.add(fresh(), a, b) as Vec3;
export const subtract = (a: Vec3, b: Vec3) =>
  vec3.subtract(fresh(), a, b) as Vec3;
export const multiply = (a: Vec3, b: Vec3) =>
  vec3.multiply(fresh(), a, b) as Vec3;
export const divide = (a: Vec3, b: Vec3) => vec3.divide(fresh(), a, b) as Vec3;
export const scaled = (a: Vec3, factor: number) =>
  vec3.scale(fresh(), a, factor) as Vec3;
export const cross = (a: Vec3, b: Vec3) => vec3.cross(fresh(), a, b) as Vec3;
export const normalized = (a: Vec3) => vec3.normalize(fresh(), a) as Vec3;
export const mix = (a: Vec3, b: Vec3, share: number) =>
  vec3.lerp(fresh(), a, b, share) as Vec3;
export const transformed = (point: Vec3, matrix: mat4) =>
  vec3.transformMat4(fresh(), point, matrix) as Vec3;
export const turnedAboutY = (point: Vec3, degrees: number) =>
  vec3.rotateY(fresh(), point, ORIGIN, toRadians(degrees)) as Vec3;
export const { dot, distance, length } = vec3;

export function transformOf({
  posX,
  posY,
  posZ,
  rotX,
  rotY,
  rotZ,
  scale,
}: Pose): Transform {
  return { position: [posX, posY, posZ], rotation: [rotX, rotY, rotZ], scale };
}

export function matrixOf({ position, rotation, scale }: Transform): mat4 {
  const turn = quat.fromEuler([0, 0, 0, 1], ...rotation, 'zyx');
  return mat4.fromRotationTranslationScale(freshMatrix(), turn, position, [
    scale,
    scale,
    scale,
  ]);
}

export const rotationMatrix = (rotation: Vec3) =>
  matrixOf({ ...IDENTITY, rotation });

/** The shortest turn from one angle to another, between -180 and 180 degrees. */
export function angleBetween(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}

/** The angles of `first` followed by `second`. Of the sets that mean the same, it takes the nearest to `first`. */
export function combineRotations(first: Vec3, second: Vec3): Vec3 {
  const matrix = mat4.multiply(
    freshMatrix(),
    rotationMatrix(second),
    rotationMatrix(first),
  );
  const angle = (sine: number, cosine: number) =>
    toDegrees(Math.atan2(sine, cosine));
  const level = Math.hypot(matrix[0], matrix[1]);
  const y = angle(-matrix[2], level);
  if (level < 1e-6) {
    // At a quarter turn about Y, the other two axes coincide, and X can stand for both.
    return [angle(-matrix[9], matrix[5]), y, 0];
  }
  const usual: Vec3 = [
    angle(matrix[6], matrix[10]),
    y,
    angle(matrix[1], matrix[0]),
  ];
  const flipped: Vec3 = [usual[0] + 180, 180 - y, usual[2] + 180];
  const change = ([x, , z]: Vec3) =>
    Math.abs(angleBetween(first[0], x)) + Math.abs(angleBetween(first[2], z));
  return change(usual) <= change(flipped) ? usual : flipped;
}

/** The same ray, seen from inside the transform. Steps along it still reach the same points. */
export function rayInto(transform: Transform, { origin, direction }: Ray): Ray {
  const inverse = freshMatrix();
  mat4.invert(inverse, matrixOf(transform));
  const start = transformed(origin, inverse);
  return {
    origin: start,
    direction: subtract(transformed(add(origin, direction), inverse), start),
  };
}

export function pointAlong({ origin, direction }: Ray, steps: number): Vec3 {
  return add(origin, scaled(direction, steps));
}

export function intersectPlane(
  ray: Ray,
  point: Vec3,
  normal: Vec3,
): Vec3 | null {
  const steps =
    dot(subtract(point, ray.origin), normal) / dot(ray.direction, normal);
  return Number.isFinite(steps) && steps > 0 ? pointAlong(ray, steps) : null;
}

export function boxAround(points: readonly Vec3[]): Box {
  const box: Box = {
    min: [Infinity, Infinity, Infinity],
    max: [-Infinity, -Infinity, -Infinity],
  };
  for (const point of points) {
    vec3.min(box.min, box.min, point);
    vec3.max(box.max, box.max, point);
  }
  return box;
}

export const centerOf = ({ min, max }: Box) => mix(min, max, 0.5);
export const sizeOf = ({ min, max }: Box) => subtract(max, min);

const HALVES = [-0.5, 0.5];
const UNIT_CORNERS = HALVES.flatMap(x =>
  HALVES.flatMap(y => HALVES.map((z): Vec3 => [x, y, z])),
);

export type Solid = Pick<SceneNode, 'size' | 'transform'>;

export function cornersOf({ size, transform }: Solid): Vec3[] {
  const matrix = matrixOf(transform);
  return UNIT_CORNERS.map(corner =>
    transformed(multiply(corner, size), matrix),
  );
}

export const boundsOf = (solids: readonly Solid[]) =>
  boxAround(solids.flatMap(cornersOf));
