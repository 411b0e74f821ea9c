import { randomUUID } from 'node:crypto';
import { startInbox } from '../../dev/backend/inbox';
import { createKannelSms } from '../../server/src/messages/kannelSms';
import { createSmtpMailer } from '../../server/src/messages/smtpMailer';
import { DAY } from '../../server/src/time';
import { cableTo, cableToPostgres } from './support/cable';
import { eventually } from './support/eventually';
import { newCourse, newEmail, newFile, newReport } from './support/fixtures';
import { createSite } from './support/Site';

let now = Date.now();
let postgres;
let smtp;
let gateway;
let mailer;
let author;

const site = createSite(async () => {
  const inbox = await startInbox();
  postgres = await cableToPostgres(site.databaseUrl);
  smtp = await cableTo(inbox.smtpUrl);
  gateway = await cableTo(inbox.smsUrl);
  for (const cleanUp of [
    inbox.stop,
    postgres.remove,
    smtp.remove,
    gateway.remove,
  ]) {
    site.afterwards(cleanUp);
  }
  mailer = createSmtpMailer(smtp.url, 'codes@benchstep.test');
  await site.serveHere({
    databaseUrl: postgres.url,
    mailer,
    sms: createKannelSms(gateway.url),
    clock: () => new Date(now),
  });
  site.mailUrl = inbox.mailUrl;
  await site.backend.tidyUp();
  author = await site.signIn();
});

test('without PostgreSQL the server says so, and it recovers by itself', async () => {
  const course = newCourse();
  const code = await author.publish(course);
  const tryAll = async () => [
    (await author.get(`/shared/${code}`)).outcome,
    (await author.backUp({ ...course, title: 'Edited' }, 1)).outcome,
    (await author.upload(newFile())).outcome,
    (await site.visitor.post('/auth/code', { email: newEmail() })).outcome,
  ];

  postgres.cut();
  const during = await tryAll();
  postgres.mend();

  expect(new Set(during)).toEqual(new Set(['502 storage_failed']));
  expect(await tryAll()).toEqual(['200', '200', '200', '204']);
});

test('without the mail server, trying again uses up neither the last code nor the limit', async () => {
  const email = newEmail();
  const code = await site.requestCode(email);
  const outcomes = new Set();
  smtp.cut();
  for (let tries = 0; tries < 12; tries += 1) {
    outcomes.add((await site.visitor.post('/auth/code', { email })).outcome);
  }
  smtp.mend();

  expect(outcomes).toEqual(new Set(['502 mail_failed']));
  expect((await site.verify(email, code)).outcome).toBe('200');
  await site.signIn(email);
});

test('a mail server’s refusal is logged without the address or the code', async () => {
  const email = newEmail();
  const send = jest
    .spyOn(mailer, 'send')
    .mockImplementationOnce(async (to, { subject }) => {
      throw Object.assign(new Error(`550 <${to}> refused "${subject}"`), {
        rejected: [to],
      });
    });
  await site.visitor.post('/auth/code', { email });
  send.mockRestore();

  expect(site.log()).toContain('550 <[hidden]> refused \\"[hidden] is your');
  expect(site.log()).not.toContain(email);
});

test('without the SMS gateway, a number cannot be added until it is back', async () => {
  const add = async () =>
    (await author.put('/account/phone', { phone: '+447700900001' })).outcome;
  gateway.cut();
  const during = await add();
  gateway.mend();
  expect([during, await add()]).toEqual(['502 sms_failed', '204']);
});

test('a backup whose reply was lost is repeated without a conflict', async () => {
  const course = newCourse();
  await author.backUp(course);
  const edited = { ...course, title: 'Edited' };
  const release = await site.holdUpWritesTo('backups');
  const { request } = author.open('PUT', `/courses/${course.id}/backup`);
  request.end(
    JSON.stringify({ schemaVersion: 1, remoteVersion: 1, course: edited }),
  );
  await site.untilHeldUp(1);
  request.destroy();
  await release();
  await eventually(async () =>
    expect((await author.restore(course)).body.remoteVersion).toBe(2),
  );

  expect(await author.backUp(edited, 1)).toMatchObject({
    status: 200,
    body: { remoteVersion: 2 },
  });
});

describe('losing the database at each statement in turn, and at each reply', () => {
  /** `prepare` gives the request to make, and a look at the state before and after it. */
  async function breakEverywhere(prepare) {
    let failures = 0;
    for (let packets = 0, hasDropped = true; hasDropped; packets += 1) {
      const { act, observe, after } = await prepare();
      const before = await observe();
      postgres.dropAfter(packets);
      const { status, outcome } = await act();
      hasDropped = postgres.mend();
      if (status >= 300) {
        failures += 1;
        expect(outcome).toBe('502 storage_failed');
        expect([before, after]).toContainEqual(await observe());
        await act();
      }
      expect(await observe()).toEqual(after);
    }
    expect(failures).toBeGreaterThan(5);
  }

  test('an upload is whole or absent, and leaves no object behind', async () => {
    const files = [];
    await breakEverywhere(async () => {
      const photo = newFile();
      files.push(photo);
      await author.uploadPart(photo, 0, 1000);
      return {
        act: () => author.uploadPart(photo, 1000, 3000),
        observe: async () =>
          (await author.get(`/assets/${photo.asset.id}`)).bytes.toString('hex'),
        after: photo.content.toString('hex'),
      };
    });

    now += DAY;
    await site.backend.tidyUp();
    const inUse = await site.sql(
      'SELECT key FROM media_pieces WHERE file_id IS NOT NULL',
    );
    expect((await site.storedKeys()).sort()).toEqual(
      inUse.map(({ key }) => key).sort(),
    );
    for (const photo of files) {
      expect(await author.canDownload(photo)).toBe(true);
    }
  });

  test('a backup is the old one or the new one', () =>
    breakEverywhere(async () => {
      const course = newCourse();
      const edited = { ...course, title: 'Edited' };
      await author.backUp(course);
      return {
        act: () => author.backUp(edited, 1),
        observe: async () => (await author.restore(course)).body,
        after: { remoteVersion: 2, course: edited },
      };
    }));

  test('a link serves the old version or the new one', () =>
    breakEverywhere(async () => {
      const course = newCourse();
      const edited = { ...course, title: 'Edited' };
      const code = await author.publish(course);
      await author.backUp(edited, 1);
      return {
        act: () => author.share(course),
        observe: async () => (await author.get(`/shared/${code}`)).body,
        after: { version: 2, course: edited },
      };
    }));

  test('a backup and its link are deleted together', () =>
    breakEverywhere(async () => {
      const course = newCourse();
      const code = await author.publish(course);
      return {
        act: () => author.delete(`/courses/${course.id}/backup`),
        observe: async () => [
          (await author.restore(course)).status,
          (await author.get(`/shared/${code}`)).status,
        ],
        after: [404, 410],
      };
    }));

  test('a run counts once', () =>
    breakEverywhere(async () => {
      const course = newCourse();
      const code = await author.publish(course);
      const runId = randomUUID();
      return {
        act: () => author.report(code, newReport(), runId),
        observe: async () =>
          (await author.get(`/courses/${course.id}/results`)).body.totals.runs,
        after: 1,
      };
    }));
});
