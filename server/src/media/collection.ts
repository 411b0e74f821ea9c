import { IsNull, LessThan, type EntityManager } from 'typeorm';
import { lockAccount } from '../accounts/users';
import { LONGEST_REQUEST_MS } from '../http/listen';
import type { Services } from '../Services';
import { DAY, earlier } from '../time';
import { MediaFiles, MediaPieces } from './tables';

const KEEP_UNUSED_MS = 7 * DAY;
const REMOVALS_AT_ONCE = 32;

/** Notes which files are in use. Call it under the lock that changed a backup or a snapshot. */
export async function markFileUse(
  manager: EntityManager,
  ownerId: string,
  now: Date,
): Promise<void> {
  await manager.query(
    `WITH used AS (
       SELECT file_id FROM assets WHERE owner_id = $1 AND id IN (
         SELECT unnest(asset_ids) FROM backups WHERE owner_id = $1
         UNION
         SELECT unnest(asset_ids) FROM snapshots WHERE owner_id = $1
       )
     )
     UPDATE media_files
     SET unused_since = CASE WHEN unused_since IS NULL THEN $2::timestamptz END,
         awaits_backup = false
     WHERE owner_id = $1 AND (unused_since IS NULL) <> (id IN (SELECT file_id FROM used))`,
    [ownerId, now],
  );
}

export async function removePiece(
  { database, mediaStore }: Services,
  key: string,
): Promise<void> {
  await mediaStore.remove(key);
  await database.manager.delete(MediaPieces, { key });
}

/** Empties the store of pieces that belong to no file. What it cannot remove now, it will later. */
export async function removeLoosePieces(services: Services): Promise<void> {
  const { database, clock, logger } = services;
  const abandoned = LessThan(earlier(clock(), 2 * LONGEST_REQUEST_MS));
  try {
    let loose;
    do {
      loose = await database.manager.find(MediaPieces, {
        where: [
          { fileId: IsNull(), writingSince: IsNull() },
          { fileId: IsNull(), writingSince: abandoned },
          { ownerId: IsNull() },
        ],
        take: REMOVALS_AT_ONCE,
      });
      await Promise.all(loose.map(({ key }) => removePiece(services, key)));
    } while (loose.length === REMOVALS_AT_ONCE);
  } catch (failure) {
    logger.error({ failure }, 'Some unused media could not be removed yet');
  }
}

export async function collectUnusedFiles(services: Services): Promise<void> {
  const { database, clock } = services;
  const due = { unusedSince: LessThan(earlier(clock(), KEEP_UNUSED_MS)) };
  const files = await database.manager.find(MediaFiles, {
    where: due,
    select: { id: true, ownerId: true },
  });
  for (const ownerId of new Set(files.map(file => file.ownerId))) {
    await database.transaction(async manager => {
      await lockAccount(manager, ownerId);
      await manager.delete(MediaFiles, { ownerId, ...due });
    });
  }
  await removeLoosePieces(services);
}
