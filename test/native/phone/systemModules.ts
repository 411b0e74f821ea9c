import { randomBytes } from 'node:crypto';
import { emitterMethods } from './sandbox';

const stored = new Map();

export const RNAsyncStorage = {
  getValues: async (_name, keys) =>
    keys.map(key => ({ key, value: stored.get(key) ?? null })),
  setValues: async (_name, entries) =>
    entries.forEach(({ key, value }) => stored.set(key, value)),
  removeValues: async (_name, keys) => keys.forEach(key => stored.delete(key)),
  clearStorage: async () => stored.clear(),
};

const keychain = new Map();

export const RNKeychainManager = {
  setGenericPasswordForOptions: jest.fn(async ({ service }, _user, password) =>
    keychain.set(service, { service, password }),
  ),
  getGenericPasswordForOptions: async ({ service }) =>
    keychain.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) =>
    keychain.delete(service),
};

export const RNPermissions = {
  check: jest.fn(async () => 'granted'),
  request: jest.fn(async () => 'granted'),
  openSettings: jest.fn(),
};

export const RNCNetInfo = {
  ...emitterMethods,
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};

export const LinkingManager = {
  ...emitterMethods,
  getInitialURL: jest.fn(async () => null),
};
export const IntentAndroid = { ...LinkingManager };

export const DeviceEventManager = { invokeDefaultBackPressHandler: jest.fn() };

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({ success: true, message: '' })),
};

export const RNSound = {
  ...emitterMethods,
  getDirectories: () => ({ MainBundlePath: '/Benchstep.app' }),
  setCategory: jest.fn(),
  prepare: jest.fn((_path, _key, _options, reply) =>
    queueMicrotask(() => reply(null, { duration: 0.4 })),
  ),
  play: jest.fn((_key, reply) => reply(true)),
  release: jest.fn(),
};

export const RNSpeech = {
  getConstants: () => ({}),
  stop: jest.fn(async () => {}),
  speakWithOptions: jest.fn(async () => 'utterance'),
};

export const ReactNativeKCKeepAwake = {
  activate: jest.fn(),
  deactivate: jest.fn(),
};

export const RNGetRandomValues = {
  getRandomBase64: length => randomBytes(length).toString('base64'),
};

export const RNSentry = {
  ...emitterMethods,
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'app.benchstep', version: '1.0' }),
  fetchNativeDeviceContexts: async () => ({}),
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'app.benchstep',
  fetchModules: async () => null,
  closeNativeSdk: async () => {},
  disableNativeFramesTracking() {},
};

export const RNLocalize = {
  getLocales: () => [
    { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' },
  ],
};
