import { Buffer } from 'buffer';
import { requireIntact, type RangedFile } from './ranges';
import {
  findBox,
  listBoxes,
  listChunks,
  type Box,
  type Span,
} from './videoBoxes';

// Makers write a position under many names, but always inside one of these, and playing needs none.
// Editors leave old tags behind in `free` and `skip`.
const TAG_BOXES = ['udta', 'meta', 'uuid', 'XMP_', 'free', 'skip'];
const NEEDED_BOXES = ['moov', 'moof', 'mdat'];

/** Action cameras and drones log their position in a track of its own. */
const LOG_TRACKS = ['meta', 'camm', 'text'];

const ZEROS = new Uint8Array(256 * 1024);

async function zero(file: RangedFile, { start, end }: Span): Promise<void> {
  for (let at = start; at < end; at += ZEROS.length) {
    await file.write(at, ZEROS.slice(0, end - at));
  }
}

/** The box keeps its size, so every offset in the file stays right. */
async function blank(file: RangedFile, box: Box): Promise<void> {
  await file.write(box.typeOffset, Buffer.from('free'));
  await zero(file, box);
}

async function trackType(file: RangedFile, track: Box): Promise<string> {
  const handler = await findBox(file, track, 'mdia', 'hdlr');
  requireIntact(handler);
  return (await file.read(handler.start + 8, 4)).toString('latin1');
}

async function blankWithin(file: RangedFile, parent: Span): Promise<void> {
  for (const box of await listBoxes(file, parent)) {
    if (box.end > parent.end) {
      // Some cameras add their log as a trailer, which only looks like a box.
      requireIntact(!NEEDED_BOXES.includes(box.type));
      await zero(file, { start: box.start, end: parent.end });
    } else if (TAG_BOXES.includes(box.type)) {
      await blank(file, box);
    } else if (
      box.type === 'trak' &&
      LOG_TRACKS.includes(await trackType(file, box))
    ) {
      for (const chunk of await listChunks(file, box)) {
        await zero(file, chunk);
      }
      await blank(file, box);
    } else if (box.type === 'moov' || box.type === 'trak') {
      await blankWithin(file, box);
    }
  }
}

/** Erases in place where a video was taken, and refuses one that is cut short. Safe to repeat. */
export function eraseLocation(file: RangedFile): Promise<void> {
  return blankWithin(file, { start: 0, end: file.bytes });
}
