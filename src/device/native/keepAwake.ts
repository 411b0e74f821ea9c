import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../guidance';

// The library has one switch, and no count of who wants it on.
const holds = new Set<symbol>();

export const keepAwake: KeepAwake = {
  hold() {
    const hold = Symbol();
    holds.add(hold);
    activateKeepAwake();
    return () => {
      holds.delete(hold);
      if (holds.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
