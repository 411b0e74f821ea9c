import {
  cross,
  multiply,
  normalized,
  scaled,
  turnedAboutY,
  add,
} from './space';
import type { IndexedMesh, Vec3 } from './types';

interface Vertex {
  position: Vec3;
  normal: Vec3;
}

/** Anticlockwise, seen from outside. At a pole, two of its corners coincide. */
export type Quad = [Vertex, Vertex, Vertex, Vertex];

/** A point of an outline that is turned about Y, and the way its surface faces there. */
interface ProfilePoint {
  radius: number;
  y: number;
  facing: [outward: number, upward: number];
}

type ProfileEdge = [lower: ProfilePoint, upper: ProfilePoint];

const AXES: Vec3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function boxQuads(size: Vec3): Quad[] {
  return AXES.flatMap(axis => [axis, scaled(axis, -1)]).map(normal => {
    const across: Vec3 = [normal[2], normal[0], normal[1]];
    const upward = cross(normal, across);
    const corner = (u: number, v: number): Vertex => ({
      position: multiply(
        add(normal, add(scaled(across, u), scaled(upward, v))),
        scaled(size, 0.5),
      ),
      normal,
    });
    return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
  });
}

function pairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Straight edges with sharp corners, from the bottom of the shape to its top. */
export function straightProfile(
  ...points: [radius: number, y: number][]
): ProfileEdge[] {
  return pairs(points).map(([[fromRadius, fromY], [toRadius, toY]]) => {
    const facing: ProfilePoint['facing'] = [toY - fromY, fromRadius - toRadius];
    return [
      { radius: fromRadius, y: fromY, facing },
      { radius: toRadius, y: toY, facing },
    ];
  });
}

/** A smooth arc that starts at its lowest point and sweeps outwards and up. */
export function roundProfile({
  center,
  radius,
  turns,
  steps,
}: Record<'center' | 'radius' | 'turns' | 'steps', number>): ProfileEdge[] {
  return pairs(
    Array.from({ length: steps + 1 }, (_, step): ProfilePoint => {
      const angle = (step / steps) * turns * 2 * Math.PI;
      const facing: ProfilePoint['facing'] = [
        Math.sin(angle),
        -Math.cos(angle),
      ];
      return {
        radius: center + radius * facing[0],
        y: radius * facing[1],
        facing,
      };
    }),
  );
}

export function latheQuads(profile: ProfileEdge[], segments: number): Quad[] {
  const vertex = (
    { radius, y, facing }: ProfilePoint,
    segment: number,
  ): Vertex => {
    const degrees = (segment / segments) * 360;
    return {
      position: turnedAboutY([radius, y, 0], degrees),
      normal: turnedAboutY(normalized([...facing, 0]), degrees),
    };
  };
  return profile.flatMap(([lower, upper]) =>
    Array.from({ length: segments }, (_, at): Quad => [
      vertex(lower, at),
      vertex(lower, at + 1),
      vertex(upper, at + 1),
      vertex(upper, at),
    ]),
  );
}

export interface TriangleMesh extends IndexedMesh {
  normals: Vec3[];
}

export function triangulate(quads: Quad[]): TriangleMesh {
  const mesh: TriangleMesh = { positions: [], normals: [], indices: [] };
  const known = new Map<string, number>();
  for (const { position, normal } of quads.flatMap(([a, b, c, d]) => [
    a,
    b,
    c,
    a,
    c,
    d,
  ])) {
    const key = `${position} ${normal}`;
    const index = known.get(key) ?? mesh.positions.length;
    if (!known.has(key)) {
      known.set(key, index);
      mesh.positions.push(position);
      mesh.normals.push(normal);
    }
    mesh.indices.push(index);
  }
  return mesh;
}
