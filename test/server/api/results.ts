import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { newCourse, newReport, times } from '../support/fixtures';

const FINISHED_AT = '2027-01-05T09:30:15.000Z';

export function describeResults(site) {
  describe('results', () => {
    let author;
    let ana;
    let ben;
    beforeAll(async () => {
      [author, ana, ben] = await Promise.all(times(3, () => site.signIn()));
    });

    async function openClass(options) {
      const course = newCourse(options);
      const code = await author.publish(course);
      const path = `/courses/${course.id}/results`;
      const stageIds = course.lessons[0].stages.map(({ id }) => id);
      return {
        course,
        code,
        path,
        results: async () => (await author.get(path)).body,
        visits: (...figures) =>
          figures.map(([activeMs, wrongTaps], n) => ({
            stageId: stageIds[n],
            activeMs,
            wrongTaps,
          })),
      };
    }

    test('the author sees rows, totals and the hard stage', async () => {
      const { code, results, visits } = await openClass({
        stageTitles: ['Look', 'Turn', 'Extra'],
      });
      const at = minute => `2027-01-05T09:0${minute}:00.000Z`;
      const done = { finishedAt: FINISHED_AT, asked: 4 };
      await ana.report(
        code,
        newReport({
          ...done,
          startedAt: at(1),
          activeMs: 9000,
          right: 1,
          stages: visits([1000, 0], [8000, 5]),
        }),
      );
      await ana.report(
        code,
        newReport({
          ...done,
          startedAt: at(3),
          activeMs: 5000,
          right: 4,
          stages: visits([3000, 0], [2000, 0]),
        }),
      );
      await ben.report(
        code,
        newReport({
          startedAt: at(2),
          activeMs: 499.6,
          asked: 1,
          stages: visits([499.6, 1]),
        }),
      );

      const { totals, stages, runs, next } = await results();
      expect(totals).toEqual({
        learners: 2,
        completedLearners: 1,
        runs: 3,
        completedRuns: 2,
        averageScore: 0.625,
        averageActiveMs: 7000,
      });
      expect(stages).toMatchObject([
        {
          title: 'Look',
          stageNumber: 1,
          runs: 3,
          averageActiveMs: 1500,
          wrongTaps: 1,
        },
        {
          title: 'Turn',
          stageNumber: 2,
          runs: 2,
          averageActiveMs: 5000,
          wrongTaps: 5,
        },
        {
          title: 'Extra',
          stageNumber: 3,
          runs: 0,
          averageActiveMs: 0,
          wrongTaps: 0,
        },
      ]);
      expect(runs.map(({ startedAt }) => startedAt)).toEqual([
        at(3),
        at(2),
        at(1),
      ]);
      expect(runs[1]).toEqual({
        id: expect.any(String),
        email: ben.user.email,
        version: 1,
        startedAt: at(2),
        finishedAt: null,
        activeMs: 500,
        right: 0,
        asked: 1,
      });
      expect(next).toBeNull();
    });

    const REPORTS = {
      start: newReport(),
      middle: newReport({ activeMs: 4000 }),
      end: newReport({ activeMs: 9000, finishedAt: FINISHED_AT }),
      'another end': newReport({ activeMs: 9999, finishedAt: FINISHED_AT }),
    };
    test.each([
      [['start', 'middle', 'end'], 'end'],
      [['end', 'middle', 'start', 'end'], 'end'],
      [['middle', 'start', 'start'], 'middle'],
      [['end', 'another end'], 'end'],
    ])('the reports %j count once, as %s', async (order, kept) => {
      const { code, results } = await openClass();
      const runId = randomUUID();
      for (const name of order) {
        const replies = await Promise.all(
          times(2, () => ana.report(code, REPORTS[name], runId)),
        );
        expect(replies.map(({ outcome }) => outcome)).toEqual(['204', '204']);
      }
      const { activeMs, finishedAt } = REPORTS[kept];
      expect((await results()).runs).toMatchObject([{ activeMs, finishedAt }]);
    });

    test('a learner can neither read nor replace another’s run', async () => {
      const { code, path, results } = await openClass();
      const runId = randomUUID();
      await ana.report(code, REPORTS.middle, runId);
      await ben.report(code, REPORTS.end, runId);

      const { runs } = await results();
      expect(
        Object.fromEntries(runs.map(run => [run.email, run.activeMs])),
      ).toEqual({
        [ana.user.email]: 4000,
        [ben.user.email]: 9000,
      });
      for (const ending of ['', '/runs', '.csv']) {
        expect((await ben.get(path + ending)).outcome).toBe('404 not_found');
      }
    });

    test('results outlast the link, and go with the learner’s account or the backup', async () => {
      const { course, code, results } = await openClass();
      const leaver = await site.signIn();
      await leaver.report(code, newReport());
      await ana.report(code, newReport());

      await author.delete(`/courses/${course.id}/share`);
      expect((await ben.report(code, newReport())).outcome).toBe(
        '410 link_revoked',
      );
      expect(await results()).toMatchObject({
        totals: { runs: 2 },
        stages: [{}, {}],
      });

      await leaver.delete('/account');
      expect((await results()).runs).toMatchObject([{ email: ana.user.email }]);

      await author.delete(`/courses/${course.id}/backup`);
      await author.backUp(course);
      expect(await results()).toMatchObject({
        totals: { runs: 0, averageScore: null, averageActiveMs: null },
        runs: [],
      });
    });

    test.each([
      [{ version: 2 }, 'Version 2 has not been published'],
      [{ right: 3, asked: 2 }, 'right must be at most asked'],
      [{ activeMs: -1 }, 'activeMs'],
      [{ activeMs: 1e12 }, 'activeMs'],
      [{ startedAt: 'yesterday' }, 'startedAt'],
      [{ stages: [{ stageId: 'one', activeMs: 0, wrongTaps: 0 }] }, 'stageId'],
    ])('a report with %j is refused', async (fields, message) => {
      const { code } = await openClass();
      const reply = await ana.report(code, newReport(fields));
      expect(reply.outcome).toBe('400 invalid_request');
      expect(reply.body.error.message).toContain(message);
    });

    test('the CSV opens in a spreadsheet, where titles and addresses stay text', async () => {
      const { code, path, visits } = await openClass({
        title: '../Valves: "A/B"',
        stageTitles: ['=SUM(A1), "now";\nÖl', '3/4'],
      });
      const learner = await site.signIn('=1+2@school.test');
      await learner.report(code, {
        ...REPORTS.end,
        right: 2,
        asked: 3,
        stages: visits([8600, 4]),
      });

      const { bytes, headers } = await author.get(`${path}.csv`);
      expect(headers['content-type']).toBe('text/csv; charset=utf-8');
      expect(headers['content-disposition']).toBe(
        'attachment; filename="Valves A B results.csv"',
      );
      expect(bytes.toString()).toMatch(/^\ufeffLearner,.*\r\n$/s);
      expect(parse(bytes, { bom: true, columns: true })).toEqual([
        {
          Learner: "'=1+2@school.test",
          Version: '1',
          Status: 'Completed',
          'Started (UTC)': '2027-01-05 09:00:00',
          'Completed (UTC)': '2027-01-05 09:30:15',
          Seconds: '9',
          'Right first time': '2',
          Asked: '3',
          'Score (%)': '67',
          'Seconds: 1.1 =SUM(A1), "now";\nÖl': '9',
          'Wrong taps: 1.1 =SUM(A1), "now";\nÖl': '4',
          'Seconds: 1.2 3/4': '',
          'Wrong taps: 1.2 3/4': '',
        },
      ]);
      const german = await author.get(`${path}.csv`, {
        'Accept-Language': 'de',
      });
      expect(german.bytes.toString()).toContain(';1;Abgeschlossen;');
    });

    test('1,000 learners open as one page, and the pages and the CSV hold each once', async () => {
      const { course, path, results } = await openClass();
      await site.sql(
        `WITH learners AS (
           INSERT INTO users (id, email, created_at)
           SELECT gen_random_uuid(), n || '@cohort.test', now() FROM generate_series(1, 1000) n
           RETURNING id, split_part(email, '@', 1)::int AS n
         )
         INSERT INTO runs
         SELECT id, $1, $2, id, 1, to_timestamp(n % 7), CASE WHEN n % 4 = 0 THEN now() END,
                2000, 1, 2, ARRAY[$3::uuid], ARRAY[2000], ARRAY[3]
         FROM learners`,
        author.user.id,
        course.id,
        course.lessons[0].stages[0].id,
      );

      const first = await results();
      expect(first.runs).toHaveLength(50);
      expect(first.totals).toMatchObject({
        learners: 1000,
        completedLearners: 250,
      });
      expect(first.stages[0]).toMatchObject({ runs: 1000, wrongTaps: 3000 });

      const pages = [first];
      while (pages.at(-1).next) {
        pages.push(
          (await author.get(`${path}/runs?after=${pages.at(-1).next}`)).body,
        );
      }
      const emails = pages.flatMap(({ runs }) =>
        runs.map(({ email }) => email),
      );
      expect(pages).toHaveLength(20);
      expect(new Set(emails).size).toBe(1000);
      const csv = parse((await author.get(`${path}.csv`)).bytes, { from: 2 });
      expect(csv.map(([email]) => email)).toEqual(emails);
    });
  });
}
