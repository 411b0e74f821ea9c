import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { Sounds } from '../guidance';

// Where each native project puts assets/sounds.
const FOLDER = Platform.OS === 'ios' ? Sound.MAIN_BUNDLE : 'asset:/sounds';

export function createSounds(): Sounds {
  // This holds for the whole app: captions and videos are heard with the ringer
  // off, and none of them stops the learner's own music.
  Sound.setCategory('Playback', true);

  return {
    play(cue) {
      const sound = new Sound(`${cue}.wav`, FOLDER, error => {
        if (!error) {
          sound.play(() => sound.release());
        }
      });
    },
  };
}
