export type Cue = 'right' | 'wrong' | 'finished';

export interface Sounds {
  play(cue: Cue): void;
}

/** The phone's own text-to-speech. */
export interface Speech {
  /** Interrupts whatever is being said. */
  speak(text: string, language: string): void;
  stop(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  hold(): () => void;
}
