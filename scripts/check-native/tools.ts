import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { XMLValidator } from 'fast-xml-parser';

export const VIRO = 'node_modules/@reactvision/react-viro';

export const run = promisify(execFile);

export const reactNative = (...args: string[]) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export const read = (path: string) => readFileSync(path, 'utf8');

export const filesUnder = (folder: string, pattern: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => join(folder, name));

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ([, group = '']) => group);

export function assertNone(culprits: string[], fault: string) {
  assert(culprits.length === 0, `${fault}: ${culprits.join(', ')}`);
}

export function assertHolds(
  holder: string | string[],
  needed: string[],
  name: string,
) {
  assertNone(
    needed.filter(item => !holder.includes(item)),
    `Missing from ${name}`,
  );
}

export function assertWellFormed(xmlFiles: string[]) {
  assertNone(
    xmlFiles.filter(path => XMLValidator.validate(read(path)) !== true),
    'Malformed XML',
  );
}
