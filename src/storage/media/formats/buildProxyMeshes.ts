import type { Buffer } from 'buffer';
import { mat4, vec3 } from 'gl-matrix';
import { ELEMENT_COLORS } from '../../../config/elementColors';
import { formatLinearRgb } from '../../../scene/colors';
import { getFitTransform } from '../../../scene/elementNodes';
import { simplifyMesh } from '../../../scene/simplifyMesh';
import { matrixOf, transformed } from '../../../scene/space';
import type { ProxyMesh, Vec3 } from '../../../scene/types';
import { itemAt, type Accessor, type Glb, type Gltf } from './gltf';
import { getElementByteLength } from './modelSupport';
import type { RangedFile } from './ranges';
import type { Model, PrimitiveInstance } from './readModel';

const GLTF_MODE_TRIANGLES = 4;

/** Larger inputs take too long to simplify on a phone. */
const MAX_INPUT_PRIMITIVE_COUNT = 1000;
const MAX_INPUT_VERTEX_COUNT = 750_000;
const MAX_OUTPUT_INDEX_COUNT = 9000;

const INITIAL_GRID_RESOLUTION = 96;
/** Tried in order until the output is within `MAX_OUTPUT_INDEX_COUNT`. */
const COARSER_GRID_RESOLUTIONS = [48, 32, 20, 12];

const ELEMENTS_PER_READ = 8192;

async function readAccessor<Value>(
  file: RangedFile,
  { gltf, binaryStart }: Glb,
  accessor: Accessor,
  decodeElement: (bytes: Buffer, offset: number) => Value,
): Promise<Value[]> {
  const view = itemAt(gltf.bufferViews, accessor.bufferView);
  const start = binaryStart + view.byteOffset + accessor.byteOffset;
  const stride = view.byteStride || getElementByteLength(accessor);
  const values: Value[] = [];
  while (values.length < accessor.count) {
    const byteLength =
      Math.min(ELEMENTS_PER_READ, accessor.count - values.length) * stride;
    const bytes = await file.read(start + values.length * stride, byteLength);
    for (let offset = 0; offset < byteLength; offset += stride) {
      values.push(decodeElement(bytes, offset));
    }
  }
  return values;
}

function getBaseColor(gltf: Gltf, { material }: PrimitiveInstance): string {
  const pbr = gltf.materials[material ?? -1]?.pbrMetallicRoughness;
  return pbr?.baseColorFactor && !pbr.baseColorTexture
    ? formatLinearRgb(pbr.baseColorFactor.slice(0, 3))
    : ELEMENT_COLORS.steel;
}

async function buildProxyMesh(
  file: RangedFile,
  model: Model,
  primitive: PrimitiveInstance,
): Promise<ProxyMesh> {
  const { gltf, bounds } = model;
  const fitMatrix = matrixOf(getFitTransform(bounds));
  const positions = await readAccessor(
    file,
    model,
    itemAt(gltf.accessors, primitive.attributes.POSITION),
    (bytes, offset) => {
      const local = [0, 4, 8].map(axis => bytes.readFloatLE(offset + axis));
      const position = transformed(local as Vec3, primitive.worldMatrix);
      // `bounds` comes from the accessors' declared min and max, which the data may exceed.
      vec3.max(position, position, bounds.min);
      vec3.min(position, position, bounds.max);
      return transformed(position, fitMatrix);
    },
  );
  const indexAccessor = gltf.accessors[primitive.indices ?? -1];
  const indices = indexAccessor
    ? await readAccessor(file, model, indexAccessor, (bytes, offset) =>
        bytes.readUIntLE(offset, getElementByteLength(indexAccessor)),
      )
    : [...positions.keys()];
  // A mirroring transform reverses the winding order.
  if (mat4.determinant(primitive.worldMatrix) < 0) {
    indices.reverse();
  }
  return {
    color: getBaseColor(gltf, primitive),
    ...(await simplifyMesh({ positions, indices }, INITIAL_GRID_RESOLUTION)),
  };
}

function countVertices({ accessors }: Gltf, primitives: PrimitiveInstance[]) {
  let vertexCount = 0;
  for (const { attributes, indices = -1 } of primitives) {
    vertexCount += Math.max(
      itemAt(accessors, attributes.POSITION).count,
      accessors[indices]?.count ?? 0,
    );
  }
  return vertexCount;
}

function countIndices(meshes: ProxyMesh[]): number {
  return meshes.reduce((sum, { indices }) => sum + indices.length, 0);
}

/**
 * Low-polygon meshes for thumbnails, because Viro cannot render off screen.
 * Returns undefined for a model over the input limits or with data URI buffers.
 */
export async function buildProxyMeshes(
  file: RangedFile,
  model: Model,
): Promise<ProxyMesh[] | undefined> {
  const primitives = model.primitives.filter(
    ({ mode = GLTF_MODE_TRIANGLES }) => mode === GLTF_MODE_TRIANGLES,
  );
  if (
    primitives.length > MAX_INPUT_PRIMITIVE_COUNT ||
    countVertices(model.gltf, primitives) > MAX_INPUT_VERTEX_COUNT ||
    model.gltf.buffers.some(({ uri }) => uri)
  ) {
    return undefined;
  }
  const meshes: ProxyMesh[] = [];
  for (const primitive of primitives) {
    meshes.push(await buildProxyMesh(file, model, primitive));
  }
  for (const gridResolution of COARSER_GRID_RESOLUTIONS) {
    if (countIndices(meshes) <= MAX_OUTPUT_INDEX_COUNT) {
      break;
    }
    for (const mesh of meshes) {
      Object.assign(mesh, await simplifyMesh(mesh, gridResolution));
    }
  }
  return meshes;
}
