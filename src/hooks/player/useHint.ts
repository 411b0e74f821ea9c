import { useEffect, useState } from 'react';
import type { StageElement } from '../../course/types';
import type { Visit } from '../../playback/session';
import { dueTaps, isQuestion } from '../../playback/taps';

const HESITATION_MS = 8000;

/** The next required tap, once the learner has gone a while without making one. A question gets no hint. */
export function useHint(
  { stage, play }: Visit,
  isRunning: boolean,
): StageElement | null {
  const progress = play.tappedIds.length;
  const [stalledAt, setStalledAt] = useState<number | null>(null);
  useEffect(() => {
    if (isRunning) {
      const timer = setTimeout(() => setStalledAt(progress), HESITATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isRunning, progress]);

  const isStuck = stalledAt === progress && !play.exit && !isQuestion(stage);
  return (
    (isStuck &&
      dueTaps(stage, play.tappedIds).find(({ id }) => play.visible[id])) ||
    null
  );
}
