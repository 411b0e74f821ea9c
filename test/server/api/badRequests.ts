import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { MEGABYTE } from '../../../src/course/limits';
import { newCourse, newFile, newReport } from '../support/fixtures';

export function describeBadRequests(site) {
  describe('bad requests', () => {
    const course = newCourse();
    const backup = { schemaVersion: 1, remoteVersion: 1, course };
    const backupPath = `/courses/${course.id}/backup`;
    let author;
    let routes;
    beforeAll(async () => {
      author = await site.signIn();
      const code = await author.publish(course);
      routes = [
        ['POST', '/auth/code', { email: '', channel: 'email' }],
        [
          'POST',
          '/auth/verify',
          { email: 'nobody@school.test', code: '123456' },
        ],
        ['PUT', '/account/phone', { phone: '' }],
        ['POST', '/account/phone/verify', { code: '123456' }],
        ['PUT', backupPath, backup],
        ['POST', `/courses/${course.id}/share`, { remoteVersion: 1 }],
        ['PUT', `/shared/${code}/runs/${course.id}`, newReport()],
        [
          'POST',
          '/ai/courses',
          { topic: 'Valves', level: '', lessons: 1, stagesPerLesson: 1 },
        ],
      ];
    });

    test.each([
      ['cut short', '{"email": "a', 'not valid JSON'],
      ['not UTF-8', Buffer.from('{"title": "Öl"}', 'latin1'), 'not valid JSON'],
      ['a list', '[]', 'must be of type object'],
      ['null', 'null', 'must be of type object'],
      [
        'deeply nested',
        `{"a":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
        'nested more than 32 deep',
      ],
    ])(
      'every route explains a body that is %s',
      async (_what, body, message) => {
        for (const [method, path] of routes) {
          const reply = await author.send(method, path, Buffer.from(body));
          expect(reply.outcome).toBe('400 invalid_request');
          expect(reply.body.error.message).toContain(message);
        }
      },
    );

    test('an oversized body is refused before it is sent', async () => {
      const { asset } = newFile();
      for (const [method, path] of [
        ...routes,
        ['PUT', `/assets/${asset.id}`],
      ]) {
        const { request, reply } = author.open(method, path, {
          'Content-Length': 600 * MEGABYTE,
          'X-Content-SHA256': asset.sha256,
        });
        request.flushHeaders();
        expect((await reply).outcome).toBe('413 too_large');
        request.destroy();
      }
    });

    test.each([
      [
        'unpacks past the limit',
        () => gzipSync(Buffer.alloc(65 * MEGABYTE, ' ')),
        '413 too_large',
      ],
      [
        'holds millions of objects',
        () => gzipSync(`[${'{},'.repeat(2e6)}{}]`),
        '400 invalid_request',
      ],
      ['is no gzip', () => Buffer.from('{}'), '400 invalid_request'],
    ])('a gzipped backup that %s is refused', async (_what, body, outcome) => {
      const reply = await author.put(backupPath, body(), {
        'Content-Encoding': 'gzip',
      });
      expect(reply.outcome).toBe(outcome);
    });

    test.each([
      [
        'a newer format',
        { schemaVersion: 2, course: 'anything' },
        '400 newer_schema',
      ],
      ['a newer course', { course: { schemaVersion: 2 } }, '400 newer_schema'],
      ['another course', { course: newCourse() }, '400 invalid_request'],
      [
        'a blank title',
        { course: { ...course, title: ' ' } },
        '400 invalid_course',
      ],
      ['a version in words', { remoteVersion: 'one' }, '400 invalid_request'],
    ])('a backup with %s is refused', async (_what, fields, outcome) => {
      expect(
        (await author.put(backupPath, { ...backup, ...fields })).outcome,
      ).toBe(outcome);
    });

    test.each([
      ['X-Content-SHA256', 'abc'],
      ['Content-Type', 'picture'],
      ['Content-Range', 'bytes 0-9'],
      ['Content-Range', 'bytes 9-0/10'],
      ['Content-Range', 'bytes 0-9/5'],
      ['Content-Range', 'bytes 0-4/10'],
    ])('an upload with %s: %s names that header', async (header, value) => {
      const { asset, content } = newFile(10);
      const reply = await author.put(`/assets/${asset.id}`, content, {
        'X-Content-SHA256': asset.sha256,
        [header]: value,
      });
      expect(reply.outcome).toBe('400 invalid_request');
      expect(reply.body.error.message).toContain(header);
    });

    test.each([
      ['/nothing', '404 not_found'],
      ['/shared/%00', '404 not_found'],
      ['/shared/%E0%A4%A', '400 invalid_request'],
      ['/courses/7/backup', '400 invalid_request'],
      ['/assets/..%2Fphoto.png', '400 invalid_request'],
      ['/courses/{id}/results/runs?after=x&after=y', '400 invalid_request'],
    ])('GET %s gives %s', async (path, outcome) => {
      expect((await author.get(path.replace('{id}', course.id))).outcome).toBe(
        outcome,
      );
    });

    test('no value in any field makes the server fail', async () => {
      const value = fc.oneof(
        fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
        fc.constantFrom(
          '\0',
          2 ** 31,
          -0.5,
          1e308,
          { toString: 1 },
          [null],
          '+999999-01-01',
        ),
      );
      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...routes),
          fc.nat(),
          value,
          async ([method, path, body], pick, odd) => {
            const fields = Object.keys(body);
            const reply = await author.send(method, path, {
              ...body,
              [fields[pick % fields.length]]: odd,
            });
            expect(reply.status).toBeLessThan(500);
          },
        ),
        { seed: 4, numRuns: 250 },
      );
    });
  });
}
