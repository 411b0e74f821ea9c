import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import Joi from 'joi';
import {
  ONE_TIME_CODE,
  oneTimeCodeSchema,
} from '../../../src/course/api/account';
import type { Services } from '../Services';
import { sha256 } from '../sha256';
import { later, MINUTE } from '../time';
import { OneTimeCodes } from './tables';

/** A text that is not six digits is a wrong code like any other, not a malformed request. */
export const guessSchema = Joi.alternatives(
  oneTimeCodeSchema,
  Joi.string().max(100),
).required();

/** What a code proves. It is hashed, so that asking for a code stores no address. */
export const purposes = {
  signIn: (email: string) => sha256(`sign in ${email}`),
  confirmPhone: (userId: string, phone: string | null) =>
    sha256(`confirm ${userId} ${phone}`),
};

/** Slow enough that trying every code against a leaked row takes far longer than a code lasts. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) =>
    scrypt(code, salt, 32, { N: 4096 }, (failure, hash) =>
      failure ? reject(failure) : resolve(hash),
    ),
  );
}

/** Makes a code and has it delivered. It replaces the last one only once it is on its way. */
export async function issueCode(
  { database, clock }: Services,
  purposeHash: string,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const { digits, minutes } = ONE_TIME_CODE;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const salt = randomBytes(16);
  const codeHash = await hashCode(code, salt);
  await deliver(code);
  const expiresAt = later(clock(), minutes * MINUTE);
  await database.manager.upsert(
    OneTimeCodes,
    { purposeHash, salt, codeHash, tries: 0, expiresAt },
    ['purposeHash'],
  );
}

/** Spends a try before it compares, so that simultaneous guesses cannot share one. */
export async function redeemCode(
  { database, clock }: Services,
  purposeHash: string,
  code: string,
): Promise<boolean> {
  const [[stored]] = await database.query<[{ salt: Buffer; hash: Buffer }[]]>(
    `UPDATE one_time_codes SET tries = tries + 1
     WHERE purpose_hash = $1 AND tries < $2 AND expires_at > $3
     RETURNING salt, code_hash AS hash`,
    [purposeHash, ONE_TIME_CODE.tries, clock()],
  );
  if (
    !stored ||
    !timingSafeEqual(stored.hash, await hashCode(code, stored.salt))
  ) {
    return false;
  }
  const { affected } = await database.manager.delete(OneTimeCodes, {
    purposeHash,
    salt: stored.salt,
  });
  return affected === 1;
}
