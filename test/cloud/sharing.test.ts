import { fetchResults } from '../../src/cloud/results/authorResults';
import { queueRun } from '../../src/cloud/results/queueRun';
import { linkStatus } from '../../src/cloud/backup/status';
import { stopSharing } from '../../src/cloud/sharing/publish';
import { checkLink } from '../../src/cloud/sharing/receive';
import { startRun } from '../../src/playback/run';
import { findLink } from '../../src/storage/cloud/courseLinks';
import {
  listQueuedReports,
  saveConsent,
} from '../../src/storage/cloud/reports';
import { deleteCourse } from '../../src/storage/courses/courses';
import { newCourse, newEmail, newFile } from '../server/support/fixtures';
import { createSite } from '../server/support/Site';
import { failureOf, newPhone } from './support/Phone';
import { BACKUP_REQUEST, losing } from './support/relay';

const site = createSite();
const idsIn = course =>
  JSON.stringify(course)
    .match(/[\da-f-]{36}(?=")/g)
    .filter(id => id.includes('-'));

async function shared() {
  const [shown, shelved] = [newFile(), newFile()];
  const course = newCourse({ shown: [shown], shelved: [shelved] });
  const [author, learner] = [await newPhone(site), await newPhone(site)];
  const id = await author.create(course, [shown, shelved]);
  const { code } = await author.publish(id);
  return { author, learner, course, id, code, shown, shelved };
}

describe('a link', () => {
  test('gives a read-only course with ids of its own and only the media in use', async () => {
    const { learner, course, code, shown, shelved } = await shared();
    const copy = await learner.read(await learner.receive(code));
    expect(await learner.courses()).toMatchObject([
      { access: 'shared', title: course.title },
    ]);
    expect(idsIn(copy).filter(id => idsIn(course).includes(id))).toEqual([]);
    expect([await learner.has(shown), await learner.has(shelved)]).toEqual([
      true,
      false,
    ]);
  });

  test('gives no course until its media is on the phone', async () => {
    const { learner, code } = await shared();
    learner.relay.lose = losing('reply', /assets/);
    expect(await failureOf(learner.receive(code))).toBe('unreachable');
    expect(await learner.courses()).toEqual([]);
  });

  test('opened twice at once by its author gives one copy, and leaves the original', async () => {
    const { author, id, code } = await shared();
    const original = await author.read(id);
    await Promise.all([author.receive(code), author.receive(code)]);
    expect(await author.courses()).toHaveLength(2);
    expect(await author.read(id)).toEqual(original);
  });

  test('holds later backups back until they are published, then offers the update', async () => {
    const { author, learner, id, code } = await shared();
    const copyId = await learner.receive(code);
    const check = async () =>
      checkLink(learner.session, await findLink(learner.database, copyId));
    await author.addLesson(id, 'Draft');
    await author.backUp(id);
    expect(linkStatus(await author.record(id))).toBe('changed');
    expect(await check()).toBe('current');

    expect((await author.publish(id)).code).toBe(code);
    expect(linkStatus(await author.record(id))).toBe('current');
    expect(await check()).toBe('outdated');
    expect(await learner.receive(code)).toBe(copyId);
    expect(await learner.lessonTitles(copyId)).toContain('Draft');

    await stopSharing(author.session, id);
    expect(await check()).toBe('revoked');
    expect(await failureOf(learner.receive(code))).toBe('link_revoked');
  });

  test('never gets an edit that was made after Publish was tapped', async () => {
    const { author, learner, id, code } = await shared();
    author.relay.lose = losing('request', BACKUP_REQUEST);
    expect(await failureOf(author.publish(id))).toBe('unreachable');
    await author.addLesson(id, 'Secret');
    author.setOnline(true);
    await author.cloud.backups.resume();
    expect(await author.status(id)).toBe('current');

    author.relay.lose = call =>
      call === 'GET /courses' && author.addLesson(id, 'Secret');
    expect(await failureOf(author.publish(id))).toBe('version_conflict');
    expect(
      await learner.lessonTitles(await learner.receive(code)),
    ).not.toContain('Secret');
  });
});

describe('a run', () => {
  async function playing({ agrees = true } = {}) {
    const { author, learner, id, code } = await shared();
    const copyId = await learner.receive(code);
    const key = learner.keyOf(copyId);
    const { database } = learner;
    const link = await findLink(database, copyId);
    const stageId = (await learner.read(copyId)).lessons[0].stages[1].id;
    const run = startRun(stageId, Date.now());
    if (agrees) {
      await saveConsent(database, key, true);
    }
    return {
      author,
      learner,
      id,
      key,
      start: () => queueRun(database, key.accountId, link, run),
      finish: () =>
        queueRun(database, key.accountId, link, {
          ...run,
          finishedAt: run.startedAt,
          stages: {
            [stageId]: { activeMs: 4000, wrongTaps: 2, firstTry: 'wrong' },
          },
        }),
      async results() {
        await learner.cloud.reports.resume();
        return fetchResults(author.session, id);
      },
    };
  }

  test("counts once under the author's stage ids, however often it is sent", async () => {
    const { learner, key, finish, results } = await playing();
    await finish();
    await deleteCourse(learner.database, key.courseId);
    learner.relay.lose = losing('reply', /runs/);
    await results();
    learner.setOnline(true);

    expect(await results()).toMatchObject({
      runs: [{ email: learner.email, activeMs: 4000, right: 0, asked: 1 }],
      stages: [{ runs: 0 }, { runs: 1, wrongTaps: 2, averageActiveMs: 4000 }],
    });
    expect(
      learner.relay.calls.filter(({ call }) => /runs/.test(call)),
    ).toHaveLength(2);
    expect(await listQueuedReports(learner.database, key.accountId)).toEqual(
      [],
    );
  });

  test('that finishes while an earlier report is on its way arrives finished', async () => {
    const { learner, start, finish, results } = await playing();
    await start();
    learner.relay.lose = finish;
    expect((await results()).totals.completedRuns).toBe(0);
    learner.setOnline(true);
    expect((await results()).totals.completedRuns).toBe(1);
  });

  test('is not sent before the learner agrees, nor after a change of mind', async () => {
    const { learner, key, finish, results } = await playing({ agrees: false });
    await finish();
    expect((await results()).runs).toEqual([]);
    await saveConsent(learner.database, key, true);
    await finish();
    await saveConsent(learner.database, key, false);
    expect((await results()).runs).toEqual([]);
  });

  test('is not sent under another account', async () => {
    const { learner, finish, results } = await playing();
    await finish();
    await learner.cloud.connection.signOut();
    await learner.signIn(newEmail());
    expect((await results()).runs).toEqual([]);
  });

  test('leaves the queue when its link was revoked', async () => {
    const { author, learner, id, key, finish, results } = await playing();
    await finish();
    await stopSharing(author.session, id);
    expect((await results()).runs).toEqual([]);
    expect(await listQueuedReports(learner.database, key.accountId)).toEqual(
      [],
    );
  });
});
