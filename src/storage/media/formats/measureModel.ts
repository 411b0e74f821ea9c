import { mat4 } from 'gl-matrix';
import {
  boxAround,
  centerOf,
  cornersOf,
  IDENTITY,
  sizeOf,
  transformed,
} from '../../../scene/space';
import type { Box, Vec3 } from '../../../scene/types';
import { MediaFault } from '../MediaFault';
import { itemAt, readGlb, type Glb, type Gltf } from './gltf';
import { requireSoundReferences, requireSupported } from './modelSupport';
import { requireIntact, type RangedFile } from './ranges';

// Single precision would lose a part that lies far from its drawing's origin.
const identity = () => Array.from(mat4.create());

/** The world matrix of each node in the scene, at that node's index. */
function placeNodes({ scenes, scene, nodes }: Gltf): mat4[] {
  const placed: mat4[] = [];
  const queue = (scenes[scene]?.nodes ?? []).map((index): [number, mat4] => [
    index,
    identity(),
  ]);
  for (const [index, parent] of queue) {
    // A node that is reached twice could be its own ancestor.
    requireIntact(!placed[index]);
    const { matrix, rotation, translation, scale, children } = itemAt(
      nodes,
      index,
    );
    const own =
      matrix ??
      mat4.fromRotationTranslationScale(
        identity(),
        rotation,
        translation,
        scale,
      );
    const world = mat4.multiply(identity(), parent, own);
    placed[index] = world;
    children.forEach(child => queue.push([child, world]));
  }
  return placed;
}

/** A skinned mesh ignores its own node. At rest, it stands where its first joint puts it. */
async function placeSkin(
  file: RangedFile,
  { gltf, binaryStart }: Glb,
  skin: number,
  placed: mat4[],
): Promise<mat4> {
  const { joints, inverseBindMatrices } = itemAt(gltf.skins, skin);
  const joint = itemAt(placed, joints[0]);
  if (inverseBindMatrices === undefined) {
    return joint;
  }
  const accessor = itemAt(gltf.accessors, inverseBindMatrices);
  const view = itemAt(gltf.bufferViews, accessor.bufferView);
  const bytes = await file.read(
    binaryStart + view.byteOffset + accessor.byteOffset,
    64,
  );
  const inverseBind = identity().map((_, cell) => bytes.readFloatLE(cell * 4));
  return mat4.multiply(identity(), joint, inverseBind);
}

function meshCorners({ meshes, accessors }: Gltf, mesh: number): Vec3[] {
  return itemAt(meshes, mesh).primitives.flatMap(({ attributes }) => {
    const { min, max } = itemAt(accessors, attributes.POSITION);
    requireIntact(min?.length === 3 && max?.length === 3);
    return cornersOf({
      size: sizeOf({ min, max }),
      transform: { ...IDENTITY, position: centerOf({ min, max }) },
    });
  });
}

/** Checks that a GLB file is safe to draw, and gives the box around it in its own units. */
export async function measureModel(file: RangedFile): Promise<Box> {
  const glb = await readGlb(file);
  const { gltf } = glb;
  requireSupported(gltf);
  requireSoundReferences(gltf, file.bytes - glb.binaryStart);

  const placed = placeNodes(gltf);
  const corners: Vec3[][] = [];
  for (const [index, { mesh, skin }] of gltf.nodes.entries()) {
    const own = placed[index];
    if (own && mesh !== undefined) {
      const world =
        skin === undefined ? own : await placeSkin(file, glb, skin, placed);
      corners.push(
        meshCorners(gltf, mesh).map(corner => transformed(corner, world)),
      );
    }
  }
  const bounds = boxAround(corners.flat());
  const longestSide = Math.max(...sizeOf(bounds));
  if (longestSide <= 0) {
    throw new MediaFault('empty');
  }
  requireIntact(Number.isFinite(longestSide));
  return bounds;
}
