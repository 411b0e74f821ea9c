import { MediaFault } from '../MediaFault';
import { itemAt, type Accessor, type Gltf } from './gltf';
import { requireIntact } from './ranges';

const COMPRESSIONS = [
  ['_draco_', 'Draco'],
  ['_meshopt_', 'meshopt'],
  ['_basisu', 'KTX2'],
] as const;
const SUPPORTED_EXTENSIONS = ['KHR_materials_unlit', 'KHR_lights_punctual'];

const UNSIGNED_BYTE = 5121;
const COMPONENT_BYTES: Record<number, number> = {
  5120: 1,
  5121: 1,
  5122: 2,
  5123: 2,
  5125: 4,
  5126: 4,
};
const COMPONENT_COUNTS: Record<string, number> = {
  SCALAR: 1,
  VEC2: 2,
  VEC3: 3,
  VEC4: 4,
  MAT2: 4,
  MAT3: 9,
  MAT4: 16,
};

const primitivesOf = (gltf: Gltf) =>
  gltf.meshes.flatMap(mesh => mesh.primitives);

/** Refuses, by name, what the phone's renderer cannot draw. The preview refuses the same. */
export function requireSupported(gltf: Gltf): void {
  const extensions = [
    ...gltf.extensionsUsed,
    ...gltf.extensionsRequired,
  ].join();
  const compressions = COMPRESSIONS.filter(([mark]) =>
    extensions.includes(mark),
  );
  if (compressions.length > 0) {
    throw new MediaFault(
      'compressedModel',
      compressions.map(([, name]) => name).join(', '),
    );
  }
  const lacking = gltf.extensionsRequired.find(
    name => !SUPPORTED_EXTENSIONS.includes(name),
  );
  if (lacking) {
    throw new MediaFault('modelExtension', lacking);
  }
  // The renderer would fetch them, telling a stranger's server who opened the course.
  if (
    [...gltf.buffers, ...gltf.images].some(
      ({ uri }) => uri && !uri.startsWith('data:'),
    )
  ) {
    throw new MediaFault('splitModel');
  }
  if (
    primitivesOf(gltf).some(
      ({ indices = -1 }) =>
        gltf.accessors[indices]?.componentType === UNSIGNED_BYTE,
    )
  ) {
    throw new MediaFault('smallIndices');
  }
}

export const getElementByteLength = ({ componentType, type }: Accessor) =>
  (COMPONENT_BYTES[componentType] ?? NaN) * (COMPONENT_COUNTS[type] ?? NaN);

function fitsItsView(gltf: Gltf, accessor: Accessor): boolean {
  const { bufferView, byteOffset, count } = accessor;
  if (bufferView === undefined) {
    return true;
  }
  const { byteLength, byteStride } = itemAt(gltf.bufferViews, bufferView);
  const itemBytes = getElementByteLength(accessor);
  return (
    byteOffset + (byteStride || itemBytes) * (count - 1) + itemBytes <=
    byteLength
  );
}

/** The renderer is native code, which follows references and offsets without checking them. */
export function requireSoundReferences(gltf: Gltf, binaryBytes: number): void {
  const primitives = primitivesOf(gltf);
  const references: [readonly unknown[], (number | undefined)[]][] = [
    [gltf.nodes, gltf.scenes.flatMap(scene => scene.nodes)],
    [gltf.nodes, gltf.nodes.flatMap(node => node.children)],
    [gltf.nodes, gltf.skins.flatMap(skin => skin.joints)],
    [gltf.meshes, gltf.nodes.map(node => node.mesh)],
    [gltf.materials, primitives.map(part => part.material)],
    [
      gltf.accessors,
      primitives.flatMap(part => [
        part.indices,
        ...Object.values(part.attributes),
      ]),
    ],
    [gltf.images, gltf.textures.map(texture => texture.source)],
    [gltf.bufferViews, gltf.images.map(image => image.bufferView)],
  ];
  requireIntact(
    references.every(([items, indices]) =>
      indices.every((index = -1) => index < items.length),
    ) &&
      gltf.buffers.every(
        ({ uri, byteLength }) => byteLength <= (uri?.length ?? binaryBytes),
      ) &&
      gltf.bufferViews.every(
        view =>
          view.byteOffset + view.byteLength <=
          itemAt(gltf.buffers, view.buffer).byteLength,
      ) &&
      gltf.accessors.every(accessor => fitsItsView(gltf, accessor)),
  );
}
