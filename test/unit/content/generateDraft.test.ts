import { once } from 'node:events';
import { standInModel } from '../../../dev/model/standInModel';
import { createCourseWriter } from '../../../server/src/ai/writer/createCourseWriter';
import { CloudError } from '../../../src/cloud/CloudError';
import { explainFailure } from '../../../src/cloud/generate/explainFailure';
import { generateDraft } from '../../../src/cloud/generate/generateDraft';
import { createElement } from '../../../src/course/create';
import { newId } from '../../../src/course/ids';

const REQUEST = {
  topic: 'Valves',
  level: 'beginner',
  lessons: 2,
  stagesPerLesson: 3,
};

const soundCourse = () =>
  createCourseWriter(standInModel).write(REQUEST, new AbortController().signal);
const secondStage = course => course.lessons[0].stages[1];

function generate(call) {
  const onSecondTry = jest.fn();
  return {
    onSecondTry,
    draft: generateDraft({ call }, REQUEST, { onSecondTry }),
  };
}

afterEach(() => jest.useRealTimers());

test('gives each draft ids of its own, even if the server repeats itself', async () => {
  const course = await soundCourse();
  const drafts = [
    await generate(async () => course).draft,
    await generate(async () => course).draft,
  ];
  expect(new Set([course, ...drafts].map(({ id }) => id)).size).toBe(3);
});

describe.each([
  ['a lesson too few', course => course.lessons.pop()],
  ['a stage too few', course => course.lessons[1].stages.pop()],
  [
    'a value out of bounds',
    course => (secondStage(course).elements[0].scale = 11),
  ],
  [
    'a media element',
    course =>
      secondStage(course).elements.push(
        createElement({ kind: 'image', name: 'Photo', assetId: newId() }),
      ),
  ],
  ['a cover', course => (course.coverAssetId = newId())],
  [
    'an unknown target',
    course => (secondStage(course).triggers[0].targetId = newId()),
  ],
  [
    'a jump to nowhere',
    course =>
      Object.assign(secondStage(course).triggers[0], {
        action: 'gotoStage',
        targetId: newId(),
      }),
  ],
])('a course with %s', (_, spoil) => {
  async function spoiltCourse() {
    const course = await soundCourse();
    spoil(course);
    return course;
  }

  test('is asked for exactly twice', async () => {
    const call = jest.fn(spoiltCourse);
    await expect(generate(call).draft).rejects.toMatchObject({
      code: 'invalid_ai_output',
    });
    expect(call).toHaveBeenCalledTimes(2);
  });

  test('gives way to a sound second one', async () => {
    const { draft, onSecondTry } = generate(
      jest.fn(soundCourse).mockImplementationOnce(spoiltCourse),
    );
    expect((await draft).lessons.map(({ stages }) => stages.length)).toEqual([
      3, 3,
    ]);
    expect(onSecondTry).toHaveBeenCalledTimes(1);
  });
});

test('gives both tries five minutes between them', async () => {
  jest.useFakeTimers();
  const call = jest
    .fn(async (_method, _route, { signal }) => {
      await once(signal, 'abort');
      throw new CloudError('cancelled');
    })
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 4 * 60_000, {})),
    );
  const outcome = generate(call).draft.catch(explainFailure);
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  expect(await outcome).toMatchObject({ key: 'generate.failure.tooSlow' });
  expect(call).toHaveBeenCalledTimes(2);
});
