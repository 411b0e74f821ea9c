import { readFile, writeFile } from 'node:fs/promises';
import { RESOLUTIONS, restoreBackup } from '../../../src/cloud/backup/restore';
import { backupStatus } from '../../../src/cloud/backup/status';
import { openCloud } from '../../../src/cloud/openCloud';
import { publishCourse } from '../../../src/cloud/sharing/publish';
import { receiveCourse } from '../../../src/cloud/sharing/receive';
import { createStore } from '../../../src/scene/store';
import { findBackupRecord } from '../../../src/storage/cloud/backups';
import { listUploadedAssetIds } from '../../../src/storage/cloud/uploads';
import { listCourses } from '../../../src/storage/courses/courses';
import { addLesson, listLessons } from '../../../src/storage/courses/lessons';
import { readCourse } from '../../../src/storage/courses/readCourse';
import { writeCourse } from '../../../src/storage/courses/writeCourse';
import { adoptMedia, mediaPath } from '../../../src/storage/media/mediaFiles';
import { newEmail } from '../../server/support/fixtures';
import { codeSentTo } from '../../../dev/backend/scratchBackend';
import { openTestDatabase } from '../../support/testDatabase';
import { createTestFiles } from '../../support/testFiles';
import { startRelay } from './relay';

const transfers = {
  async upload({ url, headers, path, start, end, signal, onBytes }) {
    const body = (await readFile(path)).subarray(start, end);
    const reply = await fetch(url, { method: 'PUT', headers, body, signal });
    onBytes(body.length);
    return { status: reply.status, body: await reply.text() };
  },
  async download({ url, headers, path, signal, onBytes }) {
    const reply = await fetch(url, { headers, signal });
    const body = Buffer.from(await reply.arrayBuffer());
    await writeFile(path, body);
    onBytes(body.length);
    return { status: reply.status };
  },
};

/** The app's cloud layer, without screens, on real SQLite and a real disk. */
class Phone {
  keychain = new Map();
  radio = createStore({ isOn: true });
  files = createTestFiles();
  crashes = [];
  stop = () => {};

  /** Starts the app afresh. Only with `runsByItself` does it catch up on pending work unasked. */
  async launch({ runsByItself } = {}) {
    this.stop();
    const { keychain, radio, database, files, relay } = this;
    const device = {
      database,
      files,
      transfers,
      serverUrl: relay.url,
      crashReports: { report: error => this.crashes.push(error) },
      secrets: {
        get: async key => keychain.get(key) ?? null,
        set: async (key, value) => keychain.set(key, value),
        remove: async key => keychain.delete(key),
      },
      network: {
        watch(listener) {
          listener(radio.get().isOn);
          return radio.subscribe(() => listener(radio.get().isOn));
        },
      },
    };
    this.cloud = await openCloud(device, {
      language: () => 'en',
      onRecordsChanged: async () => {},
    });
    this.stop = runsByItself
      ? this.cloud.start()
      : this.cloud.connection.watchNetwork();
  }

  get state() {
    return this.cloud.connection.state.get();
  }

  get session() {
    return this.state.session;
  }

  async signIn(email) {
    const { openApi, signIn } = this.cloud.connection;
    await openApi.call('POST', '/auth/code', { body: { email } });
    await signIn(email, await codeSentTo(email, this.mailUrl));
    this.email = email;
  }

  setOnline(isOn) {
    this.relay.lose = () => !isOn && 'request';
    this.radio.update({ isOn });
  }

  async create(course, media = []) {
    for (const { asset, content } of media) {
      const path = `${this.files.cacheFolder}/${asset.id}`;
      await writeFile(path, content);
      await adoptMedia(this.files, path, asset);
    }
    await writeCourse(this.database, course, { access: 'own' });
    return course.id;
  }

  async has({ asset, content }) {
    const stored = await readFile(mediaPath(this.files, asset)).catch(() => {});
    return stored?.equals(content) ?? false;
  }

  mediaBytesSent = () =>
    this.relay.calls
      .filter(({ call }) => call.startsWith('PUT /assets'))
      .reduce((sum, { bytes }) => sum + bytes, 0);

  keyOf = courseId => ({ accountId: this.state.user.id, courseId });
  record = id => findBackupRecord(this.database, this.keyOf(id));
  uploaded = id => listUploadedAssetIds(this.database, this.keyOf(id));
  status = async id =>
    backupStatus(
      await this.record(id),
      this.cloud.backups.attemptAt(this.keyOf(id)),
    );

  courses = () => listCourses(this.database);
  read = async id => (await readCourse(this.database, id)).course;
  addLesson = (id, title) => addLesson(this.database, id, title);
  lessonTitles = async id =>
    (await listLessons(this.database, id)).map(({ title }) => title);

  backUp = id => this.cloud.backups.backUp(this.session, id);
  restore = (id, task = {}) => restoreBackup(this.session, id, task);
  publish = id => publishCourse(this.session, this.cloud.backups, id);
  receive = code => receiveCourse(this.session, code, {});

  async keep(choice, courseId) {
    const version = (await this.record(courseId)).conflictVersion;
    await RESOLUTIONS[choice](this.session, { courseId, version }, {});
  }
}

/** A fresh install, signed in. */
export async function newPhone(site, email = newEmail()) {
  const phone = Object.assign(new Phone(), {
    database: await openTestDatabase(),
    relay: await startRelay(site.nextUrl()),
    mailUrl: site.mailUrl,
  });
  site.afterwards(() => {
    phone.stop();
    phone.relay.stop();
  });
  await phone.launch();
  await phone.signIn(email);
  return phone;
}

/** The code or message key with which the work fails. */
export const failureOf = work =>
  work.then(
    () => 'no failure',
    error => error.code ?? error.key ?? error,
  );
