import { addBreadcrumb, close, flush } from '@sentry/react-native';
import { startCrashReports } from '../../src/device/native/crashReports';
import { RNSentry } from './phone/systemModules';

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE = [
  'ada@example.test',
  'secret-token',
  'ABCD2345',
  'Close the valve',
];

// A debug build asks Metro to name the frames of each stack.
beforeAll(() => {
  global.__DEV__ = false;
});
afterEach(() => close());

function nextEnvelopes(count) {
  const texts = [];
  return new Promise(resolve =>
    RNSentry.captureEnvelope.mockImplementation(async envelope => {
      if (texts.push(Buffer.from(envelope, 'base64').toString()) === count) {
        resolve(texts.join());
      }
    }),
  );
}

test('does nothing without a DSN', async () => {
  startCrashReports('').report(new Error('Lost'));
  await flush();
  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
  expect(RNSentry.captureEnvelope).not.toHaveBeenCalled();
});

test("sends an error's type and stack, and nothing of the user's", async () => {
  const sent = nextEnvelopes(3);
  const { report } = startCrashReports(DSN);
  const quoted = PRIVATE.join('\n');
  addBreadcrumb({ message: quoted });
  report(new SyntaxError(quoted, { cause: new Error(quoted) }));
  report({ config: { url: quoted } });
  report(quoted);

  const text = await sent;
  expect(text).toContain('"type":"SyntaxError"');
  expect(text).toContain('"frames":[{');
  expect(PRIVATE.filter(secret => text.includes(secret))).toEqual([]);
  expect(RNSentry.initNativeSdk.mock.calls[0][0]).toMatchObject({
    dsn: DSN,
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
  });
});

test('goes on reporting after a refusal', async () => {
  RNSentry.captureEnvelope.mockRejectedValueOnce(new Error('Refused'));
  const sent = nextEnvelopes(1);
  const { report } = startCrashReports(DSN);
  report(new SyntaxError('First'));
  report(new RangeError('Second'));
  expect(await sent).toContain('"type":"RangeError"');
});
