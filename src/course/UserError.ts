import type { ParseKeys } from 'i18next';

export type MessageKey = ParseKeys;
export type MessageValues = Record<string, string | number>;
export type Translate = (key: MessageKey, values?: MessageValues) => string;

/** A failure that the user can act on. It carries a message key, so any layer can throw it. */
export class UserError extends Error {
  constructor(
    readonly key: MessageKey,
    readonly values: MessageValues = {},
  ) {
    super(key);
  }

  describe(translate: Translate): string {
    return translate(this.key, this.values);
  }
}
