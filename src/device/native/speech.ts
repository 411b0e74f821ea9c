import Engine from '@mhpdev/react-native-speech';
import type { Speech } from '../guidance';

// A phone may have no speech engine. The caption is on screen anyway.
const staySilent = () => {};

function stop() {
  Engine.stop().catch(staySilent);
}

export const speech: Speech = {
  speak(text, language) {
    stop();
    Engine.speak(text, { language }).catch(staySilent);
  },
  stop,
};
