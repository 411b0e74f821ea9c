export interface FileEntry {
  name: string;
  bytes: number;
  isFolder: boolean;
}

/** The app's own folders. Paths are absolute and plain: no scheme and no percent-encoding. */
export interface Files {
  /** Kept until the app is removed. It moves between updates, so store paths relative to it. */
  dataFolder: string;
  /** The system may empty it at any time. */
  cacheFolder: string;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** Empty when there is no such folder. */
  list(folder: string): Promise<FileEntry[]>;
  /** Makes missing parents too. */
  makeFolder(folder: string): Promise<void>;
  /** Replaces a file that is in the way. */
  copy(from: string, to: string): Promise<void>;
  /** Replaces a file that is in the way. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Overwrites part of an existing file in place. */
  writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Rejects what is not UTF-8. */
  readText(path: string): Promise<string>;
  /** Creates the file if it is missing. */
  appendText(path: string, text: string): Promise<void>;
  /** Lower-case hex, streamed. */
  sha256(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  /** An address from which an Image or the stage can load the file. */
  uri(path: string): Promise<string>;
}
