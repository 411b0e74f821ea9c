import {
  changeElements,
  type ElementChanges,
} from '../../course/edits/elements';
import {
  record,
  redo,
  startHistory,
  undo,
  type History,
} from '../../course/edits/history';
import type { Stage, StageElement, Trigger } from '../../course/types';
import { createStore, type Store } from '../../scene/store';

export const INSPECTOR_TABS = [
  'place',
  'look',
  'animation',
  'triggers',
] as const;

type InspectorTab = (typeof INSPECTOR_TABS)[number];

export interface EditorState {
  history: History;
  /** The stage under a gesture that has not ended. */
  draft: Stage | null;
  selectedIds: readonly string[];
  tab: InspectorTab;
  showsStageSettings: boolean;
  /** What the Trigger Editor holds, until it is saved. */
  trigger: Trigger | null;
  /** Removes the stage, if it has just been added. This is the last thing that Undo can do. */
  undoAdding: { stage: Stage; run(): void } | null;
}

const NOTHING_OPEN = {
  selectedIds: [],
  showsStageSettings: false,
  trigger: null,
};

export const shownStage = ({ draft, history }: EditorState) =>
  draft ?? history.present;
export const savedStage = ({ history }: EditorState) => history.present;

export const canUndo = ({ history, undoAdding }: EditorState) =>
  history.past.length > 0 || history.present === undoAdding?.stage;

/** One visit to the editor: the open stage, what is selected, and an undo history for each stage. */
export class EditorSession {
  readonly state: Store<EditorState>;
  private readonly histories = new Map<string, History>();

  constructor(
    readonly courseId: string,
    readonly lessonId: string,
    stage: Stage,
    private readonly onChange: (stage: Stage) => void,
  ) {
    this.state = createStore<EditorState>({
      history: startHistory(stage),
      draft: null,
      tab: 'place',
      undoAdding: null,
      ...NOTHING_OPEN,
    });
  }

  get stage(): Stage {
    return savedStage(this.state.get());
  }

  get selection(): StageElement[] {
    return this.stage.elements.filter(({ id }) =>
      this.state.get().selectedIds.includes(id),
    );
  }

  open(stage: Stage, undoAdding: EditorState['undoAdding'] = null): void {
    this.histories.set(this.stage.id, this.state.get().history);
    this.state.update({
      history: this.histories.get(stage.id) ?? startHistory(stage),
      draft: null,
      undoAdding,
      ...NOTHING_OPEN,
    });
  }

  select(selectedIds: readonly string[]): void {
    this.state.update({ ...NOTHING_OPEN, selectedIds });
  }

  showStageSettings(): void {
    this.state.update({ ...NOTHING_OPEN, showsStageSettings: true });
  }

  toggle(id: string): void {
    const { selectedIds } = this.state.get();
    this.select(
      selectedIds.includes(id)
        ? selectedIds.filter(other => other !== id)
        : [...selectedIds, id],
    );
  }

  /** Makes one undo step. An edit that throws changes nothing. */
  apply(edit: (stage: Stage) => Stage, mergeKey?: unknown): void {
    this.moveTo(record(this.state.get().history, edit(this.stage), mergeKey));
  }

  changeSelection(changes: ElementChanges, mergeKey?: unknown): void {
    this.apply(
      stage =>
        changeElements(
          stage,
          Object.fromEntries(this.selection.map(({ id }) => [id, changes])),
        ),
      mergeKey,
    );
  }

  /** Ends a gesture, whose draft becomes one undo step. */
  commitDraft(): void {
    this.apply(() => shownStage(this.state.get()));
  }

  undo(): void {
    const { history, undoAdding } = this.state.get();
    if (history.past.length > 0) {
      this.moveTo(undo(history));
    } else if (canUndo(this.state.get())) {
      undoAdding?.run();
    }
  }

  redo(): void {
    this.moveTo(redo(this.state.get().history));
  }

  private moveTo(history: History): void {
    const before = this.stage;
    const { selectedIds, trigger } = this.state.get();
    const remaining = selectedIds.filter(id =>
      history.present.elements.some(element => element.id === id),
    );
    const isIntact = remaining.length === selectedIds.length;
    this.state.update({
      history,
      draft: null,
      selectedIds: isIntact ? selectedIds : remaining,
      trigger: isIntact ? trigger : null,
    });
    if (history.present !== before) {
      this.onChange(history.present);
    }
  }
}
