import { ELEMENT_COLORS } from '../config/elementColors';
import { createElement } from './create';
import type { ShapeKind, StageElement } from './types';
import type { MessageKey, Translate } from './UserError';

type Look = Partial<Omit<StageElement, 'shape'>>;
type KitPart = Look & ({ shape: ShapeKind } | { words: MessageKey });

const { amber: AMBER, green: GREEN, red: RED } = ELEMENT_COLORS;

const rod = (stretchY: number, part: Look): KitPart => ({
  shape: 'cylinder',
  stretchX: 0.025,
  stretchY,
  stretchZ: 0.025,
  ...part,
});
const bar = (stretchY: number, part: Look): KitPart => ({
  shape: 'cube',
  stretchX: 0.15,
  stretchY,
  stretchZ: 0.1,
  ...part,
});
const arrowhead = (part: Look): KitPart => ({
  shape: 'cone',
  scale: 0.3,
  stretchY: 1.3,
  color: AMBER,
  ...part,
});

const KIT = {
  callout: [
    { words: 'editor.kit.words.callout', posX: 0.09, posY: 0.19, fontSize: 20 },
    rod(0.95, { posX: 0.04, posY: 0.085, posZ: -0.005, rotZ: 335 }),
    { shape: 'sphere', scale: 0.09 },
  ],
  marker: [
    { words: 'editor.kit.words.marker', posY: 0.095, color: AMBER },
    {
      shape: 'cone',
      posY: 0.035,
      rotX: 180,
      scale: 0.16,
      stretchY: 2,
      color: AMBER,
    },
  ],
  turnArrow: [
    { shape: 'ring', color: AMBER },
    arrowhead({ posZ: 0.089, rotZ: 90 }),
    arrowhead({ posZ: -0.089, rotZ: 270 }),
  ],
  hazardZone: [
    {
      words: 'editor.kit.words.hazardZone',
      posY: 0.17,
      fontSize: 20,
      color: RED,
    },
    {
      shape: 'ring',
      scale: 2.2,
      stretchY: 0.2,
      color: RED,
      animation: 'pulse',
    },
    { shape: 'cone', posY: 0.06, scale: 0.4, stretchY: 1.5, color: AMBER },
  ],
  tick: [
    bar(0.8, { posX: 0.03, posY: 0.06, rotZ: 320, color: GREEN }),
    bar(0.42, { posX: -0.033, posY: 0.028, rotZ: 50, color: GREEN }),
  ],
  cross: [
    bar(0.8, { rotZ: 45, color: RED }),
    bar(0.8, { rotZ: 315, color: RED }),
  ],
} satisfies Record<string, KitPart[]>;

export type KitItem = keyof typeof KIT;

export const KIT_ITEMS = Object.keys(KIT) as KitItem[];

/** A ready group of shapes and text. A marker takes the next number that `beside` does not show. */
export function kitElements(
  item: KitItem,
  translate: Translate,
  beside: readonly StageElement[] = [],
): StageElement[] {
  const number =
    1 +
    Math.max(
      0,
      ...beside.map(({ text }) =>
        /^\d{1,2}$/.test(text ?? '') ? Number(text) : 0,
      ),
    );
  const name = translate(`editor.kit.${item}`);
  return KIT[item].map((part: KitPart) => {
    if ('words' in part) {
      const { words, ...look } = part;
      return createElement({
        ...look,
        kind: 'text',
        name,
        text: translate(words, { number }),
      });
    }
    return createElement({ ...part, kind: 'shape', name });
  });
}
