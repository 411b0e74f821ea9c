import { hash, randomBytes, randomUUID } from 'node:crypto';
import {
  createCourse,
  createElement,
  createLesson,
  createStage,
} from '../../../src/course/create';

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

export const newEmail = () => `${randomUUID()}@school.test`;

/** Random bytes, with the entry that a course lists them under. */
export function newFile(bytes = 3000, fields = {}) {
  const content = randomBytes(bytes);
  const asset = {
    id: randomUUID(),
    kind: 'image',
    fileName: 'valve.png',
    mime: 'image/png',
    bytes,
    sha256: hash('sha256', content),
    ...fields,
  };
  return { content, asset };
}

/** The same bytes, as a duplicated course lists them. */
export const underNewId = file => ({
  ...file,
  asset: { ...file.asset, id: randomUUID() },
});

/** A course whose first stage shows the `shown` files, with the `shelved` ones only listed. */
export function newCourse({
  title = 'Valve Basics',
  stageTitles = ['Find the valve', 'Close the valve'],
  shown = [],
  shelved = [],
} = {}) {
  const stages = stageTitles.map(name => createStage({ title: name }));
  stages[0].elements = shown.map(({ asset }) =>
    createElement({ kind: asset.kind, name: 'Photo', assetId: asset.id }),
  );
  return createCourse({
    title,
    assets: [...shown, ...shelved].map(({ asset }) => asset),
    lessons: [createLesson({ title: 'Isolate the line', stages })],
  });
}

/** Large enough to be packed on a thread. */
export function newLargeCourse() {
  const course = newCourse({ stageTitles: times(15, n => `Stage ${n + 1}`) });
  for (const stage of course.lessons[0].stages) {
    stage.elements = times(40, n =>
      createElement({
        kind: 'text',
        name: `Note ${n + 1}`,
        text: 'é'.repeat(500),
      }),
    );
  }
  return course;
}

export const newReport = (fields = {}) => ({
  version: 1,
  startedAt: '2027-01-05T09:00:00.000Z',
  finishedAt: null,
  activeMs: 0,
  right: 0,
  asked: 0,
  stages: [],
  ...fields,
});
