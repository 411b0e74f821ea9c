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

jest.unmock('react-native/Libraries/Linking/Linking');

Object.assign(NativeModules, fileModules, mediaModules, systemModules, {
  SQLite,
  ReactNativeBlobUtil,
});

afterAll(() => rmSync(sandbox, { recursive: true }));
