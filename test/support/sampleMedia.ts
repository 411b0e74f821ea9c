import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import {
  createCourse,
  createElement,
  createLesson,
  createStage,
} from '../../src/course/create';

/** The made-up position in every sample video. */
export const POSITION = '+12.3456';

export const sha256Of = buffer =>
  createHash('sha256').update(buffer).digest('hex');

const flat = (width, height, background) => ({
  create: { width, height, channels: 4, background },
});

/** As the sensor saw it, red on the left and blue on the right. Its tags hold a position. */
export function photo({ width = 300, height = 200, orientation = 1 } = {}) {
  return sharp(flat(width, height, 'blue'))
    .composite([{ input: flat(width / 2, height, 'red'), gravity: 'west' }])
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 20/1 44/1' },
    })
    .jpeg()
    .toBuffer();
}

export const transparentPicture = () =>
  sharp(flat(40, 40, '#00FF0080'))
    .png()
    .toBuffer();

/** Twelve megapixels of grain, which make a little over 5 MB. */
export function largePhoto() {
  const raw = { width: 4032, height: 3024, channels: 1 };
  const grain = createHash('shake128', {
    outputLength: raw.width * raw.height,
  }).digest();
  return sharp(grain, { raw }).jpeg({ quality: 60 }).toBuffer();
}

/**
 * A 96 × 54 test card from ffmpeg. `clip.mp4` lasts four seconds, `turned.mov` is short and shot
 * upright, and `logged.mov` has a track of positions, as a drone's video has.
 */
export const video = (name = 'clip.mp4') =>
  readFileSync(`${__dirname}/../fixtures/${name}`);

export async function pdf({ pages = 3, locked = false } = {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (let page = 1; page <= pages; page++) {
    document
      .addPage([420, 595])
      .drawText(`Page ${page}`, { x: 60, y: 300, size: 90 });
  }
  if (locked) {
    const hash = PDFHexString.of('ab'.repeat(32));
    const { context } = document;
    context.trailerInfo.Encrypt = context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: -1,
      O: hash,
      U: hash,
    });
  }
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/** A triangle 2 wide and 4 high. `changes` replace parts of its description. */
export function model(changes = {}) {
  const binary = Buffer.from(
    new Float32Array([0, 0, 0, 2, 0, 0, 0, 4, 0]).buffer,
  );
  const description = JSON.stringify({
    asset: { version: '2.0' },
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [{ attributes: { POSITION: 0 } }] }],
    accessors: [TRIANGLE],
    bufferViews: [{ buffer: 0, byteLength: binary.length }],
    buffers: [{ byteLength: binary.length }],
    ...changes,
  });
  const json = description.padEnd(4 * Math.ceil(description.length / 4));
  return Buffer.concat(
    [
      'glTF',
      2,
      28 + json.length + binary.length,
      json.length,
      'JSON',
      json,
      binary.length,
      'BIN\0',
      binary,
    ].map(part =>
      Buffer.from(
        typeof part === 'number' ? Uint32Array.of(part).buffer : part,
      ),
    ),
  );
}

export const TRIANGLE = {
  bufferView: 0,
  componentType: 5126,
  type: 'VEC3',
  count: 3,
  min: [0, 0, 0],
  max: [2, 4, 0],
};

const ZIP_OPTIONS = { useWebWorkers: false, filenameValidation: 'tolerant' };

/** From entry names to their content. */
export async function zip(entries) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), ZIP_OPTIONS);
  for (const [name, content] of Object.entries(entries)) {
    await writer.add(
      name,
      name.endsWith('/')
        ? undefined
        : new Uint8ArrayReader(new Uint8Array(Buffer.from(content))),
    );
  }
  return Buffer.from(await writer.close());
}

export async function unzip(buffer) {
  const reader = new ZipReader(
    new Uint8ArrayReader(new Uint8Array(buffer)),
    ZIP_OPTIONS,
  );
  const entries = {};
  for (const entry of await reader.getEntries()) {
    entries[entry.filename] = Buffer.from(
      entry.directory ? '' : await entry.getData(new Uint8ArrayWriter()),
    );
  }
  return entries;
}

export const ofEachKind = async () => [
  {
    kind: 'image',
    name: 'Pump.jpg',
    mime: 'image/jpeg',
    buffer: await photo(),
  },
  { kind: 'video', name: 'Clip.mp4', mime: 'video/mp4', buffer: video() },
  {
    kind: 'document',
    name: 'Manual.pdf',
    mime: 'application/pdf',
    buffer: await pdf(),
  },
  {
    kind: 'model',
    name: 'Vane.glb',
    mime: 'model/gltf-binary',
    buffer: model(),
  },
];

/** A course whose one stage shows the media side by side, and the entries of its package. */
export function courseShowing(media) {
  const assets = media.map(({ kind, name, mime, buffer }) => ({
    id: randomUUID(),
    kind,
    fileName: name,
    mime,
    bytes: buffer.length,
    sha256: sha256Of(buffer),
  }));
  const elements = assets.map(({ id, kind, fileName }, index) =>
    createElement({
      kind,
      name: fileName,
      assetId: id,
      posX: (index % 2) * 0.25,
      posY: 0.1 + Math.floor(index / 2) * 0.25,
    }),
  );
  const stages = [createStage({ title: 'Look around', elements })];
  const course = createCourse({
    title: 'Pump media',
    assets,
    lessons: [createLesson({ title: 'The pump', stages })],
  });
  return {
    course,
    entries: () => ({
      'course.json': JSON.stringify(course),
      ...Object.fromEntries(
        assets.map(({ id }, index) => [`media/${id}`, media[index].buffer]),
      ),
    }),
  };
}
