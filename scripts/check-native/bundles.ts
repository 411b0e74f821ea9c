import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { assertNone, reactNative, read, run } from './tools';

const MACHINE = `${process.platform}-${process.arch}`;
const HERMESC: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const TOOLING = /^(dev|test|bench|scripts|server)[\\/]/;

const megabytes = (path: string) =>
  `${(statSync(path).size / 2 ** 20).toFixed(2)} MB`;

async function compile(bundle: string) {
  if (!HERMESC[MACHINE]) {
    return `not compiled, since hermesc is not published for ${MACHINE}`;
  }
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[MACHINE]}`;
  const bytecode = `${bundle}.hbc`;
  await run(hermesc, ['-O', '-w', '-emit-binary', `-out=${bytecode}`, bundle]);
  return `${megabytes(bytecode)} of bytecode`;
}

async function checkBundle(platform: string, scratch: string) {
  const bundle = join(scratch, `${platform}.js`);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a real Hermes build, where the compiler does this work.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  const sources: string[] = JSON.parse(read(`${bundle}.map`)).sources;
  assertNone(
    sources.filter(source => TOOLING.test(relative('.', source))),
    `Tooling in the ${platform} bundle`,
  );

  return `\n  ${platform}: ${sources.length} modules, ${megabytes(bundle)} of JavaScript, ${await compile(bundle)}`;
}

export async function checkBundles(scratch: string) {
  const ios = await checkBundle('ios', scratch);
  return `free of tooling${ios}${await checkBundle('android', scratch)}`;
}
