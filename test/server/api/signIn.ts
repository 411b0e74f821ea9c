import { Client } from '../support/Client';
import { newEmail, times } from '../support/fixtures';

const otherCode = (code, step = 1) =>
  String((Number(code) + step) % 1e6).padStart(6, '0');

export function describeSignIn(site) {
  const { visitor } = site;

  describe('signing in', () => {
    test('a mailed code gives a token and a user, once', async () => {
      const email = newEmail();
      const code = await site.requestCode(email);
      const replies = await Promise.all(
        times(3, () => site.verify(email, code)),
      );

      expect(replies.map(({ status }) => status).sort()).toEqual([
        200, 401, 401,
      ]);
      const { body } = replies.find(({ status }) => status === 200);
      expect(body.user).toEqual({
        id: expect.any(String),
        email,
        createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
      });
      const account = await new Client(site.nextUrl, body).get('/account');
      expect(account.body).toMatchObject({ user: body.user, phone: null });
    });

    test('an address and a code are read as people type and paste them', async () => {
      const { user } = await site.signIn();
      const typed = ` \u202a${user.email.toUpperCase()}\u202c\n`;
      await visitor.post('/auth/code', { email: typed });
      const code = await site.lastCode(user.email);

      const reply = await site.verify(
        typed,
        `${code.slice(0, 3)} ${code.slice(3)} `,
      );
      expect(reply.body.user).toEqual(user);
    });

    test.each([
      ['fr', 'en', 'is your Benchstep code'],
      ['de-AT,en;q=0.5', 'de', 'ist dein Benchstep-Code'],
      ['es-MX', 'es', 'es tu código de Benchstep'],
    ])(
      'Accept-Language %s gets an e-mail in %s',
      async (header, language, words) => {
        const email = newEmail();
        await visitor.post(
          '/auth/code',
          { email },
          { 'Accept-Language': header },
        );
        const [mail] = await site.messagesTo(email);
        const code = await site.lastCode(email);

        expect(mail.subject).toBe(`${code} ${words}`);
        expect(mail.html).toContain(`<html lang="${language}">`);
        expect(mail.html).toContain(`>${code}</p>`);
      },
    );

    test('a code with a digit missing is simply wrong', async () => {
      const email = newEmail();
      const code = await site.requestCode(email);
      expect((await site.verify(email, code.slice(1))).outcome).toBe(
        '401 wrong_code',
      );
    });

    test('a code is good only for its own address', async () => {
      const code = await site.requestCode(newEmail());
      expect((await site.verify(newEmail(), code)).outcome).toBe(
        '401 wrong_code',
      );
    });

    test.each([
      [4, '200'],
      [5, '401 wrong_code'],
      [30, '401 wrong_code'],
    ])(
      'after %i simultaneous wrong guesses, the right code gives %s',
      async (guesses, outcome) => {
        const email = newEmail();
        const code = await site.requestCode(email);
        await Promise.all(
          times(guesses, n => site.verify(email, otherCode(code, n + 1))),
        );

        expect((await site.verify(email, code)).outcome).toBe(outcome);
        expect(
          await site.sql('SELECT FROM one_time_codes WHERE tries > 5'),
        ).toEqual([]);
      },
    );

    test('40 learners behind one IP address can all sign in at once', async () => {
      const learners = await Promise.all(times(40, () => site.signIn()));
      expect(new Set(learners.map(({ user }) => user.id)).size).toBe(40);
    });

    test('one address gets ten codes an hour, and is told how long to wait', async () => {
      const email = newEmail();
      const replies = await Promise.all(
        times(12, () => visitor.post('/auth/code', { email })),
      );
      const refused = replies.filter(
        ({ outcome }) => outcome === '429 rate_limited',
      );

      expect(refused).toHaveLength(2);
      expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(3000);
      expect(await site.messagesTo(email)).toHaveLength(10);
    });

    test('signing out ends that phone’s session and no other', async () => {
      const phone = await site.signIn();
      const tablet = await site.signIn(phone.user.email);

      expect((await phone.post('/auth/logout')).outcome).toBe('204');
      expect((await phone.get('/courses')).outcome).toBe('401 unauthorized');
      expect((await tablet.get('/courses')).outcome).toBe('200');
    });

    test('the database holds no token, no code, and no address before its first sign-in', async () => {
      const { token } = await site.signIn();
      const email = newEmail();
      const code = await site.requestCode(email);

      const dump = await site.dump();
      expect(dump).not.toContain(token);
      expect(dump).not.toContain(email);
      const rows = await site.sql('SELECT * FROM one_time_codes');
      expect(rows.flatMap(Object.values).map(String)).not.toContain(code);
    });

    const ID = '8e81973e-0bec-47b0-b898-d190f9ebdacc';
    test.each([
      'POST /auth/logout',
      'GET /account',
      'DELETE /account',
      'PUT /account/phone',
      'POST /account/phone/verify',
      'DELETE /account/phone',
      'GET /courses',
      'PUT /courses/{id}/backup',
      'GET /courses/{id}/backup',
      'DELETE /courses/{id}/backup',
      'POST /courses/{id}/share',
      'DELETE /courses/{id}/share',
      'GET /courses/{id}/results',
      'GET /courses/{id}/results/runs',
      'GET /courses/{id}/results.csv',
      'PUT /assets/{id}',
      'GET /assets/{id}',
      'GET /shared/ABCDEFGH',
      'GET /shared/ABCDEFGH/version',
      'GET /shared/ABCDEFGH/assets/{id}',
      'PUT /shared/ABCDEFGH/runs/{id}',
      'POST /ai/courses',
    ])('%s needs a live token', async route => {
      const [method, path] = route.replace('{id}', ID).split(' ');
      for (const accessToken of [undefined, 'made-up']) {
        const reply = await new Client(site.nextUrl, { accessToken }).send(
          method,
          path,
        );
        expect(reply.outcome).toBe('401 unauthorized');
      }
    });
  });
}
