export interface CrashReports {
  /** Records an error that the app caught but did not expect. It never throws or waits. */
  report(error: unknown): void;
}
