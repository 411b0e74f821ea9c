import { generateCourse } from '../../../dev/generateCourse';
import { createElement } from '../../../src/course/create';
import { SHAPE_KINDS } from '../../../src/course/types';
import { startStage } from '../../../src/playback/stagePlay';
import { editNodeMaker } from '../../../src/scene/editNodes';
import {
  elementNode,
  mediaKey,
  NO_MATERIALS,
} from '../../../src/scene/elementNodes';
import { eyeFromRays, previewEye, rayThrough } from '../../../src/scene/eye';
import { bearingToContent } from '../../../src/scene/guides';
import {
  DEFAULT_ORBIT,
  frameContent,
  isFramed,
  previewRoot,
} from '../../../src/scene/orbit';
import { playNodes } from '../../../src/scene/playNodes';
import { shapeMesh, shapeSize } from '../../../src/scene/shapes';
import {
  cross,
  dot,
  rotationMatrix,
  subtract,
  transformed,
} from '../../../src/scene/space';
import { drawThumbnail } from '../../../src/scene/thumbnail/drawThumbnail';
import { label, shape, stageOf, wire } from '../../support/builders';
import { closeTo } from './closeTo';

const PHONE = { width: 390, height: 844 };
const nodesOf = elements => elements.map(element => elementNode(element));
const asPlayed = (stage, cameFrom = null) =>
  playNodes(
    stage,
    startStage(stage, () => null),
    cameFrom,
    NO_MATERIALS,
  );

test.each(SHAPE_KINDS)(
  'a %s fits a 0.2 m cube, and its faces look outwards',
  kind => {
    const { positions, normals, indices } = shapeMesh(kind);
    expect(Math.max(...shapeSize(kind))).toBeCloseTo(0.2, 2);
    for (let at = 0; at < indices.length; at += 3) {
      const [a, b, c] = indices
        .slice(at, at + 3)
        .map(index => positions[index]);
      expect(
        dot(cross(subtract(b, a), subtract(c, a)), normals[indices[at]]),
      ).toBeGreaterThan(-1e-12);
    }
  },
);

test('angles turn about X first, then Y, then Z', () => {
  expect(transformed([0, 1, 0], rotationMatrix([90, 90, 0]))).toEqual(
    closeTo([1, 0, 0]),
  );
  expect(transformed([0, 0, 1], rotationMatrix([0, 90, 90]))).toEqual(
    closeTo([0, 1, 0]),
  );
});

test('media keeps its proportions, and a model is fitted and centred', () => {
  const element = createElement({
    kind: 'image',
    name: 'Media',
    assetId: 'asset',
  });
  const showing = media =>
    elementNode(element, {
      media: { [mediaKey(element)]: media },
      missingLabel: 'Missing media',
    });
  expect(
    showing({ type: 'picture', uri: '', aspect: 0.5 }).size.slice(0, 2),
  ).toEqual([0.1, 0.2]);
  expect(
    showing({
      type: 'model',
      uri: '',
      bounds: { min: [0, 0, 0], max: [100, 50, 20] },
    }).body.fit,
  ).toMatchObject({ scale: 0.002, position: closeTo([-0.1, -0.05, -0.02]) });
  expect(showing({ type: 'missing' }).body.layout.lines).toEqual([
    'Missing media',
  ]);
});

test('a part glides from its old pose the short way round; what stayed or is new does not', () => {
  const before = stageOf('Before', [
    shape('Wheel', { partId: 'wheel', rotY: 10 }),
    shape('Body', { partId: 'body' }),
    shape('Loose', { posX: 1 }),
  ]);
  const after = stageOf('After', [
    shape('Wheel', { partId: 'wheel', rotY: 280, posY: 0.3 }),
    shape('Body', { partId: 'body' }),
    shape('Loose'),
  ]);
  expect(asPlayed(after, before).map(({ glideFrom }) => glideFrom)).toEqual([
    { position: [0, 0.1, 0], rotation: [0, 370, 0], scale: 1 },
    null,
    null,
  ]);
});

test('an animation runs while its element is visible, unless it waits for a trigger', () => {
  const elements = [{}, { visible: false }, {}].map(fields =>
    shape('Fan', { animation: 'spin', ...fields }),
  );
  const stage = wire(stageOf('Stage', elements), 3, 'playAnim', elements[2]);
  expect(asPlayed(stage).map(({ animation }) => animation?.kind)).toEqual([
    'spin',
    undefined,
    undefined,
  ]);
});

test('the editor ghosts hidden elements, and builds again only the node that moved', () => {
  const [still, moved] = [shape('Still', { visible: false }), shape('Moved')];
  const editNodes = editNodeMaker(NO_MATERIALS);
  const [before, after] = [
    editNodes([still, moved]),
    editNodes([still, { ...moved, posX: 1 }]),
  ];
  expect(before[0].opacity).toBe(0.3);
  expect(after.map((node, index) => node === before[index])).toEqual([
    true,
    false,
  ]);
});

test.each([
  { ...PHONE, top: 110, right: 0, bottom: 340 },
  { width: 1180, height: 820, top: 60, right: 360, bottom: 0 },
])(
  'the preview frames any stage clear of the controls, at $width points wide',
  viewport => {
    for (const { elements } of generateCourse(
      { lessons: 1, stages: 20, elements: 4 },
      1,
    ).lessons[0].stages) {
      expect(
        isFramed(
          nodesOf(elements),
          previewRoot(frameContent(nodesOf(elements), viewport), DEFAULT_ORBIT),
          viewport,
        ),
      ).toBe(true);
    }
  },
);

test('the edge arrow points to content that is beside or behind the eye, and only then', () => {
  const rays = [
    [195, 422],
    [390, 422],
    [195, 0],
  ].map(([x, y]) => rayThrough(previewEye(PHONE), { x, y }));
  const bearing = (posX, posZ) =>
    bearingToContent(
      eyeFromRays(PHONE, ...rays),
      nodesOf([shape('Valve', { posX, posY: 0, posZ })]),
    );
  expect(bearing(0.4, -1)).toBeNull();
  expect([bearing(0.5, -1), bearing(-0.1, 1)].map(Math.abs)).toEqual(
    closeTo([0, Math.PI]),
  );
});

test('a thumbnail shows only what can be seen', () => {
  const marksOf = (...elements) => drawThumbnail(nodesOf(elements));
  const inner = shape('Inner', {
    shape: 'sphere',
    scale: 0.5,
    color: '#0000FF',
  });
  const fills = marksOf(
    shape('Box', { color: '#FF0000' }),
    inner,
    shape('Hidden', { posX: 1, color: '#00FF00', visible: false }),
  ).map(({ fill }) => fill);
  expect(fills).toEqual(
    Array(3).fill(expect.stringMatching(/^#[\da-f]{2}0000$/)),
  );
  expect(marksOf(label('Words')).map(({ type }) => type)).toEqual(['card']);
  expect(marksOf()).toEqual([]);
});
