import { Client } from '../support/Client';
import { newCourse, newFile, times } from '../support/fixtures';
import { PUBLIC_URL } from '../support/Site';

export function describeSharing(site) {
  describe('sharing', () => {
    let author;
    let learner;
    beforeAll(async () => {
      [author, learner] = await Promise.all(times(2, () => site.signIn()));
    });

    test('a link gives the course and the media in use, and no unused shelf item', async () => {
      const files = times(3, () => newFile());
      const [shown, cover, unused] = files;
      const course = newCourse({ shown: [shown], shelved: [cover, unused] });
      course.coverAssetId = cover.asset.id;
      const link = `/shared/${await author.publish(course, files)}`;

      expect((await learner.get(link)).body).toEqual({
        version: 1,
        course: { ...course, assets: [shown.asset, cover.asset] },
      });
      expect(await learner.canDownload(shown, link)).toBe(true);
      expect(await learner.canDownload(cover, link)).toBe(true);
      expect(
        (await learner.get(`${link}/assets/${unused.asset.id}`)).status,
      ).toBe(404);
    });

    test('sharing five times at once makes one link, which the list shows', async () => {
      const course = newCourse();
      await author.backUp(course);
      const replies = await Promise.all(times(5, () => author.share(course)));

      const { code } = replies[0].body;
      const share = { code, link: `${PUBLIC_URL}/s/${code}`, version: 1 };
      expect(code).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
      expect(replies.map(({ body }) => body)).toEqual(times(5, () => share));
      const { courses } = (await author.get('/courses')).body;
      expect(courses.find(({ id }) => id === course.id).share).toEqual(share);
    });

    test('a code is read without regard to case, spaces or dashes', async () => {
      const code = await author.publish(newCourse());
      const typed = ` ${code.slice(0, 4)} – ${code.slice(4)}`.toLowerCase();
      expect(
        (await learner.get(`/shared/${encodeURIComponent(typed)}`)).outcome,
      ).toBe('200');
    });

    test('an edit stays private until it is published, under the same code', async () => {
      const course = newCourse();
      const code = await author.publish(course);
      const link = `/shared/${code}`;
      const known = { 'If-None-Match': (await learner.get(link)).headers.etag };
      const photo = newFile();
      const edited = {
        ...newCourse({ title: 'Draft', shown: [photo] }),
        id: course.id,
      };
      await author.upload(photo);
      await author.backUp(edited, 1);

      expect((await learner.get(link)).body).toEqual({ version: 1, course });
      expect((await learner.get(link, known)).status).toBe(304);
      expect(await learner.canDownload(photo, link)).toBe(false);
      const stale = await author.share(course, { remoteVersion: 1 });
      expect(stale).toMatchObject({ status: 409, body: { remoteVersion: 2 } });

      const fresh = await author.share(course, { remoteVersion: 2 });
      expect(fresh.body).toMatchObject({ code, version: 2 });
      expect((await learner.get(`${link}/version`)).body).toEqual({
        version: 2,
      });
      for (const reply of await Promise.all(
        times(2, () => learner.get(link, known)),
      )) {
        expect(reply.body).toEqual({ version: 2, course: edited });
      }
      expect(await learner.canDownload(photo, link)).toBe(true);
    });

    test.each(['share', 'backup'])(
      'deleting the %s revokes the code for good',
      async what => {
        const photo = newFile();
        const course = newCourse({ shown: [photo] });
        const code = await author.publish(course, [photo]);
        const link = `/shared/${code}`;
        const [{ headers }] = await Promise.all(
          times(2, () => learner.get(link)),
        );

        expect(
          (await author.delete(`/courses/${course.id}/${what}`)).outcome,
        ).toBe('204');
        expect(await author.publish(course)).not.toBe(code);

        for (const path of [
          link,
          link,
          `${link}/version`,
          `${link}/assets/${photo.asset.id}`,
        ]) {
          expect(
            await learner.get(path, { 'If-None-Match': headers.etag }),
          ).toMatchObject({
            status: 410,
            body: { error: { message: 'This course is no longer shared' } },
          });
        }
      },
    );

    test('each of many simultaneous requests gets its own answer', async () => {
      const titles = ['Pumps', 'Valves'];
      const codes = await Promise.all(
        titles.map(title => author.publish(newCourse({ title }))),
      );
      const outsider = new Client(site.nextUrl, { accessToken: 'made-up' });
      const cases = times(12, () => [
        [learner, codes[0], 'Pumps'],
        [outsider, codes[0], '401 unauthorized'],
        [author, codes[1], 'Valves'],
        [learner, 'ZZZZZZZZ', '404 not_found'],
        [learner, codes[1], 'Valves'],
      ]).flat();

      const replies = await Promise.all(
        cases.map(([client, code]) => client.get(`/shared/${code}`)),
      );
      expect(
        replies.map(({ body, outcome }) => body.course?.title ?? outcome),
      ).toEqual(cases.map(([, , answer]) => answer));
    });

    test('somebody who tries code after code is stopped and signed out', async () => {
      const guesser = await site.signIn();
      const replies = await Promise.all(
        times(100, n => guesser.get(`/shared/GUESS${n}`)),
      );
      expect(new Set(replies.map(({ outcome }) => outcome))).toEqual(
        new Set(['404 not_found']),
      );

      expect((await guesser.get('/shared/ZZZZZZZZ')).outcome).toBe(
        '429 rate_limited',
      );
      const code = await author.publish(newCourse());
      expect((await guesser.get(`/shared/${code}`)).status).toBe(401);
    });

    test('the link’s page opens the app, and shows nothing of the course', async () => {
      const code = await author.publish(newCourse());
      const page = (
        await site.visitor.get(`/s/${code.toLowerCase()}`)
      ).bytes.toString();

      expect(page).toContain(
        `<a href="benchstep://s/${code}">Open in Benchstep</a>`,
      );
      expect(page).not.toContain('Valve');
      const german = await site.visitor.get(`/s/${code}`, {
        'Accept-Language': 'de',
      });
      expect(german.bytes.toString()).toContain('In Benchstep öffnen');
    });

    test('a mangled link gets a page that says so, without repeating it', async () => {
      const reply = await site.visitor.get(
        `/s/${encodeURIComponent('<script>')}`,
      );
      expect(reply.status).toBe(404);
      expect(reply.bytes.toString()).toContain('This link is incomplete');
      expect(reply.bytes.toString()).not.toContain('script');
    });
  });
}
