import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { DeviceEventEmitter } from 'react-native';
import { caches, documents, emitterMethods, onIos } from './sandbox';

const fromBase64 = text => Buffer.from(text, 'base64');

/** Only copyFile and read take a content URI. Here its last part is the file's path. */
function resolved(file) {
  const [, id] = file.match(/^content:\/\/.*\/(.*)/) ?? [];
  return id ? decodeURIComponent(id) : file;
}

function entryAt(path) {
  const stats = fs.statSync(path);
  return { path, size: stats.size, type: stats.isDirectory() ? '1' : '0' };
}

function refuseToReplaceOnIos(path) {
  if (onIos && fs.existsSync(path)) {
    throw new Error('An item with the same name already exists.');
  }
}

export const ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: documents,
    CachesDirectoryPath: caches,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: async path => fs.existsSync(path),
  stat: async path => entryAt(path),
  readDir: async folder =>
    fs
      .readdirSync(folder)
      .map(name => ({ name, ...entryAt(`${folder}/${name}`) })),
  mkdir: async folder => fs.mkdirSync(folder, { recursive: true }),
  unlink: async path => fs.rmSync(path, { recursive: true }),
  async copyFile(from, to) {
    refuseToReplaceOnIos(to);
    fs.copyFileSync(resolved(from), to);
  },
  async moveFile(from, to) {
    refuseToReplaceOnIos(to);
    fs.renameSync(from, to);
  },
  async read(path, length, position) {
    const rest = fs.readFileSync(resolved(path)).subarray(position);
    if (!onIos && length > 0 && rest.length === 0) {
      throw new Error('length=-1');
    }
    const part = onIos && length === 0 ? rest : rest.subarray(0, length);
    return part.toString('base64');
  },
  async write(path, text, position) {
    const file = fs.openSync(path, 'r+');
    fs.writeSync(file, fromBase64(text), { position });
    fs.closeSync(file);
  },
  appendFile: async (path, text) => fs.appendFileSync(path, fromBase64(text)),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  getFSInfo: async () => ({ totalSpace: 64e9, freeSpace: 5e9 }),
};

async function reportZipProgress() {
  for (const progress of [0, 0.5, 1]) {
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
  }
}

export const RNZipArchive = {
  ...emitterMethods,
  listContents: jest.fn(),
  unzip: jest.fn(reportZipProgress),
  zipFolder: jest.fn(reportZipProgress),
};
