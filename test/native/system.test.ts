import { fileURLToPath } from 'node:url';
import { setImmediate as settle } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { backButton } from '../../src/device/native/backButton';
import { createLinks } from '../../src/device/native/links';
import { network } from '../../src/device/native/network';
import { permissions } from '../../src/device/native/permissions';
import { sharing } from '../../src/device/native/sharing';
import { preferences, secrets } from '../../src/device/native/textStores';
import { onIos } from './phone/sandbox';
import {
  LinkingManager,
  RNAsyncStorage,
  RNKeychainManager,
  RNPermissions,
  RNShare,
} from './phone/systemModules';

describe('text stores', () => {
  test.each(Object.entries({ preferences, secrets }))(
    '%s keeps each key apart',
    async (_name, store) => {
      expect(await store.get('a')).toBeNull();
      await store.set('a', 'one');
      await store.set('b', 'two');
      await store.remove('b');
      expect([await store.get('a'), await store.get('b')]).toEqual([
        'one',
        null,
      ]);
    },
  );

  test('a secret stays on this phone, asks for no fingerprint, and ends with the installation', async () => {
    await secrets.set('session', 'token');
    expect(
      RNKeychainManager.setGenericPasswordForOptions.mock.calls[0][0],
    ).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    await RNAsyncStorage.clearStorage();
    expect(await secrets.get('session')).toBeNull();
    expect(
      await RNKeychainManager.getGenericPasswordForOptions({
        service: 'session',
      }),
    ).toBe(false);
  });
});

describe('permissions', () => {
  test.each([
    ['granted', 'granted', 'granted'],
    ['limited', 'granted', 'granted'],
    ['denied', 'askable', 'denied'],
    ['blocked', 'denied', 'denied'],
    ['unavailable', 'denied', 'denied'],
  ])("read the system's %s", async (system, checked, requested) => {
    RNPermissions.check.mockResolvedValueOnce(system);
    RNPermissions.request.mockResolvedValueOnce(system);
    expect(await permissions.check('camera')).toBe(checked);
    expect(await permissions.request('camera')).toBe(requested);
    expect(RNPermissions.request).toHaveBeenCalledWith(
      `${onIos ? 'ios' : 'android'}.permission.CAMERA`,
    );
  });

  test('ask for the photo library on iOS only', async () => {
    expect(await permissions.request('photos')).toBe('granted');
    expect(RNPermissions.request.mock.calls).toEqual(
      onIos ? [['ios.permission.PHOTO_LIBRARY']] : [],
    );
  });

  test("open the app's own settings", async () => {
    await permissions.openSettings();
    expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
  });
});

test("Android's Back goes to the newest handler alone", () => {
  const heard = [];
  const releaseScreen = backButton.capture(() => heard.push('screen'));
  const releaseSheet = backButton.capture(() => heard.push('sheet'));
  for (const release of [releaseSheet, releaseScreen, () => {}]) {
    DeviceEventEmitter.emit('hardwareBackPress');
    release();
  }
  expect(heard).toEqual(onIos ? [] : ['sheet', 'screen']);
});

test('the network is watched without calling any host', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
  const listener = jest.fn();
  const stop = network.watch(listener);
  await settle();
  expect(listener).toHaveBeenLastCalledWith(true);

  const change = isConnected =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
  change(false);
  stop();
  change(true);
  expect(listener).toHaveBeenLastCalledWith(false);
  expect(fetch).not.toHaveBeenCalled();
});

test('each link is heard once, also by a listener that replaces another', async () => {
  LinkingManager.getInitialURL.mockResolvedValue('benchstep://s/LAUNCHED');
  const links = createLinks();
  const listener = jest.fn();
  links.watch(() => {})();
  const stop = links.watch(listener);
  await settle();
  stop();
  links.watch(listener);
  await settle();
  DeviceEventEmitter.emit('url', { url: 'benchstep://s/ANOTHER2' });
  expect(listener.mock.calls).toEqual([
    ['benchstep://s/LAUNCHED'],
    ['benchstep://s/ANOTHER2'],
  ]);
});

describe('the share sheet', () => {
  test('gets a file under any name', async () => {
    const path = '/cache/Ventil #2 – 100% zu?.json';
    await sharing.shareFile(path, 'application/json');
    const { url, urls, type } = RNShare.open.mock.calls[0][0];
    expect(fileURLToPath(onIos ? urls[0] : url)).toBe(path);
    expect(type).toBe('application/json');
  });

  test('may be dismissed', async () => {
    RNShare.open.mockResolvedValueOnce({ success: false, message: '' });
    await sharing.shareText('Code ABCD2345');
    expect(RNShare.open.mock.calls[0][0].message).toBe('Code ABCD2345');
  });
});
