import { newId } from '../../course/ids';
import type { FileEntry, Files } from '../../device/files';

export const foldersOf = ({ dataFolder, cacheFolder }: Files) => ({
  /** Named by content, so that courses share them. */
  media: `${dataFolder}/media`,
  /** Picked files that have not reached `media` yet. Retry starts from them. */
  originals: `${dataFolder}/originals`,
  /** What was drawn or measured from a media file, in a folder under that file's name. */
  previews: `${cacheFolder}/previews`,
  /** Files handed to the share sheet. The other app may read them after it closes. */
  outbox: `${cacheFolder}/outbox`,
  scratch: `${cacheFolder}/scratch`,
});

/** An empty folder, which lasts until it is removed or the app starts again. */
export async function makeScratchFolder(files: Files): Promise<string> {
  const folder = `${foldersOf(files).scratch}/${newId()}`;
  await files.makeFolder(folder);
  return folder;
}

export async function withScratchFolder<Result>(
  files: Files,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await makeScratchFolder(files);
  // Finished work must not fail over leftovers, which the next launch removes.
  return work(folder).finally(() => files.remove(folder).catch(() => {}));
}

/** Every file beneath the folder, named by its path from there. */
export async function listDeep(
  files: Files,
  folder: string,
): Promise<FileEntry[]> {
  const nested = await Promise.all(
    (await files.list(folder)).map(async entry =>
      entry.isFolder
        ? (await listDeep(files, `${folder}/${entry.name}`)).map(inner => ({
            ...inner,
            name: `${entry.name}/${inner.name}`,
          }))
        : entry,
    ),
  );
  return nested.flat();
}

export function totalBytes(entries: readonly { bytes: number }[]): number {
  return entries.reduce((sum, { bytes }) => sum + bytes, 0);
}
