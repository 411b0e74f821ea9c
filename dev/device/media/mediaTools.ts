import { transfer, wrap, type Remote } from 'comlink';
import type { MediaTools, PixelRect } from '../../../src/device/mediaTools';
import { openFile } from './opfs';
import { paintPage, withPdf } from './pdf';
import type { SavePicture } from './pictures.worker';

const POSTER_SIDE = 1024;

let encoder: Remote<SavePicture> | undefined;

const savePicture: SavePicture = (picture, ...options) => {
  encoder ??= wrap<SavePicture>(
    new Worker(new URL('./pictures.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return encoder(transfer(picture, [picture]), ...options);
};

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
