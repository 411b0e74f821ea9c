import type { PDFDocumentProxy } from 'pdfjs-dist';
import workerSrc from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { openFile } from './opfs';

export async function withPdf<Result>(
  path: string,
  job: (pdf: PDFDocumentProxy) => Result | Promise<Result>,
): Promise<Result> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerSrc;
  const url = URL.createObjectURL(await openFile(path));
  const task = pdfjs.getDocument({ url });
  try {
    return await job(await task.promise);
  } finally {
    await task.destroy();
    URL.revokeObjectURL(url);
  }
}

export async function paintPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  maxSide: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: maxSide / Math.max(width, height),
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(viewport.width),
    height: Math.round(viewport.height),
  });
  // For the screen, pdf.js waits for animation frames, which a hidden tab never gets.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas;
}
