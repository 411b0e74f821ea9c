import { randomInt } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import {
  SHARE_CODE_ALPHABET,
  SHARE_CODE_LENGTH,
  type Share,
} from '../../../src/course/api/sharing';
import { withAccountLock } from '../accounts/users';
import {
  requireBackup,
  requireDocument,
  versionConflict,
} from '../backups/lookUp';
import { Backups, type CourseKey } from '../backups/tables';
import { markFileUse } from '../media/collection';
import type { Services } from '../Services';
import { ShareLinks, Snapshots, type Snapshot } from './tables';

function describeShare(
  { policy }: Services,
  { code, version }: Pick<Snapshot, 'code' | 'version'>,
): Share {
  return { code, link: `${policy.publicUrl}/s/${code}`, version };
}

async function reserveCode(manager: EntityManager, createdAt: Date) {
  let code;
  do {
    code = Array.from(
      { length: SHARE_CODE_LENGTH },
      () => SHARE_CODE_ALPHABET[randomInt(SHARE_CODE_ALPHABET.length)],
    ).join('');
  } while (await manager.existsBy(ShareLinks, { code }));
  await manager.insert(ShareLinks, { code, createdAt });
  return code;
}

/** Puts the latest backup behind the course's link, and makes the link if there is none. */
export async function publish(
  services: Services,
  course: CourseKey,
  expectedVersion: number | null,
): Promise<Share> {
  const { database, coursePacker, clock } = services;
  const { version, jsonBytes } = await requireBackup(
    database.manager,
    course,
    'version',
    'jsonBytes',
  );
  if (expectedVersion !== null && expectedVersion !== version) {
    throw versionConflict(version);
  }
  const { stages, ...content } = await coursePacker.packSnapshot({
    document: await requireDocument(database.manager, course),
    jsonBytes,
  });

  return withAccountLock(database, course.ownerId, async manager => {
    const latest = await requireBackup(manager, course, 'version');
    if (latest.version !== version) {
      throw versionConflict(latest.version);
    }
    const code =
      (await manager.findOneBy(Snapshots, course))?.code ??
      (await reserveCode(manager, clock()));
    await manager.upsert(Snapshots, { ...course, ...content, code, version }, [
      'code',
    ]);
    await manager.update(Backups, course, { publishedStages: stages });
    await markFileUse(manager, course.ownerId, clock());
    return describeShare(services, { code, version });
  });
}

export function stopSharing(
  { database, clock }: Services,
  course: CourseKey,
): Promise<void> {
  return withAccountLock(database, course.ownerId, async manager => {
    await requireBackup(manager, course);
    await manager.delete(Snapshots, course);
    await markFileUse(manager, course.ownerId, clock());
  });
}

export async function sharesByCourse(
  services: Services,
  ownerId: string,
): Promise<Map<string, Share>> {
  const live = await services.database.manager.findBy(Snapshots, { ownerId });
  return new Map(
    live.map(snapshot => [
      snapshot.courseId,
      describeShare(services, snapshot),
    ]),
  );
}
