/** Bytes from `start` up to, but not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds objects that never change. Keys are UUIDs, and each is written once. */
export interface MediaStore {
  /**
   * Resolves when all `bytes` of the content are safe from a crash. Rejects with the content's
   * own failure if it has one. After a failure the key may hold anything, until it is removed.
   */
  write(
    key: string,
    content: AsyncIterable<Buffer>,
    bytes: number,
  ): Promise<void>;
  read(key: string, range: ByteRange): AsyncIterable<Buffer>;
  /** Removing what is not there is no failure. */
  remove(key: string): Promise<void>;
}
