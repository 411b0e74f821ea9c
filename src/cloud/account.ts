import type { Account } from '../course/api/account';
import { forgetAccount } from '../storage/cloud/forgetAccount';
import type { Connection, Session } from './connection';

export const fetchAccount = ({ api }: Session) =>
  api.call<Account>('GET', '/account');

/** Texts a code to the number. */
export const proposePhone = ({ api }: Session, phone: string) =>
  api.call('PUT', '/account/phone', { body: { phone } });

export const confirmPhone = ({ api }: Session, code: string) =>
  api.call('POST', '/account/phone/verify', { body: { code } });

export const removePhone = ({ api }: Session) =>
  api.call('DELETE', '/account/phone');

export async function deleteAccount(
  connection: Connection,
  { api, user, device }: Session,
): Promise<void> {
  await api.call('DELETE', '/account');
  await connection.signOut();
  await forgetAccount(device.database, user.id);
}
