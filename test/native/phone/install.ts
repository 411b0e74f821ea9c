// Supplies the native modules beneath the libraries' real JavaScript. Each behaves as its Java,
// Kotlin, Objective-C or Swift source reads; none of that source has been run.
import { rmSync } from 'node:fs';
import { NativeModules } from 'react-native';
import * as fileModules from './fileModules';
import * as mediaModules from './mediaModules';
import { sandbox } from './sandbox';
import { SQLite } from './sqliteModule';
import * as systemModules from './systemModules';
import { ReactNativeBlobUtil } from './transferModule';
import * as viroModules from './viroModules';

jest.unmock('react-native/Libraries/Linking/Linking');

// Views have no tags here, and libraries refuse to call native code without one.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/RendererProxy'),
  findNodeHandle: () => 1,
}));

Object.assign(
  NativeModules,
  fileModules,
  mediaModules,
  systemModules,
  viroModules,
  {
    SQLite,
    ReactNativeBlobUtil,
  },
);

// Viro logs as it loads.
jest.spyOn(console, 'log').mockImplementation();

afterAll(() => rmSync(sandbox, { recursive: true }));
