import { act } from '@testing-library/react-native';
import { NativeModules, PixelRatio } from 'react-native';
import { supportsAr } from '../../../src/device/native/stage/supportsAr';
import { IDENTITY } from '../../../src/scene/space';
import { emit, nativeProps } from '../phone/nativeViews';
import { onIos } from '../phone/sandbox';
import {
  VRTARSceneModule,
  VRTARSceneNavigatorModule,
  VRTARUtils,
} from '../phone/viroModules';
import { passTime, showStage } from './showStage';

const POINT = { x: 100.2, y: 50 };
const PIXEL = [100 * PixelRatio.get(), 50 * PixelRatio.get()];
const never = () => new Promise(() => {});
const hit = (type, position) => ({ type, transform: { position } });

async function afterWaiting(answer) {
  await passTime(3000);
  return answer;
}

test('AR uses no hosted anchors, and looks for walls too', async () => {
  await showStage([], 'ar');
  expect(nativeProps('VRTARSceneNavigator')).toMatchObject({
    cloudAnchorProvider: 'none',
    geospatialAnchorProvider: 'none',
  });
  expect(nativeProps('VRTARScene').anchorDetectionTypes).toContain(
    'PlanesVertical',
  );
});

test('tracking is lost only once it has been found', async () => {
  const { onTracking } = await showStage([], 'ar');
  for (const state of [1, 2, 3, 2, 3]) {
    await emit('VRTARScene', 'onTrackingUpdatedViro', { state });
  }
  expect(onTracking.mock.calls.flat()).toEqual([
    'starting',
    'starting',
    'normal',
    'lost',
    'normal',
  ]);
});

test("the preview's rays come from Viro's fixed eye, and meet no real surface", async () => {
  const { probe } = await showStage([]);
  expect(await probe.rayAt({ x: 200, y: 400 })).toEqual({
    origin: [0, 0, 0],
    direction: [0, 0, -1],
  });
  expect(await probe.surfaceAt(POINT)).toBeNull();
});

test("an AR ray joins two depths of a pixel, and follows Android's anchor", async () => {
  VRTARSceneNavigatorModule.unproject.mockImplementation(
    async (_tag, [, , depth]) => ({ position: [0, 1, 2 - 50 * depth] }),
  );
  NativeModules.VRTNodeModule = {
    getNodeTransform: async () => ({ position: [0.25, 0, -1] }),
  };
  const { probe, change } = await showStage([], 'ar');
  await change({ root: { ...IDENTITY, position: [0, 0, -1] } });
  expect(await probe.rayAt(POINT)).toEqual({
    origin: [onIos ? 0 : -0.25, 1, 2],
    direction: [0, 0, -1],
  });
  expect(VRTARSceneNavigatorModule.unproject).toHaveBeenCalledWith(1, [
    ...PIXEL,
    0,
  ]);

  VRTARSceneNavigatorModule.unproject.mockImplementation(never);
  expect(await afterWaiting(probe.rayAt(POINT))).toBeNull();
});

test.each([
  [
    [
      hit('FeaturePoint', [1, 1, 1]),
      hit('ExistingPlaneUsingExtent', [2, 2, 2]),
    ],
    [2, 2, 2],
  ],
  [
    [
      hit('ExistingPlaneUsingExtent', [0, 0, 0]),
      hit('FeaturePoint', [1, 1, 1]),
    ],
    [1, 1, 1],
  ],
  [[hit('DepthPoint', [NaN, 0, 1]), hit('ExistingPlane', [9, 0, 9])], null],
])('takes the best real surface of %j', async (hits, expected) => {
  VRTARSceneModule.performARHitTestWithPoint.mockResolvedValue(hits);
  const { probe } = await showStage([], 'ar');
  expect(await act(() => probe.surfaceAt(POINT))).toEqual(expected);
  expect(VRTARSceneModule.performARHitTestWithPoint).toHaveBeenCalledWith(
    1,
    ...PIXEL,
  );
});

test('takes the middle of the view where hit tests go unanswered', async () => {
  VRTARSceneModule.performARHitTestWithPoint.mockImplementation(never);
  const { probe } = await showStage([], 'ar');
  expect(nativeProps('VRTARScene').canCameraARHitTest).toBe(false);
  expect(await afterWaiting(probe.surfaceAt(POINT))).toBeNull();
  await emit('VRTARScene', 'onCameraARHitTestViro', {
    hitTestResults: [hit('ExistingPlaneUsingExtent', [0, -1, -1])],
    cameraOrientation: [],
  });
  expect(await afterWaiting(probe.surfaceAt(POINT))).toEqual([0, -1, -1]);
});

test.each(
  onIos
    ? [
        [[[null, { isARSupported: true }]], true],
        [[[null, { isARSupported: false }]], false],
        [[], false],
      ]
    : [
        [[['TRANSIENT'], ['SUPPORTED']], true],
        [[['UNSUPPORTED'], ['SUPPORTED']], false],
        [[], false],
      ],
)('after the answers %j, AR support is %s', async (answers, expected) => {
  const ask = onIos
    ? VRTARUtils.isARSupported
    : VRTARSceneNavigatorModule.isARSupportedOnDevice;
  ask.mockImplementation(reply => answers.length && reply(...answers.shift()));
  expect(await afterWaiting(supportsAr())).toBe(expected);
});
