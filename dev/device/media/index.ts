import type { Device } from '../../../src/device/Device';
import { browserArchives } from './archives';
import { browserFiles } from './files';
import { browserMediaTools } from './mediaTools';
import { BrowserPdfView, BrowserVideoView } from './mediaViews';
import { browserPickers } from './pickers';
import { browserSharing } from './sharing';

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
  const files = browserFiles();
  await files.makeFolder(files.dataFolder);
  await files.makeFolder(files.cacheFolder);
  return {
    files,
    pickers: browserPickers,
    mediaTools: browserMediaTools,
    archives: browserArchives(files),
    sharing: browserSharing(files),
    VideoView: BrowserVideoView,
    PdfView: BrowserPdfView,
  };
}
