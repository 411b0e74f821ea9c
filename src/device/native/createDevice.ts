import { SENTRY_DSN, SERVER_URL } from '../../config/server';
import type { Device } from '../Device';
import { archives } from './archives';
import { backButton } from './backButton';
import { startCrashReports } from './crashReports';
import { createDatabase } from './database';
import { files } from './files';
import { Gradient } from './Gradient';
import { keepAwake } from './keepAwake';
import { sweepLeftovers } from './leftovers';
import { createLinks } from './links';
import { mediaTools } from './mediaTools';
import { network } from './network';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { createSounds } from './sounds';
import { speech } from './speech';
import { StageView } from './stage/StageView';
import { supportsAr } from './stage/supportsAr';
import { preferences, secrets } from './textStores';
import { transfers } from './transfers';
import { VideoView } from './VideoView';

export function createDevice(): Device {
  const crashReports = startCrashReports(SENTRY_DSN);
  sweepLeftovers().catch(crashReports.report);
  return {
    crashReports,
    serverUrl: SERVER_URL,
    database: createDatabase(),
    preferences,
    secrets,
    permissions,
    backButton,
    files,
    pickers,
    mediaTools,
    archives,
    sharing,
    network,
    transfers,
    links: createLinks(),
    sounds: createSounds(),
    speech,
    keepAwake,
    stage: { supportsAr, View: StageView },
    Gradient,
    VideoView,
    PdfView,
  };
}
