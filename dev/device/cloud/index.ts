import type { Device } from '../../../src/device/Device';
import { browserLinks } from './links';
import { browserNetwork, routeRequestsThroughRadio } from './radio';
import { browserTransfers } from './transfers';

type CloudStandIns = Pick<
  Device,
  'serverUrl' | 'network' | 'transfers' | 'links'
>;

export function cloudStandIns(): CloudStandIns {
  routeRequestsThroughRadio();
  return {
    serverUrl: `${location.origin}/api`,
    network: browserNetwork,
    links: browserLinks,
    transfers: browserTransfers,
  };
}
