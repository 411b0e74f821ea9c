import { boxQuads, type Quad } from './meshes';
import { roughQuads } from './shapes';
import { add, cross, distance, dot, rayInto, subtract } from './space';
import type { Ray, SceneNode, Vec3 } from './types';

const UNIT_BOX = boxQuads([1, 1, 1]);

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

function stepsToQuads(ray: Ray, quads: Quad[], stretch: Vec3): number {
  const unstretched = (vector: Vec3) =>
    vector.map(
      (part, axis) => part / Math.max(THINNEST, stretch[axis] ?? 1),
    ) as Vec3;
  const inner = {
    origin: unstretched(ray.origin),
    direction: unstretched(ray.direction),
  };
  return quads.reduce(
    (nearest, [a, b, c, d]) =>
      Math.min(
        nearest,
        stepsToTriangle(inner, a.position, b.position, c.position),
        stepsToTriangle(inner, a.position, c.position, d.position),
      ),
    Infinity,
  );
}

function stepsToSurface(
  ray: Ray,
  { transform, size, body }: SceneNode,
): number {
  const local = rayInto(transform, ray);
  const toBox = stepsToQuads(local, UNIT_BOX, size);
  return body.type === 'shape' && toBox < Infinity
    ? stepsToQuads(local, roughQuads(body.shape), body.stretch)
    : toBox;
}

function stepsToSurroundings(ray: Ray, { transform, size }: SceneNode): number {
  const slack =
    (2 * FINGER_SLACK * distance(ray.origin, transform.position)) /
    transform.scale;
  return stepsToQuads(
    rayInto(transform, ray),
    UNIT_BOX,
    add(size, [slack, slack, slack]),
  );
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
