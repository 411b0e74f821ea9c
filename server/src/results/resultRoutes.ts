import type { Express } from 'express';
import type { Results } from '../../../src/course/api/results';
import { courseKeyOf, requireBackup } from '../backups/lookUp';
import { checked } from '../http/checked';
import { idInPath, readJson } from '../http/input';
import { sendStream } from '../http/output';
import type { Services } from '../Services';
import { createLinkOpener } from '../sharing/openLink';
import { phrasesFor } from '../text/phrases';
import { resultTotals, stageFigures } from './figures';
import { recordRun, runReportSchema } from './recordRun';
import { resultsCsv } from './resultsCsv';
import { cursorSchema, everyRun, runPage } from './runPages';

const UNFIT_FOR_FILE_NAME = /^\.+|[\s\p{C}\\/:*?"<>|]+/gu;

export function resultRoutes(app: Express, services: Services): void {
  const { database } = services;
  const openLink = createLinkOpener(services);

  app.put('/shared/:code/runs/:id', async (request, response) => {
    const link = await openLink(request);
    const report = await readJson(request, response, runReportSchema);
    await recordRun(services, link, idInPath(request), report);
    response.sendStatus(204);
  });

  app.get('/courses/:id/results', async (request, response) => {
    const course = courseKeyOf(request, response);
    // One view of the table, so that the totals agree with the rows while a class is playing.
    const results = await database.transaction<Results>(
      'REPEATABLE READ',
      async manager => {
        const backup = await requireBackup(manager, course, 'publishedStages');
        const stages = backup.publishedStages ?? [];
        return {
          totals: await resultTotals(manager, course),
          stages: await stageFigures(manager, course, stages),
          ...(await runPage(manager, course, null)),
        };
      },
    );
    response.json(results);
  });

  app.get('/courses/:id/results/runs', async (request, response) => {
    const course = courseKeyOf(request, response);
    const after = checked<string | null>(cursorSchema, request.query.after);
    await requireBackup(database.manager, course);
    response.json(await runPage(database.manager, course, after));
  });

  app.get('/courses/:id/results.csv', async (request, response) => {
    const course = courseKeyOf(request, response);
    const { summary, publishedStages } = await requireBackup(
      database.manager,
      course,
      'summary',
      'publishedStages',
    );
    const text = phrasesFor(request).csv;
    const title = summary.title.replace(UNFIT_FOR_FILE_NAME, ' ').trim();
    const runs = everyRun(database.manager, course);
    await sendStream(
      response.attachment(text.fileName(title)),
      resultsCsv(publishedStages ?? [], runs, text),
    );
  });
}
