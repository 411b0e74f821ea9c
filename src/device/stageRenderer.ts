import type { ComponentType, Ref } from 'react';
import type { ReadableStore } from '../scene/store';
import type { Ray, SceneFrame, ScreenPoint, Vec3 } from '../scene/types';

/** In `preview` the eye stands at the world's origin, as `previewEye` describes it. */
export type StageMode = 'ar' | 'preview';

export type Tracking = 'starting' | 'normal' | 'lost';

/** Both answers are in world space, come late, and are null when there is none in time. */
export interface StageProbe {
  rayAt(point: ScreenPoint): Promise<Ray | null>;
  /** The real surface under the point: a floor, a bench or a wall. */
  surfaceAt(point: ScreenPoint): Promise<Vec3 | null>;
}

export interface StageViewProps {
  mode: StageMode;
  scene: ReadableStore<SceneFrame>;
  /** Only in AR. */
  onTracking(tracking: Tracking): void;
  /** For a mouse wheel, where there is one. Above 1 means closer. */
  onZoom(factor: number): void;
  ref: Ref<StageProbe>;
}

export interface StageRenderer {
  supportsAr(): Promise<boolean>;
  /** Fills its parent, draws the scene, and holds no rules. */
  View: ComponentType<StageViewProps>;
}
