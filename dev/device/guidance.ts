import type { KeepAwake, Sounds, Speech } from '../../src/device/guidance';

export const browserSounds: Sounds = {
  play(cue) {
    // A browser refuses sound until the page has been touched.
    new Audio(new URL(`../../assets/sounds/${cue}.wav`, import.meta.url).href)
      .play()
      .catch(() => {});
    console.info(`Cue: ${cue}`);
  },
};

export const browserSpeech: Speech = {
  speak(text, language) {
    speechSynthesis.cancel();
    // Some browsers offer voices that send the text away. A phone's own voice does not.
    const voice = speechSynthesis
      .getVoices()
      .find(
        ({ localService, lang }) => localService && lang.startsWith(language),
      );
    if (voice) {
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), {
          voice,
          lang: voice.lang,
        }),
      );
    }
    console.info(`Spoken: ${text}`);
  },
  stop: () => speechSynthesis.cancel(),
};

export const browserKeepAwake: KeepAwake = {
  hold() {
    const lock = navigator.wakeLock.request().catch(() => null);
    return () => {
      void lock.then(held => held?.release());
    };
  },
};
