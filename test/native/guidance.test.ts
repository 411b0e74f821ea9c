import { setImmediate as settle } from 'node:timers/promises';
import { keepAwake } from '../../src/device/native/keepAwake';
import { createSounds } from '../../src/device/native/sounds';
import { speech } from '../../src/device/native/speech';
import { onIos } from './phone/sandbox';
import {
  ReactNativeKCKeepAwake,
  RNSound,
  RNSpeech,
} from './phone/systemModules';

test('a cue plays from where the project bundles it, over other audio, and is freed', async () => {
  createSounds().play('right');
  await settle();
  const [path, key] = RNSound.prepare.mock.calls[0];
  expect(path).toBe(
    onIos ? '/Benchstep.app/right.wav' : 'asset:/sounds/right.wav',
  );
  expect(RNSound.setCategory).toHaveBeenCalledWith('Playback', true);
  expect(RNSound.play.mock.calls[0][0]).toBe(key);
  expect(RNSound.release).toHaveBeenCalledWith(key);
});

test('speech interrupts what was being said, and bears a phone without an engine', async () => {
  RNSpeech.stop.mockRejectedValueOnce(new Error('No engine'));
  RNSpeech.speakWithOptions.mockRejectedValueOnce(new Error('No engine'));
  speech.speak('Ventil schließen', 'de');
  await settle();
  expect(RNSpeech.speakWithOptions).toHaveBeenCalledWith('Ventil schließen', {
    language: 'de',
  });
  expect(RNSpeech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    RNSpeech.speakWithOptions.mock.invocationCallOrder[0],
  );
});

test('the screen stays on until the last hold ends', () => {
  const [first, second] = [keepAwake.hold(), keepAwake.hold()];
  first();
  first();
  expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
  expect(ReactNativeKCKeepAwake.deactivate).not.toHaveBeenCalled();
  second();
  expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});
