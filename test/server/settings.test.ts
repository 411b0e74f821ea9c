import { readSettings } from '../../server/src/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://benchstep@/benchstep?host=/run/postgresql',
  SMTP_URL: 'smtps://codes:secret@mail.school.test',
  MAIL_FROM: 'Benchstep <codes@school.test>',
  PUBLIC_URL: ' https://learn.school.test/ ',
  MEDIA_DIR: '/srv/media',
};

test('no outside service is set up by default, or by an empty variable', () => {
  expect(
    readSettings({ ...REQUIRED, AI_BASE_URL: '', PORT: '' }),
  ).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    smsUrl: null,
    ai: null,
    media: { folder: '/srv/media' },
    policy: { publicUrl: 'https://learn.school.test' },
  });
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is required'],
  [
    { SMTP_URL: 'codes:secret@mail.school.test' },
    'SMTP_URL must start with smtp:// or smtps://',
  ],
  [{ PUBLIC_URL: 'https://learn school' }, 'PUBLIC_URL must be a valid uri'],
  [{ MAIL_FROM: 'Benchstep' }, 'MAIL_FROM must hold an e-mail address'],
  [{ PORT: '70000' }, 'PORT must be a valid port'],
  [{ AI_BASE_URL: 'http://model.test/v1' }, 'AI_MODEL is required'],
  [{ S3_BUCKET: 'media' }, 'S3_ENDPOINT is required with S3_BUCKET'],
  [
    { S3_ENDPOINT: 'http://store.test', S3_BUCKET: 'media' },
    'S3_ACCESS_KEY_ID is required\nS3_SECRET_ACCESS_KEY is required',
  ],
  [
    { TRUSTED_PROXIES: '10.0.0.0/8, all' },
    'TRUSTED_PROXIES must list IP addresses or subnets',
  ],
])('%j is refused by name', (wrong, message) => {
  expect(() => readSettings({ ...REQUIRED, ...wrong })).toThrow(
    new Error(message),
  );
});
