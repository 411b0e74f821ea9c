import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useKeepProgress } from '../../hooks/player/useProgress';
import { useStageSpace } from '../../hooks/stage/useStageSpace';
import type { Session } from '../../playback/session';
import { RunReporter } from '../results/RunReporter';
import { StageSurface } from '../stage/StageSurface';
import { Player } from './Player';

type CoursePlayerProps = Pick<
  ComponentProps<typeof Player>,
  'courseId' | 'outline' | 'run' | 'onPlayAgain'
>;

// The Player on a stage of its own, for a run that counts. An author's try from the editor does not.
export function CoursePlayer(props: CoursePlayerProps) {
  const navigation = useNavigation();
  const space = useStageSpace();
  return (
    <StageSurface space={space}>
      <Player {...props} space={space} onExit={navigation.goBack}>
        {session => <RunKeeper courseId={props.courseId} session={session} />}
      </Player>
    </StageSurface>
  );
}

function RunKeeper({
  courseId,
  session,
}: {
  courseId: string;
  session: Session;
}) {
  useKeepProgress(courseId, session);
  return <RunReporter courseId={courseId} run={session.run} />;
}
