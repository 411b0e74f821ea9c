import { MEGABYTE } from '../../../src/course/limits';
import { progressBetween, type OnProgress } from '../../../src/course/pacing';
import type { Archives } from '../../../src/device/archives';
import type { Files } from '../../../src/device/files';
import { listDeep } from '../../../src/storage/media/folders';
import { createFile, openFile, splitPath } from './opfs';

async function loadZip() {
  const zip = await import('@zip.js/zip.js');
  zip.configure({ useWebWorkers: false, chunkSize: 4 * MEGABYTE });
  return zip;
}

async function readEntries(archive: string) {
  const { BlobReader, ZipReader } = await loadZip();
  const reader = new ZipReader(new BlobReader(await openFile(archive)));
  // The phone's library lists any name too, and leaves it to the app to judge.
  return reader.getEntries({ filenameValidation: 'tolerant' });
}

/** Maps the byte progress of the entry at `entryIndex` to progress of the whole archive. */
function createProgressHandler(
  entryIndex: number,
  entryCount: number,
  onProgress?: OnProgress,
) {
  const onEntryProgress = progressBetween(
    entryIndex / entryCount,
    (entryIndex + 1) / entryCount,
    onProgress,
  );
  return (processedBytes: number, totalBytes: number) =>
    onEntryProgress(processedBytes / totalBytes);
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
          const onprogress = createProgressHandler(
            names.length - left.size - 1,
            names.length,
            onProgress,
          );
          await entry.getData(await createFile(path), {
            checkSignature: true,
            onprogress,
          });
        }
      }
    },
    async pack(folder, archive, onProgress) {
      const { BlobReader, ZipWriter } = await loadZip();
      const writer = new ZipWriter(await createFile(archive), { level: 0 });
      const entries = await listDeep(files, folder);
      for (const [index, { name }] of entries.entries()) {
        const file = await openFile(`${folder}/${name}`);
        const onprogress = createProgressHandler(
          index,
          entries.length,
          onProgress,
        );
        await writer.add(name, new BlobReader(file), { onprogress });
      }
      await writer.close();
    },
  };
}
