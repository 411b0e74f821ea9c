import { onIos } from './sandbox';

const REGISTERING_MS = 20;

/** The materials that a node can name at this moment. */
export const usableMaterials = new Map();

export const VRTMaterialManager = {
  setJSMaterials: materials =>
    setTimeout(
      () =>
        Object.entries(materials).forEach(entry =>
          usableMaterials.set(...entry),
        ),
      REGISTERING_MS,
    ),
};

export const VRTAnimationManager = { setJSAnimations: jest.fn() };

export const VRTARUtils = {
  isARSupported: jest.fn(reply => reply(null, { isARSupported: true })),
};

export const VRTARSceneNavigatorModule = {
  isARSupportedOnDevice: jest.fn(reply => reply('SUPPORTED')),
  unproject: jest.fn(),
  cleanup() {},
};

export const VRTARSceneModule = { performARHitTestWithPoint: jest.fn() };

let shots = 0;

export const RNViewShot = {
  captureRef: jest.fn(
    async () => `${onIos ? '' : 'file://'}/shots/${++shots}.png`,
  ),
  releaseCapture: jest.fn(),
};
