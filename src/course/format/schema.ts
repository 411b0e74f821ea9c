import Joi from 'joi';
import { parseColor } from '../color';
import {
  MAX_ASSET_BYTES,
  MAX_COUNT,
  MAX_LENGTH,
  RANGES,
  type Range,
} from '../limits';
import { fitsLength, type TextField } from '../text';
import {
  ADVANCE_MODES,
  ANIMATION_KINDS,
  ASSET_KINDS,
  COURSE_SOURCES,
  ELEMENT_KINDS,
  SCHEMA_VERSION,
  SHAPE_KINDS,
  TAP_ROLES,
  TRIGGER_ACTIONS,
  TRIGGER_EVENTS,
  type ElementKind,
} from '../types';

// Each schema covers one level of the document, so that a large course is checked in slices.

export const idSchema = Joi.string()
  .lowercase()
  .pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'uuid');

const oneOf = (values: readonly string[]) => Joi.valid(...values);
const within = ({ min, max }: Range) => Joi.number().strict().min(min).max(max);
const listOf = (things: keyof typeof MAX_COUNT) =>
  Joi.array().max(MAX_COUNT[things]);
const whole = Joi.number().strict().integer();
const flag = Joi.boolean().strict();
const moment = Joi.string().isoDate();

const text = (field: TextField) =>
  Joi.string().custom((value: string, { error }) =>
    fitsLength(value, MAX_LENGTH[field])
      ? value
      : error('string.max', { limit: MAX_LENGTH[field] }),
  );

const identified = Joi.object({ id: idSchema.required() });
const titled = identified.keys({ title: text('title').trim().required() });

export const courseSchema = titled.keys({
  schemaVersion: Joi.valid(SCHEMA_VERSION).required(),
  description: text('description').allow(''),
  coverAssetId: idSchema,
  source: oneOf(COURSE_SOURCES),
  createdAt: moment,
  updatedAt: moment,
  assets: listOf('assets'),
  lessons: listOf('lessons').required(),
});

const markSchema = Joi.object({
  hint: text('hint').allow('').empty(null).default(''),
  photoAssetId: idSchema.allow(null).default(null),
});

export const lessonSchema = titled.keys({
  alignment: Joi.object({
    distance: within(RANGES.markDistance).required(),
    marks: Joi.array().length(2).items(markSchema).required(),
  }),
  stages: listOf('stages').required(),
});

export const stageSchema = titled.keys({
  instruction: text('instruction').allow(''),
  advanceMode: oneOf(ADVANCE_MODES),
  elements: listOf('elements').required(),
  triggers: listOf('triggers').required(),
});

const axes = (prefix: string, range: Range) =>
  Object.fromEntries(
    ['X', 'Y', 'Z'].map(axis => [prefix + axis, within(range)]),
  );

export const anyElementSchema = identified.keys({
  kind: oneOf(ELEMENT_KINDS).required(),
  name: text('name').allow('').required(),
  ...axes('pos', RANGES.position),
  ...axes('rot', RANGES.rotation),
  scale: within(RANGES.scale),
  color: Joi.string().custom(
    (value: string, { error }) => parseColor(value) ?? error('string.hex'),
  ),
  animation: oneOf(ANIMATION_KINDS),
  animLoop: flag,
  visible: flag,
  tapRole: oneOf(TAP_ROLES),
  tapOrder: whole.min(0),
  feedback: text('feedback').allow(''),
  partId: idSchema,
  locked: flag,
});

const mediaElementSchema = anyElementSchema.keys({
  assetId: idSchema.required(),
});

export const elementSchemas: Record<ElementKind, Joi.ObjectSchema> = {
  text: anyElementSchema.keys({
    text: text('text').allow('').required(),
    fontSize: within(RANGES.fontSize),
  }),
  shape: anyElementSchema.keys({
    shape: oneOf(SHAPE_KINDS).required(),
    ...axes('stretch', RANGES.stretch),
  }),
  image: mediaElementSchema,
  video: mediaElementSchema,
  document: mediaElementSchema.keys({ docPage: whole.min(1) }),
  model: mediaElementSchema,
};

export const triggerSchema = identified.keys({
  ownerType: oneOf(['stage', 'element']).required(),
  ownerId: idSchema.required(),
  event: oneOf(TRIGGER_EVENTS).required(),
  timerSec: Joi.when('event', {
    is: 'timer',
    then: within(RANGES.timerSec).integer().required(),
    otherwise: Joi.any().strip(),
  }),
  action: oneOf(TRIGGER_ACTIONS).required(),
  targetId: idSchema,
});

export const assetSchema = identified.keys({
  kind: oneOf(ASSET_KINDS).required(),
  fileName: text('fileName').required(),
  mime: Joi.string()
    .max(127)
    .pattern(/^[\w.+-]+\/[\w.+-]+$/)
    .required(),
  bytes: whole
    .min(1)
    .required()
    .when('kind', {
      switch: ASSET_KINDS.map(kind => ({
        is: kind,
        then: Joi.number().max(MAX_ASSET_BYTES[kind]),
      })),
    }),
  sha256: Joi.string()
    .lowercase()
    .pattern(/^[0-9a-f]{64}$/)
    .required(),
  createdAt: moment,
});
