import type { ComponentType } from 'react';
import type { Archives } from './archives';
import type { BackButton } from './backButton';
import type { CrashReports } from './crashReports';
import type { Database } from './database';
import type { Files } from './files';
import type { GradientProps } from './gradient';
import type { KeepAwake, Sounds, Speech } from './guidance';
import type { Links } from './links';
import type { MediaTools } from './mediaTools';
import type { PdfViewProps, VideoViewProps } from './mediaViews';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { Sharing } from './sharing';
import type { StageRenderer } from './stageRenderer';
import type { TextStore } from './textStore';
import type { Transfers } from './transfers';

/** All that the app needs from the machine it runs on. The entry point hands it to App. */
export interface Device {
  /** The API's address, without a trailing slash. */
  serverUrl: string;
  database: Database;
  preferences: TextStore;
  /** The keychain or keystore. */
  secrets: TextStore;
  permissions: Permissions;
  backButton: BackButton;
  files: Files;
  pickers: Pickers;
  mediaTools: MediaTools;
  archives: Archives;
  sharing: Sharing;
  network: Network;
  transfers: Transfers;
  links: Links;
  crashReports: CrashReports;
  sounds: Sounds;
  speech: Speech;
  keepAwake: KeepAwake;
  stage: StageRenderer;
  Gradient: ComponentType<GradientProps>;
  VideoView: ComponentType<VideoViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
