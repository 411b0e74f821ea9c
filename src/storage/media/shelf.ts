import { requireWithinLimit } from '../../course/limits';
import type { Asset } from '../../course/types';
import type { Database, Statement } from '../../device/database';
import { editCourse, requireRow } from '../courses/rows';
import { removeUnusedMedia, type Storage } from './cleanUp';
import { MediaFault, type FaultReason } from './MediaFault';
import type { MediaFile } from './mediaFiles';

/** "Uploaded" is no status of a row, because it holds for one account only. */
export interface ShelfItem extends Pick<
  Asset,
  'id' | 'kind' | 'fileName' | 'bytes'
> {
  courseId: string;
  status: 'processing' | 'local' | 'failed';
  /** Null until the file has been processed. */
  sha256: string | null;
  faultReason: FaultReason | null;
  faultDetail: string;
}

export type AssetRef = Pick<ShelfItem, 'courseId' | 'id'>;

const STAGES_SHOWING_IT = `(SELECT COUNT(*) FROM stages
  WHERE stages.course_id = assets.course_id AND INSTR(asset_ids, assets.id))`;
const LESSONS_SHOWING_IT = `(SELECT COUNT(*) FROM lessons
  WHERE lessons.course_id = assets.course_id AND INSTR(alignment, assets.id))`;
const IS_IN_USE = `(${STAGES_SHOWING_IT} OR ${LESSONS_SHOWING_IT})`;

/** Newest first. A picture that serves only as the cover is left out. */
export function listShelf(
  database: Database,
  courseId: string,
): Promise<ShelfItem[]> {
  return database.query(
    `SELECT course_id AS courseId, id, kind, file_name AS fileName, bytes, status, sha256,
       fault_reason AS faultReason, fault_detail AS faultDetail
     FROM assets WHERE course_id = ?
       AND (id IS NOT (SELECT cover_asset_id FROM courses WHERE courses.id = course_id) OR ${IS_IN_USE})
     ORDER BY rowid DESC`,
    [courseId],
  );
}

export function faultOf({ faultReason, faultDetail }: ShelfItem): MediaFault {
  return new MediaFault(faultReason ?? 'interrupted', faultDetail);
}

/** The file behind each asset id, or null where the asset is gone or not ready. */
export async function findMediaFiles(
  database: Database,
  courseId: string,
  assetIds: readonly string[],
): Promise<Record<string, MediaFile | null>> {
  const rows = await database.query<MediaFile & { id: string }>(
    `SELECT id, kind, sha256 FROM assets
     WHERE course_id = ? AND status = 'local' AND id IN (${assetIds.map(() => '?').join()})`,
    [courseId, ...assetIds],
  );
  return Object.fromEntries(
    assetIds.map(id => [id, rows.find(row => row.id === id) ?? null]),
  );
}

/** How many stages show the asset, and how many lessons have it as a reference photo. */
export function countUses(
  database: Database,
  { courseId, id }: AssetRef,
): Promise<{ stages: number; lessons: number }> {
  return requireRow(
    database,
    `SELECT ${STAGES_SHOWING_IT} AS stages, ${LESSONS_SHOWING_IT} AS lessons
     FROM assets WHERE course_id = ? AND id = ?`,
    [courseId, id],
  );
}

export async function requireShelfRoom(
  database: Database,
  courseId: string,
  added: number,
): Promise<void> {
  const { count } = await requireRow<{ count: number }>(
    database,
    'SELECT COUNT(*) AS count FROM assets WHERE course_id = ?',
    [courseId],
  );
  requireWithinLimit('assets', count + added);
}

/** The sizes of the files that an export carries. It reads no stage's content. */
export async function listMediaInUse(
  database: Database,
  courseId: string,
): Promise<Pick<Asset, 'bytes'>[]> {
  const mentions = await database.query<{ ids: string | null }>(
    `SELECT asset_ids AS ids FROM stages WHERE course_id = ?
     UNION SELECT alignment FROM lessons WHERE course_id = ?
     UNION SELECT cover_asset_id FROM courses WHERE id = ?`,
    [courseId, courseId, courseId],
  );
  const used = new Set(mentions.flatMap(({ ids }) => ids?.split(/[ "]/) ?? []));
  const assets = await database.query<Pick<Asset, 'id' | 'bytes'>>(
    "SELECT id, bytes FROM assets WHERE course_id = ? AND status = 'local'",
    [courseId],
  );
  return assets.filter(({ id }) => used.has(id));
}

const DELETE_ASSET = 'DELETE FROM assets WHERE course_id = ? AND id = ?';

export function deleteUnlessInUse({ courseId, id }: AssetRef): Statement {
  return [`${DELETE_ASSET} AND NOT ${IS_IN_USE}`, [courseId, id]];
}

/** Elements that showed it stay, as "Missing media". */
export async function deleteShelfItem(
  storage: Storage,
  { courseId, id, status }: ShelfItem,
): Promise<void> {
  const statements: Statement[] = [[DELETE_ASSET, [courseId, id]]];
  // A failed item was never part of the course, so a backup stays current without it.
  await (status === 'failed'
    ? storage.database.batch(statements)
    : editCourse(storage.database, courseId, statements));
  await removeUnusedMedia(storage);
}

/** At launch, whatever is still Processing was cut short. */
export function failInterruptedImports(database: Database): Promise<void> {
  return database.batch([
    [
      "UPDATE assets SET status = 'failed', fault_reason = 'interrupted' WHERE status = 'processing'",
    ],
  ]);
}
