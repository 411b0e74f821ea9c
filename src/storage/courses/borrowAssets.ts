import { newId } from '../../course/ids';
import { requireWithinLimit } from '../../course/limits';
import type { Asset } from '../../course/types';
import type { Database } from '../../device/database';
import { listAssets } from './readCourse';
import { editCourse } from './rows';
import { insertAssetRow } from './writeCourse';

/** Puts another course's media on this course's shelf, sharing its files. Maps each old asset id to its id here. */
export async function borrowAssets(
  database: Database,
  fromCourseId: string,
  toCourseId: string,
  assetIds: readonly string[],
): Promise<Map<string, string>> {
  const [theirs, ours] = await Promise.all([
    listAssets(database, fromCourseId),
    listAssets(database, toCourseId),
  ]);
  const idsHere = new Map<string, string>();
  const added: Asset[] = [];
  for (const asset of theirs.filter(({ id }) => assetIds.includes(id))) {
    const twin = ours.find(({ sha256 }) => sha256 === asset.sha256);
    const id = twin?.id ?? newId();
    idsHere.set(asset.id, id);
    if (!twin) {
      added.push({ ...asset, id });
    }
  }
  if (added.length > 0) {
    requireWithinLimit('assets', ours.length + added.length);
    await editCourse(
      database,
      toCourseId,
      added.map(asset => insertAssetRow(toCourseId, asset)),
    );
  }
  return idsHere;
}
