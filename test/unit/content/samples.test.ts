import { SAMPLES } from '../../../src/config/samples';
import { parseCourse } from '../../../src/course/format/parseCourse';
import { parseStage } from '../../../src/course/format/parseStage';
import { TRIGGER_EVENTS } from '../../../src/course/types';
import { isQuestion } from '../../../src/playback/taps';
import { NO_MATERIALS } from '../../../src/scene/elementNodes';
import { playNodes } from '../../../src/scene/playNodes';
import { checkCourse } from '../../../src/storage/courses/checkCourse';
import { writeCourse } from '../../../src/storage/courses/writeCourse';
import { playThrough } from '../../support/playThrough';
import { openTestDatabase } from '../../support/testDatabase';
import { faultsOnScreen } from './onScreen';

const documents = SAMPLES.map(({ document }) => document);
const stagesOf = ({ lessons }) =>
  lessons.flatMap(({ stages }) => stages.map(stage => parseStage(stage)));

describe.each(documents)('$title', document => {
  const stages = stagesOf(document);

  test('has at least two lessons and six stages, and passes the course check', async () => {
    expect(document.lessons.length).toBeGreaterThanOrEqual(2);
    expect(stages.length).toBeGreaterThanOrEqual(6);
    const database = await openTestDatabase();
    await writeCourse(database, await parseCourse(document), {
      access: 'sample',
    });
    expect(await checkCourse(database, document.id)).toEqual([]);
  }, 60_000);

  test('covers no text and nothing that must be tapped', () => {
    expect(stages.flatMap(faultsOnScreen)).toEqual([]);
  });

  test('has parts that glide, and a question', () => {
    const nodes = stages.flatMap((stage, index) =>
      playNodes(
        stage,
        playThrough(stage)[0].play,
        stages[index - 1],
        NO_MATERIALS,
      ),
    );
    expect(nodes.some(({ glideFrom }) => glideFrom)).toBe(true);
    expect(stages.some(isQuestion)).toBe(true);
  });
});

test('between them, the samples use every event and an ordered sequence', () => {
  const stages = documents.flatMap(stagesOf);
  const events = stages.flatMap(({ triggers }) =>
    triggers.map(({ event }) => event),
  );
  expect(new Set(events)).toEqual(new Set(TRIGGER_EVENTS));
  expect(
    stages.some(({ elements }) =>
      elements.some(({ tapOrder }) => tapOrder > 1),
    ),
  ).toBe(true);
});
