import { constants, createReadStream } from 'node:fs';
import { access, mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MEGABYTE } from '../../../../src/course/limits';
import type { MediaStore } from './MediaStore';

const READ_BUFFER_BYTES = MEGABYTE;
const WRITE_BUFFER_BYTES = 4 * MEGABYTE;
const SYNC_AFTER_BYTES = 2 * MEGABYTE;

/** Has the disk work while the network does, so that the last sync has little left to do. */
async function* syncingAlongside(
  content: AsyncIterable<Buffer>,
  file: FileHandle,
) {
  let unsynced = 0;
  let syncing: Promise<void> | null = null;
  for await (const chunk of content) {
    yield chunk;
    unsynced += chunk.length;
    if (unsynced >= SYNC_AFTER_BYTES && !syncing) {
      unsynced = 0;
      syncing = file.datasync();
      // One that fails stays, to be reported below.
      syncing.then(() => (syncing = null)).catch(() => {});
    }
  }
  await syncing;
}

/** Makes the list of files last. Windows cannot sync a folder, and does not need to. */
async function syncNames(folder: string): Promise<void> {
  if (process.platform !== 'win32') {
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
  }
}

export async function openFolderStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true });
  await access(folder, constants.W_OK);
  return {
    async write(key, content) {
      const file = await open(join(folder, key), 'wx', 0o600);
      await pipeline(
        syncingAlongside(content, file),
        file.createWriteStream({
          highWaterMark: WRITE_BUFFER_BYTES,
          flush: true,
        }),
      );
      await syncNames(folder);
    },
    read: (key, { start, end }) =>
      createReadStream(join(folder, key), {
        start,
        end: end - 1,
        highWaterMark: READ_BUFFER_BYTES,
      }),
    async remove(key) {
      await rm(join(folder, key), { force: true });
      // Also fails if the file only seemed absent because the whole folder is.
      await syncNames(folder);
    },
  };
}
