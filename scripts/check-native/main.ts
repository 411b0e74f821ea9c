// What can be checked of the phone builds without Xcode or the Android SDK.
// Name checks on the command line to run only those.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './androidProject';
import { checkBundles } from './bundles';
import { checkIosProject } from './iosProject';
import { checkLinking } from './linking';

/** Each throws what is wrong, or returns what it saw. */
const CHECKS: Record<string, (scratch: string) => Promise<string>> = {
  linking: checkLinking,
  ios: checkIosProject,
  android: checkAndroidProject,
  bundles: checkBundles,
};

async function main(names: string[]) {
  const scratch = mkdtempSync(join(tmpdir(), 'benchstep-native-'));
  for (const name of names) {
    try {
      const check = CHECKS[name];
      if (!check) {
        throw new Error(`The checks are ${Object.keys(CHECKS).join(', ')}.`);
      }
      console.log(`✔ ${name}: ${await check(scratch)}`);
    } catch (error) {
      console.error(`✖ ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  rmSync(scratch, { recursive: true });
}

const chosen = process.argv.slice(2);
void main(chosen.length > 0 ? chosen : Object.keys(CHECKS));
