import { hash } from 'node:crypto';
import { MEGABYTE } from '../../src/course/limits';
import { cableToPostgres } from './support/cable';
import { eventually } from './support/eventually';
import { newCourse, newEmail, newFile, times } from './support/fixtures';
import { createSite, PUBLIC_URL } from './support/Site';

const site = createSite(() => site.prepareProduction());
const { visitor } = site;

describe('starting', () => {
  test('names every setting that is missing', async () => {
    await expect(
      site.startProcess({ SMTP_URL: '', MEDIA_DIR: '' }),
    ).rejects.toThrow(
      /^Exit code 1: .*SMTP_URL is required\nMEDIA_DIR is required unless S3_ENDPOINT is set\n$/s,
    );
  });

  test('names the setting whose service does not answer', async () => {
    const postgres = await cableToPostgres(site.databaseUrl);
    site.afterwards(postgres.remove);
    postgres.cut();
    await expect(
      site.startProcess({ DATABASE_URL: postgres.url }),
    ).rejects.toThrow(/^Exit code 1: .*\nDATABASE_URL: /s);
  });
});

describe('with only the required settings', () => {
  let server;
  beforeAll(async () => {
    server = await site.startProcess({ SMS_URL: '' });
  });
  afterAll(() => server.stop());

  test('it is healthy, and says what it lacks', async () => {
    const author = await site.signIn();
    const wanted = {
      topic: 'Valves',
      level: 'beginner',
      lessons: 1,
      stagesPerLesson: 1,
    };
    const byText = { email: newEmail(), channel: 'sms' };

    expect((await visitor.get('/health')).status).toBe(204);
    expect((await visitor.send('HEAD', '/health')).status).toBe(204);
    expect((await visitor.get('/features')).body).toEqual({
      sms: false,
      ai: false,
    });
    expect((await author.post('/ai/courses', wanted)).outcome).toBe(
      '503 ai_not_set_up',
    );
    expect((await visitor.post('/auth/code', byText)).outcome).toBe(
      '503 sms_not_set_up',
    );
    expect((await author.put('/account/phone')).outcome).toBe(
      '503 sms_not_set_up',
    );
    expect((await visitor.get('/.well-known/assetlinks.json')).status).toBe(
      404,
    );
  });

  test('behind a proxy, limits count the address that the proxy saw', async () => {
    await site.sql(
      'INSERT INTO rate_counts VALUES ($1, 1000, $2)',
      `codesByIp:${hash('sha256', '198.51.100.7')}`,
      Date.now() + 3_600_000,
    );
    const askFrom = async forwarded =>
      (
        await visitor.post(
          '/auth/code',
          { email: newEmail() },
          { 'X-Forwarded-For': forwarded },
        )
      ).status;

    expect(await askFrom('198.51.100.7')).toBe(429);
    expect(await askFrom('203.0.113.1, 198.51.100.7')).toBe(429);
    expect(await askFrom('198.51.100.8')).toBe(204);
  });

  test('behind a proxy, links still name the public address', async () => {
    const author = await site.signIn();
    const course = newCourse();
    await author.backUp(course);
    const { body } = await author.post(
      `/courses/${course.id}/share`,
      {},
      { 'X-Forwarded-Host': 'inner.test' },
    );
    expect(body.link).toBe(`${PUBLIC_URL}/s/${body.code}`);
  });
});

test('it serves the files that let phones open its links', async () => {
  const fingerprints = ['ab', '0c'].map(byte =>
    times(32, () => byte).join(':'),
  );
  await site.startProcess({
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: fingerprints.join(', '),
  });

  const apple = await visitor.get('/.well-known/apple-app-site-association');
  expect(apple.body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.benchstep'], components: [{ '/': '/s/*' }] },
  ]);
  const android = await visitor.get('/.well-known/assetlinks.json');
  expect(android.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.benchstep',
    sha256_cert_fingerprints: fingerprints.map(text => text.toUpperCase()),
  });
});

test('on SIGTERM it finishes the requests under way, and ends by itself', async () => {
  const server = await site.startProcess();
  const author = await site.signIn();
  const upload = author.beginPart(newFile(), 0, 3000);
  await site.pieceUnderWay(author);

  const ending = server.stop('SIGTERM');
  await eventually(() =>
    expect(server.output()).toContain('Finishing the requests'),
  );
  expect((await upload.finish()).outcome).toBe('200');
  expect(await ending).toBe(0);
});

test('killed mid-upload and mid-backup, it has lost nothing that it acknowledged', async () => {
  const server = await site.startProcess();
  const author = await site.signIn();
  const course = newCourse();
  const edited = { ...course, title: 'Edited' };
  const photo = newFile();
  await author.backUp(course);
  await author.uploadPart(photo, 0, 1000);

  author.beginPart(photo, 1000, 3000);
  await site.pieceUnderWay(author);
  // A backup touches this table after it has written the course.
  const release = await site.holdUpWritesTo('media_files');
  const unanswered = author.backUp(edited, 1);
  await site.untilHeldUp(1);
  await server.stop('SIGKILL');
  await release();
  await expect(unanswered).rejects.toThrow();

  await site.startProcess();
  expect((await author.restore(course)).body).toEqual({
    remoteVersion: 1,
    course,
  });
  expect((await author.backUp(edited, 1)).body).toEqual({ remoteVersion: 2 });
  expect((await author.get(`/assets/${photo.asset.id}`)).status).toBe(404);
  expect((await author.askAbout(photo)).body).toEqual({ received: 1000 });
  await author.uploadPart(photo, 1000, 3000);
  expect(await author.canDownload(photo)).toBe(true);
});

test('when the disk takes no more, the part is refused and nothing of it stays', async () => {
  // The system then fails any write past 1 MB at most, as it would on a full disk.
  await site.startProcess({}, [
    '/bin/sh',
    '-c',
    'ulimit -f 1024 && exec "$@"',
    'sh',
  ]);
  const author = await site.signIn();
  const photo = newFile(8 * MEGABYTE);
  await author.uploadPart(photo, 0, 1000);
  const keys = await site.storedKeys();

  expect((await author.uploadPart(photo, 1000, 8 * MEGABYTE)).outcome).toBe(
    '502 storage_failed',
  );
  expect(await site.storedKeys()).toEqual(keys);
  expect((await author.uploadPart(photo, 1000, 2000)).body).toEqual({
    received: 2000,
  });
});
