import { shaded } from '../colors';
import { LIGHTING } from '../lighting';
import { orbitRotation } from '../orbit';
import {
  boxAround,
  centerOf,
  combineRotations,
  cornersOf,
  divide,
  dot,
  matrixOf,
  multiply,
  normalized,
  rotationMatrix,
  sizeOf,
  subtract,
  transformed,
} from '../space';
import type { SceneNode, Vec3 } from '../types';
import { DepthRaster, type RasterPoint } from './DepthRaster';
import { getSolids, isSolid, type Solid } from './solids';

/** The drawing's own units. */
export const THUMBNAIL = { width: 560, height: 360, rowHeight: 2 };

export type ThumbnailMark =
  | { type: 'region'; path: string; fill: string }
  /** `matrix` takes millimetres from the card's centre into the drawing. */
  | { type: 'card'; node: SceneNode; matrix: number[] };

/** Takes a point of the stage into the drawing, with its nearness as the third number. */
type Projector = (point: Vec3) => Vec3;

interface View {
  angles: Vec3;
  project: Projector;
}

const FROM_THE_SIDE = orbitRotation({ yaw: -20, pitch: 16 });
const FROM_THE_FRONT = orbitRotation({ yaw: 0, pitch: 16 });
const FILL = 0.94;
const SHADES = 7;

/** With this many solid parts there is a prop to recognise, and words too small to read only hide it. */
const PARTS_OF_A_PROP = 3;

function fitProjector(
  nodes: readonly SceneNode[],
  viewAngles: Vec3,
): Projector {
  const view = rotationMatrix(viewAngles);
  const box = boxAround(
    nodes.flatMap(cornersOf).map(corner => transformed(corner, view)),
  );
  const [width, height] = sizeOf(box);
  const zoom =
    FILL * Math.min(THUMBNAIL.width / width, THUMBNAIL.height / height);
  const middle = centerOf(box);
  return point => {
    const seen = subtract(transformed(point, view), middle);
    return [
      THUMBNAIL.width / 2 + seen[0] * zoom,
      THUMBNAIL.height / 2 - seen[1] * zoom,
      seen[2],
    ];
  };
}

function fillSolid(
  raster: DepthRaster,
  { mesh, stretch, transform }: Solid,
  firstPaint: number,
  { angles, project }: View,
): void {
  const { positions, normals, indices } = mesh;
  const matrix = matrixOf(transform);
  const turn = rotationMatrix(combineRotations(transform.rotation, angles));
  const points = positions.map((position, index): RasterPoint => {
    const seen = project(transformed(multiply(position, stretch), matrix));
    const normal = normalized(
      transformed(divide(normals[index] as Vec3, stretch), turn),
    );
    const shade =
      Math.max(0, dot(normal, LIGHTING.towardsSun) || 0) * (SHADES - 1);
    return {
      x: seen[0],
      row: seen[1] / THUMBNAIL.rowHeight,
      nearness: seen[2],
      paint: firstPaint + shade + 0.5,
    };
  });
  const corner = (at: number) => points[indices[at] as number] as RasterPoint;
  for (let at = 0; at < indices.length; at += 3) {
    raster.fill(corner(at), corner(at + 1), corner(at + 2));
  }
}

function regionMarks(nodes: readonly SceneNode[], view: View): ThumbnailMark[] {
  const raster = new DepthRaster(
    THUMBNAIL.width,
    THUMBNAIL.height / THUMBNAIL.rowHeight,
  );
  const solids = nodes.flatMap(getSolids);
  const palette = [...new Set(solids.map(({ color }) => color))];
  for (const solid of solids) {
    fillSolid(raster, solid, palette.indexOf(solid.color) * SHADES, view);
  }
  return [...raster.outlines(THUMBNAIL.rowHeight)].map(([paint, path]) => {
    const brightness =
      LIGHTING.ambient + (LIGHTING.sun * (paint % SHADES)) / (SHADES - 1);
    return {
      type: 'region',
      path,
      fill: shaded(palette[Math.floor(paint / SHADES)] as string, brightness),
    };
  });
}

function cardMark(node: SceneNode, project: Projector): ThumbnailMark {
  const place = (point: Vec3) =>
    project(transformed(point, matrixOf(node.transform)));
  const center = place([0, 0, 0]);
  const across = subtract(place([0.001, 0, 0]), center);
  const down = subtract(place([0, -0.001, 0]), center);
  return {
    type: 'card',
    node,
    matrix: [across, down, center].flatMap(([x, y]) => [x, y]),
  };
}

/** A small picture of a stage, as flat marks to paint in order. */
export function drawThumbnail(nodes: readonly SceneNode[]): ThumbnailMark[] {
  const visible = nodes.filter(({ opacity }) => opacity > 0);
  const wordless = visible.filter(({ body }) => body.type !== 'label');
  const shown = wordless.length >= PARTS_OF_A_PROP ? wordless : visible;
  const angles = shown.every(isSolid) ? FROM_THE_SIDE : FROM_THE_FRONT;
  const project = fitProjector(shown, angles);
  const nearnessOf = ({ transform }: SceneNode) =>
    project(transform.position)[2];

  const solids = shown.filter(isSolid);
  const cards = shown
    .filter(node => !isSolid(node))
    .sort((a, b) => nearnessOf(a) - nearnessOf(b));
  const backdrops = cards.filter(
    card =>
      card.body.type !== 'label' &&
      solids.every(solid => nearnessOf(solid) > nearnessOf(card)),
  );
  const paint = (chosen: SceneNode[]) =>
    chosen.map(card => cardMark(card, project));
  return [
    ...paint(backdrops),
    ...regionMarks(solids, { angles, project }),
    ...paint(cards.filter(card => !backdrops.includes(card))),
  ];
}
