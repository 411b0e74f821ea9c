import { clamp, RANGES, type Range } from '../limits';
import type { StageElement } from '../types';

export type NumericField = {
  [Field in keyof StageElement]: number extends StageElement[Field]
    ? Field
    : never;
}[keyof StageElement];

// Rounding at twelve digits first keeps binary noise from tipping a half the wrong way; adding 0 removes -0.
const rounded = (value: number, digits: number) =>
  Math.round(Number((value * 10 ** digits).toPrecision(12))) / 10 ** digits + 0;

const within = (range: Range, digits: number) => (value: number) =>
  rounded(clamp(value, range), digits);

/** Rounds to tenths, then wraps: 359.95 becomes 0, and -90 becomes 270. */
function wrapRotation(degrees: number): number {
  const tenths = rounded((degrees % 360) * 10, 0);
  return ((tenths + 3600) % 3600) / 10;
}

const position = within(RANGES.position, 3);
const stretch = within(RANGES.stretch, 3);
const counted = within({ min: 1, max: 99_999 }, 0);

const BOUNDS: Record<NumericField, (value: number) => number> = {
  posX: position,
  posY: position,
  posZ: position,
  rotX: wrapRotation,
  rotY: wrapRotation,
  rotZ: wrapRotation,
  scale: within(RANGES.scale, 3),
  stretchX: stretch,
  stretchY: stretch,
  stretchZ: stretch,
  fontSize: within(RANGES.fontSize, 1),
  docPage: counted,
  tapOrder: counted,
};

export const boundTimer = within(RANGES.timerSec, 0);

/** Brings each number among the fields into its allowed range. */
export function withinBounds<Fields extends Partial<StageElement>>(
  fields: Fields,
): Fields {
  const bounded = Object.entries(fields).map(([field, value]) => [
    field,
    typeof value === 'number' ? BOUNDS[field as NumericField](value) : value,
  ]);
  return Object.fromEntries(bounded);
}
