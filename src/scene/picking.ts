import type { ShapeKind } from '../course/types';
import { roughMesh, UNIT_SIZE } from './shapes';
import { cross, distance, divide, dot, rayInto, subtract } from './space';
import type { Ray, SceneNode, Vec3 } from './types';

/** How far a finger may miss, in metres for each metre of distance: about 12 points on a phone. */
const FINGER_SLACK = 0.03;

const THINNEST = 1e-4;
const ON_THE_EDGE = 1e-9;

/** Möller-Trumbore. Infinity is a miss. */
function stepsToTriangle(
  { origin, direction }: Ray,
  a: Vec3,
  b: Vec3,
  c: Vec3,
): number {
  const alongB = subtract(b, a);
  const alongC = subtract(c, a);
  const fromA = subtract(origin, a);
  const p = cross(direction, alongC);
  const q = cross(fromA, alongB);
  const determinant = dot(alongB, p);
  const u = dot(fromA, p) / determinant;
  const v = dot(direction, q) / determinant;
  const steps = dot(alongC, q) / determinant;
  return Math.min(u, v, 1 - u - v) >= -ON_THE_EDGE && steps > 0
    ? steps
    : Infinity;
}

function stepsToShape(ray: Ray, shape: ShapeKind, stretch: Vec3): number {
  const { positions, indices } = roughMesh(shape);
  const inner = {
    origin: divide(ray.origin, stretch),
    direction: divide(ray.direction, stretch),
  };
  const corner = (at: number) => positions[indices[at] as number] as Vec3;
  let fewest = Infinity;
  for (let at = 0; at < indices.length; at += 3) {
    fewest = Math.min(
      fewest,
      stepsToTriangle(inner, corner(at), corner(at + 1), corner(at + 2)),
    );
  }
  return fewest;
}

function stepsToBox(ray: Ray, size: Vec3, margin: number): number {
  return stepsToShape(
    ray,
    'cube',
    size.map(metres => (metres + 2 * margin) / UNIT_SIZE) as Vec3,
  );
}

function stepsToSurface(
  ray: Ray,
  { transform, size, body }: SceneNode,
): number {
  const local = rayInto(transform, ray);
  const toBox = stepsToBox(local, size, THINNEST);
  return body.type === 'shape' && toBox < Infinity
    ? stepsToShape(local, body.shape, body.stretch)
    : toBox;
}

function stepsToSurroundings(ray: Ray, { transform, size }: SceneNode): number {
  const slack =
    (FINGER_SLACK * distance(ray.origin, transform.position)) / transform.scale;
  return stepsToBox(rayInto(transform, ray), size, slack);
}

/** The first drawn surface along the ray or, failing that, the first node that it only just misses. */
export function pickNode(
  nodes: readonly SceneNode[],
  ray: Ray,
): SceneNode | null {
  const drawn = nodes.filter(({ opacity }) => opacity > 0);
  for (const stepsTo of [stepsToSurface, stepsToSurroundings]) {
    const steps = drawn.map(node => stepsTo(ray, node));
    const fewest = Math.min(...steps);
    if (fewest < Infinity) {
      return drawn[steps.lastIndexOf(fewest)] ?? null;
    }
  }
  return null;
}
