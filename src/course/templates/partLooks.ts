import type { ShapeKind, StageElement } from '../types';

export const PART_COLORS = {
  red: '#EF4444',
  steel: '#CBD5E1',
  blue: '#3B82F6',
  yellow: '#EAB308',
  green: '#22C55E',
  orange: '#F97316',
  brown: '#A16207',
  grey: '#64748B',
  white: '#F8FAFC',
};

export type PartColor = keyof typeof PART_COLORS;

export interface Form {
  /** In metres, as seen from the front. */
  width: number;
  height: number;
  /** How far it reaches into whatever lies below. */
  overhang?: number;
  /** They share a centre, and the first stands for the whole part. */
  pieces: Partial<StageElement>[];
}

const piece = (
  shape: ShapeKind,
  [stretchX, stretchY, stretchZ]: [number, number, number],
  turn: Partial<StageElement> = {},
) => ({ shape, stretchX, stretchY, stretchZ, ...turn });

/** What the parts of a prop can look like. */
export const PART_FORMS = {
  block: {
    width: 0.14,
    height: 0.1,
    pieces: [piece('cube', [0.6, 0.5, 0.5], { rotY: 340 })],
  },
  drum: {
    width: 0.1,
    height: 0.12,
    pieces: [piece('cylinder', [0.5, 0.6, 0.5])],
  },
  // It sinks a little into its neighbours, so that they look joined.
  ball: {
    width: 0.14,
    height: 0.11,
    overhang: 0.01,
    pieces: [piece('sphere', [0.7, 0.65, 0.7])],
  },
  // It tips forward, so that it is never seen edge on.
  wheel: {
    width: 0.2,
    height: 0.03,
    overhang: 0.04,
    pieces: [
      piece('ring', [1, 1.1, 1], { rotX: 25 }),
      piece('cylinder', [0.07, 0.9, 0.07], { rotZ: 90 }),
      piece('cylinder', [0.07, 0.9, 0.07], { rotX: 115 }),
      piece('sphere', [0.24, 0.24, 0.24]),
    ],
  },
  rod: {
    width: 0.032,
    height: 0.11,
    pieces: [piece('cylinder', [0.16, 0.55, 0.16])],
  },
  pipe: {
    width: 0.24,
    height: 0.065,
    pieces: [piece('cylinder', [0.35, 1.2, 0.35], { rotX: 90, rotY: 70 })],
  },
  plate: {
    width: 0.22,
    height: 0.03,
    pieces: [piece('cube', [1, 0.15, 0.65], { rotY: 340 })],
  },
  cone: { width: 0.06, height: 0.1, pieces: [piece('cone', [0.6, 0.5, 0.6])] },
} satisfies Record<string, Form>;

export type PartForm = keyof typeof PART_FORMS;
