import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { parse } from 'plist';
import { project } from 'xcode';
import {
  assertHolds,
  assertNone,
  assertWellFormed,
  captures,
  filesUnder,
  read,
} from './tools';

const APP = 'ios/Benchstep';
const PROJECT = 'ios/Benchstep.xcodeproj/project.pbxproj';

interface InfoPlist {
  CFBundleLocalizations: string[];
  CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
  CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  UTExportedTypeDeclarations: { UTTypeIdentifier: string }[];
  UIAppFonts: string[];
}

const namesIn = (folder: string, ending: string) =>
  readdirSync(folder).filter(name => name.endsWith(ending));

function assertExist(paths: string[], holder: string) {
  assertNone(
    paths.filter(path => !existsSync(`ios/${path}`)),
    `${holder} names files that don't exist`,
  );
}

function checkXcodeProject() {
  const { objects } = project(PROJECT).parseSync().hash.project;
  const built = Object.values({
    ...objects.PBXSourcesBuildPhase,
    ...objects.PBXResourcesBuildPhase,
  }).flatMap(phase => phase.files ?? []);
  assertHolds(
    built.map(
      ({ value }) => objects.PBXBuildFile[value]?.fileRef_comment ?? '',
    ),
    [
      ...namesIn(APP, '.swift'),
      ...namesIn('assets/fonts', '.ttf'),
      ...namesIn('assets/sounds', '.wav'),
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ],
    "Xcode's build phases",
  );
  assertExist(
    captures(read(PROJECT), /path = "?((?:Benchstep|\.\.)\/[^";]+)/g),
    'The Xcode project',
  );
}

function checkPodfile(info: InfoPlist) {
  const podfile = read('ios/Podfile');
  assertHolds(podfile, ["pod 'ViroReact'", "pod 'ViroKit'"], 'the Podfile');
  assertExist(
    Array.from(
      podfile.matchAll(/pod '(\w+)', :path => '(.+)'/g),
      ([, name, folder]) => `${folder}/${name}.podspec`,
    ),
    'The Podfile',
  );
  assert.deepEqual(
    new Set(captures(read(PROJECT), /DEPLOYMENT_TARGET = (.+);/g)),
    new Set(captures(podfile, /platform :ios, '(.+)'/g)),
    'The Podfile and the Xcode project target different iOS versions',
  );

  const handlers = captures(podfile, /setup_permissions\((.+)\)/g)
    .flatMap(list => captures(list, /(\w+)/g))
    .flatMap(name =>
      filesUnder(`node_modules/react-native-permissions/ios/${name}`, /\.mm$/),
    );
  const reasons = captures(
    handlers.map(read).join(),
    /"(\w+UsageDescription)"/g,
  );
  assertHolds(Object.keys(info), reasons, 'Info.plist');
}

function checkInfoPlist(info: InfoPlist, languages: string[]) {
  assertHolds(info.UIAppFonts, namesIn('assets/fonts', '.ttf'), 'UIAppFonts');
  assertHolds(
    info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
    ['benchstep'],
    'CFBundleURLTypes',
  );
  assertHolds(
    info.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes),
    info.UTExportedTypeDeclarations.map(type => type.UTTypeIdentifier),
    'CFBundleDocumentTypes',
  );
  assertHolds(JSON.stringify(info), ['.SceneDelegate'], 'the scene manifest');

  assertHolds(info.CFBundleLocalizations, languages, 'CFBundleLocalizations');
  const reasons = Object.keys(info).filter(key => /UsageDescription/.test(key));
  for (const language of languages) {
    const path = `${APP}/${language}.lproj/InfoPlist.strings`;
    assertHolds(captures(read(path), /^"(\w+)" = ".+";$/gm), reasons, path);
  }
}

export async function checkIosProject() {
  assertWellFormed(
    filesUnder(APP, /\.(plist|entitlements|storyboard|xcprivacy)$/),
  );
  const info = parse(read(`${APP}/Info.plist`)) as unknown as InfoPlist;
  const languages = readdirSync('src/i18n/locales');
  checkXcodeProject();
  checkPodfile(info);
  checkInfoPlist(info, languages);
  return `the project is whole, with permission texts in ${languages.join(', ')}`;
}
