import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import type { Run } from '../../playback/run';
import {
  advanceSession,
  liveVisit,
  msInStage,
  openSession,
  type SessionEvent,
} from '../../playback/session';
import { nextTimerSec } from '../../playback/stagePlay';
import type { LessonOutline } from '../../storage/courses/readStages';
import { useFreshRead } from '../common/useFreshRead';
import { useAutosave } from '../course/useAutosave';
import type { StageSpace } from '../stage/useStageSpace';

interface SessionOptions {
  courseId: string;
  outline: LessonOutline[];
  run: Run;
  space: StageSpace;
  /** False while the learner cannot see the stage. Time then stands still. */
  isWatched: boolean;
}

/** One anchor lasts for a lesson. Tells whether this lesson has its own yet. */
function useLessonAnchor(
  { isPlaced, setAnchor }: StageSpace,
  lessonId: string | undefined,
): boolean {
  const [anchoredId, setAnchoredId] = useState(lessonId);
  useLayoutEffect(() => {
    if (lessonId !== anchoredId) {
      setAnchor(null);
      setAnchoredId(lessonId);
    }
  }, [lessonId, anchoredId, setAnchor]);
  return isPlaced && lessonId === anchoredId;
}

/** Drives a playback session: loads each stage, begins it once it is anchored, and keeps its time. */
export function useSession({
  courseId,
  outline,
  run,
  space,
  isWatched,
}: SessionOptions) {
  const autosave = useAutosave();
  const [session, setSession] = useState(() =>
    openSession(
      outline.flatMap(({ stages }) => stages.map(({ id }) => id)),
      run,
    ),
  );
  const send = useCallback((event: SessionEvent) => {
    const now = Date.now();
    setSession(current => advanceSession(current, event, now));
  }, []);

  const { visitNumber, runningSince } = session;
  const { stageId } = session.run;
  const lesson = outline.find(({ stages }) =>
    stages.some(({ id }) => id === stageId),
  );
  const isPlaced = useLessonAnchor(space, lesson?.id);
  const loading = useFreshRead([stageId], () =>
    autosave.load({ courseId, stageId }),
  );
  const visit = liveVisit(session);

  useLayoutEffect(() => {
    if (isPlaced && loading.data) {
      send({ type: 'begin', stage: loading.data });
    }
  }, [send, isPlaced, loading.data, visitNumber]);

  const shouldRun = isWatched && isPlaced && visit !== null;
  const isRunning = runningSince !== null;
  useEffect(() => {
    if (shouldRun !== isRunning) {
      send({ type: shouldRun ? 'resume' : 'pause' });
    }
  }, [send, shouldRun, isRunning]);

  useEffect(() => {
    if (
      isRunning &&
      visit &&
      (visit.play.exit || nextTimerSec(visit.stage, visit.play))
    ) {
      const { exit } = visit.play;
      const untilNextSecond = 1000 - (msInStage(session, Date.now()) % 1000);
      const timer = setTimeout(
        () => send({ type: exit ? 'followExit' : 'tick' }),
        exit?.delayMs ?? untilNextSecond,
      );
      return () => clearTimeout(timer);
    }
  }, [send, session, isRunning, visit]);

  return { session, send, lesson, loading, isPlaced, isRunning };
}
