import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { Platform } from 'react-native';

export const onIos = Platform.OS === 'ios';

/** The app's container: a real folder, new for each test file. */
export const sandbox = mkdtempSync(`${tmpdir()}/benchstep-phone-`);

export function newFolder(name = randomUUID()) {
  mkdirSync(`${sandbox}/${name}`);
  return `${sandbox}/${name}`;
}

export const documents = newFolder('Documents');
export const caches = newFolder('Caches');

export function newFile(name, content = '') {
  const path = `${newFolder()}/${name}`;
  writeFileSync(path, content);
  return path;
}

export const emitterMethods = { addListener() {}, removeListeners() {} };
