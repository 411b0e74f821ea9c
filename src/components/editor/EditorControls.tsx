import { useState } from 'react';
import { useStore } from '../../hooks/common/useStore';
import { useLessons } from '../../hooks/course/useLessons';
import type {
  EditorSession,
  EditorState,
} from '../../hooks/editor/EditorSession';
import { useEditorInput } from '../../hooks/editor/useEditorInput';
import { useEditorScene } from '../../hooks/editor/useEditorScene';
import { useStageSwitching } from '../../hooks/editor/useStageSwitching';
import { useWorkbench } from '../../hooks/editor/useWorkbench';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import { Anchoring } from '../stage/Anchoring';
import { StageChrome } from '../stage/StageChrome';
import { EditorHeader } from './EditorHeader';
import { GestureTips } from './GestureTips';
import { HandleRail } from './HandleRail';
import { GroupInspector } from './inspector/GroupInspector';
import { Inspector } from './inspector/Inspector';
import { MarksEditor } from './marks/MarksEditor';
import { StageSettings } from './StageSettings';
import { StageStrip } from './StageStrip';
import { Toolbar } from './Toolbar';
import { TriggerEditor } from './triggers/TriggerEditor';

interface EditorControlsProps {
  editor: EditorSession;
  space: StageSpace;
  onPlay(): void;
}

function openPanel({ trigger, showsStageSettings, selectedIds }: EditorState) {
  if (trigger) {
    return 'trigger';
  }
  if (selectedIds.length > 0) {
    return selectedIds.length === 1 ? 'element' : 'group';
  }
  return showsStageSettings ? 'stage' : 'tools';
}

// The author's controls. The dock shows one panel at a time, so power appears only when it applies.
export function EditorControls({ editor, space, onPlay }: EditorControlsProps) {
  const bench = useWorkbench(editor, space);
  const switching = useStageSwitching(editor);
  const panel = useStore(editor.state, openPanel);
  const lesson = useLessons(editor.courseId).data?.find(
    ({ id }) => id === editor.lessonId,
  );
  const [isMarking, setMarking] = useState(false);
  const isEditing = space.isPlaced && !isMarking;
  useEditorScene(bench);
  useEditorInput(bench, isEditing);

  const panels = {
    trigger: <TriggerEditor editor={editor} />,
    element: <Inspector bench={bench} />,
    group: <GroupInspector bench={bench} />,
    stage: (
      <StageSettings
        editor={editor}
        hasMarks={Boolean(lesson?.alignment)}
        onEditMarks={() => setMarking(true)}
      />
    ),
    tools: (
      <>
        <StageStrip editor={editor} switching={switching} />
        <Toolbar bench={bench} />
      </>
    ),
  };
  const placing =
    lesson &&
    (isMarking ? (
      <MarksEditor
        lesson={editor}
        alignment={lesson.alignment}
        space={space}
        onClose={() => setMarking(false)}
      />
    ) : (
      <Anchoring
        space={space}
        courseId={editor.courseId}
        alignment={lesson.alignment}
      />
    ));

  return (
    <StageChrome
      space={space}
      header={
        <EditorHeader bench={bench} isEnabled={isEditing} onPlay={onPlay} />
      }
      isQuiet={panel !== 'tools'}
      dock={isEditing ? panels[panel] : placing}
    >
      {isEditing && (panel === 'element' || panel === 'group') && (
        <HandleRail bench={bench} />
      )}
      {isEditing && panel === 'tools' && <GestureTips />}
    </StageChrome>
  );
}
