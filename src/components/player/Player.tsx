import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { createStage } from '../../course/create';
import { requiredTaps } from '../../course/triggerRules';
import type { Stage } from '../../course/types';
import { useAppActive } from '../../hooks/common/useAppActive';
import { useDevice } from '../../hooks/common/useDevice';
import { useErrorText } from '../../hooks/common/useErrors';
import { useIsCovered } from '../../hooks/common/useOverlays';
import { useStillScene } from '../../hooks/player/usePlayScene';
import { useSession } from '../../hooks/player/useSession';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import type { Run } from '../../playback/run';
import { liveVisit, type Session } from '../../playback/session';
import type { LessonOutline } from '../../storage/courses/readStages';
import { Anchoring } from '../stage/Anchoring';
import { StageChrome } from '../stage/StageChrome';
import { Caption } from './Caption';
import { CompletionCard } from './CompletionCard';
import { EdgeFlash } from './EdgeFlash';
import { PlayedStage } from './PlayedStage';
import { PlayerHeader } from './PlayerHeader';

interface PlayerProps {
  courseId: string;
  outline: LessonOutline[];
  /** Where to start. A run with another id starts a new session. */
  run: Run;
  space: StageSpace;
  onExit(): void;
  onPlayAgain(): void;
  children?(session: Session): ReactNode;
}

const FEEDBACK_HEIGHT = 48;

// The learner's controls, laid over a stage surface.
export function Player(props: PlayerProps) {
  const { keepAwake } = useDevice();
  useEffect(() => keepAwake.hold(), [keepAwake]);
  return <PlayerSession key={props.run.id} {...props} />;
}

function PlayerSession({
  courseId,
  outline,
  run,
  space,
  onExit,
  onPlayAgain,
  children,
}: PlayerProps) {
  const errorText = useErrorText();
  const isWatched = [useAppActive(), useIsFocused(), !useIsCovered()].every(
    Boolean,
  );
  const { session, send, lesson, loading, isPlaced, isRunning } = useSession({
    courseId,
    outline,
    run,
    space,
    isWatched,
  });
  // The stage just left stays up for the moment that the next one takes to load.
  const shown =
    isPlaced && !loading.isError ? session.visit : liveVisit(session);

  return (
    <>
      <StageChrome
        space={space}
        header={
          <PlayerHeader
            session={session}
            outline={outline}
            onJump={stageId => send({ type: 'jump', stageId })}
            onExit={onExit}
          />
        }
        headroom={
          shown && requiredTaps(shown.stage).length > 0 ? FEEDBACK_HEIGHT : 0
        }
        dock={
          isPlaced ? (
            <Caption
              session={session}
              failure={loading.isError ? errorText(loading.error) : null}
              onMove={type => send({ type })}
            />
          ) : (
            <Anchoring
              key={lesson?.id}
              space={space}
              courseId={courseId}
              alignment={lesson?.alignment ?? null}
            />
          )
        }
      >
        {shown ? (
          <PlayedStage
            key={shown.number}
            handle={space.handle}
            courseId={courseId}
            visit={shown}
            isRunning={isRunning && isPlaced}
            onTap={elementId => send({ type: 'tap', elementId })}
          />
        ) : (
          <WaitingStage
            space={space}
            courseId={courseId}
            stage={loading.data}
          />
        )}
      </StageChrome>
      <EdgeFlash tap={shown?.play.lastTap ?? null} />
      {session.run.finishedAt && (
        <CompletionCard
          courseId={courseId}
          run={session.run}
          onDone={onExit}
          onPlayAgain={onPlayAgain}
        />
      )}
      {children?.(session)}
    </>
  );
}

function WaitingStage({
  space,
  courseId,
  stage,
}: Pick<PlayerProps, 'space' | 'courseId'> & { stage?: Stage }) {
  useStillScene(
    space.handle,
    courseId,
    useMemo(() => stage ?? createStage({ title: '' }), [stage]),
  );
  return null;
}
