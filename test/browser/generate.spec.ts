import { createLogger } from '../../server/src/logger';
import { MODELS, startModelServer } from '../support/modelServer';
import { startScratchBackend } from '../../dev/backend/scratchBackend';
import { requestCourse } from './support/generating';
import {
  button,
  field,
  heading,
  setSwitch,
  tap,
  text,
  type,
} from './support/screen';
import { test as plainTest, expect } from './support/test';

const TOPIC = 'Bleeding a radiator';

// Each of these tests has a server of its own, whose real writer calls the model below.
const test = plainTest.extend({
  serverOptions: [{}, { option: true }],

  async model({}, provide) {
    const model = await startModelServer();
    await provide(model);
    await model.stop();
  },

  async baseURL({ model, serverOptions }, provide) {
    const { serveBuiltPreview } =
      await import('../../dev/preview/builtPreview.mts');
    const backend = await startScratchBackend({
      courseWriter: model.writer,
      logger: createLogger('silent'),
      ...serverOptions,
    });
    const preview = await serveBuiltPreview({ ...backend, port: 0 });
    const sharedInbox = process.env.MAIL_URL;
    process.env.MAIL_URL = backend.mailUrl;
    await provide(preview.url);
    process.env.MAIL_URL = sharedInbox;
    await preview.stop();
    await backend.stop();
  },
});

const failure = page => page.getByRole('alert');

test('invalid answers are tried exactly twice, a refusal once, and each ends with Retry', async ({
  page,
  model,
}) => {
  const outcomes = [
    ['truncated', /usable course in two tries/, ['outline', 'outline']],
    [429, /busy right now/, ['outline']],
    ['malformed', /usable course in two tries/, ['outline', 'outline']],
    [500, /not working right now/, ['outline']],
    [
      'wrong-count',
      /usable course in two tries/,
      ['outline', 'lesson', 'outline', 'lesson'],
    ],
  ];
  for (const [index, [name, message, calls]] of outcomes.entries()) {
    model.reply = MODELS[name];
    await (index === 0 ? requestCourse(page, TOPIC) : tap(page, 'Retry'));
    await expect(failure(page)).toHaveText(message);
    await expect(button(page, 'Retry')).toBeEnabled();
    expect(model.calls.splice(0).map(call => call.name)).toEqual(calls);
  }

  model.reply = MODELS.sound;
  await tap(page, 'Retry');
  await expect(heading(page, TOPIC)).toBeVisible();
  expect(model.calls).toHaveLength(3);
});

test('Cancel and leaving both hang up on the model, and no course exists until Create', async ({
  page,
  model,
}) => {
  const openCalls = () => model.calls.map(({ isOpen }) => isOpen);
  model.reply = MODELS.silent;
  await requestCourse(page, TOPIC);
  await expect(
    page.getByRole('progressbar', { name: 'Writing your course' }),
  ).toBeVisible();
  await expect.poll(openCalls).toEqual([true]);
  await tap(page, 'Cancel');
  await expect.poll(openCalls).toEqual([false]);
  await expect(field(page, 'Topic')).toHaveValue(TOPIC);
  await expect(failure(page)).toBeHidden();

  model.reply = MODELS.sound;
  await tap(page, 'Generate', 'Discard draft');

  model.reply = MODELS.silent;
  model.calls.length = 0;
  await tap(page, 'Generate');
  await expect.poll(openCalls).toEqual([true]);
  await tap(page, 'Back', 'Discard');
  await expect.poll(openCalls).toEqual([false]);
  await page.reload();
  await expect(text(page, 'No courses yet')).toBeVisible();
});

test.describe('with a short time limit, and a quota that a second try would exceed', () => {
  test.use({
    serverOptions: { policy: { aiTimeLimitMs: 300, aiDailyQuota: 1 } },
  });

  test('silence ends in an error without a retry', async ({ page, model }) => {
    model.reply = MODELS.silent;
    await requestCourse(page, TOPIC);
    await expect(failure(page)).toHaveText(/took too long/);
    await tap(page, 'Retry');
    await expect(failure(page)).toHaveText(/daily limit.*in 24 hours/);
  });
});

test.describe('on a server without a model', () => {
  test.use({ serverOptions: { courseWriter: null } });

  test('the app says so', async ({ page }) => {
    await requestCourse(page, TOPIC);
    await expect(failure(page)).toHaveText(/has no AI model/);
  });
});

plainTest(
  'a topic needs 1 to 500 characters, and generating a connection',
  async ({ page }) => {
    await tap(page, 'Generate with AI');
    await type(page, 'Topic', '  ');
    await tap(page, 'Generate');
    await expect(failure(page)).toHaveText('Topic required');
    await type(page, 'Topic', '🔧'.repeat(501));
    await expect(failure(page)).toHaveText('Use at most 500 characters');
    await type(page, 'Topic', '🔧'.repeat(500));
    await expect(failure(page)).toBeHidden();

    await setSwitch(page, 'airplane', true);
    await expect(button(page, 'Generate Offline')).toBeDisabled();
    await tap(page, 'Back', 'Discard');
    await expect(button(page, 'Generate with AI Offline')).toBeDisabled();
  },
);
