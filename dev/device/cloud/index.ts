import type { Device } from '../../../src/device/Device';

type CloudStandIns = Pick<
  Device,
  'serverUrl' | 'network' | 'transfers' | 'links'
>;

export function cloudStandIns(): CloudStandIns {
  return { serverUrl: `${location.origin}/api` } as CloudStandIns;
}
