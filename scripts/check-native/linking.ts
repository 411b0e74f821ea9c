import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { assertHolds, assertNone, reactNative, read, run, VIRO } from './tools';

interface Library {
  name: string;
  root: string;
  platforms: { ios: object | null; android: { sourceDir: string } | null };
}

const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** The libraries that autolinking finds for both platforms. */
export async function linkedLibraries() {
  const { stdout, stderr } = await reactNative('config');
  assert(!/invalid|warn /i.test(stderr), stderr);
  const found = Object.values<Library>(JSON.parse(stdout).dependencies);
  return found.flatMap(({ name, root, platforms: { ios, android } }) =>
    ios && android ? [{ name, root, androidFolder: android.sourceDir }] : [],
  );
}

export async function checkLinking(scratch: string) {
  const libraries = await linkedLibraries();
  const withNativeCode = Object.keys(dependencies).filter(
    name => !VIRO.endsWith(name) && existsSync(`node_modules/${name}/android`),
  );
  assertHolds(
    libraries.map(({ name }) => name),
    withNativeCode,
    'autolinking',
  );
  assertNone(
    libraries
      .map(({ androidFolder }) => `${androidFolder}/build.gradle`)
      .filter(path => existsSync(path) && read(path).includes('jcenter()')),
    'Gradle 9 has no jcenter()',
  );

  const specs: string[] = libraries.flatMap(
    ({ root }) =>
      JSON.parse(read(`${root}/package.json`)).codegenConfig?.name ?? [],
  );
  for (const platform of ['ios', 'android']) {
    const options = ['-p', '.', '-t', platform, '-o', scratch];
    const { stdout } = await run(process.execPath, [CODEGEN, ...options]);
    assertHolds(stdout, specs, `${platform} codegen`);
  }
  return `${libraries.length} libraries autolink; codegen ran for ${specs.length}`;
}
