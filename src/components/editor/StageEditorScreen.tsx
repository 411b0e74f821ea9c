import { useState } from 'react';
import type { ScreenProps } from '../../config/routes';
import type { Stage } from '../../course/types';
import { useFreshRead } from '../../hooks/common/useFreshRead';
import { useAutosave } from '../../hooks/course/useAutosave';
import { useEditorSession } from '../../hooks/editor/useEditorSession';
import { useStageSpace } from '../../hooks/stage/useStageSpace';
import type { LessonRef } from '../../storage/courses/lessons';
import { LoadedScreen } from '../layout/LoadedScreen';
import { StageSurface } from '../stage/StageSurface';
import { EditorControls } from './EditorControls';
import { TrialPlayer } from './TrialPlayer';

export function StageEditorScreen({
  route: { params },
}: ScreenProps<'StageEditor'>) {
  const autosave = useAutosave();
  return (
    <LoadedScreen
      query={useFreshRead([params.stageId], () => autosave.load(params))}
    >
      {stage => (
        <StageEditor key={stage.id} lesson={params} firstStage={stage} />
      )}
    </LoadedScreen>
  );
}

// Editing and trying take turns on one surface, so the anchor survives both.
function StageEditor({
  lesson,
  firstStage,
}: {
  lesson: LessonRef;
  firstStage: Stage;
}) {
  const space = useStageSpace();
  const editor = useEditorSession(lesson, firstStage);
  const [isTrying, setTrying] = useState(false);
  return (
    <StageSurface space={space}>
      {isTrying ? (
        <TrialPlayer
          courseId={lesson.courseId}
          stageId={editor.stage.id}
          space={space}
          onExit={() => setTrying(false)}
        />
      ) : (
        <EditorControls
          editor={editor}
          space={space}
          onPlay={() => setTrying(true)}
        />
      )}
    </StageSurface>
  );
}
