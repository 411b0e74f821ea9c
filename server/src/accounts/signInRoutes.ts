import type { Express } from 'express';
import Joi from 'joi';
import {
  CODE_CHANNELS,
  emailSchema,
  type CodeChannel,
  type SignedIn,
} from '../../../src/course/api/account';
import { ApiError } from '../http/ApiError';
import { readJson } from '../http/input';
import { countUse, refundUse } from '../limits/rateLimits';
import { mailCode, requireSms, textCode } from '../messages/sendCode';
import type { Services } from '../Services';
import { phrasesFor } from '../text/phrases';
import { guessSchema, issueCode, purposes, redeemCode } from './oneTimeCodes';
import { endSession, startSession } from './sessions';
import { Users } from './tables';
import { describeUser, findOrCreateUser } from './users';

const LIMITS_BY_EMAIL = ['codesByEmailHourly', 'codesByEmailDaily'] as const;

const codeRequestSchema = Joi.object<{ email: string; channel: CodeChannel }>({
  email: emailSchema.required(),
  channel: Joi.valid(...CODE_CHANNELS).default('email'),
});

const verificationSchema = Joi.object<{ email: string; code: string }>({
  email: emailSchema.required(),
  code: guessSchema,
});

export function signInRoutes(app: Express, services: Services): void {
  const { database, clock } = services;

  async function confirmedPhone(email: string): Promise<string | null> {
    requireSms(services);
    return (await database.manager.findOneBy(Users, { email }))?.phone ?? null;
  }

  app.post('/auth/code', async (request, response) => {
    const { email, channel } = await readJson(
      request,
      response,
      codeRequestSchema,
    );
    const phrases = phrasesFor(request);
    const phone = channel === 'sms' ? await confirmedPhone(email) : null;
    await countUse(database, 'codesByIp', request.ip);
    for (const limit of LIMITS_BY_EMAIL) {
      await countUse(database, limit, email);
    }
    await issueCode(services, purposes.signIn(email), async code => {
      try {
        await (phone
          ? textCode(services, phone, phrases.sms.signIn(code))
          : mailCode(services, email, code, phrases));
      } catch (failure) {
        // Trying again while the mail server is down must not lock anybody out.
        for (const limit of LIMITS_BY_EMAIL) {
          await refundUse(database, limit, email);
        }
        throw failure;
      }
    });
    response.sendStatus(204);
  });

  app.post('/auth/verify', async (request, response) => {
    const { email, code } = await readJson(
      request,
      response,
      verificationSchema,
    );
    await countUse(database, 'guessesByIp', request.ip);
    if (!(await redeemCode(services, purposes.signIn(email), code))) {
      throw new ApiError('wrong_code', 'The code is wrong or has expired');
    }
    const signedIn = await database.transaction<SignedIn>(async manager => {
      const user = await findOrCreateUser(manager, email, clock());
      return {
        accessToken: await startSession(manager, user.id, clock()),
        user: describeUser(user),
      };
    });
    response.json(signedIn);
  });

  app.post('/auth/logout', async (request, response) => {
    await endSession(services, request);
    response.sendStatus(204);
  });
}
