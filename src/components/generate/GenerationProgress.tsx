import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { GenerationRequest } from '../../course/api/generation';
import { useElapsedSeconds } from '../../hooks/generate/useElapsedSeconds';
import { Typography } from '../common/Typography';
import { ProgressBar } from '../common/ProgressBar';
import { StateMessage } from '../common/StateMessage';

interface GenerationProgressProps {
  request: GenerationRequest;
  isSecondTry?: boolean;
}

const HALFWAY_SECONDS_PER_STAGE = 3;

// The server answers in one piece, so the bar is an estimate, which slows down and never fills.
export function GenerationProgress({
  request,
  isSecondTry,
}: GenerationProgressProps) {
  const { t } = useTranslation();
  const seconds = useElapsedSeconds();
  const halfway =
    request.lessons * request.stagesPerLesson * HALFWAY_SECONDS_PER_STAGE;
  return (
    <StateMessage
      icon={Sparkles}
      title={t('generate.writing')}
      message={request.topic.trim()}
    >
      <ProgressBar
        fraction={seconds / (seconds + halfway)}
        label={t('generate.writing')}
      />
      <Typography size="small" tone="faint" centered aria-live="polite">
        {t(isSecondTry ? 'generate.secondTry' : 'generate.patience')}
      </Typography>
    </StateMessage>
  );
}
