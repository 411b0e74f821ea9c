export const SCHEMA_VERSION = 1;

export const ASSET_KINDS = ['image', 'video', 'document', 'model'] as const;
export const ELEMENT_KINDS = ['text', 'shape', ...ASSET_KINDS] as const;
export const SHAPE_KINDS = [
  'cube',
  'sphere',
  'arrow',
  'panel',
  'cylinder',
  'cone',
  'ring',
] as const;
export const ANIMATION_KINDS = ['none', 'spin', 'bob', 'pulse'] as const;
export const TAP_ROLES = ['none', 'required', 'wrong'] as const;
export const ADVANCE_MODES = ['buttons', 'triggerOnly'] as const;
export const COURSE_SOURCES = [
  'manual',
  'ai',
  'imported',
  'duplicate',
] as const;
export const TRIGGER_EVENTS = [
  'tap',
  'stageStart',
  'timer',
  'allTapsDone',
] as const;
export const TRIGGER_ACTIONS = [
  'show',
  'hide',
  'playAnim',
  'playVideo',
  'pauseVideo',
  'nextStage',
  'gotoStage',
] as const;

export type AssetKind = (typeof ASSET_KINDS)[number];
export type ElementKind = (typeof ELEMENT_KINDS)[number];
export type ShapeKind = (typeof SHAPE_KINDS)[number];
export type AnimationKind = (typeof ANIMATION_KINDS)[number];
type TapRole = (typeof TAP_ROLES)[number];
export type AdvanceMode = (typeof ADVANCE_MODES)[number];
export type CourseSource = (typeof COURSE_SOURCES)[number];
export type TriggerEvent = (typeof TRIGGER_EVENTS)[number];
export type TriggerAction = (typeof TRIGGER_ACTIONS)[number];

/** Metres and degrees from the stage origin. Y is up, and +Z points at whoever anchored it. */
export interface Pose {
  posX: number;
  posY: number;
  posZ: number;
  rotX: number;
  rotY: number;
  rotZ: number;
  scale: number;
}

export interface StageElement extends Pose {
  id: string;
  kind: ElementKind;
  name: string;
  stretchX: number;
  stretchY: number;
  stretchZ: number;
  color: string;
  animation: AnimationKind;
  animLoop: boolean;
  visible: boolean;
  text: string | null;
  fontSize: number | null;
  shape: ShapeKind | null;
  assetId: string | null;
  /** Counted from 1. */
  docPage: number | null;
  tapRole: TapRole;
  /** Place in an ordered sequence of required taps; lower comes first. */
  tapOrder: number | null;
  feedback: string;
  /** Shared by elements that are the same part in different stages. */
  partId: string | null;
  locked: boolean;
}

export interface Trigger {
  id: string;
  ownerType: 'stage' | 'element';
  ownerId: string;
  event: TriggerEvent;
  timerSec: number | null;
  action: TriggerAction;
  targetId: string | null;
}

export interface Stage {
  id: string;
  title: string;
  instruction: string;
  advanceMode: AdvanceMode;
  elements: StageElement[];
  triggers: Trigger[];
}

export interface AlignmentMark {
  hint: string;
  photoAssetId: string | null;
}

/** Two marks on the real equipment, which fix a lesson's origin and heading. */
export interface Alignment {
  /** Metres between the marks, as the author measured them. */
  distance: number;
  marks: [AlignmentMark, AlignmentMark];
}

export interface Lesson {
  id: string;
  title: string;
  alignment: Alignment | null;
  stages: Stage[];
}

export interface Asset {
  id: string;
  kind: AssetKind;
  fileName: string;
  mime: string;
  bytes: number;
  sha256: string;
  createdAt?: string;
}

/** The nested document behind samples, files, backups, links and AI output. */
export interface Course {
  schemaVersion: number;
  id: string;
  title: string;
  description: string;
  coverAssetId: string | null;
  source: CourseSource;
  createdAt?: string;
  updatedAt?: string;
  assets: Asset[];
  lessons: Lesson[];
}
