import type { Express } from 'express';
import type { BackupSummary } from '../../../src/course/api/backups';
import { MAX_COURSE_BYTES } from '../../../src/course/limits';
import { userIdOf } from '../accounts/sessions';
import { withAccountLock } from '../accounts/users';
import { readBody } from '../http/input';
import { sendGzippedJson } from '../http/output';
import { createTurns } from '../limits/turns';
import { markFileUse } from '../media/collection';
import type { Services } from '../Services';
import { sharesByCourse } from '../sharing/publish';
import { courseKeyOf, requireBackup, requireDocument } from './lookUp';
import { saveBackup } from './saveBackup';
import { Backups } from './tables';

/** Room for the fields around the course. */
const ENVELOPE_BYTES = 1024;
/** A body is held in memory, so one account may not have any number of them read at once. */
const BODIES_AT_ONCE = 4;

export function backupRoutes(app: Express, services: Services): void {
  const { database, clock } = services;
  const inTurn = createTurns(BODIES_AT_ONCE);

  app.get('/courses', async (_request, response) => {
    const ownerId = userIdOf(response);
    const backups = await database.manager.find(Backups, {
      where: { ownerId },
      order: { savedAt: 'DESC' },
    });
    const shares = await sharesByCourse(services, ownerId);
    const courses = backups.map<BackupSummary>(backup => ({
      id: backup.courseId,
      ...backup.summary,
      remoteVersion: backup.version,
      backedUpAt: backup.savedAt.toISOString(),
      share: shares.get(backup.courseId) ?? null,
    }));
    response.json({ courses });
  });

  app
    .route('/courses/:id/backup')
    .put(async (request, response) => {
      const course = courseKeyOf(request, response);
      const limit = MAX_COURSE_BYTES + ENVELOPE_BYTES;
      const remoteVersion = await inTurn(course.ownerId, async () =>
        saveBackup(services, course, await readBody(request, response, limit)),
      );
      response.json({ remoteVersion });
    })
    .get(async (request, response) => {
      const course = courseKeyOf(request, response);
      const document = await requireDocument(database.manager, course);
      await sendGzippedJson(request, response, document);
    })
    .delete(async (request, response) => {
      const course = courseKeyOf(request, response);
      await withAccountLock(database, course.ownerId, async manager => {
        await requireBackup(manager, course);
        await manager.delete(Backups, course);
        await markFileUse(manager, course.ownerId, clock());
      });
      response.sendStatus(204);
    });
}
