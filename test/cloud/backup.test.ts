import { writeFile } from 'node:fs/promises';
import { COURSE_SIZES, generateCourse } from '../../dev/generateCourse';
import {
  deleteBackup,
  refreshBackups,
} from '../../src/cloud/backup/backupList';
import { UPLOAD_PART_BYTES } from '../../src/course/api/backups';
import { MEGABYTE } from '../../src/course/limits';
import { markUploaded } from '../../src/storage/cloud/uploads';
import { duplicateCourse } from '../../src/storage/courses/duplicateCourse';
import { listDeep } from '../../src/storage/media/folders';
import { mediaPath } from '../../src/storage/media/mediaFiles';
import { eventually } from '../server/support/eventually';
import { newCourse, newEmail, newFile } from '../server/support/fixtures';
import { createSite } from '../server/support/Site';
import { failureOf, newPhone } from './support/Phone';
import { BACKUP_REQUEST, losing } from './support/relay';

const QUOTA = 12 * MEGABYTE;
const site = createSite(started =>
  started.serveHere({ policy: { storageQuotaBytes: QUOTA } }),
);

async function authorWith(...files) {
  const phone = await newPhone(site);
  return [phone, await phone.create(newCourse({ shelved: files }), files)];
}

const reachesStatus = (phone, id, status) =>
  eventually(async () => expect(await phone.status(id)).toBe(status));

test('the status follows edits, and media goes before the course', async () => {
  const photo = newFile();
  const [phone, id] = await authorWith(photo);
  expect(await phone.status(id)).toBe('none');

  await phone.backUp(id);
  expect(await phone.status(id)).toBe('current');
  expect(await phone.uploaded(id)).toEqual(new Set([photo.asset.id]));
  expect(phone.relay.calls.at(-1).call).toMatch(BACKUP_REQUEST);
  expect(await listDeep(phone.files, phone.files.cacheFolder)).toEqual([]);

  await phone.addLesson(id, 'Later');
  await phone.cloud.backups.resume();
  expect(await phone.status(id)).toBe('changed');
});

test('a cut-off upload goes on after a restart, and no byte is sent twice, also for a duplicate', async () => {
  const video = newFile(UPLOAD_PART_BYTES + 500, {
    kind: 'video',
    mime: 'video/mp4',
  });
  const [phone, id] = await authorWith(video);
  phone.relay.lose = (_, headers) =>
    headers['content-length'] === '500' && 'request';
  expect(await failureOf(phone.backUp(id))).toBe('unreachable');
  expect(await phone.status(id)).toBe('pending');
  expect(await refreshBackups(phone.session)).toEqual([]);

  phone.setOnline(false);
  await phone.launch({ runsByItself: true });
  expect(await phone.status(id)).toBe('pending');
  phone.setOnline(true);
  await reachesStatus(phone, id, 'current');

  await phone.backUp(await duplicateCourse(phone.database, id));
  expect(await refreshBackups(phone.session)).toHaveLength(2);
  expect(phone.mediaBytesSent()).toBe(video.asset.bytes);
  expect(phone.crashes).toEqual([]);
});

test('a backup goes on by itself when only the server was away', async () => {
  const [phone, id] = await authorWith();
  await phone.launch({ runsByItself: true });
  phone.relay.lose = () => 'request';
  expect(await failureOf(phone.backUp(id))).toBe('unreachable');
  phone.relay.lose = () => null;
  await reachesStatus(phone, id, 'current');
});

test('a pending backup and "Uploaded" belong to the account that asked', async () => {
  const [phone, id] = await authorWith(newFile());
  const asker = phone.email;
  phone.relay.lose = losing('request', BACKUP_REQUEST);
  await failureOf(phone.backUp(id));
  phone.setOnline(true);

  await phone.cloud.connection.signOut();
  await phone.signIn(newEmail());
  await phone.cloud.backups.resume();
  expect(await refreshBackups(phone.session)).toEqual([]);
  expect(await phone.status(id)).toBe('none');
  expect((await phone.uploaded(id)).size).toBe(0);

  await phone.cloud.connection.signOut();
  await phone.signIn(asker);
  await phone.cloud.backups.resume();
  expect(await phone.status(id)).toBe('current');
});

test.each([
  ['Signing out', phone => phone.cloud.connection.signOut(), 'pending'],
  [
    'Cancel',
    (phone, id) => phone.cloud.backups.cancel(phone.keyOf(id)),
    'none',
  ],
])('%s stops a backup that is under way', async (_, interrupt, status) => {
  const [phone, id] = await authorWith(newFile());
  phone.relay.lose = call =>
    call.startsWith('PUT /assets') &&
    interrupt(phone, id).then(() => 'request');
  expect(await failureOf(phone.backUp(id))).toBe('cancelled');
  await phone.signIn(phone.email);
  expect(await phone.status(id)).toBe(status);
  expect(await refreshBackups(phone.session)).toEqual([]);
});

test('media that the server has lost is sent again', async () => {
  const photo = newFile();
  const [phone, id] = await authorWith(photo);
  await phone.database.batch([markUploaded(phone.keyOf(id), photo.asset.id)]);
  await phone.backUp(id);
  expect(await phone.status(id)).toBe('current');
  expect(phone.mediaBytesSent()).toBe(photo.asset.bytes);
});

test.each([10, 3000])(
  'a file that was overwritten with %i bytes is named',
  async size => {
    const photo = newFile(3000);
    const [phone, id] = await authorWith(photo);
    await writeFile(mediaPath(phone.files, photo.asset), Buffer.alloc(size));
    await expect(phone.backUp(id)).rejects.toMatchObject({
      key: 'sharing.failure.damagedHere',
      values: { name: 'valve.png' },
    });
  },
);

test('a backup past the quota fails before any byte is sent, and holds up no other', async () => {
  const [phone, id] = await authorWith(newFile(QUOTA + 1));
  const small = await phone.create(newCourse());
  const outcomes = [id, small].map(each => failureOf(phone.backUp(each)));
  expect(await Promise.all(outcomes)).toEqual(['storage_full', 'no failure']);
  expect(await phone.status(id)).toBe('failed');
  expect(phone.mediaBytesSent()).toBe(0);
});

test('a phone learns that another has shared, then deleted, its backup', async () => {
  const [phone, id] = await authorWith(newFile());
  await phone.backUp(id);
  const other = await newPhone(site, phone.email);
  await other.restore(id);

  const share = await other.publish(id);
  await refreshBackups(phone.session);
  expect((await phone.record(id)).share).toEqual(share);

  await deleteBackup(other.session, id);
  await refreshBackups(phone.session);
  expect(await phone.status(id)).toBe('none');
  expect((await phone.record(id)).share).toBeNull();
  expect((await phone.uploaded(id)).size).toBe(0);
});

test('a large course is written a lesson at a time, with progress that only rises', async () => {
  const phone = await newPhone(site);
  const course = generateCourse(COURSE_SIZES.tenTimes, 1);
  await phone.create(course);
  const appendText = jest.spyOn(phone.files, 'appendText');
  const { backups } = phone.cloud;
  const heard = [];
  backups.subscribe(() =>
    heard.push(backups.attemptAt(phone.keyOf(course.id))?.progress ?? 1),
  );

  await phone.backUp(course.id);

  const pieces = appendText.mock.calls.map(([, text]) => text.length);
  expect(Math.max(...pieces)).toBeLessThan(JSON.stringify(course).length / 15);
  expect(new Set(heard).size).toBeGreaterThan(course.lessons.length);
  expect(heard).toEqual(heard.toSorted((a, b) => a - b));
});
