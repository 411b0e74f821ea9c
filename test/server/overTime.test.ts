import { DAY, MINUTE } from '../../server/src/time';
import {
  newCourse,
  newEmail,
  newFile,
  times,
  underNewId,
} from './support/fixtures';
import { createSite } from './support/Site';

const QUOTA = 20_000;

let now = Date.parse('2027-01-05T09:00:00Z');
const site = createSite(() =>
  site.serveHere({
    clock: () => new Date(now),
    policy: { storageQuotaBytes: QUOTA },
  }),
);

async function tidyAfter(milliseconds) {
  now += milliseconds;
  await site.backend.tidyUp();
}

const heldBy = (client, files) =>
  Promise.all(files.map(file => client.canDownload(file)));

describe('expiry', () => {
  test.each([
    [10 * MINUTE - 1, '200'],
    [10 * MINUTE, '401 wrong_code'],
  ])('a code that is %i ms old gives %s', async (age, outcome) => {
    const email = newEmail();
    const code = await site.requestCode(email);
    now += age;
    expect((await site.verify(email, code)).outcome).toBe(outcome);
  });

  test('a token lasts 90 days, and then its row goes', async () => {
    const author = await site.signIn();
    const link = `/shared/${await author.publish(newCourse())}`;
    await tidyAfter(90 * DAY - 1);
    expect((await author.get('/courses')).status).toBe(200);

    now += 1;
    expect((await author.get('/courses')).status).toBe(401);
    expect((await author.get(link)).status).toBe(401);
    await tidyAfter(1);
    expect(
      await site.sql(
        'SELECT FROM sessions UNION ALL SELECT FROM one_time_codes',
      ),
    ).toEqual([]);
  });
});

describe('collecting files', () => {
  test('backups and live links keep theirs, and the rest go after seven days', async () => {
    const author = await site.signIn();
    const files = times(4, () => newFile());
    const [published, dropped, shelved, stray] = files;
    const half = newFile();
    const course = newCourse({ shown: [published], shelved: [dropped] });
    await author.publish(course, files);
    await author.uploadPart(half, 0, 1000);
    now += 3 * DAY;
    await author.backUp(
      { ...newCourse({ shelved: [shelved] }), id: course.id },
      1,
    );

    await tidyAfter(4 * DAY);
    expect(await site.storedKeys()).toHaveLength(5);
    await tidyAfter(1);
    expect(await heldBy(author, [stray, dropped])).toEqual([false, true]);
    expect((await author.askAbout(half)).body).toEqual({ received: 0 });
    await tidyAfter(3 * DAY);
    expect(await heldBy(author, [dropped, published])).toEqual([false, true]);

    await author.delete(`/courses/${course.id}/share`);
    await tidyAfter(8 * DAY);
    expect(await heldBy(author, [published, shelved])).toEqual([false, true]);
    expect(await site.storedKeys()).toHaveLength(1);
  });

  test('a file stays while a duplicated course uses it', async () => {
    const author = await site.signIn();
    const photo = newFile();
    const copy = underNewId(photo);
    const original = newCourse({ shown: [photo] });
    await author.publish(original, [photo]);
    await author.askAbout(copy);
    await author.backUp(newCourse({ shown: [copy] }));
    await author.delete(`/courses/${original.id}/backup`);

    await tidyAfter(8 * DAY);
    expect(await author.canDownload(copy)).toBe(true);
  });

  test('a file that falls due while its backup is being written is kept', async () => {
    const author = await site.signIn();
    const photo = newFile();
    await author.upload(photo);
    const release = await site.holdUpWritesTo('backups');
    const backingUp = author.backUp(newCourse({ shown: [photo] }));
    await site.untilHeldUp(1);
    const collecting = tidyAfter(8 * DAY);
    await site.untilHeldUp(2);
    await release();

    expect((await backingUp).outcome).toBe('200');
    await collecting;
    expect(await author.canDownload(photo)).toBe(true);
  });
});

describe('the storage quota', () => {
  test('counts the same bytes once, and refuses a file before it is sent', async () => {
    const author = await site.signIn();
    const photo = newFile(15_000);
    await author.upload(photo);
    await author.askAbout(underNewId(photo));

    expect((await author.get('/account')).body.storage).toEqual({
      usedBytes: 15_000,
      quotaBytes: QUOTA,
    });
    expect((await author.askAbout(newFile(5001))).outcome).toBe(
      '413 storage_full',
    );
    expect((await author.upload(newFile(5000))).outcome).toBe('200');
  });

  test('holds against simultaneous uploads', async () => {
    const author = await site.signIn();
    const replies = await Promise.all(
      times(5, () => author.uploadPart(newFile(8000), 0, 10)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      202, 202, 413, 413, 413,
    ]);
  });

  test('counts courses too', async () => {
    const author = await site.signIn();
    const course = newCourse();
    await author.upload(newFile(QUOTA));

    expect((await author.backUp(course)).outcome).toBe('413 storage_full');
    expect((await author.restore(course)).status).toBe(404);
  });

  test('has room as soon as a backup is deleted, or an upload has waited a day', async () => {
    const author = await site.signIn();
    const files = times(3, () => newFile(15_000));
    const course = newCourse({ shown: [files[0]] });
    await author.publish(course, [files[0]]);
    expect((await author.upload(files[1])).status).toBe(413);

    await author.delete(`/courses/${course.id}/backup`);
    expect((await author.upload(files[1])).status).toBe(200);
    expect((await author.upload(files[2])).status).toBe(413);

    now += DAY + 1;
    await author.upload(files[2]);
    expect(await heldBy(author, files)).toEqual([false, false, true]);
  });
});
