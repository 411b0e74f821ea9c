import type { TextStore } from '../../src/device/textStore';

export function browserTextStore(name: string): TextStore {
  return {
    get: async key => localStorage.getItem(`${name}:${key}`),
    set: async (key, value) => localStorage.setItem(`${name}:${key}`, value),
    remove: async key => localStorage.removeItem(`${name}:${key}`),
  };
}
