export interface PickedFile {
  name: string;
  /** Null when the source does not tell before the file is copied. */
  bytes: number | null;
  /** Its first bytes, which tell its kind before it is copied. */
  readStart(length: number): Promise<Uint8Array>;
  /** Puts the file at a path of the app's own. */
  saveTo(path: string): Promise<void>;
  /** Drops any temporary copy of a file that will not be saved. */
  discard(): Promise<void>;
}

/** The system's pickers. Cancelling one resolves to an empty list. */
export interface Pickers {
  fromLibrary(options: {
    videos: boolean;
    multiple: boolean;
  }): Promise<PickedFile[]>;
  fromCamera(kind: 'photo' | 'video'): Promise<PickedFile[]>;
  /** The document picker, which reaches cloud drives as well as the file system. */
  fromDocuments(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** A file that another app opened with this one. */
  fromOpenedUrl(url: string): PickedFile;
}
