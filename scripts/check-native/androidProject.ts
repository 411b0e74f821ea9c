import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { linkedLibraries } from './linking';
import {
  assertHolds,
  assertNone,
  assertWellFormed,
  captures,
  filesUnder,
  read,
  VIRO,
} from './tools';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const USED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

const permissionsIn = (path: string): { name: string; node?: string }[] =>
  parser.parse(read(path)).manifest['uses-permission'] ?? [];

/** Does what Gradle's manifest merger would, for the libraries that ship as source. */
async function checkMergedManifest() {
  const manifests = (await linkedLibraries())
    .flatMap(({ androidFolder }) =>
      filesUnder(`${androidFolder}/src/main`, /^AndroidManifest\w*\.xml$/),
    )
    .concat(MANIFEST);

  const entries = manifests.flatMap(permissionsIn);
  const asked = new Set(entries.map(({ name }) => name));
  entries.forEach(({ name, node }) => node === 'remove' && asked.delete(name));
  assert.deepEqual(
    [...asked].sort(),
    USED_PERMISSIONS.map(name => `android.permission.${name}`),
  );

  const authorities = manifests.flatMap(path =>
    captures(read(path), /android:authorities="(.+?)"/g),
  );
  assertNone(
    authorities.filter((name, index) => authorities.indexOf(name) < index),
    'Two providers claim one authority',
  );
}

function checkResources() {
  const xmlFiles = filesUnder(MAIN, /\.xml$/);
  assertWellFormed(xmlFiles);
  const xml = xmlFiles.map(read).join();
  const defined = [
    ...captures(xml, /<(?:color|string|style) name="(\w+)"/g),
    ...captures(filesUnder(`${MAIN}/res`, /\./).join(), /(\w+)\.(?:png|xml)/g),
  ];
  // AppCompat brings the abc_ ones.
  const used = captures(xml, /[">]@\w+\/(?!abc_)(\w+)/g);
  assertHolds(defined, used, `${MAIN}/res`);
}

function checkViro() {
  const projects = readdirSync(`${VIRO}/android`);
  const media3 = captures(
    read('node_modules/react-native-video/android/gradle.properties'),
    /media3Version=(\S+)/g,
  );
  const needs = {
    'android/settings.gradle': projects,
    'android/app/build.gradle': [
      ...projects.map(name => `project(":${name}")`),
      `media3Version = "${media3}"`,
    ],
    [`${MAIN}/java/app/benchstep/MainApplication.kt`]: [
      'add(ReactViroPackage(',
    ],
    [MANIFEST]: ['"com.google.ar.core" android:value="optional"'],
  };
  for (const [path, needed] of Object.entries(needs)) {
    assertHolds(read(path), needed, path);
  }
}

export async function checkAndroidProject() {
  checkResources();
  checkViro();
  await checkMergedManifest();
  assertHolds(
    captures(read(MANIFEST), /android:scheme="(\w+)"/g),
    ['benchstep', 'https', 'content'],
    "the manifest's intent filters",
  );
  return `asks only for ${USED_PERMISSIONS.join(', ')}`;
}
