import fc from 'fast-check';
import {
  AT_REST,
  fitPicture,
  moved,
  visiblePart,
  zoomed,
} from '../../../src/scene/framing';
import { readCourse } from '../../../src/storage/courses/readCourse';
import { removeUnusedMedia } from '../../../src/storage/media/cleanUp';
import {
  cropCover,
  draftCover,
  saveInfoWithCover,
} from '../../../src/storage/media/cover';
import { listShelf } from '../../../src/storage/media/shelf';
import { importCourse } from '../../../src/storage/packages/importCourse';
import { keptFiles, mediaPhone, picked } from '../../support/mediaPhone';
import {
  courseShowing,
  ofEachKind,
  photo,
  video,
  zip,
} from '../../support/sampleMedia';
import { dumpDatabase, failingAt } from '../../support/testDatabase';

const INFO = {
  title: 'Pumps',
  description: '',
  coverAssetId: null,
  newCover: null,
};

let phone;

beforeEach(async () => {
  phone = await mediaPhone();
});

async function withCover(x) {
  const draft = await draftCover(phone, picked('a.jpg', await photo()));
  return {
    ...INFO,
    newCover: await cropCover(phone, draft, {
      x,
      y: 0,
      width: 160,
      height: 90,
    }),
  };
}

test('a new cover replaces the old one, all or nothing, and stays off the shelf', async () => {
  const courseId = await saveInfoWithCover(
    phone,
    undefined,
    await withCover(0),
  );
  const [before, oldFiles] = [
    dumpDatabase(phone.database),
    await keptFiles(phone),
  ];
  const info = await withCover(100);
  const save = nth =>
    saveInfoWithCover(
      { ...phone, database: failingAt(phone.database, nth) },
      courseId,
      info,
    );
  for (let nth = 0; !(await save(nth).catch(() => false)); nth++) {
    await removeUnusedMedia(phone);
    expect([dumpDatabase(phone.database), await keptFiles(phone)]).toEqual([
      before,
      oldFiles,
    ]);
  }
  await removeUnusedMedia(phone);
  const { course } = await readCourse(phone.database, courseId);
  expect(course.assets).toMatchObject([{ id: course.coverAssetId }]);
  expect(await keptFiles(phone)).toEqual([
    `media/${course.assets[0].sha256}.jpg`,
  ]);
  expect(await keptFiles(phone)).not.toEqual(oldFiles);
  expect(await listShelf(phone.database, courseId)).toEqual([]);

  await saveInfoWithCover(phone, courseId, INFO);
  expect(await keptFiles(phone)).toEqual([]);
});

test('a cover that a stage shows too survives being removed as the cover', async () => {
  const { course, entries } = courseShowing(await ofEachKind());
  course.coverAssetId = course.assets[0].id;
  const { courseId } = await importCourse(
    phone,
    picked('a', await zip(entries())),
  );
  expect(await listShelf(phone.database, courseId)).toHaveLength(4);
  await saveInfoWithCover(phone, courseId, INFO);
  expect(await keptFiles(phone)).toHaveLength(4);
});

test('only a photo can be a cover', () =>
  expect(draftCover(phone, picked('a.jpg', video()))).rejects.toThrow(
    'notAPhoto',
  ));

describe('the frame', () => {
  const frame = { width: 320, height: 180 };
  const layoutFor = ({ width, height }) => ({
    frame,
    picture: fitPicture(frame, width / height, 'cover'),
  });

  test('starts on the middle, and zooms about the fingers', () => {
    const pixels = { width: 1600, height: 1200 };
    const layout = layoutFor(pixels);
    expect(visiblePart(layout, AT_REST, pixels)).toEqual({
      x: 0,
      y: 150,
      width: 1600,
      height: 900,
    });
    const closer = zoomed(layout, AT_REST, 2, { x: 320, y: 0 });
    expect(visiblePart(layout, closer, pixels)).toEqual({
      x: 800,
      y: 150,
      width: 800,
      height: 450,
    });
  });

  test('always cuts 16:9 from inside the picture', () => {
    const side = fc.integer({ min: 100, max: 2048 });
    const shift = fc.integer({ min: -3000, max: 3000 });
    const factor = fc.double({ min: 0.1, max: 10, noNaN: true });
    fc.assert(
      fc.property(
        fc.record({ width: side, height: side }),
        factor,
        shift,
        shift,
        (pixels, zoom, byX, byY) => {
          const layout = layoutFor(pixels);
          const framing = moved(
            layout,
            zoomed(layout, AT_REST, zoom, { x: 9, y: 9 }),
            byX,
            byY,
          );
          const { x, y, width, height } = visiblePart(layout, framing, pixels);
          expect(
            Math.min(
              x,
              y,
              pixels.width - x - width,
              pixels.height - y - height,
            ),
          ).toBeGreaterThanOrEqual(0);
          expect(Math.abs((width * 9) / 16 - height)).toBeLessThan(1);
        },
      ),
      { seed: 5 },
    );
  });
});
