import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { StageElement } from '../../course/types';
import { useIsRecent } from '../../hooks/common/useIsRecent';
import type { Visit } from '../../playback/session';
import { isScored } from '../../playback/taps';
import { Banner } from '../common/Banner';

interface TapFeedbackProps {
  visit: Visit;
  hinted: StageElement | null;
}

const LEAST_MS = 5000;
const MS_PER_CHARACTER = 60;

const LOOKS = {
  right: { icon: CircleCheck, tone: 'right' },
  wrong: { icon: CircleX, tone: 'wrong' },
  early: { icon: CircleX, tone: 'wrong' },
  plain: { icon: Info, tone: 'link' },
} as const;

// Answers the last tap in words, and names the next one for a learner who is stuck.
export function TapFeedback({
  visit: {
    stage,
    play: { lastTap },
  },
  hinted,
}: TapFeedbackProps) {
  const { t } = useTranslation();
  const verdict = lastTap?.verdict ?? 'plain';
  // Where nothing can be got wrong, "Correct" would be odd; the cue confirms the tap.
  const needsWords =
    verdict !== 'plain' && (verdict !== 'right' || isScored(stage));
  const message =
    lastTap?.feedback || (needsWords ? t(`player.verdict.${verdict}`) : '');
  // It lies over the stage, so it goes once there has been ample time to read it.
  const isBeingRead = useIsRecent(
    lastTap,
    LEAST_MS + message.length * MS_PER_CHARACTER,
  );
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, lastTap]);
  return (
    <>
      {hinted && (
        <Banner
          icon={Lightbulb}
          message={t('player.hint', { name: hinted.name })}
        />
      )}
      {message && isBeingRead ? (
        <Banner {...LOOKS[verdict]} message={message} />
      ) : null}
    </>
  );
}
