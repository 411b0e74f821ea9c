import { randomUUID } from 'node:crypto';
import { newReport, times } from '../support/fixtures';
import { openClass } from '../support/openClass';

const FINISHED_AT = '2027-01-05T09:30:15.000Z';

export function describeResults(site) {
  describe('results', () => {
    let author;
    let ana;
    let ben;
    beforeAll(async () => {
      [author, ana, ben] = await Promise.all(times(3, () => site.signIn()));
    });

    test('the author sees rows, totals and the hard stage', async () => {
      const { code, results, visits } = await openClass(author, {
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
      const { code, results } = await openClass(author);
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
      const { code, path, results } = await openClass(author);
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
      const { course, code, results } = await openClass(author);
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
      const { code } = await openClass(author);
      const reply = await ana.report(code, newReport(fields));
      expect(reply.outcome).toBe('400 invalid_request');
      expect(reply.body.error.message).toContain(message);
    });
  });
}
