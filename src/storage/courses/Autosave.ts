import type { Stage } from '../../course/types';
import type { Database } from '../../device/database';
import { createStore } from '../../scene/store';
import { loadStage, type StageRef } from './readStages';
import { saveStage } from './writeStages';

const RETRY_MS = 2000;

const keyOf = ({ courseId, stageId }: StageRef) => `${courseId}/${stageId}`;

/**
 * Writes each edit at once, and of those made meanwhile only the latest. It outlives the editor,
 * so a save that fails is tried again until it succeeds, wherever the author has gone.
 */
export class Autosave {
  readonly status = createStore<{ failure: unknown }>({ failure: null });
  private readonly unsaved = new Map<
    string,
    { courseId: string; stage: Stage }
  >();
  private writing: Promise<void> | null = null;

  constructor(private readonly database: Database) {}

  /** Resolves once this edit, or a later one, is on disk. */
  save(courseId: string, stage: Stage): Promise<void> {
    this.unsaved.set(keyOf({ courseId, stageId: stage.id }), {
      courseId,
      stage,
    });
    return (this.writing ??= this.writeAll());
  }

  /** The stage with its latest edits, saved or not. */
  async load(ref: StageRef): Promise<Stage> {
    return this.unsaved.get(keyOf(ref))?.stage ?? loadStage(this.database, ref);
  }

  private async writeAll(): Promise<void> {
    while (this.unsaved.size > 0) {
      for (const [key, edit] of [...this.unsaved]) {
        try {
          await saveStage(this.database, edit.courseId, edit.stage);
          if (this.unsaved.get(key) === edit) {
            this.unsaved.delete(key);
          }
        } catch (failure) {
          this.status.update({ failure });
          await new Promise<void>(resolve => setTimeout(resolve, RETRY_MS));
        }
      }
    }
    this.writing = null;
    this.status.update({ failure: null });
  }
}
