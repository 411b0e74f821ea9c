/** The system share sheet. Dismissing it is no error. */
export interface Sharing {
  /** The file must lie in the cache folder, and goes out under its own name. */
  shareFile(path: string, mime: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
