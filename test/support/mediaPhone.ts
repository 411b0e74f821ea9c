import * as fs from 'node:fs/promises';
import { dirname } from 'node:path';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { listDeep } from '../../src/storage/media/folders';
import { photo, unzip, zip } from './sampleMedia';
import { openTestDatabase } from './testDatabase';
import { createTestFiles } from './testFiles';

// Node has no decoder for videos or pages, so those get a sample picture. Browser tests draw real ones.
const mediaTools = {
  resizeImage: async (from, to, { maxSide, format }) =>
    sharp(await fs.readFile(from))
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .toFormat(format)
      .toFile(to),
  cropImage: (from, to, { x, y, ...size }) =>
    sharp(from)
      .extract({ left: x, top: y, ...size })
      .toFile(to),
  drawVideoPoster: async (_, to) => sharp(await photo()).toFile(to),
  async drawPdfPage(from, to) {
    const bytes = new Uint8Array(await fs.readFile(from));
    const document = await PDFDocument.load(bytes, {
      ignoreEncryption: true,
      throwOnInvalidObject: true,
    });
    if (document.isEncrypted) {
      throw new Error('The PDF needs a password');
    }
    return sharp(await photo(document.getPage(0).getSize())).toFile(to);
  },
};

const archivesOn = files => ({
  list: async archive =>
    Object.entries(await unzip(await fs.readFile(archive))).map(
      ([name, { length }]) => ({
        name,
        bytes: length,
        isFolder: name.endsWith('/'),
      }),
    ),
  async extract(archive, names, folder) {
    const entries = await unzip(await fs.readFile(archive));
    for (const name of names) {
      await files.makeFolder(dirname(`${folder}/${name}`));
      await fs.writeFile(`${folder}/${name}`, entries[name]);
    }
  },
  async pack(folder, archive) {
    const entries = {};
    for (const { name } of await listDeep(files, folder)) {
      entries[name] = await fs.readFile(`${folder}/${name}`);
    }
    await fs.writeFile(archive, await zip(entries));
  },
});

/** As much of a Device as media and packages need. */
export async function mediaPhone() {
  const files = createTestFiles();
  return {
    database: await openTestDatabase(),
    files,
    mediaTools,
    archives: archivesOn(files),
  };
}

export function picked(name, content, changes = {}) {
  const buffer = Buffer.from(content);
  return {
    name,
    bytes: buffer.length,
    readStart: async length => buffer.subarray(0, length),
    saveTo: jest.fn(path => fs.writeFile(path, buffer)),
    discard: jest.fn(async () => {}),
    ...changes,
  };
}

export const keptFiles = async ({ files }) =>
  (await listDeep(files, files.dataFolder)).map(({ name }) => name).sort();

const WRITES = {
  database: ['batch'],
  files: ['makeFolder', 'copy', 'move', 'writeBytes', 'appendText'],
  mediaTools: ['resizeImage', 'drawVideoPoster', 'drawPdfPage'],
  archives: ['extract', 'pack'],
};

/**
 * The same phone, whose disk fills up at write number `nth`, from 0. With `closing`, the app is
 * closed there instead, so that it cannot tidy up either.
 */
export function stoppingAt(phone, nth, { closing = false } = {}) {
  let count = 0;
  const stopped = { hasStopped: () => count > nth };
  for (const [part, names] of Object.entries(WRITES)) {
    stopped[part] = { ...phone[part] };
    for (const name of closing && part === 'files'
      ? [...names, 'remove']
      : names) {
      stopped[part][name] = async (...values) => {
        if (closing ? count++ >= nth : count++ === nth) {
          throw new Error('ENOSPC: no space left on device');
        }
        return phone[part][name](...values);
      };
    }
  }
  return stopped;
}
