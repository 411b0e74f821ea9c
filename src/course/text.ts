import { MAX_LENGTH } from './limits';
import { UserError } from './UserError';

export type TextField = keyof typeof MAX_LENGTH;

const COPY_SUFFIX = ' (copy)';

/** Length in code points, so that an emoji counts once. */
function textLength(text: string): number {
  return Array.from(text).length;
}

export function fitsLength(text: string, limit: number): boolean {
  // A code point is one or two UTF-16 units, so most texts need no counting.
  return (
    text.length <= limit ||
    (text.length <= limit * 2 && textLength(text) <= limit)
  );
}

export function shorten(text: string, limit: number): string {
  return Array.from(text).slice(0, limit).join('');
}

/** Trims what the user typed, and refuses it past the field's limit. */
export function cleanText(typed: string, field: TextField): string {
  const text = typed.trim();
  if (!fitsLength(text, MAX_LENGTH[field])) {
    throw new UserError('rules.tooLong', { limit: MAX_LENGTH[field] });
  }
  return text;
}

export function cleanTitle(typed: string): string {
  const title = cleanText(typed, 'title');
  if (title === '') {
    throw new UserError('rules.titleRequired');
  }
  return title;
}

export function titleOfCopy(title: string): string {
  return (
    shorten(title, MAX_LENGTH.title - COPY_SUFFIX.length).trimEnd() +
    COPY_SUFFIX
  );
}
