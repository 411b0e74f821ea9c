// Writes the Player's cues to assets/sounds, so that they need nobody's licence.
import { writeFileSync } from 'node:fs';
import type { Cue } from '../src/device/guidance';

type Note = [hertz: number, startSeconds: number, seconds: number];

const CUES: Record<Cue, Note[]> = {
  right: [
    [784, 0, 0.18],
    [1175, 0.09, 0.3],
  ],
  wrong: [
    [311, 0, 0.2],
    [233, 0.14, 0.32],
  ],
  finished: [
    [523, 0, 0.35],
    [659, 0.12, 0.35],
    [784, 0.24, 0.4],
    [1047, 0.36, 0.75],
  ],
};

const SAMPLE_RATE = 22_050;
const ATTACK_SECONDS = 0.005;
const VOLUME = 0.4;

/** A struck bar: a quick rise, a long fade and a little of the octave above. */
function levelOf([hertz, start, seconds]: Note, time: number): number {
  const age = time - start;
  if (age < 0 || age > seconds) {
    return 0;
  }
  const envelope = Math.min(age / ATTACK_SECONDS, (1 - age / seconds) ** 3);
  const phase = 2 * Math.PI * hertz * age;
  return VOLUME * envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

function render(notes: Note[]): Int16Array {
  const end = Math.max(...notes.map(([, start, seconds]) => start + seconds));
  return Int16Array.from({ length: end * SAMPLE_RATE }, (_, index) =>
    notes.reduce(
      (sum, note) => sum + 32_767 * levelOf(note, index / SAMPLE_RATE),
      0,
    ),
  );
}

/** Mono 16-bit PCM. */
function toWav(samples: Int16Array): Buffer {
  const parts = [
    Buffer.from('RIFF'),
    Uint32Array.of(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    Uint32Array.of(16),
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE, 2 * SAMPLE_RATE),
    Uint16Array.of(2, 16),
    Buffer.from('data'),
    Uint32Array.of(samples.byteLength),
    samples,
  ];
  return Buffer.concat(parts.map(part => Buffer.copyBytesFrom(part)));
}

for (const [cue, notes] of Object.entries(CUES)) {
  writeFileSync(`assets/sounds/${cue}.wav`, toWav(render(notes)));
}
