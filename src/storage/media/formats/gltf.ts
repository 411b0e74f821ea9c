import Joi from 'joi';
import { MEGABYTE } from '../../../course/limits';
import { createPacer } from '../../../course/pacing';
import type { Vec3 } from '../../../scene/types';
import { MediaFault } from '../MediaFault';
import { requireIntact, type RangedFile } from './ranges';

export interface Accessor {
  bufferView?: number;
  byteOffset: number;
  componentType: number;
  type: string;
  count: number;
  min?: Vec3;
  max?: Vec3;
}

export interface Primitive {
  attributes: Record<string, number>;
  indices?: number;
  material?: number;
  mode?: number;
}

interface GltfNode {
  children: number[];
  mesh?: number;
  skin?: number;
  matrix?: number[];
  translation: Vec3;
  rotation: [...Vec3, w: number];
  scale: Vec3;
}

/** The parts of a glTF 2.0 document that say whether it can be drawn, and how large it is. */
export interface Gltf {
  extensionsUsed: string[];
  extensionsRequired: string[];
  scene: number;
  scenes: { nodes: number[] }[];
  nodes: GltfNode[];
  meshes: { primitives: Primitive[] }[];
  skins: { joints: number[]; inverseBindMatrices?: number }[];
  accessors: Accessor[];
  bufferViews: {
    buffer: number;
    byteOffset: number;
    byteLength: number;
    byteStride?: number;
  }[];
  buffers: { uri?: string; byteLength: number }[];
  images: { uri?: string; bufferView?: number }[];
  textures: { source?: number }[];
  materials: {
    pbrMetallicRoughness?: {
      baseColorFactor?: number[];
      baseColorTexture?: object;
    };
  }[];
}

export interface Glb {
  gltf: Gltf;
  /** Where in the file its binary chunk's content begins. */
  binaryStart: number;
}

const HEADER_BYTES = 20;
const CHUNK_HEADER_BYTES = 8;
const MAX_JSON_BYTES = 16 * MEGABYTE;

const whole = Joi.number().integer().min(0);
const wholes = Joi.array().items(whole).default([]);
const numbers = Joi.array().items(Joi.number().unsafe());

const ITEM_SCHEMAS: Record<Exclude<keyof Gltf, 'scene'>, Joi.Schema> = {
  extensionsUsed: Joi.string().max(100),
  extensionsRequired: Joi.string().max(100),
  scenes: Joi.object({ nodes: wholes }),
  nodes: Joi.object({
    children: wholes,
    mesh: whole,
    skin: whole,
    matrix: numbers.length(16),
    translation: numbers.length(3).default([0, 0, 0]),
    rotation: numbers.length(4).default([0, 0, 0, 1]),
    scale: numbers.length(3).default([1, 1, 1]),
  }),
  meshes: Joi.object({
    primitives: Joi.array()
      .items({
        attributes: Joi.object().pattern(/./, whole).required(),
        indices: whole,
        material: whole,
        mode: whole,
      })
      .required(),
  }),
  skins: Joi.object({ joints: wholes, inverseBindMatrices: whole }),
  accessors: Joi.object({
    bufferView: whole,
    byteOffset: whole.default(0),
    componentType: whole.required(),
    type: Joi.string().required(),
    count: whole.required(),
    min: numbers,
    max: numbers,
  }),
  bufferViews: Joi.object({
    buffer: whole.required(),
    byteOffset: whole.default(0),
    byteLength: whole.required(),
    byteStride: whole,
  }),
  buffers: Joi.object({ uri: Joi.string(), byteLength: whole.required() }),
  images: Joi.object({ uri: Joi.string(), bufferView: whole }),
  textures: Joi.object({ source: whole }),
  materials: Joi.object({
    pbrMetallicRoughness: { baseColorFactor: numbers.length(4) },
  }),
};

function checked<Value>(schema: Joi.Schema, input: unknown): Value {
  const { value, error } = schema.validate(input, {
    allowUnknown: true,
    convert: false,
  });
  requireIntact(!error);
  return value;
}

/** Follows one of the document's references. */
export function itemAt<Item>(items: readonly Item[], index = -1): Item {
  const item = items[index];
  requireIntact(item !== undefined);
  return item;
}

/** Reads a GLB file's description. Its geometry and textures stay on disk. */
export async function readGlb(file: RangedFile): Promise<Glb> {
  const header = await file.read(0, HEADER_BYTES);
  if (header.readUInt32LE(4) !== 2) {
    throw new MediaFault('unsupported');
  }
  const jsonBytes = header.readUInt32LE(12);
  requireIntact(Math.max(header.readUInt32LE(8), jsonBytes) <= file.bytes);
  if (jsonBytes > MAX_JSON_BYTES) {
    throw new MediaFault('complexModel');
  }
  const document = JSON.parse(
    (await file.read(HEADER_BYTES, jsonBytes)).toString(),
  );
  document.scene = checked(whole.default(0), document.scene);
  // An assembly from CAD has tens of thousands of items, so they are checked in slices.
  const pace = createPacer();
  for (const [list, schema] of Object.entries(ITEM_SCHEMAS)) {
    const items = checked<unknown[]>(Joi.array().default([]), document[list]);
    document[list] = [];
    for (const item of items) {
      document[list].push(checked(schema, item));
      await pace();
    }
  }
  return {
    gltf: document,
    binaryStart: HEADER_BYTES + jsonBytes + CHUNK_HEADER_BYTES,
  };
}
