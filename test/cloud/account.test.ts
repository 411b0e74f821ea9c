import { deleteAccount, fetchAccount } from '../../src/cloud/account';
import { eventually } from '../server/support/eventually';
import { newCourse, newEmail, newFile } from '../server/support/fixtures';
import { createSite } from '../server/support/Site';
import { dumpDatabase } from '../support/testDatabase';
import { failureOf, newPhone } from './support/Phone';

const site = createSite();

const sessionsOf = user =>
  site.sql('SELECT FROM sessions WHERE user_id = $1', user.id);

async function withExpiredToken() {
  const phone = await newPhone(site);
  await site.sql(
    'DELETE FROM sessions WHERE user_id = $1',
    phone.state.user.id,
  );
  return phone;
}

/** Asks for the account, and does `atSignIn` when the Sign-in screen opens. */
const askThroughGate = ({ cloud: { gate } }, atSignIn) =>
  gate.pass(() => atSignIn().then(gate.signInClosed), fetchAccount);

test('the token is kept in the keychain alone, and signing out kills it', async () => {
  const phone = await newPhone(site);
  const { accessToken, user } = JSON.parse(phone.keychain.get('account'));
  await phone.launch();
  await phone.backUp(await phone.create(newCourse()));
  expect(dumpDatabase(phone.database)).not.toContain(accessToken);

  await phone.cloud.connection.signOut();
  expect(phone.keychain.size).toBe(0);
  expect(phone.cloud.gate.isSignInDue()).toBe(false);
  expect(await phone.courses()).toHaveLength(1);
  await eventually(async () => expect(await sessionsOf(user)).toEqual([]));
});

test('a keychain that cannot be read leaves the app signed out, but running', async () => {
  const phone = await newPhone(site);
  phone.keychain.set('account', '{"access');
  await phone.launch();
  expect(phone.state).toMatchObject({ user: null, session: null });
  expect(phone.crashes).toHaveLength(1);
});

test('after a 401 and Sign-in, the work goes on', async () => {
  const phone = await withExpiredToken();
  const account = await askThroughGate(phone, () => phone.signIn(phone.email));
  expect(account.user.email).toBe(phone.email);
});

test.each([
  ['nobody', async () => {}],
  ['somebody else', phone => phone.signIn(newEmail())],
])('after a 401, the work is dropped if %s signs in', async (_, atSignIn) => {
  const phone = await withExpiredToken();
  expect(await failureOf(askThroughGate(phone, () => atSignIn(phone)))).toBe(
    'cancelled',
  );
});

test('a 401 in the background asks for Sign-in once, and the backup waits for it', async () => {
  const phone = await withExpiredToken();
  await phone.launch({ runsByItself: true });
  const id = await phone.create(newCourse());
  expect(await failureOf(phone.backUp(id))).toBe('unauthorized');
  expect(await phone.status(id)).toBe('pending');

  const { gate } = phone.cloud;
  expect(gate.isSignInDue()).toBe(true);
  gate.signInClosed();
  expect(gate.isSignInDue()).toBe(false);

  await phone.signIn(phone.email);
  await eventually(async () => expect(await phone.status(id)).toBe('current'));
});

test('deleting the account keeps the courses, and nothing of the account', async () => {
  const phone = await newPhone(site);
  const photo = newFile();
  await phone.publish(
    await phone.create(newCourse({ shown: [photo] }), [photo]),
  );
  const { user } = phone.state;

  await deleteAccount(phone.cloud.connection, phone.session);

  expect(await phone.courses()).toHaveLength(1);
  expect(await phone.has(photo)).toBe(true);
  expect(dumpDatabase(phone.database)).not.toContain(user.id);
  expect(phone.keychain.size).toBe(0);
  expect(await site.dump()).not.toContain(user.email);
});
