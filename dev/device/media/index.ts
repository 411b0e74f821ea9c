import type { Device } from '../../../src/device/Device';

type MediaStandIns = Pick<
  Device,
  | 'files'
  | 'pickers'
  | 'mediaTools'
  | 'archives'
  | 'sharing'
  | 'VideoView'
  | 'PdfView'
>;

export async function mediaStandIns(): Promise<MediaStandIns> {
  return {} as MediaStandIns;
}
