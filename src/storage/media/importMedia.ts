import { newId } from '../../course/ids';
import type { Database, SqlValue, Statement } from '../../device/database';
import type { Device } from '../../device/Device';
import type { Files } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import { editCourse } from '../courses/rows';
import { keepingMedia } from './cleanUp';
import { foldersOf, withScratchFolder } from './folders';
import { identifyFile } from './formats/identify';
import { openRanges } from './formats/ranges';
import { eraseLocation } from './formats/videoLocation';
import { failAs, toMediaFault, type MediaFault } from './MediaFault';
import { hasMedia, originalName, storeMedia } from './mediaFiles';
import { writeUprightPhoto } from './photos';
import { examine, type ExaminedFile } from './pickedFiles';
import { requireShowable } from './previews';
import { requireShelfRoom, type AssetRef, type ShelfItem } from './shelf';

type Importer = Pick<Device, 'database' | 'files' | 'mediaTools'>;

type Item = Pick<ShelfItem, 'courseId' | 'id' | 'kind' | 'fileName'>;

export interface Refusal {
  fileName: string;
  fault: MediaFault;
}

/** Hears of each item as it leaves Processing: null for Local, or else why it Failed. */
type OnSettled = (refusal: Refusal | null) => void;

interface Admission {
  /** Files that got no place on the shelf. */
  refusals: Refusal[];
  /** Takes the others from Processing to Local or Failed. */
  finish(onSettled: OnSettled): Promise<void>;
}

const originalPath = (files: Files, item: Item) =>
  `${foldersOf(files).originals}/${originalName(item)}`;

function setColumns(
  { courseId, id }: AssetRef,
  columns: Record<string, SqlValue>,
): Statement {
  const assignments = Object.keys(columns).map(name => `${name} = ?`);
  return [
    `UPDATE assets SET ${assignments.join()} WHERE course_id = ? AND id = ?`,
    [...Object.values(columns), courseId, id],
  ];
}

const setStatus = (
  item: AssetRef,
  status: ShelfItem['status'],
  fault?: MediaFault,
) =>
  setColumns(item, {
    status,
    fault_reason: fault?.reason ?? null,
    fault_detail: fault?.detail ?? '',
  });

/** The original gets its name only once it is whole, so Retry never starts from half a file. */
function keepOriginal(files: Files, item: Item, source: PickedFile) {
  return withScratchFolder(files, async scratch => {
    await source.saveTo(`${scratch}/original`).catch(failAs('unreadable'));
    await files.makeFolder(foldersOf(files).originals);
    await files.move(`${scratch}/original`, originalPath(files, item));
  }).finally(() => source.discard());
}

function storeOriginal(device: Importer, item: Item): Promise<void> {
  const { database, files } = device;
  const { kind } = item;
  return withScratchFolder(files, async scratch => {
    let path = originalPath(files, item);
    if (kind === 'image') {
      ({ path } = await writeUprightPhoto(device, path, `${scratch}/photo`));
    } else if (kind === 'video') {
      await eraseLocation(await openRanges(files, path)).catch(
        failAs('damaged'),
      );
    }
    const sha256 = await files.sha256(path);
    await requireShowable(device, { kind, sha256 }, path);
    const { mime } = await identifyFile(files, path);
    const bytes = await files.size(path);
    // The row names the file before it moves, so that no crash leaves it where Retry cannot find it.
    await database.batch([setColumns(item, { sha256, mime, bytes })]);
    await storeMedia(files, path, { kind, sha256 });
  });
}

async function markLocal({ database, files }: Importer, item: Item) {
  await files.remove(originalPath(files, item));
  await editCourse(database, item.courseId, [setStatus(item, 'local')]);
}

/** Runs a step of an item's import. If it fails, so does the item. */
async function attempt(
  database: Database,
  item: Item,
  step: () => Promise<void>,
): Promise<Refusal | null> {
  try {
    await step();
    return null;
  } catch (error) {
    const fault = toMediaFault(error, 'interrupted');
    // Should this fail too, the next launch marks the item.
    await database.batch([setStatus(item, 'failed', fault)]).catch(() => {});
    return { fileName: item.fileName, fault };
  }
}

async function finishImports(
  device: Importer,
  items: (Item & ExaminedFile)[],
  onSettled: OnSettled,
) {
  const { database, files } = device;
  // All are copied before any is processed, because a picker's files do not outlast the app.
  const copied: Item[] = [];
  for (const item of items) {
    const refusal = await attempt(database, item, () =>
      keepOriginal(files, item, item.source),
    );
    if (refusal) {
      onSettled(refusal);
    } else {
      copied.push(item);
    }
  }
  for (const item of copied) {
    onSettled(
      await attempt(database, item, async () => {
        await storeOriginal(device, item);
        await markLocal(device, item);
      }),
    );
  }
}

/** Puts each picked file of a known kind and an allowed size on the shelf, as Processing. */
export async function admitFiles(
  device: Importer,
  courseId: string,
  pickedFiles: readonly PickedFile[],
): Promise<Admission> {
  const { database, files } = device;
  const items: (Item & ExaminedFile)[] = [];
  const refusals: Refusal[] = [];
  for (const picked of pickedFiles) {
    await examine(files, picked).then(
      file => items.push({ ...file, courseId, id: newId() }),
      error =>
        refusals.push({
          fileName: picked.name,
          fault: toMediaFault(error, 'unreadable'),
        }),
    );
  }
  try {
    await requireShelfRoom(database, courseId, items.length);
    await database.batch(
      items.map(({ id, kind, fileName, mime, bytes }) => [
        `INSERT INTO assets (course_id, id, kind, file_name, mime, bytes, status, created_at)
         VALUES (?, ?, ?, ?, ?, ?, 'processing', ?)`,
        [courseId, id, kind, fileName, mime, bytes, new Date().toISOString()],
      ]),
    );
  } catch (error) {
    await Promise.all(items.map(({ source }) => source.discard()));
    throw error;
  }
  return {
    refusals,
    finish: onSettled =>
      keepingMedia(device, () => finishImports(device, items, onSettled)),
  };
}

const isStored = async (files: Files, { kind, sha256 }: ShelfItem) =>
  sha256 !== null && hasMedia(files, { kind, sha256 });

/** False when the file never arrived whole, so that it has to be picked again. */
export async function canResume(
  files: Files,
  item: ShelfItem,
): Promise<boolean> {
  return (
    (await files.size(originalPath(files, item))) !== null ||
    isStored(files, item)
  );
}

/** Puts a Failed item back to Processing. */
export async function readmit(
  device: Importer,
  item: ShelfItem,
): Promise<Pick<Admission, 'finish'>> {
  const { database, files } = device;
  await database.batch([setStatus(item, 'processing')]);
  const resume = async () => {
    if (!(await isStored(files, item))) {
      await storeOriginal(device, item);
    }
    await markLocal(device, item);
  };
  return {
    finish: onSettled =>
      keepingMedia(device, () => attempt(database, item, resume)).then(
        onSettled,
      ),
  };
}
