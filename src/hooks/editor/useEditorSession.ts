import { useEffect, useRef, useState } from 'react';
import type { Stage } from '../../course/types';
import type { LessonRef } from '../../storage/courses/lessons';
import { useAutosave } from '../course/useAutosave';
import { useCourseChanged } from '../course/useCourseData';
import { EditorSession } from './EditorSession';

/** Starts a session whose every edit is saved at once. */
export function useEditorSession(
  { courseId, lessonId }: LessonRef,
  firstStage: Stage,
): EditorSession {
  const autosave = useAutosave();
  const courseChanged = useCourseChanged();
  const lastSave = useRef<Promise<void>>(null);
  const [editor] = useState(
    () =>
      new EditorSession(
        courseId,
        lessonId,
        firstStage,
        stage => (lastSave.current = autosave.save(courseId, stage)),
      ),
  );

  // Other screens hear once, on leaving, so that an edit costs one row however large the course.
  useEffect(
    () => () => {
      void lastSave.current?.then(() => courseChanged(courseId));
    },
    [courseChanged, courseId],
  );
  return editor;
}
