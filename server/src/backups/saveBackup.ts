import type { EntityManager } from 'typeorm';
import { withAccountLock } from '../accounts/users';
import { requireAssets } from '../media/assets';
import { markFileUse } from '../media/collection';
import { withinQuota } from '../media/quota';
import type { Services } from '../Services';
import { versionConflict } from './lookUp';
import { Backups, CourseVersions, type CourseKey } from './tables';

async function lastVersion(manager: EntityManager, course: CourseKey) {
  return (await manager.findOneBy(CourseVersions, course))?.version ?? 0;
}

/** Stores the body of a backup request, and returns the course's version. */
export async function saveBackup(
  services: Services,
  course: CourseKey,
  body: Buffer,
): Promise<number> {
  const { database, coursePacker, clock } = services;
  const { ownerId, courseId } = course;
  // The stored answer names its version, and packing is too slow to do under the lock.
  const version = (await lastVersion(database.manager, course)) + 1;
  const { expectedVersion, assets, ...content } = await coursePacker.packBackup(
    { body, courseId, version },
  );

  return withAccountLock(database, ownerId, async manager => {
    const held = await manager.findOneBy(Backups, course);
    if (held?.digest === content.digest) {
      return held.version;
    }
    const last = await lastVersion(manager, course);
    if (last >= version || (held && held.version !== expectedVersion)) {
      throw versionConflict(last);
    }
    await requireAssets(manager, ownerId, assets);

    await withinQuota(services, manager, ownerId, async () => {
      const keyColumns = ['ownerId', 'courseId'];
      const assetIds = assets.map(({ id }) => id);
      await manager.upsert(CourseVersions, { ...course, version }, keyColumns);
      await manager.upsert(
        Backups,
        { ...course, ...content, version, assetIds, savedAt: clock() },
        keyColumns,
      );
      await markFileUse(manager, ownerId, clock());
    });
    return version;
  });
}
