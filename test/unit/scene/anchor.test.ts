import fc from 'fast-check';
import {
  anchorBetween,
  anchorFacing,
  measureMarks,
  nudgeAnchor,
  requireMatchingMarks,
} from '../../../src/scene/anchor';
import {
  add,
  distance,
  length,
  matrixOf,
  mix,
  rayInto,
  scaled,
  transformed,
  turnedAboutY,
} from '../../../src/scene/space';
import { between, SEEDED } from '../support/arbitraries';
import { refusalOf } from '../support/english';
import { closeTo } from './closeTo';

const point = reach =>
  fc.tuple(
    between(-reach, reach),
    between(-reach, reach),
    between(-reach, reach),
  );
const withinBall = radius =>
  point(2 * radius).map(offset =>
    scaled(offset, Math.min(1, radius / length(offset))),
  );

/** Where the equipment stands in the world of one AR session. */
const session = fc
  .record({ position: point(20), heading: between(-360, 360) })
  .map(
    ({ position, heading }) =>
      real =>
        add(position, turnedAboutY(real, heading)),
  );

test('with taps up to 1 cm off on marks 0.5 m apart, a point within 0.5 m lands within 3 cm', () => {
  const marks = [
    [0.1, 0.9, 0.2],
    [0.6, 0.9, 0.2],
  ];
  fc.assert(
    fc.property(
      session,
      session,
      withinBall(0.01),
      withinBall(0.01),
      withinBall(0.5),
      (author, learner, firstError, secondError, offset) => {
        const inlet = add(mix(...marks, 0.5), offset);
        const stored = rayInto(anchorBetween(marks.map(author)), {
          origin: author(inlet),
          direction: [0, 0, 1],
        }).origin;
        const taps = [
          add(learner(marks[0]), firstError),
          add(learner(marks[1]), secondError),
        ];

        requireMatchingMarks(taps, measureMarks(marks.map(author)));
        expect(
          distance(
            transformed(stored, matrixOf(anchorBetween(taps))),
            learner(inlet),
          ),
        ).toBeLessThan(0.03);
      },
    ),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('a learner whose marks differ by over 15 % is asked again', async () => {
  const tapsApart = metres =>
    refusalOf(() =>
      requireMatchingMarks(
        [
          [0, 0, 0],
          [metres, 0, 0],
        ],
        0.5,
      ),
    );
  expect([await tapsApart(0.43), await tapsApart(0.57)]).toEqual([null, null]);
  expect(await tapsApart(0.58)).toBe(
    'Your points are 58 cm apart, but the marks are 50 cm apart. Tap both again.',
  );
  expect(await tapsApart(0.42)).toMatch(/^Your points are 42 cm apart/);
});

test('marks on a wall need 0.3 m between them sideways, not just in height', async () => {
  expect(
    await refusalOf(() =>
      measureMarks([
        [0, 0, 0],
        [0.29, 1, 0],
      ]),
    ),
  ).toMatch(/at least 30 cm apart/);
  expect(
    measureMarks([
      [0, 0, 0],
      [0.3, 0.4, 0],
    ]),
  ).toBe(0.5);
});

test('+Z points at whoever anchored the stage', () => {
  expect(
    transformed([0, 0, 1], matrixOf(anchorFacing([1, 0, 1], [4, 1.5, 1]))),
  ).toEqual(closeTo([2, 0, 1]));
});

test("a nudge to the right goes to the user's right, also from behind the stage", () => {
  const anchor = anchorBetween([
    [-0.25, 0, 0],
    [0.25, 0, 0],
  ]);
  expect(
    nudgeAnchor(anchor, { move: [1, 0, 0] }, [0, -1, -1]).position,
  ).toEqual(closeTo([1, 0, 0]));
  expect(nudgeAnchor(anchor, { move: [1, 0, 0] }, [0, -1, 1]).position).toEqual(
    closeTo([-1, 0, 0]),
  );
});
