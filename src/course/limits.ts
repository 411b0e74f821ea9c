import type { AssetKind } from './types';
import { UserError } from './UserError';

export const MEGABYTE = 1_048_576;

export const MAX_COUNT = {
  lessons: 50,
  stages: 30,
  elements: 40,
  triggers: 200,
  assets: 2000,
} as const;

/** In code points. */
export const MAX_LENGTH = {
  title: 80,
  name: 80,
  description: 1000,
  text: 1000,
  instruction: 500,
  feedback: 200,
  hint: 200,
  fileName: 255,
} as const;

export const MAX_COURSE_BYTES = 64 * MEGABYTE;

export const MAX_ASSET_BYTES: Record<AssetKind, number> = {
  image: 20 * MEGABYTE,
  video: 500 * MEGABYTE,
  document: 50 * MEGABYTE,
  model: 50 * MEGABYTE,
};

export interface Range {
  min: number;
  max: number;
}

export const RANGES = {
  position: { min: -10, max: 10 },
  rotation: { min: 0, max: 359.9 },
  scale: { min: 0.05, max: 10 },
  stretch: { min: 0.02, max: 20 },
  fontSize: { min: 8, max: 120 },
  timerSec: { min: 1, max: 3600 },
  markDistance: { min: 0.3, max: 100 },
} as const satisfies Record<string, Range>;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** Refuses a change that would leave `count` things, naming the limit that it passes. */
export function requireWithinLimit(
  things: keyof typeof MAX_COUNT,
  count: number,
): void {
  if (count > MAX_COUNT[things]) {
    throw new UserError(`rules.limit.${things}`, { limit: MAX_COUNT[things] });
  }
}
