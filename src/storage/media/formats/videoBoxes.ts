import type { Buffer } from 'buffer';
import { MEGABYTE } from '../../../course/limits';
import { requireIntact, type RangedFile } from './ranges';

// MP4 and MOV files are trees of boxes, each a 32-bit size, a four-letter type and its content.

export interface Span {
  start: number;
  end: number;
}

/** The span is the box's content. */
export interface Box extends Span {
  type: string;
  typeOffset: number;
}

const HEADER_BYTES = 8;
const MAX_BOXES = 50_000;
const MAX_TABLE_BYTES = 8 * MEGABYTE;

const read64 = (bytes: Buffer, at: number) =>
  bytes.readUInt32BE(at) * 2 ** 32 + bytes.readUInt32BE(at + 4);

/** The boxes in a span, up to any bytes that form none. The last may reach past the span's end. */
export async function listBoxes(
  file: RangedFile,
  { start, end }: Span,
): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = start; at + HEADER_BYTES <= end;) {
    const header = await file.read(at, 2 * HEADER_BYTES);
    const stated = header.readUInt32BE(0);
    // A size of 1 means that a 64-bit size follows, and 0 means "to the end".
    const isLarge = stated === 1;
    const box = {
      type: header.toString('latin1', 4, HEADER_BYTES),
      typeOffset: at + 4,
      start: at + (isLarge ? 2 : 1) * HEADER_BYTES,
      end: at + (isLarge ? read64(header, HEADER_BYTES) : stated || end - at),
    };
    if (box.end < box.start) {
      break;
    }
    requireIntact(boxes.push(box) <= MAX_BOXES);
    at = box.end;
  }
  return boxes;
}

export async function findBox(
  file: RangedFile,
  parent: Span,
  ...[type, ...deeper]: string[]
): Promise<Box | undefined> {
  const box = (await listBoxes(file, parent)).find(
    child => child.type === type,
  );
  return box && deeper.length > 0 ? findBox(file, box, ...deeper) : box;
}

/** Where a track's samples lie in the file: one span for each chunk of them. */
export async function listChunks(
  file: RangedFile,
  track: Box,
): Promise<Span[]> {
  const readTable = async (type: string) => {
    const box = await findBox(file, track, 'mdia', 'minf', 'stbl', type);
    return (
      box &&
      file.read(box.start, Math.min(box.end - box.start, MAX_TABLE_BYTES))
    );
  };
  const sizes = await readTable('stsz');
  const runs = await readTable('stsc');
  const wideOffsets = await readTable('co64');
  const offsets = wideOffsets ?? (await readTable('stco'));
  requireIntact(sizes && runs && offsets);

  const commonSize = sizes.readUInt32BE(4);
  const chunks: Span[] = [];
  let run = 0;
  let sample = 0;
  let samplesPerChunk = 0;
  for (let chunk = 0; chunk < offsets.readUInt32BE(4); chunk++) {
    if (
      run < runs.readUInt32BE(4) &&
      runs.readUInt32BE(8 + run * 12) === chunk + 1
    ) {
      samplesPerChunk = runs.readUInt32BE(12 + run++ * 12);
    }
    const start = wideOffsets
      ? read64(offsets, 8 + chunk * 8)
      : offsets.readUInt32BE(8 + chunk * 4);
    let end = start + commonSize * samplesPerChunk;
    for (let left = commonSize ? 0 : samplesPerChunk; left > 0; left--) {
      end += sizes.readUInt32BE(12 + sample++ * 4);
    }
    requireIntact(end <= file.bytes);
    chunks.push({ start, end });
  }
  return chunks;
}
