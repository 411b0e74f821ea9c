import { ApiError, failAs } from '../http/ApiError';
import type { Services } from '../Services';
import type { Phrases } from '../text/en';
import { codeMail } from './codeMail';
import type { SmsSender } from './senders';

export function mailCode(
  { mailer }: Services,
  email: string,
  code: string,
  phrases: Phrases,
): Promise<void> {
  return mailer
    .send(email, codeMail(code, phrases))
    .catch(failAs('mail_failed', 'The e-mail could not be sent'));
}

export function requireSms({ sms }: Services): SmsSender {
  if (!sms) {
    throw new ApiError('sms_not_set_up', 'This server sends no text messages');
  }
  return sms;
}

export function textCode(
  services: Services,
  phone: string,
  text: string,
): Promise<void> {
  return requireSms(services)
    .send(phone, text)
    .catch(failAs('sms_failed', 'The text message could not be sent'));
}
