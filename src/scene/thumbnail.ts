import { shaded } from './colors';
import { LIGHTING } from './lighting';
import { boxQuads, type Quad } from './meshes';
import { orbitRotation } from './orbit';
import { roughQuads } from './shapes';
import {
  boxAround,
  centerOf,
  cornersOf,
  cross,
  dot,
  matrixOf,
  mix,
  multiply,
  normalized,
  rotationMatrix,
  scaled,
  sizeOf,
  subtract,
  transformed,
} from './space';
import type { SceneNode, Vec3 } from './types';

/** The drawing's own units, with 0, 0 in the middle. */
export const THUMBNAIL_SIZE = { width: 640, height: 360 };

export type ThumbnailMark = { depth: number } & (
  | { type: 'facets'; path: string; fill: string }
  /** `matrix` takes millimetres from the card's centre into the drawing. */
  | { type: 'card'; node: SceneNode; matrix: number[] }
);

type Projector = (point: Vec3) => Vec3;

const VIEW = rotationMatrix(orbitRotation({ yaw: -24, pitch: 18 }));
const FILL = 0.9;
const SHADES = 5;
const MODEL_COLOR = '#94A3B8';

/** Facets within one such slice of depth are painted together, which keeps the paths few. */
const SLICE_DEPTH = 28;

/** With this many solid parts there is a prop to recognise, and words too small to read only hide it. */
const PARTS_OF_A_PROP = 3;

function fitProjector(nodes: readonly SceneNode[]): Projector {
  const box = boxAround(
    nodes.flatMap(cornersOf).map(corner => transformed(corner, VIEW)),
  );
  const [width, height] = sizeOf(box);
  const zoom =
    FILL *
    Math.min(THUMBNAIL_SIZE.width / width, THUMBNAIL_SIZE.height / height);
  const middle = centerOf(box);
  return point => scaled(subtract(transformed(point, VIEW), middle), zoom);
}

/** Halves a facet until it lies within about one slice, so that a long pipe can pass through a body. */
function sliced([a, b, c, d]: Quad<Vec3>, halvings = 3): Quad<Vec3>[] {
  const alongFirst = Math.abs(a[2] - b[2]);
  const alongSecond = Math.abs(b[2] - c[2]);
  if (halvings === 0 || Math.max(alongFirst, alongSecond) <= SLICE_DEPTH) {
    return [[a, b, c, d]];
  }
  const [p, q, r, s] = alongFirst >= alongSecond ? [a, b, c, d] : [b, c, d, a];
  const [near, far] = [mix(p, q, 0.5), mix(r, s, 0.5)];
  return [
    ...sliced([p, near, far, s], halvings - 1),
    ...sliced([near, q, r, far], halvings - 1),
  ];
}

function solidMarks(
  quads: Quad[],
  color: string,
  place: Projector,
): ThumbnailMark[] {
  const slices = new Map<number, { depths: number[]; pathByShade: string[] }>();
  for (const quad of quads) {
    const [a, b, c, d] = quad.map(({ position }) =>
      place(position),
    ) as Quad<Vec3>;
    const normal = normalized(cross(subtract(c, a), subtract(d, b)));
    const shade = Math.round(
      Math.max(0, dot(normal, LIGHTING.towardsSun)) * SHADES,
    );
    for (const facet of normal[2] > 0 ? sliced([a, b, c, d]) : []) {
      const depth = (facet[0][2] + facet[1][2] + facet[2][2] + facet[3][2]) / 4;
      const index = Math.round(depth / SLICE_DEPTH);
      const slice = slices.get(index) ?? { depths: [], pathByShade: [] };
      slices.set(index, slice);
      slice.depths.push(depth);
      slice.pathByShade[shade] =
        `${slice.pathByShade[shade] ?? ''}M${facet.map(([x, y]) => `${Math.round(x)} ${Math.round(-y)}`)}Z`;
    }
  }
  return [...slices.values()].flatMap(({ depths, pathByShade }) => {
    const depth = depths.reduce((sum, each) => sum + each) / depths.length;
    return pathByShade.flatMap((path, shade): ThumbnailMark => {
      return {
        type: 'facets',
        depth,
        path,
        fill: shaded(color, LIGHTING.ambient + (LIGHTING.sun * shade) / SHADES),
      };
    });
  });
}

function cardMark(node: SceneNode, place: Projector): ThumbnailMark {
  const center = place([0, 0, 0]);
  const across = subtract(place([0.001, 0, 0]), center);
  const down = subtract(place([0, -0.001, 0]), center);
  return {
    type: 'card',
    node,
    depth: center[2],
    matrix: [across, down, center].flatMap(([x, y]) => [x, -y]),
  };
}

/** A small picture of a stage, as flat marks to paint in order. */
export function drawThumbnail(nodes: readonly SceneNode[]): ThumbnailMark[] {
  const visible = nodes.filter(({ opacity }) => opacity > 0);
  const wordless = visible.filter(({ body }) => body.type !== 'label');
  const shown = wordless.length >= PARTS_OF_A_PROP ? wordless : visible;
  const fit = fitProjector(shown);
  return shown
    .flatMap(node => {
      const { body } = node;
      const matrix = matrixOf(node.transform);
      const place: Projector = point => fit(transformed(point, matrix));
      if (body.type === 'shape') {
        return solidMarks(roughQuads(body.shape), body.color, point =>
          place(multiply(point, body.stretch)),
        );
      }
      return body.type === 'model'
        ? solidMarks(boxQuads(node.size), MODEL_COLOR, place)
        : cardMark(node, place);
    })
    .sort((a, b) => a.depth - b.depth);
}
