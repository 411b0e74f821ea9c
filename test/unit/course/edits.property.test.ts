import fc from 'fast-check';
import { freeze } from 'immer';
import { copyStage } from '../../../src/course/copies';
import { createElement } from '../../../src/course/create';
import {
  addFragment,
  changeElements,
  deleteElements,
} from '../../../src/course/edits/elements';
import {
  cutOut,
  forOtherCourse,
  withNewIds,
  withPartIds,
} from '../../../src/course/edits/fragments';
import {
  record,
  redo,
  startHistory,
  undo,
} from '../../../src/course/edits/history';
import { deleteTrigger, putTrigger } from '../../../src/course/edits/triggers';
import { parseCourse } from '../../../src/course/format/parseCourse';
import { KIT_ITEMS, kitElements } from '../../../src/course/kit';
import { UserError } from '../../../src/course/UserError';
import { arrange } from '../../../src/scene/arrange';
import { elementNode } from '../../../src/scene/elementNodes';
import { courseOf, shape, stageOf } from '../../support/builders';
import {
  between,
  elementFields,
  nth,
  plannedTrigger,
  SEEDED,
  triggerPlan,
} from '../support/arbitraries';
import { english } from '../support/english';

const anyNumber = fc.oneof(between(-400, 400), between(-1e300, 1e300));

/** A function that picks some of a stage's element ids. */
const selection = fc
  .array(fc.boolean(), { minLength: 1 })
  .map(
    picks => stage =>
      stage.elements
        .filter((_, index) => nth(picks, index))
        .map(({ id }) => id),
  );

const adjustment = fc.record({
  move: fc.tuple(between(-30, 30), between(-30, 30), between(-30, 30)),
  turn: between(-900, 900),
  grow: between(0, 500),
});

const edit = fc.oneof(
  elementFields.map(
    fields => stage =>
      addFragment(stage, { elements: [createElement(fields)], triggers: [] }),
  ),
  fc.constantFrom(...KIT_ITEMS).map(
    item => stage =>
      addFragment(stage, {
        elements: kitElements(item, english, stage.elements),
        triggers: [],
      }),
  ),
  fc
    .tuple(
      selection,
      fc.constantFrom('posX', 'posY', 'rotX', 'rotZ', 'scale', 'tapOrder'),
      anyNumber,
    )
    .map(
      ([pick, field, value]) =>
        stage =>
          changeElements(
            stage,
            Object.fromEntries(pick(stage).map(id => [id, { [field]: value }])),
          ),
    ),
  fc
    .tuple(selection, adjustment, fc.boolean())
    .map(([pick, by, snaps]) => stage => {
      const nodes = cutOut(stage, pick(stage)).elements.map(element =>
        elementNode(element),
      );
      return changeElements(stage, arrange(nodes, by, snaps));
    }),
  selection.map(
    pick => stage => deleteElements(stage, pick(stage).slice(0, 3)),
  ),
  selection.map(
    pick => stage => addFragment(stage, withNewIds(cutOut(stage, pick(stage)))),
  ),
  selection.map(
    pick => stage =>
      addFragment(
        stage,
        withNewIds(forOtherCourse(cutOut(stage, pick(stage)), new Map())),
      ),
  ),
  {
    weight: 3,
    arbitrary: fc.tuple(triggerPlan, anyNumber).map(
      ([plan, timerSec]) =>
        stage =>
          putTrigger(stage, plannedTrigger({ ...plan, timerSec }, stage)),
    ),
  },
  fc
    .nat()
    .map(
      index => stage => deleteTrigger(stage, nth(stage.triggers, index)?.id),
    ),
  fc.constant(withPartIds),
);

const edits = fc.array(edit, { maxLength: 50, size: 'max' });

/** Every history along the way in which something changed. Stages are frozen, so an edit that mutates one throws. */
function historiesOf(steps) {
  const histories = [startHistory(stageOf('Stage', [shape('Imported')]))];
  for (const step of steps) {
    const history = histories.at(-1);
    try {
      const next = record(history, step(freeze(history.present, true)));
      histories.push(...(next.present === history.present ? [] : [next]));
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
    }
  }
  return histories;
}

test('any sequence of edits leaves a valid course, also with a next stage made from the result', () =>
  fc.assert(
    fc.asyncProperty(edits, async steps => {
      const { present } = historiesOf(steps).at(-1);
      const course = courseOf([present, copyStage(present)]);
      expect(await parseCourse(JSON.parse(JSON.stringify(course)))).toEqual(
        course,
      );
    }),
    SEEDED,
  ));

test('undo restores each of the last 20 stages exactly, and redo brings them back', () =>
  fc.assert(
    fc.property(edits, steps => {
      const histories = historiesOf(steps);
      const kept = histories.slice(-21).map(({ present }) => present);
      let history = histories.at(-1);
      for (const stage of [...kept.slice(0, -1).reverse(), kept[0]]) {
        history = undo(history);
        expect(history.present).toBe(stage);
      }
      for (const stage of kept.slice(1)) {
        history = redo(history);
        expect(history.present).toBe(stage);
      }
    }),
    SEEDED,
  ));
