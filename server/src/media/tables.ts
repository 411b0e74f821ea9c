import { EntitySchema } from 'typeorm';
import { reference } from '../database/references';

/** Bytes that an account holds once, however many assets name them. */
export interface MediaFile {
  id: string;
  ownerId: string;
  sha256: string;
  bytes: number;
  /** Reaches `bytes` only when the hash has been checked. */
  received: number;
  /** Null while a backup or a snapshot uses the file. */
  unusedSince: Date | null;
  /** Tells a file whose backup is still to come from one that a backup has let go. */
  awaitsBackup: boolean;
}

export const MediaFiles = new EntitySchema<MediaFile>({
  name: 'media_files',
  columns: {
    id: { type: 'uuid', primary: true },
    ownerId: { type: 'uuid' },
    sha256: { type: 'text' },
    bytes: { type: 'integer' },
    received: { type: 'integer' },
    unusedSince: { type: 'timestamptz', nullable: true },
    awaitsBackup: { type: 'boolean' },
  },
  foreignKeys: [reference('ownerId', 'users')],
  uniques: [{ columns: ['ownerId', 'sha256', 'bytes'] }],
  indices: [{ columns: ['unusedSince'] }],
});

/**
 * One object in the media store: the body of one upload request. Pieces are never joined, so
 * any server can take the next, and finishing a file copies nothing. The row is written before
 * the object and deleted after it, so no crash leaves an object that nothing knows about.
 */
export interface MediaPiece {
  key: string;
  ownerId: string | null;
  /** Null before the piece is accepted and after its file is deleted. */
  fileId: string | null;
  start: number;
  bytes: number;
  writingSince: Date | null;
}

export const MediaPieces = new EntitySchema<MediaPiece>({
  name: 'media_pieces',
  columns: {
    key: { type: 'uuid', primary: true },
    ownerId: { type: 'uuid', nullable: true },
    fileId: { type: 'uuid', nullable: true },
    start: { type: 'integer' },
    bytes: { type: 'integer' },
    writingSince: { type: 'timestamptz', nullable: true },
  },
  foreignKeys: [
    reference('ownerId', 'users', 'SET NULL'),
    reference('fileId', 'media_files', 'SET NULL'),
  ],
  indices: [{ columns: ['ownerId'] }, { columns: ['fileId'] }],
});

/** The id by which an account's courses name a whole file. */
interface AssetRow {
  ownerId: string;
  id: string;
  fileId: string;
  mime: string;
}

export const Assets = new EntitySchema<AssetRow>({
  name: 'assets',
  columns: {
    ownerId: { type: 'uuid', primary: true },
    id: { type: 'uuid', primary: true },
    fileId: { type: 'uuid' },
    mime: { type: 'text' },
  },
  foreignKeys: [reference('fileId', 'media_files')],
  indices: [{ columns: ['fileId'] }],
});
