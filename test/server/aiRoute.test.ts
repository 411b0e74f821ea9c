import { once } from 'node:events';
import { WriterError } from '../../server/src/ai/CourseWriter';
import { DAY, HOUR } from '../../server/src/time';
import { eventually } from './support/eventually';
import { newCourse, times } from './support/fixtures';
import { createSite } from './support/Site';

const WANTED = {
  topic: 'Bleeding a radiator',
  level: 'beginner',
  lessons: 1,
  stagesPerLesson: 2,
};

let now = Date.parse('2027-01-05T09:00:00Z');
const write = jest.fn();
const serve = (policy = {}) =>
  site.serveHere({
    courseWriter: { write },
    clock: () => new Date(now),
    policy: { aiDailyQuota: 2, ...policy },
  });
const site = createSite(() => serve());

const course = newCourse();
let author;
beforeEach(async () => {
  write.mockReset().mockResolvedValue(course);
  author = await site.signIn();
});

const generate = fields => author.post('/ai/courses', { ...WANTED, ...fields });
const jobs = () =>
  site.sql(
    'SELECT status, error FROM ai_jobs WHERE user_id = $1',
    author.user.id,
  );

async function workUntilStopped(_request, signal) {
  await once(signal, 'abort');
  throw new Error('Stopped');
}

test('answers with the course, and keeps the job for a week', async () => {
  expect((await generate({ topic: ` ${WANTED.topic}\n` })).body).toEqual(
    course,
  );
  expect(write).toHaveBeenCalledWith(WANTED, expect.anything());
  expect(await jobs()).toEqual([{ status: 'done', error: null }]);

  now += 8 * DAY;
  await site.backend.tidyUp();
  expect(await jobs()).toEqual([]);
});

test.each([
  ['a blank topic', { topic: '  ' }, 400],
  ['501 characters', { topic: 'a'.repeat(501) }, 400],
  ['500 emoji', { topic: '🔧'.repeat(500) }, 200],
  ['an unknown level', { level: 'expert' }, 400],
  ['6 lessons', { lessons: 6 }, 400],
  ['no stages', { stagesPerLesson: 0 }, 400],
])('a request with %s is held to the limits', async (_what, fields, status) => {
  expect((await generate(fields)).status).toBe(status);
  expect(write).toHaveBeenCalledTimes(status === 200 ? 1 : 0);
});

test.each(['invalid_ai_output', 'ai_busy', 'ai_failed'])(
  '%s is a 502, without a retry',
  async fault => {
    write.mockRejectedValue(new WriterError(fault, 'For the log'));
    expect((await generate()).outcome).toBe(`502 ${fault}`);
    expect(write).toHaveBeenCalledTimes(1);
    expect(await jobs()).toEqual([{ status: 'failed', error: fault }]);
  },
);

test('the daily quota holds against simultaneous requests, and an outage costs none of it', async () => {
  write.mockRejectedValueOnce(new WriterError('ai_failed', 'Down'));
  await generate();
  const replies = await Promise.all(times(4, () => generate()));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 200, 429, 429,
  ]);

  now += 23 * HOUR;
  expect(await generate()).toMatchObject({
    outcome: '429 ai_quota_used',
    headers: { 'retry-after': '3600' },
  });
  now += HOUR;
  expect((await generate()).status).toBe(200);
});

test('the model stops when the app cancels', async () => {
  write.mockImplementation(workUntilStopped);
  const { request } = author.open('POST', '/ai/courses');
  request.end(JSON.stringify(WANTED));
  await eventually(() => expect(write).toHaveBeenCalled());
  expect(await jobs()).toEqual([{ status: 'pending', error: null }]);

  request.destroy();
  await eventually(async () =>
    expect(await jobs()).toEqual([{ status: 'failed', error: 'cancelled' }]),
  );
});

test('deleting the account erases its topics', async () => {
  await generate();
  await author.delete('/account');
  expect(await jobs()).toEqual([]);
});

describe('with a short time limit', () => {
  beforeAll(() => serve({ aiTimeLimitMs: 20 }));
  afterAll(() => serve());

  test('the model stops when it passes', async () => {
    write.mockImplementation(workUntilStopped);
    expect((await generate()).outcome).toBe('502 ai_timeout');
  });
});
