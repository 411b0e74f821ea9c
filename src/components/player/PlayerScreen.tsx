import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes, ScreenProps } from '../../config/routes';
import { useDevice } from '../../hooks/common/useDevice';
import { useFreshRead } from '../../hooks/common/useFreshRead';
import { startRun, type Run } from '../../playback/run';
import {
  readOutline,
  type LessonOutline,
} from '../../storage/courses/readStages';
import { readProgress, type Progress } from '../../storage/progress';
import { StateMessage } from '../common/StateMessage';
import { LoadedScreen } from '../layout/LoadedScreen';
import { Screen } from '../layout/Screen';
import { CoursePlayer } from './CoursePlayer';
import { ResumeOffer } from './ResumeOffer';

type PlayerStartProps = Routes['Player'] & {
  outline: LessonOutline[];
  progress: Progress | null;
};

export function PlayerScreen({ route: { params } }: ScreenProps<'Player'>) {
  const { database } = useDevice();
  const query = useFreshRead([params.courseId], () =>
    Promise.all([
      readOutline(database, params.courseId),
      readProgress(database, params.courseId),
    ]),
  );
  return (
    <LoadedScreen query={query}>
      {([outline, progress]) => (
        <PlayerStart {...params} outline={outline} progress={progress} />
      )}
    </LoadedScreen>
  );
}

// Decides where playing starts, and asks if the learner left off in the middle.
function PlayerStart({
  courseId,
  lessonId,
  outline,
  progress,
}: PlayerStartProps) {
  const { t } = useTranslation();
  const stages = outline.flatMap(lesson => lesson.stages);
  const [first] = stages;
  const unfinished = progress?.run.finishedAt === null ? progress.run : null;
  const leftAt = stages.findIndex(({ id }) => id === unfinished?.stageId);
  const runFrom = (stageId: string): Run =>
    unfinished && leftAt >= 0
      ? { ...unfinished, stageId }
      : startRun(stageId, Date.now());

  const [run, setRun] = useState(() => {
    const start =
      outline.find(({ id }) => id === lessonId)?.stages[0] ??
      (leftAt > 0 ? null : first);
    return start ? runFrom(start.id) : null;
  });

  if (!first) {
    return (
      <Screen>
        <StateMessage icon={Layers} title={t('player.empty')} />
      </Screen>
    );
  }
  const startOver = () => setRun(startRun(first.id, Date.now()));
  return run ? (
    <CoursePlayer
      courseId={courseId}
      outline={outline}
      run={run}
      onPlayAgain={startOver}
    />
  ) : (
    <ResumeOffer
      courseId={courseId}
      outline={outline}
      stages={stages}
      leftAt={leftAt}
      onPlayFrom={stageId => setRun(runFrom(stageId))}
      onStartOver={startOver}
    />
  );
}
