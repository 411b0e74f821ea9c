export interface PixelSize {
  width: number;
  height: number;
}

export interface PixelRect extends PixelSize {
  x: number;
  y: number;
}

/** Decoders that work from file to file, so that media never passes through JavaScript. */
export interface MediaTools {
  /** Writes the picture upright, without metadata, and no larger than `maxSide`. */
  resizeImage(
    from: string,
    to: string,
    options: { maxSide: number; format: 'jpeg' | 'png' },
  ): Promise<PixelSize>;
  /** Writes part of an upright picture as a JPEG. */
  cropImage(from: string, to: string, rect: PixelRect): Promise<void>;
  /** Writes the first frame, upright, as a JPEG. */
  drawVideoPoster(from: string, to: string): Promise<PixelSize>;
  countPdfPages(path: string): Promise<number>;
  /** Writes a page, counted from 1, as a PNG. */
  drawPdfPage(
    from: string,
    to: string,
    options: { page: number; maxSide: number },
  ): Promise<PixelSize>;
}
