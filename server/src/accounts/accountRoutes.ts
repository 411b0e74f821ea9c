import type { Express, Response } from 'express';
import Joi from 'joi';
import { phoneSchema, type Account } from '../../../src/course/api/account';
import { ApiError } from '../http/ApiError';
import { readJson } from '../http/input';
import { countUse } from '../limits/rateLimits';
import { storageUsed } from '../media/quota';
import { requireSms, textCode } from '../messages/sendCode';
import type { Services } from '../Services';
import { phrasesFor } from '../text/phrases';
import { eraseAccount } from './eraseAccount';
import { guessSchema, issueCode, purposes, redeemCode } from './oneTimeCodes';
import { notSignedIn, userIdOf } from './sessions';
import { Users, type UserRow } from './tables';
import { describeUser } from './users';

const newPhoneSchema = Joi.object<{ phone: string }>({
  phone: phoneSchema.required(),
});

const confirmationSchema = Joi.object<{ code: string }>({
  code: guessSchema,
});

export function accountRoutes(app: Express, services: Services): void {
  const { database, clock, policy } = services;
  const { manager } = database;

  async function userOf(response: Response): Promise<UserRow> {
    const user = await manager.findOneBy(Users, { id: userIdOf(response) });
    if (!user) {
      throw notSignedIn();
    }
    return user;
  }

  app.get('/account', async (_request, response) => {
    const user = await userOf(response);
    response.json({
      user: describeUser(user),
      phone: user.phone,
      storage: {
        usedBytes: await storageUsed(manager, user.id, clock()),
        quotaBytes: policy.storageQuotaBytes,
      },
    } satisfies Account);
  });

  app.delete('/account', async (_request, response) => {
    await eraseAccount(services, userIdOf(response));
    response.sendStatus(204);
  });

  app.put('/account/phone', async (request, response) => {
    requireSms(services);
    const id = userIdOf(response);
    const { phone } = await readJson(request, response, newPhoneSchema);
    await countUse(database, 'textsByAccount', id);
    await countUse(database, 'textsByNumber', phone);
    await countUse(database, 'textsByIp', request.ip);
    await issueCode(services, purposes.confirmPhone(id, phone), code =>
      textCode(services, phone, phrasesFor(request).sms.confirmPhone(code)),
    );
    await manager.update(Users, { id }, { unconfirmedPhone: phone });
    response.sendStatus(204);
  });

  app.post('/account/phone/verify', async (request, response) => {
    requireSms(services);
    const { code } = await readJson(request, response, confirmationSchema);
    const { id, unconfirmedPhone: phone } = await userOf(response);
    if (!(await redeemCode(services, purposes.confirmPhone(id, phone), code))) {
      throw new ApiError(
        'wrong_phone_code',
        'The code is wrong or has expired',
      );
    }
    await manager.update(Users, { id }, { phone, unconfirmedPhone: null });
    response.sendStatus(204);
  });

  app.delete('/account/phone', async (_request, response) => {
    await manager.update(
      Users,
      { id: userIdOf(response) },
      { phone: null, unconfirmedPhone: null },
    );
    response.sendStatus(204);
  });
}
