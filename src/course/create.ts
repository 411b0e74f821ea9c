import { newId } from './ids';
import {
  SCHEMA_VERSION,
  type Course,
  type Lesson,
  type Stage,
  type StageElement,
  type Trigger,
} from './types';

type Fields<T, Needed extends keyof T> = Pick<T, Needed> & Partial<T>;

export const DEFAULT_FONT_SIZE = 24;

const ELEMENT_DEFAULTS: Omit<StageElement, 'id' | 'kind' | 'name'> = {
  posX: 0,
  posY: 0,
  posZ: 0,
  rotX: 0,
  rotY: 0,
  rotZ: 0,
  scale: 1,
  stretchX: 1,
  stretchY: 1,
  stretchZ: 1,
  color: '#FFFFFF',
  animation: 'none',
  animLoop: true,
  visible: true,
  text: null,
  fontSize: null,
  shape: null,
  assetId: null,
  docPage: null,
  tapRole: 'none',
  tapOrder: null,
  feedback: '',
  partId: null,
  locked: false,
};

export function createElement({
  id = newId(),
  kind,
  name,
  ...fields
}: Fields<StageElement, 'kind' | 'name'>): StageElement {
  return {
    id,
    kind,
    name,
    ...ELEMENT_DEFAULTS,
    fontSize: kind === 'text' ? DEFAULT_FONT_SIZE : null,
    docPage: kind === 'document' ? 1 : null,
    ...fields,
  };
}

export function createTrigger({
  id = newId(),
  ownerType,
  ownerId,
  event,
  timerSec = null,
  action,
  targetId = null,
}: Fields<Trigger, 'ownerType' | 'ownerId' | 'event' | 'action'>): Trigger {
  return { id, ownerType, ownerId, event, timerSec, action, targetId };
}

export function createStage({
  id = newId(),
  title,
  instruction = '',
  advanceMode = 'buttons',
  elements = [],
  triggers = [],
}: Fields<Stage, 'title'>): Stage {
  return { id, title, instruction, advanceMode, elements, triggers };
}

export function createLesson({
  id = newId(),
  title,
  alignment = null,
  stages = [],
}: Fields<Lesson, 'title'>): Lesson {
  return { id, title, alignment, stages };
}

export function createCourse({
  id = newId(),
  title,
  description = '',
  coverAssetId = null,
  source = 'manual',
  createdAt,
  updatedAt,
  assets = [],
  lessons = [],
}: Fields<Course, 'title'>): Course {
  return {
    schemaVersion: SCHEMA_VERSION,
    id,
    title,
    description,
    coverAssetId,
    source,
    createdAt,
    updatedAt,
    assets,
    lessons,
  };
}
