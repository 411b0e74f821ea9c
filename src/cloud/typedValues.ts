import type { StringSchema } from 'joi';
import {
  emailSchema,
  oneTimeCodeSchema,
  phoneSchema,
} from '../course/api/account';
import { parseShareCode } from '../course/api/sharing';
import { UserError, type MessageKey } from '../course/UserError';

// Each cleans what the user typed by the server's own rule, or throws a UserError.

const cleanBy =
  (schema: StringSchema, refusal: MessageKey) =>
  (typed: string): string => {
    const { value, error } = schema.validate(typed);
    if (error) {
      throw new UserError(refusal);
    }
    return value;
  };

export const cleanEmail = cleanBy(emailSchema, 'account.email.invalid');
export const cleanPhone = cleanBy(phoneSchema, 'account.phone.invalid');
export const cleanOneTimeCode = cleanBy(
  oneTimeCodeSchema,
  'account.code.invalid',
);

export function cleanShareCode(typed: string): string {
  const code = parseShareCode(typed);
  if (!code) {
    throw new UserError('sharing.import.invalid');
  }
  return code;
}
