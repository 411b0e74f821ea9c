import Joi from 'joi';

export const ONE_TIME_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

export const CODE_CHANNELS = ['email', 'sms'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

// Each schema also cleans: use the value that it returns. \p{Cf} covers the invisible marks
// that come along when text is copied from a contact card or a message.

export const emailSchema = Joi.string()
  .replace(/\p{Cf}/gu, '')
  .trim()
  .lowercase()
  .normalize()
  .max(254)
  .email({ tlds: false });

/** An international number as people write it, such as "0049 (0)151 234-5678". */
export const phoneSchema = Joi.string()
  .replace(/\(0\)|[\s()./\p{Pd}\p{Cf}]/gu, '')
  .replace(/^00/, '+')
  .pattern(/^\+[1-9]\d{6,14}$/, 'international number');

export const oneTimeCodeSchema = Joi.string()
  .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
  .pattern(new RegExp(`^\\d{${ONE_TIME_CODE.digits}}$`), 'six digits');

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

/** The answer to `POST /auth/verify`. */
export interface SignedIn {
  accessToken: string;
  user: User;
}

/** The answer to `GET /account`. */
export interface Account {
  user: User;
  /** The confirmed mobile number. */
  phone: string | null;
  storage: { usedBytes: number; quotaBytes: number };
}

/** The answer to `GET /features`: which optional services this server has. */
export interface Features {
  sms: boolean;
  ai: boolean;
}
