import { gzipSync } from 'node:zlib';
import { newCourse, newFile, newLargeCourse, times } from '../support/fixtures';

export function describeBackups(site) {
  describe('backups', () => {
    let author;
    beforeAll(async () => {
      author = await site.signIn();
    });

    test('another phone lists and restores a course with its whole shelf', async () => {
      const phone = await site.signIn();
      const [shown, shelved] = [newFile(2000), newFile(500)];
      const course = newCourse({ shown: [shown], shelved: [shelved] });
      await Promise.all([shown, shelved].map(phone.upload));
      expect((await phone.backUp(course)).body).toEqual({ remoteVersion: 1 });

      const tablet = await site.signIn(phone.user.email);
      expect((await tablet.get('/courses')).body.courses).toEqual([
        {
          id: course.id,
          title: 'Valve Basics',
          lessonCount: 1,
          coverAssetId: null,
          mediaBytes: 2500,
          remoteVersion: 1,
          backedUpAt: expect.any(String),
          share: null,
        },
      ]);
      expect((await tablet.restore(course)).body).toEqual({
        remoteVersion: 1,
        course,
      });
      expect(await tablet.canDownload(shelved)).toBe(true);
    });

    test.each([null, 1, 3])(
      'expecting version %s while 2 is held is a conflict',
      async expected => {
        const course = newCourse();
        await author.backUp(course);
        await author.backUp({ ...course, title: 'Second' }, 1);

        const reply = await author.backUp(
          { ...course, title: 'Third' },
          expected,
        );
        expect(reply.outcome).toBe('409 version_conflict');
        expect(reply.body.remoteVersion).toBe(2);
        expect((await author.restore(course)).body.course.title).toBe('Second');
      },
    );

    test.each([null, 1])(
      'of 20 simultaneous different backups of version %s, one wins',
      async version => {
        const course = newCourse();
        if (version) {
          await author.backUp(course);
        }
        const replies = await Promise.all(
          times(20, n =>
            author.backUp({ ...course, title: `Edit ${n}` }, version),
          ),
        );

        const statuses = replies.map(({ status }) => status);
        expect(statuses.toSorted()).toEqual([200, ...times(19, () => 409)]);
        expect((await author.restore(course)).body).toMatchObject({
          remoteVersion: version + 1,
          course: { title: `Edit ${statuses.indexOf(200)}` },
        });
      },
    );

    test('the same content is never a conflict, however it is written', async () => {
      const course = newCourse();
      const reordered = {
        extra: true,
        ...Object.fromEntries(Object.entries(course).reverse()),
      };
      const replies = await Promise.all(
        [course, course, reordered, reordered].map(each => author.backUp(each)),
      );
      expect(replies.map(({ body }) => body)).toEqual(
        times(4, () => ({ remoteVersion: 1 })),
      );
    });

    test('versions go on rising after a deletion, from any expected version', async () => {
      const course = newCourse();
      await author.backUp(course);
      expect(
        (await author.delete(`/courses/${course.id}/backup`)).outcome,
      ).toBe('204');
      expect((await author.restore(course)).outcome).toBe('404 not_found');

      expect((await author.backUp(course, 17)).body).toEqual({
        remoteVersion: 2,
      });
      expect((await author.restore(course)).body.remoteVersion).toBe(2);
    });

    test('absent, half-sent and different files are named, and nothing is stored', async () => {
      const files = times(4, () => newFile());
      const [whole, half, absent, different] = files;
      await author.upload(whole);
      await author.uploadPart(half, 0, 1000);
      await author.upload(newFile(3000, { id: different.asset.id }));
      const course = newCourse({ shelved: files });

      const reply = await author.backUp(course);
      expect(reply.outcome).toBe('400 missing_assets');
      expect(reply.body.assetIds).toEqual(
        [half, absent, different].map(({ asset }) => asset.id),
      );
      expect((await author.restore(course)).status).toBe(404);
    });

    test.each([
      `'); DROP TABLE backups; --`,
      'Zero \u0000 and half a pair \ud83d',
      `Brackets \\" ${'['.repeat(40)} \\`,
      '阀门 🔧 صمام',
    ])('the title %j comes back as it was sent', async title => {
      const course = newCourse({ title, stageTitles: [title] });
      const code = await author.publish(course);

      const { courses } = (await author.get('/courses')).body;
      expect(courses.find(({ id }) => id === course.id).title).toBe(title);
      expect((await author.get(`/shared/${code}`)).body.course).toEqual(course);
      const results = `/courses/${course.id}/results`;
      expect((await author.get(results)).body.stages[0].title).toBe(title);
      expect((await author.get(`${results}.csv`)).outcome).toBe('200');
    });

    test('a body may be gzipped and start with a byte order mark, and an id be upper case', async () => {
      const course = newCourse();
      const path = `/courses/${course.id.toUpperCase()}/backup`;
      const json = JSON.stringify({
        schemaVersion: 1,
        remoteVersion: null,
        course,
      });
      await author.put(path, gzipSync(`\ufeff${json}`), {
        'Content-Encoding': 'gzip',
      });

      const plain = await author.get(path, { 'Accept-Encoding': 'identity' });
      expect(plain.headers['content-encoding']).toBeUndefined();
      expect(plain.body.course).toEqual(course);
    });

    test('a large course is stored, published and refused just as a small one is', async () => {
      const course = newLargeCourse();
      const code = await author.publish(course);
      expect((await author.restore(course)).body.course).toEqual(course);
      expect((await author.get(`/shared/${code}`)).body).toEqual({
        version: 1,
        course,
      });

      course.lessons[0].stages[2].elements[4].scale = 11;
      expect((await author.backUp(course, 1)).body.error).toEqual({
        code: 'invalid_course',
        message:
          'Lesson 1, stage 3, element "Note 5": scale must be at most 10',
      });
    });

    test('no account can read, overwrite, share or delete another’s course or media', async () => {
      const photo = newFile();
      const course = newCourse({ shown: [photo] });
      const code = await author.publish(course, [photo]);
      const stranger = await site.signIn();

      for (const [method, path] of [
        ['GET', `/assets/${photo.asset.id}`],
        ['HEAD', `/assets/${photo.asset.id}`],
        ['GET', `/courses/${course.id}/backup`],
        ['DELETE', `/courses/${course.id}/backup`],
        ['POST', `/courses/${course.id}/share`],
        ['DELETE', `/courses/${course.id}/share`],
      ]) {
        expect((await stranger.send(method, path)).status).toBe(404);
      }
      expect((await stranger.get('/courses')).body.courses).toEqual([]);
      expect((await stranger.askAbout(photo)).body).toEqual({ received: 0 });
      expect((await stranger.backUp(course)).outcome).toBe(
        '400 missing_assets',
      );

      const ownPhoto = newFile(100, { id: photo.asset.id });
      const ownCourse = { ...newCourse({ shown: [ownPhoto] }), id: course.id };
      expect(await stranger.publish(ownCourse, [ownPhoto])).not.toBe(code);
      await stranger.delete(`/courses/${course.id}/backup`);

      expect(await stranger.canDownload(ownPhoto)).toBe(true);
      expect(await author.canDownload(photo, `/shared/${code}`)).toBe(true);
      expect((await author.restore(course)).body).toEqual({
        remoteVersion: 1,
        course,
      });
    });
  });
}
