import { DEFAULT_FONT_SIZE } from '../course/create';
import { layOutLabel, type LabelLayout } from '../course/labelLayout';
import type { StageElement } from '../course/types';
import { inkOn } from './colors';
import { shapeSize, UNIT_SIZE } from './shapes';
import {
  centerOf,
  multiply,
  ORIGIN,
  scaled,
  sizeOf,
  transformOf,
} from './space';
import type {
  Box,
  ElementMedia,
  SceneNode,
  StageMedia,
  Transform,
  Vec3,
} from './types';

/** What elements are drawn with, beyond their own fields. */
export interface Materials {
  media: StageMedia;
  /** The words on the box that stands in for missing media. */
  missingLabel: string;
}

type Look = Pick<SceneNode, 'body' | 'size'>;

const CARD_DEPTH = 0.002;
const PLACEHOLDER = {
  color: '#475569',
  width: UNIT_SIZE,
  height: 0.15,
  fontSize: 13,
};

/** Elements that show the same picture share this key. */
export function mediaKey({
  assetId,
  docPage,
}: Pick<StageElement, 'assetId' | 'docPage'>): string {
  return `${assetId}/${docPage ?? 1}`;
}

function labelLook(layout: LabelLayout, color: string): Look {
  return {
    body: { type: 'label', layout, color, ink: inkOn(color) },
    size: [layout.width, layout.height, CARD_DEPTH],
  };
}

function placeholderLook(words: string): Look {
  const { color, fontSize, ...size } = PLACEHOLDER;
  return labelLook({ ...layOutLabel(words, fontSize), ...size }, color);
}

function cardSize(aspect: number): Vec3 {
  return [
    UNIT_SIZE * Math.min(1, aspect),
    UNIT_SIZE / Math.max(1, aspect),
    CARD_DEPTH,
  ];
}

/** Centres `bounds` on the origin and scales its longest side to `UNIT_SIZE`. */
export function getFitTransform(bounds: Box): Transform {
  const scale = UNIT_SIZE / Math.max(...sizeOf(bounds));
  return {
    position: scaled(centerOf(bounds), -scale),
    rotation: ORIGIN,
    scale,
  };
}

function mediaLook(media: ElementMedia, missingLabel: string): Look {
  switch (media.type) {
    case 'picture':
      return {
        body: { type: 'picture', uri: media.uri },
        size: cardSize(media.aspect),
      };
    case 'video':
      return {
        body: {
          type: 'video',
          uri: media.uri,
          posterUri: media.posterUri,
          isPlaying: false,
        },
        size: cardSize(media.aspect),
      };
    case 'model': {
      const fit = getFitTransform(media.bounds);
      return {
        body: {
          type: 'model',
          uri: media.uri,
          fit,
          proxyMeshes: media.proxyMeshes,
        },
        size: scaled(sizeOf(media.bounds), fit.scale),
      };
    }
    case 'missing':
      return placeholderLook(missingLabel);
  }
}

function lookOf(
  element: StageElement,
  { media, missingLabel }: Materials,
): Look {
  const { shape, text, color } = element;
  if (shape !== null) {
    const stretch: Vec3 = [
      element.stretchX,
      element.stretchY,
      element.stretchZ,
    ];
    return {
      body: { type: 'shape', shape, stretch, color },
      size: multiply(shapeSize(shape), stretch),
    };
  }
  if (text !== null) {
    return labelLook(
      layOutLabel(text, element.fontSize ?? DEFAULT_FONT_SIZE),
      color,
    );
  }
  const loaded = media[mediaKey(element)];
  return loaded ? mediaLook(loaded, missingLabel) : placeholderLook('');
}

export const NO_MATERIALS: Materials = { media: {}, missingLabel: '' };

/** The element at rest, as its author placed it. */
export function elementNode(
  element: StageElement,
  materials = NO_MATERIALS,
): SceneNode {
  return {
    id: element.id,
    name: element.name,
    ...lookOf(element, materials),
    transform: transformOf(element),
    opacity: element.visible ? 1 : 0,
    animation: null,
    glideFrom: null,
  };
}

export function animationOf(
  { animation, animLoop }: StageElement,
  run: number,
): SceneNode['animation'] {
  return animation === 'none' ? null : { kind: animation, loop: animLoop, run };
}
