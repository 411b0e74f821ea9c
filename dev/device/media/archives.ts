import type { Archives } from '../../../src/device/archives';
import type { Files } from '../../../src/device/files';
import { listDeep } from '../../../src/storage/media/folders';
import { createFile, openFile, splitPath } from './opfs';

async function loadZip() {
  const zip = await import('@zip.js/zip.js');
  zip.configure({ useWebWorkers: false });
  return zip;
}

async function readEntries(archive: string) {
  const { BlobReader, ZipReader } = await loadZip();
  const reader = new ZipReader(new BlobReader(await openFile(archive)));
  // The phone's library lists any name too, and leaves it to the app to judge.
  return reader.getEntries({ filenameValidation: 'tolerant' });
}

export function browserArchives(files: Files): Archives {
  return {
    list: async archive =>
      (await readEntries(archive)).map(entry => ({
        name: entry.filename,
        bytes: entry.uncompressedSize,
        isFolder: entry.directory,
      })),
    async extract(archive, names, folder, onProgress) {
      const left = new Set(names);
      for (const entry of await readEntries(archive)) {
        if (!entry.directory && left.delete(entry.filename)) {
          const path = `${folder}/${entry.filename}`;
          await files.makeFolder(splitPath(path)[0]);
          await entry.getData(await createFile(path), { checkSignature: true });
          onProgress?.(1 - left.size / names.length);
        }
      }
    },
    async pack(folder, archive, onProgress) {
      const { BlobReader, ZipWriter } = await loadZip();
      const writer = new ZipWriter(await createFile(archive), { level: 0 });
      const entries = await listDeep(files, folder);
      for (const [index, { name }] of entries.entries()) {
        const file = await openFile(`${folder}/${name}`);
        await writer.add(name, new BlobReader(file));
        onProgress?.((index + 1) / entries.length);
      }
      await writer.close();
    },
  };
}
