import { randomBytes } from 'node:crypto';
import { UPLOAD_PART_BYTES } from '../../../src/course/api/backups';
import { MEGABYTE } from '../../../src/course/limits';
import { eventually } from '../support/eventually';
import { newFile, times, underNewId } from '../support/fixtures';

export function describeMedia(site) {
  describe('media', () => {
    let author;
    beforeAll(async () => {
      author = await site.signIn();
    });

    test('a file goes up in parts, and is visible only when whole', async () => {
      const part = UPLOAD_PART_BYTES;
      const video = newFile(2 * part + 5, { mime: 'video/mp4' });
      const pending = received => ({ status: 202, body: { received } });

      expect(await author.askAbout(video)).toMatchObject(pending(0));
      expect(await author.uploadPart(video, 0, part)).toMatchObject(
        pending(part),
      );
      expect(await author.uploadPart(video, part, 2 * part)).toMatchObject(
        pending(2 * part),
      );
      expect(await author.askAbout(video)).toMatchObject(pending(2 * part));
      expect((await author.get(`/assets/${video.asset.id}`)).status).toBe(404);

      const last = await author.uploadPart(video, 2 * part, 2 * part + 5);
      expect(last).toMatchObject({
        status: 200,
        body: { remoteKey: expect.any(String) },
      });
      expect(await author.canDownload(video)).toBe(true);
    });

    test.each([0, 500, 2000])(
      'a part at %i, with 1000 received, is told where to go on',
      async start => {
        const photo = newFile();
        await author.uploadPart(photo, 0, 1000);

        const reply = await author.uploadPart(photo, start, start + 1000);
        expect(reply.outcome).toBe('409 wrong_offset');
        expect(reply.body.received).toBe(1000);
      },
    );

    test('of the same part sent five times at once, one counts', async () => {
      const photo = newFile();
      const replies = await Promise.all(
        times(5, () => author.uploadPart(photo, 0, 1000)),
      );

      expect(replies.map(({ status }) => status).sort()).toEqual([
        202, 409, 409, 409, 409,
      ]);
      await author.uploadPart(photo, 1000, 3000);
      expect(await author.canDownload(photo)).toBe(true);
    });

    test('the whole file replaces earlier parts, also when sent five times at once', async () => {
      const photo = newFile();
      await author.uploadPart(photo, 0, 1000);
      const replies = await Promise.all(times(5, () => author.upload(photo)));

      expect(replies.map(({ outcome }) => outcome)).toEqual(
        times(5, () => '200'),
      );
      expect(await author.canDownload(photo)).toBe(true);
    });

    test('a part that is cut off leaves nothing, and the upload resumes before it', async () => {
      const phone = await site.signIn();
      const photo = newFile();
      await phone.uploadPart(photo, 0, 1000);
      const upload = phone.beginPart(photo, 1000, 3000);
      const key = await site.pieceUnderWay(phone);
      upload.cutOff();

      await eventually(async () =>
        expect(
          await site.sql('SELECT FROM media_pieces WHERE key = $1', key),
        ).toEqual([]),
      );
      expect(await site.storedKeys()).not.toContain(key);
      expect((await phone.askAbout(photo)).body).toEqual({ received: 1000 });
      await phone.uploadPart(photo, 1000, 3000);
      expect(await phone.canDownload(photo)).toBe(true);
    });

    test('bytes that the account holds are not sent again for a duplicated course', async () => {
      const photo = newFile();
      const { body } = await author.upload(photo);
      const copy = underNewId(photo);

      expect(await author.askAbout(copy)).toMatchObject({ status: 200, body });
      expect(await author.canDownload(copy)).toBe(true);
    });

    test('a wrong hash is refused, whole or in parts, and the upload can start again', async () => {
      const photo = newFile();
      const damaged = { ...photo, content: randomBytes(3000) };
      expect((await author.upload(damaged)).outcome).toBe('400 wrong_hash');
      await author.uploadPart(damaged, 0, 1000);
      expect((await author.uploadPart(photo, 1000, 3000)).outcome).toBe(
        '400 wrong_hash',
      );

      expect((await author.get(`/assets/${photo.asset.id}`)).status).toBe(404);
      expect((await author.askAbout(photo)).body).toEqual({ received: 0 });
      await author.upload(photo);
      expect(await author.canDownload(photo)).toBe(true);
    });

    test('an asset id keeps its bytes', async () => {
      const photo = newFile();
      await author.upload(photo);

      const reply = await author.upload(newFile(3000, { id: photo.asset.id }));
      expect(reply.outcome).toBe('409 asset_changed');
      expect(await author.canDownload(photo)).toBe(true);
    });

    test.each([
      ['image/jpeg', 20],
      ['application/pdf', 50],
      ['model/gltf-binary', 50],
      ['video/mp4', 500],
    ])('%s may have %i MB and no byte more', async (mime, megabytes) => {
      const bytes = megabytes * MEGABYTE;
      const ask = size => author.askAbout(newFile(1, { mime, bytes: size }));
      expect((await ask(bytes)).outcome).toBe('202');
      expect((await ask(bytes + 1)).outcome).toBe('413 too_large');
    });

    describe('downloading a file that came in three parts', () => {
      const photo = newFile();
      const path = `/assets/${photo.asset.id}`;
      beforeAll(async () => {
        for (const start of [0, 1000, 2000]) {
          await author.uploadPart(photo, start, start + 1000);
        }
      });

      test.each([
        ['0-0', 0, 0],
        ['999-1000', 999, 1000],
        ['1000-1999', 1000, 1999],
        ['500-', 500, 2999],
        ['-1001', 1999, 2999],
        ['2500-9999', 2500, 2999],
      ])('Range %s gives bytes %i to %i', async (range, first, last) => {
        const reply = await author.get(path, { Range: `bytes=${range}` });
        expect(reply.status).toBe(206);
        expect(reply.headers['content-range']).toBe(
          `bytes ${first}-${last}/3000`,
        );
        expect(
          reply.bytes.equals(photo.content.subarray(first, last + 1)),
        ).toBe(true);
      });

      test('a range past the end, a stale If-Range, a known ETag and HEAD', async () => {
        const { headers, bytes } = await author.send('HEAD', path);
        expect(headers).toMatchObject({
          'content-length': '3000',
          'content-type': 'image/png',
        });
        expect(bytes).toHaveLength(0);

        const outcome = async sent => (await author.get(path, sent)).outcome;
        expect(await outcome({ Range: 'bytes=3000-' })).toBe('416 wrong_range');
        expect(await outcome({ Range: 'bytes=1-', 'If-Range': '"old"' })).toBe(
          '200',
        );
        expect(await outcome({ 'If-None-Match': headers.etag })).toBe('304');
      });
    });

    test.each(['text/html', 'image/svg+xml'])(
      'a browser cannot run a file sent as %s',
      async mime => {
        const page = newFile(100, { mime });
        await author.upload(page);

        expect(
          (await author.get(`/assets/${page.asset.id}`)).headers,
        ).toMatchObject({
          'content-type': 'application/octet-stream',
          'content-disposition': 'attachment',
          'content-security-policy': "default-src 'none'; sandbox",
          'x-content-type-options': 'nosniff',
        });
      },
    );
  });
}
