import { describeAccount } from './account';
import { describeBackups } from './backups';
import { describeBadRequests } from './badRequests';
import { describeMedia } from './media';
import { describeResults } from './results';
import { describeResultsExport } from './resultsExport';
import { describeSharing } from './sharing';
import { describeSignIn } from './signIn';

/** What every installation must do, however many servers it has. */
export function describeApi(site) {
  describeSignIn(site);
  describeAccount(site);
  describeBackups(site);
  describeMedia(site);
  describeSharing(site);
  describeResults(site);
  describeResultsExport(site);
  describeBadRequests(site);
}
