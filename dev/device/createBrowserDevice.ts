import type { Device } from '../../src/device/Device';
import { escapeAsBackButton } from './backButton';
import { cloudStandIns } from './cloud';
import { CssGradient } from './CssGradient';
import { openBrowserDatabase } from './database';
import { browserKeepAwake, browserSounds, browserSpeech } from './guidance';
import { mediaStandIns } from './media';
import { browserPermissions } from './permissions';
import { threeStage } from './stage/threeStage';
import { browserTextStore } from './textStore';

export async function createBrowserDevice(): Promise<Device> {
  return {
    database: openBrowserDatabase(),
    preferences: browserTextStore('preference'),
    secrets: browserTextStore('secret'),
    permissions: browserPermissions(),
    backButton: escapeAsBackButton(),
    crashReports: { report: error => console.error('Crash report:', error) },
    sounds: browserSounds,
    speech: browserSpeech,
    keepAwake: browserKeepAwake,
    stage: await threeStage(),
    Gradient: CssGradient,
    ...(await mediaStandIns()),
    ...cloudStandIns(),
  };
}
