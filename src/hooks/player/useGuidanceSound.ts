import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cue } from '../../device/guidance';
import { useDevice } from '../common/useDevice';
import { usePreference } from '../common/usePreference';
import { useStableCallback } from '../common/useStableCallback';

export function useMuted() {
  return usePreference('muted', false);
}

/** Reads the words aloud whenever they change, unless the Player is muted. */
export function useSpoken(words: string): void {
  const { speech } = useDevice();
  const { language } = useTranslation().i18n;
  const [isMuted = true] = useMuted();
  useEffect(() => {
    if (words && !isMuted) {
      speech.speak(words, language);
      return () => speech.stop();
    }
  }, [speech, words, language, isMuted]);
}

/** Plays the cue once for each new `occasion`, unless the Player is muted. */
export function useCue(cue: Cue | null, occasion: unknown): void {
  const { sounds } = useDevice();
  const [isMuted] = useMuted();
  const play = useStableCallback(() => cue && !isMuted && sounds.play(cue));
  useEffect(() => {
    play();
  }, [play, occasion]);
}
