import { parseColor } from '../color';
import { cleanText } from '../text';
import { UserError } from '../UserError';

/** Takes a decimal comma, and any of the dashes that phone keyboards give for a minus. */
export function readNumber(typed: string): number {
  const plain = typed
    .trim()
    .replace(',', '.')
    .replace(/^[-\u2010-\u2015\u2212]\s*/, '-');
  if (
    !/^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ||
    !Number.isFinite(Number(plain))
  ) {
    throw new UserError('rules.notANumber');
  }
  return Number(plain);
}

export function readColor(typed: string): string {
  const color = parseColor(typed);
  if (!color) {
    throw new UserError('rules.notAColor');
  }
  return color;
}

export function readName(typed: string): string {
  const name = cleanText(typed, 'name');
  if (name === '') {
    throw new UserError('rules.nameRequired');
  }
  return name;
}
