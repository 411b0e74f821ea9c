import { isARSupportedOnDevice } from '@reactvision/react-viro';
import { pause, within } from './timing';

const ANSWER_MS = 2000;
const RETRY_MS = 250;

/** iOS answers yes or no. Android says no by failing, and TRANSIENT while it is still finding out. */
async function ask(triesLeft: number): Promise<boolean> {
  try {
    return (await isARSupportedOnDevice()).isARSupported;
  } catch (error) {
    if (triesLeft === 0 || !String(error).includes('TRANSIENT')) {
      return false;
    }
    await pause(RETRY_MS);
    return ask(triesLeft - 1);
  }
}

export async function supportsAr(): Promise<boolean> {
  return Boolean(await within(ANSWER_MS, ask(ANSWER_MS / RETRY_MS)));
}
