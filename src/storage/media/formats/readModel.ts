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
import { itemAt, readGlb, type Glb, type Gltf, type Primitive } from './gltf';
import { requireSoundReferences, requireSupported } from './modelSupport';
import { requireIntact, type RangedFile } from './ranges';

export type PrimitiveInstance = Primitive & { worldMatrix: mat4 };

export interface Model extends Glb {
  /** The primitives of the default scene. */
  primitives: PrimitiveInstance[];
  /** In the model's own units. */
  bounds: Box;
}

/** Each primitive costs one draw call. */
const MAX_PRIMITIVE_COUNT = 20_000;

// Single precision would lose a part that lies far from its drawing's origin.
const createIdentity = () => Array.from(mat4.create());

/** The world matrix of each node in the scene, at that node's index. */
function computeWorldMatrices({ scenes, scene, nodes }: Gltf): mat4[] {
  const worldMatrices: mat4[] = [];
  const queue = (scenes[scene]?.nodes ?? []).map((index): [number, mat4] => [
    index,
    createIdentity(),
  ]);
  for (const [index, parent] of queue) {
    // A node that is reached twice could be its own ancestor.
    requireIntact(!worldMatrices[index]);
    const { matrix, rotation, translation, scale, children } = itemAt(
      nodes,
      index,
    );
    const localMatrix =
      matrix ??
      mat4.fromRotationTranslationScale(
        createIdentity(),
        rotation,
        translation,
        scale,
      );
    const worldMatrix = mat4.multiply(createIdentity(), parent, localMatrix);
    worldMatrices[index] = worldMatrix;
    children.forEach(child => queue.push([child, worldMatrix]));
  }
  return worldMatrices;
}

/** A skinned mesh ignores its own node. At rest, it stands where its first joint puts it. */
async function computeSkinMatrix(
  file: RangedFile,
  { gltf, binaryStart }: Glb,
  skin: number,
  worldMatrices: mat4[],
): Promise<mat4> {
  const { joints, inverseBindMatrices } = itemAt(gltf.skins, skin);
  const joint = itemAt(worldMatrices, joints[0]);
  if (inverseBindMatrices === undefined) {
    return joint;
  }
  const accessor = itemAt(gltf.accessors, inverseBindMatrices);
  const view = itemAt(gltf.bufferViews, accessor.bufferView);
  const bytes = await file.read(
    binaryStart + view.byteOffset + accessor.byteOffset,
    64,
  );
  const inverseBind = createIdentity().map((_, cell) =>
    bytes.readFloatLE(cell * 4),
  );
  return mat4.multiply(createIdentity(), joint, inverseBind);
}

function getWorldCorners(
  { accessors }: Gltf,
  { attributes, worldMatrix }: PrimitiveInstance,
): Vec3[] {
  const { min, max } = itemAt(accessors, attributes.POSITION);
  requireIntact(min?.length === 3 && max?.length === 3);
  return cornersOf({
    size: sizeOf({ min, max }),
    transform: { ...IDENTITY, position: centerOf({ min, max }) },
  }).map(corner => transformed(corner, worldMatrix));
}

/** Checks that a GLB file is safe to draw, and measures it. */
export async function readModel(file: RangedFile): Promise<Model> {
  const glb = await readGlb(file);
  const { gltf } = glb;
  requireSupported(gltf);
  requireSoundReferences(gltf, file.bytes - glb.binaryStart);

  const worldMatrices = computeWorldMatrices(gltf);
  const primitives: PrimitiveInstance[] = [];
  for (const [index, { mesh, skin }] of gltf.nodes.entries()) {
    const nodeMatrix = worldMatrices[index];
    if (nodeMatrix && mesh !== undefined) {
      const worldMatrix =
        skin === undefined
          ? nodeMatrix
          : await computeSkinMatrix(file, glb, skin, worldMatrices);
      itemAt(gltf.meshes, mesh).primitives.forEach(primitive =>
        primitives.push({ ...primitive, worldMatrix }),
      );
      if (primitives.length > MAX_PRIMITIVE_COUNT) {
        throw new MediaFault('complexModel');
      }
    }
  }
  const bounds = boxAround(
    primitives.flatMap(primitive => getWorldCorners(gltf, primitive)),
  );
  const longestSide = Math.max(...sizeOf(bounds));
  if (longestSide <= 0) {
    throw new MediaFault('empty');
  }
  requireIntact(Number.isFinite(longestSide));
  return { ...glb, primitives, bounds };
}
