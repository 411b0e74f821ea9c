import { parse } from 'csv-parse/sync';
import { newReport } from '../support/fixtures';
import { openClass } from '../support/openClass';

export function describeResultsExport(site) {
  describe('reading every result', () => {
    let author;
    beforeAll(async () => {
      author = await site.signIn();
    });

    test('the CSV opens in a spreadsheet, where titles and addresses stay text', async () => {
      const { code, path, visits } = await openClass(author, {
        title: '../Valves: "A/B"',
        stageTitles: ['=SUM(A1), "now";\nÖl', '3/4'],
      });
      const learner = await site.signIn('=1+2@school.test');
      await learner.report(code, {
        ...newReport(),
        activeMs: 9000,
        finishedAt: '2027-01-05T09:30:15.000Z',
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
      const { course, path, results } = await openClass(author);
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
