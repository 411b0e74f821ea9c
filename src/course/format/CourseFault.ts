import {
  UserError,
  type MessageKey,
  type MessageValues,
  type Translate,
} from '../UserError';

/** The way down to a part of a course: its number from 1, or an element's name. */
export type Place = readonly (readonly [
  part: 'lesson' | 'stage' | 'element' | 'unnamedElement' | 'trigger' | 'asset',
  which: string | number,
])[];

/** The first thing wrong with a course document, and where it is. */
export class CourseFault extends UserError {
  constructor(
    readonly place: Place,
    key: MessageKey,
    values?: MessageValues,
  ) {
    super(key, values);
  }

  override describe(translate: Translate): string {
    const place =
      this.place
        .map(([part, which]) => translate(`rules.place.${part}`, { which }))
        .join(', ') || translate('rules.place.course');
    return `${place.charAt(0).toUpperCase()}${place.slice(1)}: ${super.describe(translate)}`;
  }
}
