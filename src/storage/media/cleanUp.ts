import type { Asset } from '../../course/types';
import type { Device } from '../../device/Device';
import type { Files } from '../../device/files';
import { foldersOf } from './folders';
import { mediaName, originalName, type MediaFile } from './mediaFiles';

export type Storage = Pick<Device, 'database' | 'files'>;

/** Keeps sweeps apart from work whose files have no row yet. */
interface Turns {
  keepers: number;
  isSweepOwed: boolean;
  lastSweep: Promise<void>;
}

const turnsByPhone = new WeakMap<Files, Turns>();

function turnsOf(files: Files): Turns {
  const turns = turnsByPhone.get(files) ?? {
    keepers: 0,
    isSweepOwed: false,
    lastSweep: Promise.resolve(),
  };
  turnsByPhone.set(files, turns);
  return turns;
}

async function keepOnly(files: Files, folder: string, names: string[]) {
  const wanted = new Set(names);
  for (const { name } of await files.list(folder)) {
    if (!wanted.has(name)) {
      await files.remove(`${folder}/${name}`);
    }
  }
}

async function sweep({ database, files }: Storage): Promise<void> {
  const used = await database.query<MediaFile>(
    'SELECT DISTINCT sha256, kind FROM assets WHERE sha256 IS NOT NULL',
  );
  const unfinished = await database.query<Pick<Asset, 'id' | 'kind'>>(
    "SELECT id, kind FROM assets WHERE status <> 'local'",
  );
  const { media, previews, originals } = foldersOf(files);
  await keepOnly(files, media, used.map(mediaName));
  await keepOnly(files, previews, used.map(mediaName));
  await keepOnly(files, originals, unfinished.map(originalName));
}

/**
 * Removes the files that no asset row uses: now, or when the last `keepingMedia` ends.
 * It never rejects, because whatever one sweep leaves, the next takes.
 */
export function removeUnusedMedia(storage: Storage): Promise<void> {
  const turns = turnsOf(storage.files);
  turns.isSweepOwed = turns.keepers > 0;
  if (!turns.isSweepOwed) {
    turns.lastSweep = turns.lastSweep
      .then(() => sweep(storage))
      .catch(() => {});
  }
  return turns.lastSweep;
}

/** No media file is removed while `work` runs, so it can store files first and write their rows last. */
export async function keepingMedia<Result>(
  storage: Storage,
  work: () => Promise<Result>,
): Promise<Result> {
  const turns = turnsOf(storage.files);
  turns.keepers++;
  try {
    await turns.lastSweep;
    return await work();
  } finally {
    turns.keepers--;
    if (turns.isSweepOwed) {
      await removeUnusedMedia(storage);
    }
  }
}
