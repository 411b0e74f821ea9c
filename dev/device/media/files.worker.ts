import { expose } from 'comlink';
import { createSHA256 } from 'hash-wasm';
import { fileHandle, openFile } from './opfs';

// Only a worker can change a file in place; the page would copy all of it for each write.
declare global {
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{
      getSize(): number;
      write(bytes: Uint8Array, options: { at: number }): number;
      close(): void;
    }>;
  }
}

async function write(path: string, offset: number | null, bytes: Uint8Array) {
  const handle = await fileHandle(path, offset === null);
  const file = await handle.createSyncAccessHandle();
  try {
    if (file.write(bytes, { at: offset ?? file.getSize() }) !== bytes.length) {
      throw new Error('No space left');
    }
  } finally {
    file.close();
  }
}

const fileWorker = {
  writeBytes: write,
  appendText: (path: string, text: string) =>
    write(path, null, new TextEncoder().encode(text)),
  async sha256(path: string) {
    const hash = await createSHA256();
    for await (const chunk of (await openFile(path)).stream()) {
      hash.update(chunk);
    }
    return hash.digest();
  },
};

export type FileWorker = typeof fileWorker;

expose(fileWorker);
