import fc from 'fast-check';
import { freeze } from 'immer';
import { hasWayOut } from '../../../src/playback/prospects';
import { navigatorFor } from '../../../src/playback/route';
import { summarizeRun } from '../../../src/playback/run';
import { startStage, tapElement } from '../../../src/playback/stagePlay';
import { label, shape, stageOf, wire } from '../../support/builders';
import { nth, SEEDED, validCourse } from '../support/arbitraries';
import { sitDownTo } from './sitting';

const hidden = name => label(name, { visible: false });
const alone = stage => navigatorFor([stage.id], stage.id);

describe('taps', () => {
  test('triggers run in stored order, and a hidden element cannot be tapped', () => {
    const [a, b, c] = [shape('A'), hidden('B'), hidden('C')];
    const stage = stageOf('Stage', [a, b, c]);
    wire(wire(wire(stage, a, 'show', b), a, 'hide', b), b, 'show', c);
    const sitting = sitDownTo(stage);
    sitting.tap(a, b);
    expect(Object.values(sitting.play().visible)).toEqual([true, false, false]);
  });

  test('navigation runs last, skips a deleted target, and waits only if the tap revealed something', () => {
    const [a, b, note] = [shape('A'), shape('B'), hidden('Note')];
    const stage = stageOf('Stage', [a, b, note]);
    wire(
      wire(
        wire(wire(stage, a, 'gotoStage', stageOf('Deleted')), a, 'nextStage'),
        a,
        'show',
        note,
      ),
      b,
      'nextStage',
    );
    const after = ({ id }) =>
      tapElement(stage, startStage(stage, alone(stage)), id, alone(stage));
    expect(after(a)).toMatchObject({
      visible: { [note.id]: true },
      exit: { to: 'end', delayMs: 1660 },
    });
    expect(after(b).exit.delayMs).toBe(0);
  });

  test('allTapsDone fires once a visit, and never for an empty set', () => {
    const [a, b, fan] = [
      shape('A'),
      shape('B'),
      shape('Fan', { animation: 'spin' }),
    ];
    const stage = wire(
      stageOf('Stage', [a, b, fan]),
      'allTapsDone',
      'playAnim',
      fan,
    );
    const runsAfter = (...taps) => {
      const sitting = sitDownTo(stage);
      sitting.tap(...taps);
      return sitting.play().animationRuns[fan.id];
    };
    expect(runsAfter(a, b)).toBe(0);
    wire(wire(stage, a, 'show', b), b, 'show', a);
    expect([runsAfter(a, a), runsAfter(a, b), runsAfter(a, b, b, a)]).toEqual([
      0, 1, 1,
    ]);
  });

  test('an early tap does nothing but count as a mistake', () => {
    const [first, second] = [1, 2].map(tapOrder =>
      shape('Step', {
        tapRole: 'required',
        tapOrder,
        feedback: `Step ${tapOrder}`,
      }),
    );
    const sitting = sitDownTo(
      wire(
        wire(stageOf('Steps', [first, second]), second, 'hide', second),
        'allTapsDone',
        'nextStage',
      ),
    );
    sitting.tap(second);
    expect(sitting.play()).toMatchObject({
      lastTap: { verdict: 'early', feedback: 'Step 2' },
      visible: { [second.id]: true },
    });
    sitting.tap(first, second);
    expect(sitting.title()).toBe('Completed');
    expect(summarizeRun(sitting.session().run)).toMatchObject({
      asked: 1,
      right: 0,
      stars: 1,
    });
  });

  test('only the first try at a question is scored, also after a restart', () => {
    const [right, wrong] = [
      shape('Right', { tapRole: 'required' }),
      shape('Wrong', { tapRole: 'wrong' }),
    ];
    const [one, two] = ['One', 'Two'].map(title =>
      wire(stageOf(title, [right, wrong]), right, 'nextStage'),
    );
    const sitting = sitDownTo(one, two, stageOf('No question'));
    sitting.tap(wrong, wrong);
    sitting.send({ type: 'jump', stageId: one.id });
    sitting.tap(right, right);
    expect(sitting.session().run.stages[one.id]).toMatchObject({
      wrongTaps: 2,
      firstTry: 'wrong',
    });
    expect(summarizeRun(sitting.session().run)).toMatchObject({
      asked: 2,
      right: 1,
      stars: 2,
    });
  });
});

describe('time', () => {
  test('a timer stands still while the Player is paused, and so does the time taken', () => {
    const sitting = sitDownTo(wire(stageOf('Timed'), 5, 'nextStage'));
    sitting.wait(3);
    sitting.send({ type: 'pause' });
    sitting.wait(60);
    sitting.send({ type: 'resume' });
    sitting.wait(1);
    expect(sitting.title()).toBe('Timed');
    sitting.wait(1);
    expect(sitting.title()).toBe('Completed');
    expect(summarizeRun(sitting.session().run).activeMs).toBe(5000);
  });

  test('a timer ends with its stage', () => {
    const sitting = sitDownTo(
      wire(stageOf('Timed'), 5, 'nextStage'),
      stageOf('Second'),
    );
    sitting.send({ type: 'next' });
    sitting.wait(10);
    expect(sitting.title()).toBe('Second');
  });
});

describe('moving between stages', () => {
  test('a solved stage does not jump away when revisited', () => {
    const valve = shape('Valve');
    const sitting = sitDownTo(
      wire(
        wire(stageOf('Solve', [valve]), valve, 'hide', valve),
        'allTapsDone',
        'nextStage',
      ),
      stageOf('After'),
    );
    sitting.tap(valve);
    expect(sitting.title()).toBe('After');
    sitting.send({ type: 'previous' });
    sitting.wait(10);
    expect([sitting.title(), sitting.play().visible[valve.id]]).toEqual([
      'Solve',
      true,
    ]);
  });

  test('a cycle of instant jumps stops before it re-enters a stage', () => {
    const [a, b, c] = ['A', 'B', 'C'].map(title => stageOf(title));
    expect(
      sitDownTo(
        wire(a, 'stageStart', 'gotoStage', c),
        wire(b, 'stageStart', 'gotoStage', a),
        wire(c, 'stageStart', 'gotoStage', b),
      ).title(),
    ).toBe('B');
  });

  test('a course completes once, however often Next is tapped', () => {
    const sitting = sitDownTo(stageOf('Only'));
    sitting.send({ type: 'next' });
    const { run } = sitting.session();
    for (let taps = 0; taps < 20; taps++) {
      sitting.wait(0.1);
      sitting.send({ type: 'next' });
    }
    expect(sitting.session().run).toBe(run);
  });

  test('a stage has no way out once a required element has been hidden for good', () => {
    const [trap, key] = [shape('Trap'), shape('Key', { tapRole: 'required' })];
    const stage = wire(
      wire(stageOf('Stage', [trap, key]), trap, 'hide', key),
      'allTapsDone',
      'nextStage',
    );
    const sitting = sitDownTo(stage);
    expect(hasWayOut(stage, sitting.play(), alone(stage))).toBe(true);
    sitting.tap(trap);
    expect(hasWayOut(stage, sitting.play(), alone(stage))).toBe(false);
  });

  test('no valid course hangs the Player, and playing never changes one', () => {
    const input = fc.oneof(
      fc.nat(),
      fc.constantFrom('next', 'previous', 'wait'),
    );
    fc.assert(
      fc.property(
        validCourse,
        fc.array(input, { maxLength: 30 }),
        (course, inputs) => {
          const sitting = sitDownTo(...freeze(course, true).lessons[0].stages);
          for (const type of inputs) {
            if (type === 'wait') {
              sitting.wait(2);
            } else {
              const element = nth(sitting.session().visit.stage.elements, type);
              sitting.send(
                typeof type === 'string'
                  ? { type }
                  : { type: 'tap', elementId: element?.id },
              );
            }
          }
          expect(sitting.session().route).toContain(
            sitting.session().run.stageId,
          );
        },
      ),
      { ...SEEDED, numRuns: 600 },
    );
  });
});
