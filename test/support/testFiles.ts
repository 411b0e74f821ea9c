import { createHash } from 'node:crypto';
import {
  createReadStream,
  mkdirSync,
  mkdtempSync,
  rmSync,
  statSync,
} from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

const root = mkdtempSync(`${tmpdir()}/benchstep-files-`);

afterAll(() => rmSync(root, { recursive: true, force: true, maxRetries: 5 }));

const size = async path =>
  statSync(path, { throwIfNoEntry: false })?.size ?? null;

async function withFile(path, work) {
  const file = await fs.open(path, 'r+');
  return work(file).finally(() => file.close());
}

/** One phone's folders, on the real disk. They go when the test file ends. */
export function createTestFiles() {
  const phone = mkdtempSync(`${root}/`);
  mkdirSync(`${phone}/data`);
  mkdirSync(`${phone}/cache`);
  return {
    dataFolder: `${phone}/data`,
    cacheFolder: `${phone}/cache`,
    size,
    async list(folder) {
      const names = await fs.readdir(folder).catch(() => []);
      return Array.from(names).flatMap(name => {
        const stats = statSync(`${folder}/${name}`, { throwIfNoEntry: false });
        const isFolder = stats?.isDirectory();
        return stats
          ? { name, isFolder, bytes: isFolder ? 0 : stats.size }
          : [];
      });
    },
    makeFolder: folder => fs.mkdir(folder, { recursive: true }),
    copy: (from, to) => fs.copyFile(from, to),
    move: (from, to) => fs.rename(from, to),
    remove: path => fs.rm(path, { recursive: true, force: true }),
    readBytes: (path, offset, length) =>
      withFile(path, async file => {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await file.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      }),
    writeBytes: (path, offset, bytes) =>
      withFile(path, file => file.write(bytes, 0, bytes.length, offset)),
    readText: async path =>
      new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
        await fs.readFile(path),
      ),
    appendText: (path, text) => fs.appendFile(path, text),
    async sha256(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(path), hash);
      return hash.digest('hex');
    },
    freeBytes: async () => Infinity,
    uri: async path => pathToFileURL(path).href,
  };
}
