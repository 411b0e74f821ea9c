import * as fs from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../files';
import { toFileUri } from './fileUris';

/** Takes a content URI as well as a path. */
export async function readRange(file: string, offset: number, length: number) {
  const text = await fs.read(file, length, offset, 'base64');
  return new Uint8Array(Buffer.from(text, 'base64'));
}

async function remove(path: string) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** iOS refuses to write over a file. The old one stays if there is nothing to put in its place. */
const replacing =
  (transfer: (from: string, to: string) => Promise<void>) =>
  async (from: string, to: string) => {
    await fs.stat(from);
    await remove(to);
    await transfer(from, to);
  };

export const files: Files = {
  dataFolder: fs.DocumentDirectoryPath,
  cacheFolder: fs.CachesDirectoryPath,
  size: async path =>
    (await fs.exists(path)) ? (await fs.stat(path)).size : null,
  async list(folder) {
    const entries = (await fs.exists(folder)) ? await fs.readDir(folder) : [];
    return entries.map(entry => ({
      name: entry.name,
      bytes: entry.isDirectory() ? 0 : entry.size,
      isFolder: entry.isDirectory(),
    }));
  },
  makeFolder: folder => fs.mkdir(folder),
  copy: replacing(fs.copyFile),
  move: replacing(fs.moveFile),
  remove,
  async readBytes(path, offset, length) {
    // Asked for nothing, iOS reads the whole file; past the end, Android throws.
    const count = Math.min(length, (await fs.stat(path)).size - offset);
    return count > 0 ? readRange(path, offset, count) : new Uint8Array();
  },
  writeBytes: (path, offset, bytes) =>
    fs.write(path, Buffer.from(bytes).toString('base64'), offset, 'base64'),
  async readText(path) {
    // react-native-fs would decode in JavaScript, which takes seconds for a large course.
    const text: string | null = await BlobUtil.fs.readFile(path, 'utf8');
    if (typeof text !== 'string') {
      throw new Error('The file is not UTF-8');
    }
    return text;
  },
  appendText: (path, text) => fs.appendFile(path, text, 'utf8'),
  sha256: path => fs.hash(path, 'sha256'),
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
  uri: async path => toFileUri(path),
};
