import type { Request } from 'express';
import { de } from './de';
import { en, type Phrases } from './en';
import { es } from './es';

const TRANSLATIONS = [en, de, es];

/** What the server writes for people, in the language of the request. */
export function phrasesFor(request: Request): Phrases {
  const wanted = request.acceptsLanguages(
    TRANSLATIONS.map(({ language }) => language),
  );
  return TRANSLATIONS.find(({ language }) => language === wanted) ?? en;
}
