import { RESOLUTIONS, restoreBackup } from '../../src/cloud/backup/restore';
import { discardUnfinishedCourses } from '../../src/storage/courses/writeCourse';
import { newCourse, newFile } from '../server/support/fixtures';
import { createSite } from '../server/support/Site';
import { dumpDatabase, failingAt } from '../support/testDatabase';
import { failureOf, newPhone } from './support/Phone';
import { BACKUP_REQUEST, losing } from './support/relay';

const site = createSite();
const FIRST = 'Isolate the line';

async function backedUp() {
  const [shown, shelved] = [newFile(), newFile()];
  const phone = await newPhone(site);
  const course = newCourse({ shown: [shown], shelved: [shelved] });
  const id = await phone.create(course, [shown, shelved]);
  await phone.backUp(id);
  const other = await newPhone(site, phone.email);
  return { phone, other, id, shown, shelved };
}

/** The server holds the other phone's lesson and photo; this phone has a lesson of its own. */
async function inConflict() {
  const { phone, other, id } = await backedUp();
  await other.restore(id);
  const photo = newFile();
  await other.create({ ...(await other.read(id)), assets: [photo.asset] }, [
    photo,
  ]);
  await other.addLesson(id, 'Theirs');
  await other.backUp(id);
  await phone.addLesson(id, 'Mine');
  await phone.backUp(id);
  expect(await phone.status(id)).toBe('conflict');
  return { phone, other, id, photo };
}

test('a restore brings back the same course, with its ids, its whole shelf and its link', async () => {
  const { phone, other, id, shown, shelved } = await backedUp();
  const share = await phone.publish(id);
  await other.restore(id);
  expect(await other.read(id)).toEqual(await phone.read(id));
  expect([await other.has(shown), await other.has(shelved)]).toEqual([
    true,
    true,
  ]);
  expect(await other.status(id)).toBe('current');
  expect((await other.record(id)).share).toEqual(share);
  expect((await other.uploaded(id)).size).toBe(2);
});

test('a restore is refused at once when the media would not fit', async () => {
  const { other, id } = await backedUp();
  other.files.freeBytes = async () => 5999;
  expect(await failureOf(other.restore(id))).toBe('common.diskFull');
  expect(await other.courses()).toEqual([]);
});

test('"Keep cloud" replaces nothing until everything is downloaded', async () => {
  const { phone, id, photo } = await inConflict();
  const before = dumpDatabase(phone.database);
  phone.relay.lose = losing('reply', /^GET \/assets/);
  expect(await failureOf(phone.keep('cloud', id))).toBe('unreachable');
  expect(dumpDatabase(phone.database)).toBe(before);

  phone.setOnline(true);
  await phone.keep('cloud', id);
  expect(await phone.lessonTitles(id)).toEqual([FIRST, 'Theirs']);
  expect(await phone.has(photo)).toBe(true);
  expect(
    await phone.files.list(`${phone.files.dataFolder}/media`),
  ).toHaveLength(1);
});

test('"Keep local" asks again if the cloud has moved on since the question', async () => {
  const { phone, other, id } = await inConflict();
  await other.addLesson(id, 'Unseen');
  await other.backUp(id);
  await phone.keep('local', id);
  await phone.cloud.backups.resume();
  expect(await phone.status(id)).toBe('conflict');
});

test.each([
  ['a restore', backedUp, 'other', restoreBackup],
  ...['cloud', 'both'].map(choice => [
    `"Keep ${choice}"`,
    inConflict,
    'phone',
    (session, courseId) => RESOLUTIONS[choice](session, { courseId }, {}),
  ]),
])(
  '%s changes nothing, whichever of its statements fails',
  async (_, arrange, who, act) => {
    const { [who]: phone, id } = await arrange();
    const { session } = phone;
    const [visible, stored] = [
      await phone.courses(),
      dumpDatabase(phone.database),
    ];
    let nth = 0;
    for (; ; nth++) {
      const database = failingAt(phone.database, nth);
      const device = { ...session.device, database };
      const failure = await failureOf(act({ ...session, device }, id, {}));
      if (failure === 'no failure') {
        break;
      }
      expect(String(failure)).toContain('injected_failure');
      expect(await phone.courses()).toEqual(visible);
      await discardUnfinishedCourses(phone.database);
      expect(dumpDatabase(phone.database)).toBe(stored);
    }
    expect(nth).toBeGreaterThan(15);
    expect(await phone.courses()).not.toEqual(visible);
  },
);

describe('when the reply to a backup that succeeded is lost', () => {
  async function afterLostReply() {
    const { phone, other, id } = await backedUp();
    await phone.addLesson(id, 'Unconfirmed');
    phone.relay.lose = losing('reply', BACKUP_REQUEST);
    expect(await failureOf(phone.backUp(id))).toBe('unreachable');
    expect(await phone.status(id)).toBe('pending');
    phone.setOnline(true);
    return { phone, other, id };
  }

  test('repeating it is no conflict and no new version', async () => {
    const { phone, id } = await afterLostReply();
    await phone.cloud.backups.resume();
    expect(await phone.status(id)).toBe('current');
    expect((await phone.record(id)).remoteVersion).toBe(2);
  });

  test('an edit and a restart in between are no conflict either', async () => {
    const { phone, other, id } = await afterLostReply();
    await phone.addLesson(id, 'Later');
    await phone.launch();
    await phone.cloud.backups.resume();
    expect(await phone.status(id)).toBe('current');
    await other.restore(id);
    expect(await other.lessonTitles(id)).toEqual([
      FIRST,
      'Unconfirmed',
      'Later',
    ]);
  });

  test("another phone's backup in between is one", async () => {
    const { phone, other, id } = await afterLostReply();
    await other.restore(id);
    await other.addLesson(id, 'Theirs');
    await other.backUp(id);
    await phone.cloud.backups.resume();
    expect(await phone.status(id)).toBe('conflict');
  });
});
