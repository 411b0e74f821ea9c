import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { GLIDE } from '../../../src/scene/animations';
import { floorNode } from '../../../src/scene/guides';
import { shapeMesh } from '../../../src/scene/shapes';
import { IDENTITY } from '../../../src/scene/space';
import { emit, nativeProps, nativeViews } from '../phone/nativeViews';
import {
  RNViewShot,
  usableMaterials,
  VRTAnimationManager,
} from '../phone/viroModules';
import { nodeOf, passTime, settle, showStage } from './showStage';

const cube = nodeOf('cube');
const withBody = body => ({
  ...cube,
  id: body.type,
  size: [0.2, 0.1, 0],
  body,
});

/** The Viro nodes around a view, from the inside out: its animation, its pose, its slot. */
function around(view) {
  const outer = view.parent ? around(view.parent) : [];
  return view.type === 'VRTViewContainer' ? [view, ...outer] : outer;
}
const aroundShape = () => around(nativeViews('VRTGeometry')[0]);
const colorOf = name =>
  usableMaterials.get(nativeProps(name).materials[0])?.diffuseColor;

test('draws a shape from the shared mesh, at its pose', async () => {
  const fields = {
    kind: 'shape',
    shape: 'arrow',
    color: '#FF8800',
    stretchY: 2,
    posX: 1,
    rotY: 90,
    scale: 3,
  };
  const { change } = await showStage([
    { ...nodeOf('arrow', fields), opacity: 0.4 },
  ]);
  const { positions, normals, indices } = shapeMesh('arrow');
  expect(nativeProps('VRTGeometry')).toMatchObject({
    vertices: positions,
    normals,
    triangleIndices: [indices],
    scale: [1, 2, 1],
  });
  expect(colorOf('VRTGeometry')).toBe(processColor('#FF8800'));
  expect(aroundShape()[1].props).toMatchObject({
    position: [1, 0, 0],
    rotation: [0, 90, 0],
    scale: [3, 3, 3],
    opacity: 0.4,
  });
  expect(nativeProps('VRTScene').toneMappingEnabled).toBe(false);

  await change({ root: null });
  expect(nativeViews('VRTGeometry')).toHaveLength(0);
});

test('draws lines, fitted models, and pictures from both sides', async () => {
  const fit = { position: [0, -0.1, 0], rotation: [0, 0, 0], scale: 0.01 };
  await showStage([
    floorNode(),
    withBody({ type: 'model', uri: 'file:///pump.glb', fit }),
    withBody({ type: 'picture', uri: 'file:///valve.jpg' }),
  ]);
  expect(nativeProps('VRTPolyline').points).toEqual(floorNode().body.points);
  expect(nativeProps('VRT3DObject')).toMatchObject({
    type: 'GLB',
    source: { uri: 'file:///pump.glb' },
  });
  expect(around(nativeViews('VRT3DObject')[0])[0].props.scale).toEqual([
    0.01, 0.01, 0.01,
  ]);
  const face = {
    source: { uri: 'file:///valve.jpg' },
    width: 0.2,
    height: 0.1,
  };
  expect(nativeViews('VRTImage').map(({ props }) => props)).toMatchObject([
    face,
    { ...face, rotation: [0, 180, 0] },
  ]);
});

test('names a material only once Viro has it, also after a new navigator', async () => {
  const { change, switchTo } = await showStage([cube]);
  await change({
    nodes: [{ ...cube, body: { ...cube.body, color: '#123456' } }],
  });
  expect(colorOf('VRTGeometry')).toBe(processColor(cube.body.color));
  await settle();
  expect(colorOf('VRTGeometry')).toBe(processColor('#123456'));

  await switchTo('ar');
  await passTime(400);
  expect(nativeViews('VRT3DSceneNavigator')).toHaveLength(0);
  expect(nativeViews('VRTARSceneNavigator')).toHaveLength(0);
  // What iOS does as it tears the old navigator down.
  usableMaterials.clear();
  await settle();
  expect(colorOf('VRTGeometry')).toBe(processColor('#123456'));
});

test('draws text in any script as a picture, shot once and freed at the end', async () => {
  RNViewShot.captureRef.mockRejectedValueOnce(new Error('No view found'));
  const fields = { kind: 'text', text: 'أغلق 阀 🔧' };
  const { change } = await showStage([
    nodeOf('one', fields),
    nodeOf('twin', fields),
  ]);
  const uris = nativeViews('VRTImage').map(({ props }) => props.source.uri);
  expect(uris).toEqual(
    Array(4).fill(expect.stringMatching(/^file:\/\/\/shots\/\d+\.png$/)),
  );
  expect(nativeViews('VRTText')).toHaveLength(0);

  await change({ nodes: [nodeOf('one', { ...fields, text: 'Edited' })] });
  expect(nativeProps('VRTImage').source.uri).toBe(uris[0]);
  await settle();
  expect(nativeProps('VRTImage').source.uri).not.toBe(uris[0]);

  screen.unmount();
  expect(RNViewShot.releaseCapture).toHaveBeenCalledTimes(2);
});

test('only ever adds slots at the end, and redraws only what changed', async () => {
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map(id => nodeOf(id));
  const { change } = await showStage([a, b, c]);
  const slots = () => nativeViews('VRTGeometry').map(view => around(view)[2]);
  const before = slots();
  const untouched = before[2].props;

  await change({ nodes: [a, c] });
  await change({ nodes: [d, { ...a, opacity: 0 }, b, c] });
  expect(slots().map(slot => before.indexOf(slot))).toEqual([0, 1, 2, -1]);
  expect(aroundShape()[1].props.visible).toBe(false);
  expect(before[2].props).toBe(untouched);
});

test('registers steps that run in turn, and plays each run from rest', async () => {
  const { change } = await showStage([cube]);
  const registered = VRTAnimationManager.setJSAnimations.mock.calls[0][0];
  const stepsOf = kind =>
    registered[kind].map(chain => chain.map(name => registered[name]));
  expect(stepsOf('spin')).toMatchObject([
    [{ easing: 'Linear', properties: { rotateY: '+=-360', scaleX: 1 } }],
  ]);
  expect(stepsOf('bob')).toMatchObject([
    [{ easing: 'EaseInEaseOut' }, { properties: { positionY: 0 } }],
  ]);

  const play = run =>
    change({
      nodes: [{ ...cube, animation: { kind: 'bob', loop: false, run } }],
    });
  const [atRest] = aroundShape();
  await play(1);
  expect(atRest.props.animation).toEqual({
    name: 'bob',
    loop: false,
    run: true,
  });
  await play(2);
  expect(aroundShape()[0] === atRest).toBe(false);
});

test('glides a part from its old pose', async () => {
  const { change } = await showStage([cube]);
  const glideFrom = { ...IDENTITY, rotation: [0, -10, 0] };
  const transform = { position: [0, 1, 0], rotation: [0, 30, 0], scale: 1 };
  await change({ visit: 'second', nodes: [{ ...cube, glideFrom, transform }] });
  const pose = () => aroundShape()[1].props;
  expect(pose().position).toEqual([0, 0, 0]);
  await passTime(GLIDE.ms / 2);
  expect(pose().position[1]).toBeCloseTo(0.5, 1);
  expect(pose().rotation[1]).toBeCloseTo(10, -0.5);
  await passTime(GLIDE.ms);
  expect(pose()).toMatchObject({ position: [0, 1, 0], rotation: [0, 30, 0] });
});

test('a video is a poster until played, replays after its end, and is paused before it goes', async () => {
  const video = isPlaying => ({
    nodes: [
      withBody({
        type: 'video',
        uri: 'file:///a.mp4',
        posterUri: 'file:///a.jpg',
        isPlaying,
      }),
    ],
  });
  const { change } = await showStage(video(false).nodes);
  expect(nativeViews('VRTVideoSurface')).toHaveLength(0);
  await change(video(true));
  await settle();
  const [first] = nativeViews('VRTVideoSurface');
  expect(first.props).toMatchObject({
    source: { uri: 'file:///a.mp4' },
    width: 0.2,
    paused: false,
  });

  await emit('VRTVideoSurface', 'onFinishViro');
  await change(video(false));
  await change(video(true));
  expect(first.props.paused).toBe(true);
  await settle();
  const [second] = nativeViews('VRTVideoSurface');
  expect(second === first).toBe(false);

  await change({ visit: 'second', nodes: [] });
  expect(second.props.paused).toBe(true);
  expect(around(second).some(({ props }) => props.visible === false)).toBe(
    true,
  );
  await change({ visit: 'third' });
  expect(nativeViews('VRTVideoSurface')).toHaveLength(0);
});
