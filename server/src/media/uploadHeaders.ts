import type { Request } from 'express';
import Joi from 'joi';
import { assetSchema } from '../../../src/course/format/schema';
import { MAX_ASSET_BYTES, MEGABYTE } from '../../../src/course/limits';
import type { AssetKind } from '../../../src/course/types';
import { ApiError } from '../http/ApiError';
import { checked } from '../http/checked';
import type { ByteRange } from './stores/MediaStore';

export interface UploadHeaders {
  mime: string;
  /** Of the whole file, as is `bytes`. */
  sha256: string;
  bytes: number;
  /** What the body holds; null when the request only asks what the server has. */
  part: ByteRange | null;
}

const KIND_BY_MIME: [RegExp, AssetKind][] = [
  [/^image\//, 'image'],
  [/^application\/pdf$/, 'document'],
  [/^model\//, 'model'],
];

const CONTENT_RANGE = /^bytes (?:\*|(\d+)-(\d+))\/(\d+)$/;

const hashSchema = assetSchema
  .extract('sha256')
  .label('X-Content-SHA256')
  .messages({ 'string.pattern.base': '{#label} must be 64 hex digits' });
const mimeSchema = assetSchema
  .extract('mime')
  .messages({ '*': 'Content-Type must be a media type, such as image/jpeg' });
const lengthSchema = Joi.number().unsafe().required().label('Content-Length');

function readExtent(request: Request): Pick<UploadHeaders, 'bytes' | 'part'> {
  const length = request.get('Content-Length');
  const range = request.get('Content-Range');
  if (range === undefined) {
    const bytes = checked(lengthSchema, length);
    return { bytes, part: { start: 0, end: bytes } };
  }
  const [, first, last, size] = CONTENT_RANGE.exec(range) ?? [];
  const bytes = Number(size);
  const part = first ? { start: Number(first), end: Number(last) + 1 } : null;
  if (!size || (part && (part.start >= part.end || part.end > bytes))) {
    throw new ApiError(
      'invalid_request',
      'Content-Range must be "bytes <first>-<last>/<size>" or "bytes */<size>"',
    );
  }
  if (part && checked(lengthSchema, length) !== part.end - part.start) {
    throw new ApiError(
      'invalid_request',
      'Content-Length must match Content-Range',
    );
  }
  return { bytes, part };
}

/** Refuses a bad upload from its headers alone, before any of its body is read. */
export function readUploadHeaders(request: Request): UploadHeaders {
  const sha256: string = checked(hashSchema, request.get('X-Content-SHA256'));
  const type = request.get('Content-Type') ?? 'application/octet-stream';
  const mime: string = checked(
    mimeSchema,
    type.replace(/;.*/, '').trim().toLowerCase(),
  );
  const { bytes, part } = readExtent(request);
  const kind = KIND_BY_MIME.find(([pattern]) => pattern.test(mime))?.[1];
  const limit = MAX_ASSET_BYTES[kind ?? 'video'];
  if (bytes > limit) {
    throw new ApiError(
      'too_large',
      `File too large: the limit for ${mime} is ${limit / MEGABYTE} MB`,
    );
  }
  if (bytes === 0) {
    throw new ApiError('invalid_request', 'The file is empty');
  }
  return { mime, sha256, bytes, part };
}
