import fc from 'fast-check';
import { changeElements } from '../../../src/course/edits/elements';
import { arrange, dragOnPlane } from '../../../src/scene/arrange';
import { elementNode } from '../../../src/scene/elementNodes';
import { isInView, previewEye } from '../../../src/scene/eye';
import { pickNode } from '../../../src/scene/picking';
import { findPlacementOffset } from '../../../src/scene/placement';
import {
  combineRotations,
  rotationMatrix,
  transformed,
} from '../../../src/scene/space';
import { shape, stageOf } from '../../support/builders';
import { between, SEEDED } from '../support/arbitraries';
import { closeTo } from './closeTo';

const nodesOf = (...elements) => elements.map(element => elementNode(element));
const arranged = (elements, ...how) =>
  changeElements(
    stageOf('Stage', elements),
    arrange(nodesOf(...elements), ...how),
  ).elements;
const fromAbove = x => ({ origin: [x, 1, 0], direction: [0, -1, 0] });

describe('picking', () => {
  const nodes = nodesOf(
    shape('Ring', { shape: 'ring', posY: 0.4 }),
    shape('Ball', { shape: 'sphere', scale: 0.5 }),
    shape('Hidden', { posY: 0.7, visible: false }),
  );

  test.each([
    [0.09, 'Ring'],
    [0, 'Ball'],
    [0.11, 'Ring'],
    [0.3, undefined],
  ])('a ray at %d m finds %s', (x, name) => {
    expect(pickNode(nodes, fromAbove(x))?.name).toBe(name);
  });
});

describe('arranging', () => {
  test('a drag keeps the element under the finger, at its height', () => {
    const moveFor = dragOnPlane([0, 0.5, 0], {
      origin: [0, 1, 1],
      direction: [0, -1, -2],
    });
    expect(moveFor({ origin: [0, 1, 1], direction: [1, -1, -1] })).toEqual(
      closeTo([0.5, 0, 0.5]),
    );
    expect(moveFor({ origin: [0, 1, 1], direction: [0, 1, -1] })).toBeNull();
  });

  test('snapping goes to 1 cm, 15 degrees and the surface, and can be switched off', () => {
    const cube = [shape('Cube', { posY: 0.3, scale: 1.25 })];
    const by = { move: [0.123, -0.167, 0], turn: 50 };
    expect(arranged(cube, by, true)).toMatchObject([
      { posX: 0.12, posY: 0.125, rotY: 45 },
    ]);
    expect(arranged(cube, by, false)).toMatchObject([
      { posX: 0.123, posY: 0.133, rotY: 50 },
    ]);
  });

  test('a twist past a quarter turn changes only Y', () => {
    expect(
      arranged([shape('Cube', { rotY: 80 })], { turn: 100 }),
    ).toMatchObject([{ rotX: 0, rotY: 180, rotZ: 0 }]);
  });

  const pair = [shape('Left', { posX: -0.2 }), shape('Right', { posX: 0.2 })];

  test('a group turns about its middle, and grows from the surface', () => {
    expect(arranged(pair, { turn: 90, grow: 2 })).toMatchObject([
      { posX: 0, posY: 0.2, posZ: 0.4, rotY: 90, scale: 2 },
      { posX: 0, posY: 0.2, posZ: -0.4, rotY: 90, scale: 2 },
    ]);
  });

  test('a group keeps its form at a limit', () => {
    expect(arranged(pair, { move: [50, 0, 0] })).toMatchObject([
      { posX: 9.6 },
      { posX: 10 },
    ]);
    expect(
      arranged([shape('Small'), shape('Large', { scale: 5 })], { grow: 9 }),
    ).toMatchObject([{ scale: 2 }, { scale: 10 }]);
  });

  test('combined angles turn a point as the two turns do one after the other', () => {
    const angle = fc.oneof(
      between(-360, 360),
      fc.constantFrom(0, 90, 180, 270),
    );
    const rotation = fc.tuple(angle, angle, angle);
    const turned = (point, by) => transformed(point, rotationMatrix(by));
    fc.assert(
      fc.property(rotation, rotation, (first, second) => {
        expect(
          turned([0.1, 0.2, 0.3], combineRotations(first, second)),
        ).toEqual(closeTo(turned(turned([0.1, 0.2, 0.3], first), second)));
      }),
      SEEDED,
    );
  });
});

describe('a new element', () => {
  const newcomer = nodesOf(shape('New', { posY: 0 }));

  test('rests on the surface, clear of the others', () => {
    expect(findPlacementOffset(newcomer, [], [0, 0, 0], null)).toEqual(
      closeTo([0, 0.1, 0]),
    );
    expect(
      findPlacementOffset(newcomer, nodesOf(shape('Old')), [0, 0, 0], null),
    ).toEqual(closeTo([0.25, 0.1, 0]));
  });

  test('is placed beside a flat element, not in front of it', () => {
    const panels = nodesOf(shape('Panel', { shape: 'panel', posY: 0.07 }));
    expect(findPlacementOffset(panels, panels, [0, 0, 0], null)).toEqual(
      closeTo([0.25, 0, 0]),
    );
  });

  test('stays in view when there is no room to the side', () => {
    const eye = {
      ...previewEye({ width: 390, height: 844 }),
      position: [0, 0.3, 0.4],
    };
    const move = findPlacementOffset(
      newcomer,
      nodesOf(shape('Old')),
      [0, 0, 0],
      eye,
    );
    expect(isInView(eye, [0.25, 0.1, 0])).toBe(false);
    expect([isInView(eye, move), move]).toEqual([
      true,
      closeTo([0.25, 0.1, -0.15]),
    ]);
  });
});
