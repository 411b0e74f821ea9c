import { ELEMENT_COLORS } from '../../config/elementColors';
import { createElement } from '../create';
import { layOutLabel } from '../labelLayout';
import { MAX_LENGTH } from '../limits';
import { fitsLength, shorten } from '../text';
import type { StageElement } from '../types';

const CARD_STYLES = {
  heading: { fontSize: 19, color: '#FFFFFF' },
  hazard: { fontSize: 19, color: ELEMENT_COLORS.amber },
  point: { fontSize: 16, color: '#C7D2FE' },
  choice: { fontSize: 17, color: '#4F46E5' },
  done: { fontSize: 17, color: ELEMENT_COLORS.green },
  // Large type at a small scale wraps sooner, which leaves room for a prop beside it.
  partName: { fontSize: 27, scale: 0.6, color: '#C7D2FE' },
};

export type Card = StageElement & { text: string; fontSize: number };

const GAP = 0.02;

/** The editor draws hidden cards too, and two in one spot would flicker. */
const WAITS_BEHIND = 0.004;

/** Cards lean back, because people look down at a bench. */
const LEAN_DEGREES = 15;
const LEAN = (LEAN_DEGREES * Math.PI) / 180;

/** The height at which the cards pass over the origin: about the middle of a prop. */
const PLANE_CROSSES_ORIGIN_AT = 0.2;

/** The text, or as much of it as a name or title can hold. */
export function asName(text: string): string {
  return fitsLength(text, MAX_LENGTH.name)
    ? text
    : `${shorten(text, MAX_LENGTH.name - 1).trimEnd()}…`;
}

export function card(
  words: string,
  style: keyof typeof CARD_STYLES,
  fields: Partial<StageElement> = {},
): Card {
  const text = words.replace(/\s+/g, ' ');
  return createElement({
    kind: 'text',
    name: asName(text),
    text,
    ...CARD_STYLES[style],
    ...fields,
  }) as Card;
}

export function sizeOfCard({ text, fontSize, scale }: Card) {
  const { width, height } = layOutLabel(text, fontSize);
  return { width: width * scale, height: height * scale };
}

const heightOfRow = (row: Card[]) =>
  Math.max(...row.map(each => sizeOfCard(each).height)) + GAP;

/** Metres from the bottom of a column of these rows to its top. */
export const heightOfColumn = (rows: Card[][]) =>
  rows.reduce((sum, row) => sum + heightOfRow(row), 0) * Math.cos(LEAN);

/**
 * Moves rows of cards into a column that stands at the height `bottom`, first row on top.
 * The cards of a row take turns in one place. All columns lie in one plane, so that no card
 * covers another from any side.
 */
export function arrangeColumn(rows: Card[][], bottom: number): void {
  rows.forEach((row, index) => {
    const posY =
      bottom +
      heightOfColumn(rows.slice(index + 1)) +
      heightOfColumn([row]) / 2;
    for (const each of row) {
      each.posY = posY;
      each.posZ =
        (PLANE_CROSSES_ORIGIN_AT - posY) * Math.tan(LEAN) -
        (each.visible ? 0 : WAITS_BEHIND);
      each.rotX = 360 - LEAN_DEGREES;
    }
  });
}
