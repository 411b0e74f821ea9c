import { hash } from 'node:crypto';
import { eventually } from '../support/eventually';
import {
  newCourse,
  newEmail,
  newFile,
  newReport,
  times,
} from '../support/fixtures';

let numbersUsed = 0;
const newNumber = () => `+447700900${100 + numbersUsed++}`;

export function describeAccount(site) {
  const askForText = email =>
    site.visitor.post('/auth/code', { email, channel: 'sms' });

  async function addNumber(client, phone = newNumber()) {
    await client.put('/account/phone', { phone });
    await client.post('/account/phone/verify', {
      code: await site.lastCode(phone),
    });
    return phone;
  }

  describe('a mobile number', () => {
    test('gets sign-in codes once it is confirmed, until it is removed', async () => {
      const author = await site.signIn();
      const { email } = author.user;
      const phone = newNumber();
      const typed = `0044 (0)${phone.slice(3, 7)} ${phone.slice(7, 10)}-${phone.slice(10)}`;
      expect(
        (await author.put('/account/phone', { phone: typed })).outcome,
      ).toBe('204');
      const code = await site.lastCode(phone);

      await askForText(email);
      expect(await site.messagesTo(phone)).toHaveLength(1);

      expect(
        (await author.post('/account/phone/verify', { code })).outcome,
      ).toBe('204');
      expect((await author.get('/account')).body.phone).toBe(phone);
      await askForText(email);
      const reply = await site.verify(email, await site.lastCode(phone));
      expect(reply.body.user).toEqual(author.user);

      expect((await author.delete('/account/phone')).outcome).toBe('204');
      await askForText(email);
      expect(await site.messagesTo(phone)).toHaveLength(2);
    });

    test('is never taken from a sign-in request', async () => {
      const [email, phone] = [newEmail(), newNumber()];
      const reply = await site.visitor.post('/auth/code', {
        email,
        channel: 'sms',
        phone,
      });

      expect(reply.outcome).toBe('204');
      expect(await site.messagesTo(phone)).toEqual([]);
      expect(await site.messagesTo(email)).toHaveLength(1);
    });

    test('stays until the next one is confirmed with its own code', async () => {
      const author = await site.signIn();
      const confirmed = await addNumber(author);
      const phone = newNumber();
      await author.put('/account/phone', { phone });
      const code =
        (await site.lastCode(phone)) === '000000' ? '000001' : '000000';

      const reply = await author.post('/account/phone/verify', { code });
      expect(reply.outcome).toBe('400 wrong_phone_code');
      expect((await author.get('/account')).body.phone).toBe(confirmed);
    });

    test('is texted five times an hour at most, as is an account', async () => {
      const [first, second] = await Promise.all(times(2, () => site.signIn()));
      const phone = newNumber();
      await Promise.all(times(5, () => first.put('/account/phone', { phone })));

      expect((await second.put('/account/phone', { phone })).status).toBe(429);
      expect(
        (await first.put('/account/phone', { phone: newNumber() })).status,
      ).toBe(429);
      expect(await site.messagesTo(phone)).toHaveLength(5);
    });
  });

  describe('personal data', () => {
    test('a deleted account leaves no row or file, and its links give 410', async () => {
      const colleague = await site.signIn();
      const photo = newFile();
      const colleagueCode = await colleague.publish(
        newCourse({ shown: [photo] }),
        [photo],
      );
      const keysBefore = await site.storedKeys();

      const author = await site.signIn();
      const { id, email } = author.user;
      const phone = await addNumber(author);
      const course = newCourse({ title: 'Secret recipe', shown: [photo] });
      const code = await author.publish(course, [photo]);
      await author.uploadPart(newFile(), 0, 1000);
      await author.report(colleagueCode, newReport());
      await colleague.report(code, newReport());
      await site.requestCode(email);
      const traces = [id, email, phone, course.id, course.title];
      const hashes = [id, email, phone, `sign in ${email}`].map(text =>
        hash('sha256', text),
      );
      const found = async () => {
        const dump = await site.dump();
        return [...traces, ...hashes].filter(trace => dump.includes(trace));
      };
      const newKeys = async () =>
        (await site.storedKeys()).filter(key => !keysBefore.includes(key));
      expect(await found()).toHaveLength(9);
      expect(await newKeys()).toHaveLength(2);

      expect((await author.delete('/account')).outcome).toBe('204');

      expect(await found()).toEqual([]);
      expect(await newKeys()).toEqual([]);
      expect((await author.get('/courses')).status).toBe(401);
      expect((await colleague.get(`/shared/${code}`)).outcome).toBe(
        '410 link_revoked',
      );
      expect(await colleague.canDownload(photo)).toBe(true);
      const returned = await site.signIn(email);
      expect((await returned.get('/courses')).body).toEqual({ courses: [] });
    });

    test('an upload under way when its account is deleted leaves no file', async () => {
      const author = await site.signIn();
      const upload = author.beginPart(newFile(), 0, 3000);
      const key = await site.pieceUnderWay(author);
      await author.delete('/account');

      expect((await upload.finish()).status).toBe(401);
      expect(await site.storedKeys()).not.toContain(key);
    });

    test('the log names routes, and no address, number, token, share code or title', async () => {
      const author = await site.signIn();
      const phone = await addNumber(author);
      const code = await author.publish(newCourse({ title: 'Hush-hush' }));
      await author.send('HEAD', `/shared/${code}/version`);

      await eventually(() =>
        expect(site.log()).toContain(
          '"method":"HEAD","route":"/shared/:code/version","status":200',
        ),
      );
      for (const secret of [
        '@school.test',
        phone,
        author.token,
        code,
        'Hush-hush',
      ]) {
        expect(site.log()).not.toContain(secret);
      }
    });
  });
}
