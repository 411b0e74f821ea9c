import type { Device } from '../../device/Device';
import type { PixelSize } from '../../device/mediaTools';
import { identifyFile } from './formats/identify';
import { failAs } from './MediaFault';

/** The long side of a stored photo, at most, in pixels. */
export const PHOTO_SIDE = 2048;

export interface Photo extends PixelSize {
  path: string;
}

/** Writes a picture upright and without its tags, at `stem` plus the extension that suits it. */
export async function writeUprightPhoto(
  { files, mediaTools }: Pick<Device, 'files' | 'mediaTools'>,
  from: string,
  stem: string,
  maxSide = PHOTO_SIDE,
): Promise<Photo> {
  const { mayBeTransparent } = await identifyFile(files, from);
  const path = `${stem}.${mayBeTransparent ? 'png' : 'jpg'}`;
  const size = await mediaTools
    .resizeImage(from, path, {
      maxSide,
      format: mayBeTransparent ? 'png' : 'jpeg',
    })
    .catch(failAs('damaged'));
  return { ...size, path };
}
