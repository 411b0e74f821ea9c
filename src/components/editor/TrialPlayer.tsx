import { useState } from 'react';
import { useOverlayLayer } from '../../hooks/common/useOverlays';
import { useOutline } from '../../hooks/course/useCourses';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import { startRun } from '../../playback/run';
import type { StageRef } from '../../storage/courses/readStages';
import { Loaded } from '../common/Loaded';
import { Player } from '../player/Player';

interface TrialPlayerProps extends StageRef {
  space: StageSpace;
  onExit(): void;
}

// Plays on from the stage being edited, as a learner would see it. Nothing is recorded.
export function TrialPlayer({ stageId, ...props }: TrialPlayerProps) {
  const freshRun = () => startRun(stageId, Date.now());
  const [run, setRun] = useState(freshRun);
  useOverlayLayer(props.onExit);
  return (
    <Loaded query={useOutline(props.courseId)}>
      {outline => (
        <Player
          {...props}
          outline={outline}
          run={run}
          onPlayAgain={() => setRun(freshRun())}
        />
      )}
    </Loaded>
  );
}
