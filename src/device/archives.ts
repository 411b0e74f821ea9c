import type { OnProgress } from '../course/pacing';

export interface ArchiveEntry {
  /** As the archive spells it, with `/` between folders. */
  name: string;
  /** Unpacked size by the archive's own claim. */
  bytes: number;
  isFolder: boolean;
}

/** ZIP files, streamed from and to disk. */
export interface Archives {
  list(archive: string): Promise<ArchiveEntry[]>;
  extract(
    archive: string,
    names: string[],
    folder: string,
    onProgress?: OnProgress,
  ): Promise<void>;
  /** Packs what the folder holds, without compression. */
  pack(folder: string, archive: string, onProgress?: OnProgress): Promise<void>;
}
