/** A corner of a triangle: its place on the raster, how near it is, and which paint it takes. */
export interface RasterPoint {
  x: number;
  row: number;
  nearness: number;
  /** Blended across the triangle and then rounded down, which gives bands of shade. */
  paint: number;
}

/** The part of one paint's region that has a single run in each of some rows. */
interface Strip {
  paint: number;
  from: number;
  to: number;
  leftEdge: string;
  rightEdge: string;
}

const UNPAINTED = -1;

/** Finds which paint is in front at each point, and outlines the regions that this leaves. */
export class DepthRaster {
  private readonly nearness: Float32Array;
  private readonly paints: Int16Array;

  constructor(
    private readonly width: number,
    private readonly rows: number,
  ) {
    this.nearness = new Float32Array(width * rows).fill(-Infinity);
    this.paints = new Int16Array(width * rows).fill(UNPAINTED);
  }

  /** The corners must lie on the raster. A triangle that faces away is skipped. */
  fill(a: RasterPoint, b: RasterPoint, c: RasterPoint): void {
    const area = (b.x - a.x) * (c.row - a.row) - (c.x - a.x) * (b.row - a.row);
    if (area > -1e-6) {
      return;
    }
    const perX = (toB: number, toC: number) =>
      (toB * (c.row - a.row) - toC * (b.row - a.row)) / area;
    const perRow = (toB: number, toC: number) =>
      (toC * (b.x - a.x) - toB * (c.x - a.x)) / area;
    const nearnessPerX = perX(b.nearness - a.nearness, c.nearness - a.nearness);
    const nearnessPerRow = perRow(
      b.nearness - a.nearness,
      c.nearness - a.nearness,
    );
    const paintPerX = perX(b.paint - a.paint, c.paint - a.paint);
    const paintPerRow = perRow(b.paint - a.paint, c.paint - a.paint);

    const { nearness, paints, width } = this;
    const [top, middle, bottom] = [a, b, c].sort((p, q) => p.row - q.row) as [
      RasterPoint,
      RasterPoint,
      RasterPoint,
    ];
    for (let row = Math.ceil(top.row); row < bottom.row; row++) {
      const onLongEdge = xOnEdge(top, bottom, row);
      const onShortEdge =
        row < middle.row
          ? xOnEdge(top, middle, row)
          : xOnEdge(middle, bottom, row);
      const end = Math.max(onLongEdge, onShortEdge);
      const rowNearness =
        a.nearness + (row - a.row) * nearnessPerRow - a.x * nearnessPerX;
      const rowPaint = a.paint + (row - a.row) * paintPerRow - a.x * paintPerX;
      for (let x = Math.ceil(Math.min(onLongEdge, onShortEdge)); x < end; x++) {
        const at = row * width + x;
        const near = rowNearness + x * nearnessPerX;
        if (near > (nearness[at] as number)) {
          nearness[at] = near;
          paints[at] = rowPaint + x * paintPerX;
        }
      }
    }
  }

  /** An SVG path for each paint, with a row counting `rowHeight`. Joining the runs' ends smooths the edges. */
  outlines(rowHeight: number): Map<number, string> {
    const paths = new Map<number, string>();
    let above: Strip[] = [];
    for (let row = 0; row <= this.rows; row++) {
      const strips = this.runsIn(row).map(({ paint, from, to }): Strip => {
        const index = above.findIndex(
          strip =>
            strip.paint === paint &&
            strip.from <= to + rowHeight &&
            strip.to >= from - rowHeight,
        );
        const { leftEdge = '', rightEdge = '' } =
          index < 0 ? {} : (above.splice(index, 1)[0] ?? {});
        const y = row * rowHeight;
        return {
          paint,
          from,
          to,
          leftEdge: `${leftEdge}${from} ${y} `,
          rightEdge: `${to} ${y} ${rightEdge}`,
        };
      });
      for (const { paint, leftEdge, rightEdge } of above) {
        paths.set(paint, `${paths.get(paint) ?? ''}M${leftEdge}${rightEdge}Z`);
      }
      above = strips;
    }
    return paths;
  }

  private runsIn(row: number): Pick<Strip, 'paint' | 'from' | 'to'>[] {
    const paints = this.paints.subarray(
      row * this.width,
      (row + 1) * this.width,
    );
    const runs = [];
    for (let from = 0, to = 0; from < paints.length; from = to) {
      const paint = paints[from] as number;
      while (paints[to] === paint) {
        to++;
      }
      if (paint !== UNPAINTED) {
        runs.push({ paint, from, to });
      }
    }
    return runs;
  }
}

function xOnEdge(from: RasterPoint, to: RasterPoint, row: number): number {
  return from.x + ((to.x - from.x) * (row - from.row)) / (to.row - from.row);
}
