import type { Files } from '../../device/files';
import { requireRow } from '../courses/rows';
import { removeUnusedMedia, type Storage } from './cleanUp';
import { foldersOf, listDeep, totalBytes } from './folders';

/** In bytes. */
interface StorageUse {
  courses: number;
  media: number;
  cache: number;
}

/** What can be made again. Scratch folders are not among them, as running work holds those. */
function cacheFolders(files: Files): string[] {
  const { previews, outbox } = foldersOf(files);
  return [previews, outbox];
}

export async function measureStorage({
  database,
  files,
}: Storage): Promise<StorageUse> {
  const pragma = async (name: 'page_count' | 'freelist_count' | 'page_size') =>
    (
      await requireRow<Record<typeof name, number>>(
        database,
        `PRAGMA ${name}`,
        [],
      )
    )[name];
  const bytesIn = async (folders: string[]) =>
    totalBytes(
      (
        await Promise.all(folders.map(folder => listDeep(files, folder)))
      ).flat(),
    );
  const { media, originals } = foldersOf(files);
  const pages = (await pragma('page_count')) - (await pragma('freelist_count'));
  return {
    courses: pages * (await pragma('page_size')),
    media: await bytesIn([media, originals]),
    cache: await bytesIn(cacheFolders(files)),
  };
}

export async function clearCache(storage: Storage): Promise<void> {
  for (const folder of cacheFolders(storage.files)) {
    await storage.files.remove(folder);
  }
  await removeUnusedMedia(storage);
}
