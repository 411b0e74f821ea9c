import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { MEGABYTE } from '../../../src/course/limits';
import {
  addCourse,
  deleteCourse,
  getCourse,
} from '../../../src/storage/courses/courses';
import { duplicateCourse } from '../../../src/storage/courses/duplicateCourse';
import { readCourse } from '../../../src/storage/courses/readCourse';
import { removeUnusedMedia } from '../../../src/storage/media/cleanUp';
import {
  admitFiles,
  canResume,
  readmit,
} from '../../../src/storage/media/importMedia';
import { mediaPath } from '../../../src/storage/media/mediaFiles';
import { loadMedia } from '../../../src/storage/media/previews';
import { deleteShelfItem, listShelf } from '../../../src/storage/media/shelf';
import { clearCache, measureStorage } from '../../../src/storage/media/usage';
import { prepareStorage } from '../../../src/storage/prepareStorage';
import {
  keptFiles,
  mediaPhone,
  picked,
  stoppingAt,
} from '../../support/mediaPhone';
import {
  model,
  ofEachKind,
  pdf,
  photo,
  POSITION,
  sha256Of,
  transparentPicture,
  video,
} from '../../support/sampleMedia';
import { failingAt } from '../../support/testDatabase';

let phone, courseId;

beforeEach(async () => {
  phone = await mediaPhone();
  courseId = await addCourse(phone.database, {
    title: 'Pumps',
    description: '',
    coverAssetId: null,
  });
});

const shelf = (id = courseId) => listShelf(phone.database, id);
const stored = item => readFileSync(mediaPath(phone.files, item));

async function importFile(file, device = phone) {
  const { refusals, finish } = await admitFiles(device, courseId, [file]);
  await finish(() => {});
  return refusals[0]?.fault ?? (await shelf())[0];
}

test('files go from Processing to Local, and join the course only then', async () => {
  const media = await ofEachKind();
  const { finish } = await admitFiles(
    phone,
    courseId,
    media.map(({ buffer }) => picked('misnamed.txt', buffer)),
  );
  expect((await shelf()).map(({ status }) => status)).toEqual(
    Array(4).fill('processing'),
  );
  const before = await readCourse(phone.database, courseId);
  expect(before.course.assets).toEqual([]);

  await finish(() => {});
  const { course, revision } = await readCourse(phone.database, courseId);
  expect(revision).toBeGreaterThan(before.revision);
  expect(course.assets).toMatchObject(
    media.map(({ kind, mime }) => ({ kind, mime })),
  );
  for (const asset of course.assets) {
    expect(asset).toMatchObject({
      bytes: stored(asset).length,
      sha256: sha256Of(stored(asset)),
    });
  }
  expect(await keptFiles(phone)).toHaveLength(4);
});

test('a photo is stored upright, at most 2,048 px long and without its tags', async () => {
  const item = await importFile(
    picked('a.jpg', await photo({ width: 3000, height: 1500, orientation: 6 })),
  );
  const { width, height, exif } = await sharp(stored(item)).metadata();
  expect([width, height, exif]).toEqual([1024, 2048, undefined]);
});

test('transparency is kept', async () => {
  const item = await importFile(picked('a.png', await transparentPicture()));
  expect((await sharp(stored(item)).stats()).isOpaque).toBe(false);
});

test.each([
  ['image', photo, 20],
  ['video', video, 500],
  ['document', pdf, 50],
  ['model', model, 50],
])(
  'one byte over the %s limit is refused before any copy',
  async (_, make, megabytes) => {
    const bytes = megabytes * MEGABYTE;
    const over = picked('file', await make(), { bytes: bytes + 1 });
    expect((await importFile(over)).reason).toBe('tooLarge');
    expect(over.saveTo).not.toHaveBeenCalled();
    expect(over.discard).toHaveBeenCalled();
    expect(await shelf()).toEqual([]);
    expect(
      (await importFile(picked('file', await make(), { bytes }))).status,
    ).toBe('local');
  },
);

test('a file of unknown size is measured before it gets a tile', async () => {
  const padded = Buffer.concat([await photo()], 21 * MEGABYTE);
  expect((await importFile(picked('a', padded, { bytes: null }))).reason).toBe(
    'tooLarge',
  );
  expect(await shelf()).toEqual([]);
  expect(
    (await importFile(picked('a', await photo(), { bytes: null }))).status,
  ).toBe('local');
});

test.each([
  ['empty', ''],
  ['unsupported', 'PK a Word file that holds %PDF-1.4'],
  ['unsupported', '\0\0\0\x1cftypM4A '],
  ['unsupported', '{"asset":{"version":"2.0"}}'],
])('%s: %j gets no tile', async (reason, content) => {
  expect((await importFile(picked('a.jpg', content))).reason).toBe(reason);
  expect(await shelf()).toEqual([]);
});

test('a file that is cut short or locked is Failed, with its reason', async () => {
  for (const { name, buffer } of await ofEachKind()) {
    expect(
      await importFile(picked(name, buffer.subarray(0, 40))),
    ).toMatchObject({ status: 'failed', faultReason: 'damaged' });
  }
  const locked = await importFile(picked('a.pdf', await pdf({ locked: true })));
  expect(locked.faultReason).toBe('locked');

  const { revision } = await getCourse(phone.database, courseId);
  for (const item of await shelf()) {
    await deleteShelfItem(phone, item);
  }
  expect(await keptFiles(phone)).toEqual([]);
  expect(await getCourse(phone.database, courseId)).toMatchObject({ revision });
});

test('a shelf holds at most 2,000 items', async () => {
  const files = Array(2001).fill(picked('a.glb', model()));
  await expect(admitFiles(phone, courseId, files)).rejects.toThrow(
    'rules.limit.assets',
  );
  expect(await shelf()).toEqual([]);
});

test("a copy's media outlives the original and the cache, and goes with the copy", async () => {
  const item = await importFile(picked('a.jpg', await photo()));
  const copyId = await duplicateCourse(phone.database, courseId);
  await deleteCourse(phone.database, courseId);
  await clearCache(phone);
  expect(await measureStorage(phone)).toMatchObject({
    media: item.bytes,
    cache: 0,
  });
  const [copied] = await shelf(copyId);
  expect(
    await loadMedia(phone, copied, { size: 'stage', page: 1 }),
  ).toMatchObject({ type: 'picture', aspect: 1.5 });

  await deleteCourse(phone.database, copyId);
  await removeUnusedMedia(phone);
  expect(await measureStorage(phone)).toMatchObject({ media: 0, cache: 0 });
});

test('a preview whose picture the system removed is drawn again', async () => {
  const item = await importFile(picked('a.jpg', await photo()));
  const load = async () =>
    new URL((await loadMedia(phone, item, { size: 'stage', page: 1 })).uri);
  await phone.files.remove(await load());
  expect(await phone.files.size(await load())).toBeGreaterThan(0);
});

describe('concurrent preview requests', () => {
  /** Returns the number of renders in progress at the start of each render. */
  async function loadPages(pageNumbers) {
    const item = await importFile(picked('a.pdf', await pdf({ pages: 8 })));
    const concurrencySamples = [];
    let activeCount = 0;
    function drawPdfPage(...args) {
      concurrencySamples.push(++activeCount);
      return phone.mediaTools.drawPdfPage(...args).finally(() => activeCount--);
    }
    const device = { ...phone, mediaTools: { drawPdfPage } };
    await Promise.all(
      pageNumbers.map(page => loadMedia(device, item, { size: 'stage', page })),
    );
    return concurrencySamples;
  }

  test('render each page once', async () => {
    expect(await loadPages([1, 2, 1, 2, 1])).toHaveLength(2);
  });

  test('render at most three pages at a time', async () => {
    const concurrencySamples = await loadPages([1, 2, 3, 4, 5, 6, 7, 8]);
    expect(Math.max(...concurrencySamples)).toBeLessThanOrEqual(3);
  });
});

test('deleting an item while it is Processing leaves nothing behind', async () => {
  const { finish } = await admitFiles(phone, courseId, [
    picked('a.mp4', video()),
  ]);
  const [item] = await shelf();
  await Promise.all([finish(() => {}), deleteShelfItem(phone, item)]);
  expect(await shelf()).toEqual([]);
  expect(await keptFiles(phone)).toEqual([]);
});

describe.each([
  [
    'the app is closed',
    'interrupted',
    nth => stoppingAt(phone, nth, { closing: true }),
  ],
  ['the disk fills up', 'diskFull', nth => stoppingAt(phone, nth)],
  [
    'a statement fails',
    'interrupted',
    nth => {
      const database = failingAt(phone.database, nth);
      return { ...phone, database, hasStopped: database.hasFailed };
    },
  ],
])('when %s at each step in turn', (_, faultReason, breakAt) => {
  test.each([
    ['photo', photo],
    ['video', () => video('logged.mov')],
  ])(
    'a %s is Failed, and Retry finishes it once it has arrived',
    async (name, make) => {
      const whole = await importFile(picked(name, await make()));
      await deleteShelfItem(phone, whole);
      const resumable = [];
      for (let nth = 0; ; nth++) {
        const broken = breakAt(nth);
        await importFile(picked(name, await make()), broken).catch(() => {});
        if (!broken.hasStopped()) {
          break;
        }
        await prepareStorage(phone);
        for (const item of await shelf()) {
          expect(item).toMatchObject({ status: 'failed', faultReason });
          resumable.push(await canResume(phone.files, item));
          if (resumable.at(-1)) {
            await (await readmit(phone, item)).finish(() => {});
            expect(await shelf()).toMatchObject([
              { status: 'local', sha256: whole.sha256 },
            ]);
            expect(stored(whole).includes(POSITION)).toBe(false);
          }
          await deleteShelfItem(phone, item);
        }
        expect(await keptFiles(phone)).toEqual([]);
      }
      expect(resumable.map(Number).join('')).toMatch(/^0*1+$/);
    },
    60_000,
  );
});
