import { Buffer } from 'buffer';
import type { Asset } from '../../../course/types';
import type { Files } from '../../../device/files';
import { MediaFault } from '../MediaFault';

export interface MediaFormat extends Pick<Asset, 'kind' | 'mime'> {
  mayBeTransparent?: boolean;
}

/** A PDF's header may stand anywhere in its first kilobyte. */
export const SIGNATURE_BYTES = 1024;

// The first match wins. HEIC, AVIF, raw photos and sound recordings share MP4's container.
const SIGNATURES: [RegExp, MediaFormat][] = [
  [/^\xFF\xD8\xFF/, { kind: 'image', mime: 'image/jpeg' }],
  [/^\x89PNG/, { kind: 'image', mime: 'image/png', mayBeTransparent: true }],
  [/^GIF8/, { kind: 'image', mime: 'image/gif', mayBeTransparent: true }],
  [
    /^RIFF[^]{4}WEBP/,
    { kind: 'image', mime: 'image/webp', mayBeTransparent: true },
  ],
  [
    /^[^]{4}ftypavi[fs]/,
    { kind: 'image', mime: 'image/avif', mayBeTransparent: true },
  ],
  [/^[^]{4}ftyp(hei|m[is]f1)/, { kind: 'image', mime: 'image/heic' }],
  [
    /^[^]{4}ftypqt|^\0[^]{3}(wide|moov|mdat)/,
    { kind: 'video', mime: 'video/quicktime' },
  ],
  [/^[^]{4}ftyp(?!M4[AB]|crx)/, { kind: 'video', mime: 'video/mp4' }],
  [/^glTF/, { kind: 'model', mime: 'model/gltf-binary' }],
  [/^(?!PK)[^]*%PDF-/, { kind: 'document', mime: 'application/pdf' }],
];

/** A file's format comes from its first bytes, because names and pickers often get it wrong. */
export function identify(start: Uint8Array): MediaFormat {
  const text = Buffer.from(start).toString('latin1');
  const format = SIGNATURES.find(([signature]) => signature.test(text))?.[1];
  if (!format) {
    throw new MediaFault(text === '' ? 'empty' : 'unsupported');
  }
  return format;
}

export async function identifyFile(
  files: Files,
  path: string,
): Promise<MediaFormat> {
  return identify(await files.readBytes(path, 0, SIGNATURE_BYTES));
}
