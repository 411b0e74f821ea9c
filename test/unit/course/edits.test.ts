import { copyCourse, copyStage } from '../../../src/course/copies';
import { withinBounds } from '../../../src/course/edits/bounds';
import {
  addFragment,
  countTriggersAimedAt,
  deleteElements,
} from '../../../src/course/edits/elements';
import {
  cutOut,
  forOtherCourse,
  withNewIds,
  withPartIds,
} from '../../../src/course/edits/fragments';
import { record, startHistory, undo } from '../../../src/course/edits/history';
import { putTrigger } from '../../../src/course/edits/triggers';
import { readColor, readNumber } from '../../../src/course/edits/typedValues';
import { kitElements } from '../../../src/course/kit';
import { layOutLabel } from '../../../src/course/labelLayout';
import { cleanTitle, titleOfCopy } from '../../../src/course/text';
import { actionsFor } from '../../../src/course/triggerRules';
import { courseOf, label, shape, stageOf, wire } from '../../support/builders';
import { english, refusalOf } from '../support/english';

describe('values as people type them', () => {
  test.each([
    [359.95, 0],
    [359.94, 359.9],
    [-90, 270],
    [720, 0],
    [-0.04, 0],
    [12.35, 12.4],
  ])('a rotation of %d becomes %d', (typed, stored) => {
    expect(withinBounds({ rotY: typed })).toEqual({ rotY: stored });
  });

  test('scale and position stop at their limits', () => {
    expect(withinBounds({ scale: 11, posX: -12, posY: 12 })).toEqual({
      scale: 10,
      posX: -10,
      posY: 10,
    });
    expect(withinBounds({ scale: 0 })).toEqual({ scale: 0.05 });
  });

  test.each([
    ['0,25', 0.25],
    [' -1.5 ', -1.5],
    ['−3', -3],
    ['– 3', -3],
    ['.5', 0.5],
    ['2.', 2],
    ['+4', 4],
  ])('"%s" is the number %d', (typed, number) => {
    expect(readNumber(typed)).toBe(number);
  });

  test.each(['', '-', 'abc', '1,2,3', '0x10', '1e3', '9'.repeat(400)])(
    'text that is no number is refused (%#)',
    async typed => {
      expect(await refusalOf(() => readNumber(typed))).toBe('Enter a number');
    },
  );

  test.each(['ff8800', '#F80', ' #FF8800 '])('"%s" is #FF8800', typed => {
    expect(readColor(typed)).toBe('#FF8800');
  });

  test('a title is trimmed and required, and a copy of it still fits', async () => {
    expect(cleanTitle('  Valve  ')).toBe('Valve');
    expect(await refusalOf(() => cleanTitle(' \t'))).toBe('Title required');
    expect(titleOfCopy('🔧'.repeat(80))).toBe(`${'🔧'.repeat(73)} (copy)`);
  });

  test('a label wraps between words, and never inside an emoji', () => {
    expect(
      layOutLabel('Try the start button. Nothing should move.', 24).lines,
    ).toEqual(['Try the start button. Nothing', 'should move.']);
    expect(layOutLabel('👩🏽‍🔧'.repeat(12), 24).lines).toEqual(
      Array(4).fill('👩🏽‍🔧'.repeat(3)),
    );
  });
});

function wiredStage() {
  const [a, b, c] = [shape('A'), shape('B'), shape('C')];
  const stage = stageOf('Stage', [a, b, c]);
  wire(stage, a, 'show', b);
  wire(stage, b, 'hide', b);
  wire(stage, b, 'show', c);
  wire(stage, 5, 'show', b);
  wire(stage, a, 'gotoStage', stage);
  return { stage, a, b };
}

const actionsOf = ({ triggers }) => triggers.map(({ action }) => action);

describe('elements', () => {
  test('new ones get free names', () => {
    const stage = addFragment(stageOf('Stage', [shape('Cube')]), {
      elements: [shape('Cube'), shape('Cube 2')],
      triggers: [],
    });
    expect(stage.elements.map(({ name }) => name)).toEqual([
      'Cube',
      'Cube 2',
      'Cube 3',
    ]);
  });

  test('a group that does not fit is refused whole', async () => {
    const stage = stageOf(
      'Stage',
      Array.from({ length: 39 }, () => shape('Cube')),
    );
    expect(
      await refusalOf(() =>
        addFragment(stage, {
          elements: kitElements('tick', english),
          triggers: [],
        }),
      ),
    ).toBe('A stage can have at most 40 elements');
  });

  test('a marker takes the next number', () => {
    expect(
      kitElements('marker', english, [label('1'), label('2'), label('2024')])[0]
        .text,
    ).toBe('3');
  });

  test("deleting one removes its own triggers and counts only the others'", () => {
    const { stage, b } = wiredStage();
    expect(countTriggersAimedAt(stage, [b.id])).toBe(2);
    expect(actionsOf(deleteElements(stage, [b.id]))).toEqual(['gotoStage']);
  });

  test('pasted ones bring the triggers among them, rewired, but no jump into another course', () => {
    const { stage, a, b } = wiredStage();
    const clip = withNewIds(cutOut(stage, [a.id, b.id]));
    expect(actionsOf(clip)).toEqual(['show', 'hide', 'gotoStage']);
    expect(clip.triggers[0]).toMatchObject({
      ownerId: clip.elements[0].id,
      targetId: clip.elements[1].id,
    });
    expect(actionsOf(forOtherCourse(clip, new Map()))).toEqual([
      'show',
      'hide',
    ]);
  });

  test('a copy is the same part in another stage, and a new part in its own', () => {
    const stage = withPartIds(stageOf('Stage', [shape('Lid')]));
    const [{ id, partId }] = stage.elements;
    const clip = withNewIds(cutOut(stage, [id]));
    expect(copyStage(stage).elements[0].partId).toBe(partId);
    expect(addFragment(stageOf('Other'), clip).elements[0].partId).toBe(partId);
    expect(addFragment(stage, clip).elements[1].partId).not.toBe(partId);
  });
});

describe('triggers', () => {
  test('only actions with a possible target are offered', () => {
    expect(actionsFor(stageOf('Empty'))).toEqual(['nextStage', 'gotoStage']);
    expect(
      actionsFor(stageOf('Stage', [shape('A', { animation: 'spin' })])),
    ).toEqual(['show', 'hide', 'playAnim', 'nextStage', 'gotoStage']);
  });

  test('opening and saving one changes nothing', () => {
    const { stage } = wiredStage();
    const history = stage.triggers.reduce(
      (past, trigger) => record(past, putTrigger(past.present, trigger)),
      startHistory(stage),
    );
    expect(history).toEqual(startHistory(stage));
  });
});

test('the keystrokes in one field are one undo step', () => {
  const start = startHistory(stageOf('Stage'));
  const typed = ['V', 'Va', 'Valve'].reduce(
    (history, title) => record(history, { ...history.present, title }, 'stay'),
    start,
  );
  expect(typed.present.title).toBe('Valve');
  expect(undo(typed)).toMatchObject({ present: { title: 'Stage' }, past: [] });
});

describe('copies', () => {
  test('a copied course shares no id, and its gotoStage points into the copy', async () => {
    const first = stageOf('First');
    const course = courseOf(
      [first],
      [wire(wiredStage().stage, 'stageStart', 'gotoStage', first)],
    );
    const copy = await copyCourse(course);
    const idsIn = document => JSON.stringify(document).match(/[0-9a-f-]{36}/g);
    expect(idsIn(copy).filter(id => idsIn(course).includes(id))).toEqual([]);
    expect(copy.lessons[1].stages[0].triggers.at(-1).targetId).toBe(
      copy.lessons[0].stages[0].id,
    );
  });

  test('a stage copied within its course keeps its gotoStage targets', () => {
    const { stage } = wiredStage();
    expect(copyStage(stage).triggers.at(-1).targetId).toBe(stage.id);
  });
});
