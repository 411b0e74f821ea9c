import { forgetCounts } from '../limits/rateLimits';
import { removeLoosePieces } from '../media/collection';
import type { Services } from '../Services';
import { purposes } from './oneTimeCodes';
import { OneTimeCodes, Users } from './tables';
import { withAccountLock } from './users';

/** Foreign keys take the sessions, backups, snapshots, results, jobs and files along. */
export async function eraseAccount(
  services: Services,
  userId: string,
): Promise<void> {
  await withAccountLock(services.database, userId, async (manager, user) => {
    const { id, email, phone, unconfirmedPhone } = user;
    await manager.delete(Users, { id });
    await manager.delete(OneTimeCodes, [
      purposes.signIn(email),
      purposes.confirmPhone(id, unconfirmedPhone),
    ]);
    // An unconfirmed number may be a stranger's, so its count stays for the hour that it lasts.
    await forgetCounts(manager, phone ? [id, email, phone] : [id, email]);
  });
  await removeLoosePieces(services);
}
