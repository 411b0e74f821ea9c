import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { COURSE_SIZES, generateCourse } from '../../../dev/generateCourse';
import { MEGABYTE } from '../../../src/course/limits';
import { listCourses } from '../../../src/storage/courses/courses';
import { readCourse } from '../../../src/storage/courses/readCourse';
import { listDeep } from '../../../src/storage/media/folders';
import { mediaPath } from '../../../src/storage/media/mediaFiles';
import { loadMedia } from '../../../src/storage/media/previews';
import { listMediaInUse } from '../../../src/storage/media/shelf';
import { exportCourse } from '../../../src/storage/packages/exportCourse';
import { importCourse } from '../../../src/storage/packages/importCourse';
import { outboxPath } from '../../../src/storage/packages/outbox';
import { readLayout } from '../../../src/storage/packages/packageLayout';
import { prepareStorage } from '../../../src/storage/prepareStorage';
import {
  keptFiles,
  mediaPhone,
  picked,
  stoppingAt,
} from '../../support/mediaPhone';
import {
  courseShowing,
  model,
  ofEachKind,
  photo,
  unzip,
  zip,
} from '../../support/sampleMedia';
import { dumpDatabase, failingAt } from '../../support/testDatabase';

const plain = generateCourse(COURSE_SIZES.usual, 1);
const json = JSON.stringify(plain, null, 2);

let phone, media, sample;

beforeEach(async () => {
  phone = await mediaPhone();
  media = await ofEachKind();
  sample = courseShowing(media);
});

async function importFile(content, device = phone) {
  const { courseId, absent } = await importCourse(
    device,
    picked('COURSE.JSON', content),
  );
  return { ...(await readCourse(device.database, courseId)), absent };
}

/** Numbers the ids in order of appearance, so that references are compared too. */
function comparable({ title, description, coverAssetId, assets, lessons }) {
  const ids = new Map();
  return JSON.stringify({
    title,
    description,
    coverAssetId,
    assets,
    lessons,
  }).replace(
    /[\da-f]{8}-[\da-f-]{27}/g,
    id => ids.get(id) ?? ids.set(id, ids.size).get(id),
  );
}

const renamed = (entries, rename) =>
  Object.fromEntries(
    Object.entries(entries).map(([name, content]) => [rename(name), content]),
  );

test('a course without media travels as JSON, and arrives equal but for its ids', async () => {
  const { course } = await importFile(json);
  expect(course.source).toBe('imported');
  expect(json).not.toContain(course.lessons[0].stages[0].id);
  const fractions = [];
  const { path, mime } = await exportCourse(phone, course.id, fraction =>
    fractions.push(fraction),
  );
  expect([basename(path), mime]).toEqual([
    'Generated course 1.json',
    'application/json',
  ]);
  expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual(course);
  expect(comparable(course)).toBe(comparable(plain));
  expect(fractions).toEqual(fractions.toSorted());
  expect(fractions.at(-1)).toBe(1);
});

test('a package carries the media in use byte for byte, namesakes included', async () => {
  const namesake = async width => ({
    ...media[0],
    name: 'IMG_0001.jpg',
    buffer: await photo({ width }),
  });
  const used = [...media, await namesake(100), await namesake(120)];
  const { course: original, entries } = courseShowing([
    ...used,
    await namesake(140),
  ]);
  const { elements } = original.lessons[0].stages[0];
  elements.pop();
  original.coverAssetId = elements.pop().assetId;
  original.lessons[0].alignment = {
    distance: 1,
    marks: [{ photoAssetId: elements.pop().assetId }, {}],
  };
  const { course } = await importFile(await zip(entries()));

  const { path } = await exportCourse(phone, course.id);
  expect(basename(path)).toBe('Pump media.benchstep');
  const assets = course.assets.slice(0, -1);
  expect(await listMediaInUse(phone.database, course.id)).toHaveLength(
    assets.length,
  );
  expect(Object.keys(await unzip(readFileSync(path))).sort()).toEqual(
    ['course.json', ...assets.map(({ id }) => `media/${id}`)].sort(),
  );

  const other = await mediaPhone();
  const { course: arrived, absent } = await importFile(
    readFileSync(path),
    other,
  );
  expect(absent).toEqual([]);
  expect(comparable(arrived)).toBe(comparable({ ...course, assets }));
  expect(
    arrived.assets.map(asset => readFileSync(mediaPath(other.files, asset))),
  ).toEqual(used.map(({ buffer }) => buffer));
});

test.each([
  ['a byte-order mark', `\uFEFF${json}`],
  ['CRLF and tabs', JSON.stringify(plain, null, '\t').replaceAll('\n', '\r\n')],
  [
    'another key order',
    JSON.stringify(Object.fromEntries(Object.entries(plain).reverse())),
  ],
])('a file with %s imports like a clean one', async (_, content) => {
  expect(comparable((await importFile(content)).course)).toBe(
    comparable(plain),
  );
});

test.each([
  [
    'inside a folder by macOS',
    entries => ({
      'Pumpe ü/': '',
      '__MACOSX/Pumpe ü/._course.json': 'x',
      'Pumpe ü/.DS_Store': 'x',
      ...renamed(entries, name => `Pumpe ü/${name}`),
    }),
  ],
  [
    'with backslashes',
    entries => renamed(entries, name => `Pump\\${name.replace('/', '\\')}`),
  ],
  [
    'in capitals, from the current folder',
    entries => renamed(entries, name => `./${name.toUpperCase()}`),
  ],
])('a package zipped again %s imports whole', async (_, repack) => {
  const { course, absent } = await importFile(
    await zip(repack(sample.entries())),
  );
  expect([course.assets.length, absent]).toEqual([4, []]);
});

test('absent media is named, and its elements stay', async () => {
  const entries = sample.entries();
  delete entries[`media/${sample.course.assets[1].id}`];
  const { course, absent } = await importFile(await zip(entries));
  expect(absent).toEqual(['Clip.mp4']);
  expect(course.assets).toHaveLength(3);
  expect(course.lessons[0].stages[0].elements).toHaveLength(4);
  expect((await importFile(entries['course.json'])).absent).toHaveLength(4);
});

test('packed media that the renderer could not survive never reaches it', async () => {
  const { entries } = courseShowing([
    { ...media[3], buffer: model({ nodes: [{ mesh: 0, children: [0] }] }) },
    { ...media[1], buffer: media[2].buffer },
  ]);
  const { course } = await importFile(await zip(entries()));
  expect.assertions(2);
  for (const asset of course.assets) {
    await expect(
      loadMedia(phone, asset, { size: 'stage', page: 1 }),
    ).rejects.toThrow('damaged');
  }
});

const withEntries = changes => zip({ ...sample.entries(), ...changes });
const withModel = content =>
  withEntries({ [`media/${sample.course.assets[3].id}`]: content });

test.each([
  ['an empty file', 'fault.empty', () => ''],
  ['JSON that is no course', 'notACourse', () => '[1, 2]'],
  ['plain text', 'notACourse', () => 'Dear Sam'],
  ['truncated JSON', 'brokenJson', () => json.slice(0, -9)],
  [
    'Latin-1 text',
    'notUtf8',
    () => Buffer.from(json.replace('Lesson', 'Übung'), 'latin1'),
  ],
  ['a newer version', 'newerVersion', () => '{"schemaVersion": 2}'],
  [
    'a packed newer version',
    'newerVersion',
    () => withEntries({ 'course.json': '{"schemaVersion": 2}' }),
  ],
  [
    'a value out of bounds',
    'atMost',
    () => json.replace(/"scale": [\d.]+/, '"scale": 11'),
  ],
  [
    'a truncated package',
    'damagedPackage',
    async () => (await withEntries({})).subarray(0, 2000),
  ],
  [
    'another ZIP file',
    'noCourseInside',
    () => zip({ 'word/document.xml': '<a/>' }),
  ],
  [
    'two courses',
    'severalCourses',
    () => withEntries({ 'old/course.json': json }),
  ],
  ['changed media', 'damagedMedia', () => withModel(model().reverse())],
  [
    'media of another size',
    'damagedMedia',
    () => withModel('longer than it says'.repeat(99)),
  ],
  ...['../x', 'media/../../x', '..\\x', '/x', 'C:\\x'].map(name => [
    `an entry named ${name}`,
    'unsafePackage',
    () => withEntries({ [name]: 'x' }),
  ]),
])('%s is refused, and leaves nothing', async (_, key, make) => {
  const before = dumpDatabase(phone.database);
  await expect(importFile(await make())).rejects.toThrow(key);
  expect(dumpDatabase(phone.database)).toBe(before);
  expect(await keptFiles(phone)).toEqual([]);
  expect(await listDeep(phone.files, phone.files.cacheFolder)).toEqual([]);
});

test('oversize JSON is refused before it is copied', async () => {
  const file = picked('a.json', json, { bytes: 64 * MEGABYTE + 1 });
  await expect(importCourse(phone, file)).rejects.toThrow('jsonTooLarge');
  expect(file.saveTo).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});

test.each([
  ['packageTooLarge', [{ name: 'media/a', bytes: 500 * MEGABYTE + 1 }]],
  [
    'packageTooLarge',
    Array.from({ length: 6000 }, (_, index) => ({ name: `${index}` })),
  ],
  ['damagedPackage', [{ name: 'Course.json' }]],
  ['damagedPackage', [{ name: 'course.json/more' }]],
])('a listing is refused as %s', (key, entries) => {
  expect(() => readLayout([{ name: 'course.json' }, ...entries])).toThrow(key);
});

test.each([
  ['the app is closed', /./, nth => stoppingAt(phone, nth, { closing: true })],
  ['the disk fills up', /ENOSPC/, nth => stoppingAt(phone, nth)],
  [
    'a statement fails',
    /injected/,
    nth => ({ ...phone, database: failingAt(phone.database, nth) }),
  ],
])(
  'an import is all or nothing when %s at each step in turn',
  async (_, cause, breakAt) => {
    await prepareStorage(phone);
    await importFile(await zip(courseShowing(media.slice(0, 1)).entries()));
    const state = async () => [
      dumpDatabase(phone.database),
      await keptFiles(phone),
    ];
    const [before, visible] = [
      await state(),
      await listCourses(phone.database),
    ];
    const file = picked('a.benchstep', await withEntries({}));
    let nth = 0;
    for (
      let error;
      (error = await importCourse(breakAt(nth), file).then(() => null, String));
      nth++
    ) {
      expect(error).toMatch(cause);
      expect(await listCourses(phone.database)).toEqual(visible);
      await prepareStorage(phone);
      expect(await state()).toEqual(before);
    }
    expect(nth).toBeGreaterThan(10);
    expect(await keptFiles(phone)).toHaveLength(4);
  },
  60_000,
);

test('an export that has no room says so, and leaves no partial file', async () => {
  const { course } = await importFile(await withEntries({}));
  const cramped = {
    ...phone,
    files: { ...phone.files, freeBytes: async () => 1000 },
  };
  await expect(exportCourse(cramped, course.id)).rejects.toThrow('diskFull');
  await expect(exportCourse(stoppingAt(phone, 7), course.id)).rejects.toThrow(
    'ENOSPC',
  );
  expect(await listDeep(phone.files, phone.files.cacheFolder)).toEqual([]);
});

test.each([
  ['Ventil ½" – Größe 2', 'Ventil ½ – Größe 2.json'],
  ['../../In/Out: why?', 'In Out why.json'],
  ['...', 'Benchstep.json'],
  ['NUL', 'NUL_.json'],
  ['🔧'.repeat(80), `${'🔧'.repeat(60)}.json`],
])('the title %s names the file %s', async (title, name) => {
  expect(basename(await outboxPath(phone.files, title, 'json'))).toBe(name);
});

test("the manual's example imports", async () => {
  const [, example] = readFileSync('docs/course-format.md', 'utf8').split(
    /```(?:json)?/,
  );
  expect(
    (await importFile(example)).course.lessons[0].stages[0].triggers,
  ).toHaveLength(1);
});
