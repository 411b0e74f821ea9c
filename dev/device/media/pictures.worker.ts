import { expose } from 'comlink';
import type { PixelSize } from '../../../src/device/mediaTools';
import { writeFile } from './opfs';

// The page would encode only while it is idle, which beside a moving stage is almost never.
async function savePicture(
  picture: ImageBitmap,
  path: string,
  format: 'jpeg' | 'png',
  maxSide = Infinity,
): Promise<PixelSize> {
  const scale = Math.min(1, maxSide / Math.max(picture.width, picture.height));
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const type = `image/${format}`;
  await writeFile(path, await canvas.convertToBlob({ type, quality: 0.85 }));
  return { width, height };
}

export type SavePicture = typeof savePicture;

expose(savePicture);
