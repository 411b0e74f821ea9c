import type {
  MediaTools,
  PixelRect,
  PixelSize,
} from '../../../src/device/mediaTools';
import { openFile, writeFile } from './opfs';
import { paintPage, withPdf } from './pdf';

const POSTER_SIDE = 1024;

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

async function firstFrame(path: string): Promise<ImageBitmap> {
  const src = URL.createObjectURL(await openFile(path));
  const video = document.createElement('video');
  try {
    // Only a finished seek promises a frame that can be drawn.
    await new Promise((onseeked, reject) =>
      Object.assign(video, {
        src,
        onloadeddata: () => (video.currentTime = 0.001),
        onseeked,
        onerror: () => reject(new Error(video.error?.message)),
      }),
    );
    return await createImageBitmap(video);
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(src);
  }
}

async function cropped(path: string, { x, y, width, height }: PixelRect) {
  return createImageBitmap(await openFile(path), x, y, width, height);
}

export const browserMediaTools: MediaTools = {
  async resizeImage(from, to, { format, maxSide }) {
    const picture = await createImageBitmap(await openFile(from));
    return savePicture(picture, to, format, maxSide);
  },
  async cropImage(from, to, rect) {
    await savePicture(await cropped(from, rect), to, 'jpeg');
  },
  drawVideoPoster: async (from, to) =>
    savePicture(await firstFrame(from), to, 'jpeg', POSTER_SIDE),
  countPdfPages: path => withPdf(path, pdf => pdf.numPages),
  async drawPdfPage(from, to, { page, maxSide }) {
    const canvas = await withPdf(from, pdf => paintPage(pdf, page, maxSide));
    return savePicture(await createImageBitmap(canvas), to, 'png');
  },
};
