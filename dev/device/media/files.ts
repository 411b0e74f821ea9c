import { wrap, type Remote } from 'comlink';
import type { FileEntry, Files } from '../../../src/device/files';
import type { FileWorker } from './files.worker';
import {
  fileHandle,
  folderHandle,
  openFile,
  splitPath,
  writeFile,
} from './opfs';

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

const ifMissing =
  <Value>(value: Value) =>
  (error: DOMException) => {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
    return value;
  };

const size = (path: string) =>
  openFile(path).then(file => file.size, ifMissing(null));

async function list(folder: string): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for await (const { name, kind } of (await folderHandle(folder)).values()) {
    const isFolder = kind === 'directory';
    const bytes = isFolder ? 0 : await size(`${folder}/${name}`);
    entries.push({ name, isFolder, bytes: bytes ?? 0 });
  }
  return entries;
}

export function browserFiles(): Files {
  const worker: Remote<FileWorker> = wrap(
    new Worker(new URL('./files.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  const uris = new Map<string, string>();

  async function remove(path: string) {
    for (const [known, uri] of uris) {
      if (`${known}/`.startsWith(`${path}/`)) {
        URL.revokeObjectURL(uri);
        uris.delete(known);
      }
    }
    const [folder, name] = splitPath(path);
    await folderHandle(folder)
      .then(parent => parent.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined));
  }

  return {
    dataFolder: '/data',
    cacheFolder: '/cache',
    size,
    list: folder => list(folder).catch(ifMissing([])),
    async makeFolder(folder) {
      await folderHandle(folder, true);
    },
    async copy(from, to) {
      const file = await openFile(from);
      await remove(to);
      await writeFile(to, file);
    },
    async move(from, to) {
      const file = await fileHandle(from);
      const [folder, name] = splitPath(to);
      await remove(to);
      await file.move(await folderHandle(folder), name);
    },
    remove,
    async readBytes(path, offset, length) {
      const part = (await openFile(path)).slice(offset, offset + length);
      return new Uint8Array(await part.arrayBuffer());
    },
    writeBytes: (path, offset, bytes) => worker.writeBytes(path, offset, bytes),
    readText: async path =>
      new TextDecoder('utf-8', { fatal: true }).decode(
        await (await openFile(path)).arrayBuffer(),
      ),
    appendText: (path, text) => worker.appendText(path, text),
    sha256: path => worker.sha256(path),
    async freeBytes() {
      const { quota = Infinity, usage = 0 } =
        await navigator.storage.estimate();
      return quota - usage;
    },
    async uri(path) {
      const file = await openFile(path);
      const uri = uris.get(path) ?? URL.createObjectURL(file);
      uris.set(path, uri);
      return uri;
    },
  };
}
