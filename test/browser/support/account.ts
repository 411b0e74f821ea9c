import { randomUUID } from 'node:crypto';
import { codeSentTo } from '../../../dev/backend/scratchBackend';
import { field, tap, type } from './screen';
import { expect } from './test';

/** Tests share one server, so each needs addresses of its own. */
export const newAddress = name =>
  `${name}-${randomUUID().slice(0, 8)}@shop.test`;

/** Types the code that went to this address or number. */
export async function enterCode(page, recipient) {
  await expect(field(page, 'Code')).toBeVisible();
  await type(page, 'Code', await codeSentTo(recipient, process.env.MAIL_URL));
}

/** On the Sign-in screen, which closes afterwards. */
export async function signIn(page, email = newAddress('user')) {
  await type(page, 'E-mail address', email);
  await tap(page, 'E-mail me a code');
  await enterCode(page, email);
  await tap(page, 'Sign in');
  await expect(field(page, 'Code')).toBeHidden();
  return email;
}

/** From Home and back to it, by way of Settings. */
export async function signInFromHome(page, email) {
  await tap(page, 'Settings', /^Sign in/);
  const address = await signIn(page, email);
  await tap(page, 'Back');
  return address;
}
