import type { EntityManager } from 'typeorm';
import { MEGABYTE } from '../../../src/course/limits';
import { ApiError } from '../http/ApiError';
import type { Policy, Services } from '../Services';
import { DAY, earlier } from '../time';

/** How long an upload may wait for its backup before it must make way for others. */
const AWAITS_BACKUP_MS = DAY;

/** Files that are kept only in case they are wanted again. They cost their owner nothing. */
const IS_SPARE = `unused_since IS NOT NULL AND (NOT awaits_backup OR unused_since < $2)`;

async function measure(manager: EntityManager, ownerId: string, now: Date) {
  const [sizes] = await manager.query<[{ used: number; spare: number }]>(
    `SELECT coalesce(sum(bytes) FILTER (WHERE NOT spare), 0)::float8 AS used,
            coalesce(sum(bytes) FILTER (WHERE spare), 0)::float8 AS spare
     FROM (
       SELECT bytes, ${IS_SPARE} AS spare FROM media_files WHERE owner_id = $1
       UNION ALL
       SELECT octet_length(document), false FROM backups WHERE owner_id = $1
     ) stored`,
    [ownerId, earlier(now, AWAITS_BACKUP_MS)],
  );
  return sizes;
}

function storageFull({ storageQuotaBytes }: Policy): ApiError {
  return new ApiError(
    'storage_full',
    `An account can store at most ${storageQuotaBytes / MEGABYTE} MB`,
  );
}

/** Backups and their files. A file counts in full from its first part. */
export async function storageUsed(
  manager: EntityManager,
  ownerId: string,
  now: Date,
): Promise<number> {
  return (await measure(manager, ownerId, now)).used;
}

// The rest runs under the account's lock.

/** Refuses a new file that would pass the quota, and gives up spare files that are in its way. */
export async function makeRoom(
  { policy, clock }: Services,
  manager: EntityManager,
  ownerId: string,
  bytes: number,
): Promise<void> {
  const { used, spare } = await measure(manager, ownerId, clock());
  if (used + bytes > policy.storageQuotaBytes) {
    throw storageFull(policy);
  }
  if (used + bytes + spare > policy.storageQuotaBytes) {
    await manager.query(
      `DELETE FROM media_files WHERE owner_id = $1 AND ${IS_SPARE}`,
      [ownerId, earlier(clock(), AWAITS_BACKUP_MS)],
    );
  }
}

/** Refuses a change that grows the account past its quota. It may always shrink. */
export async function withinQuota(
  { policy, clock }: Services,
  manager: EntityManager,
  ownerId: string,
  change: () => Promise<void>,
): Promise<void> {
  const before = await storageUsed(manager, ownerId, clock());
  await change();
  const after = await storageUsed(manager, ownerId, clock());
  if (after > Math.max(before, policy.storageQuotaBytes)) {
    throw storageFull(policy);
  }
}
