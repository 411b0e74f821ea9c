import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { GenerationRequest } from '../../course/api/generation';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useFeatures } from '../../hooks/account/useFeatures';
import { useGeneration } from '../../hooks/generate/useGeneration';
import { FailureBanner } from '../account/FailureBanner';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { LeaveGuard } from '../layout/LeaveGuard';
import { Screen } from '../layout/Screen';
import { DraftPreview } from './DraftPreview';
import { GenerationProgress } from './GenerationProgress';
import { RequestFields } from './RequestFields';

const FIRST_REQUEST: GenerationRequest = {
  topic: '',
  level: 'beginner',
  lessons: 2,
  stagesPerLesson: 4,
};

// The request, the wait and the draft take turns here, so the request outlives a failure or Cancel.
export function GenerateScreen() {
  const { t } = useTranslation();
  const needsConnection = useNeedsConnection();
  const lacksModel = useFeatures()?.ai === false;
  const { draft, failure, isBusy, isSecondTry, start, cancel, discard } =
    useGeneration();
  const { control, handleSubmit, getValues, formState } = useForm({
    defaultValues: FIRST_REQUEST,
  });

  const footer = isBusy ? (
    <Button label={t('common.cancel')} onPress={cancel} />
  ) : (
    <>
      <FailureBanner error={failure} />
      <Button
        variant="primary"
        icon={Sparkles}
        label={t(failure ? 'common.retry' : 'generate.start')}
        onPress={handleSubmit(start)}
        {...needsConnection}
      />
    </>
  );

  return (
    <>
      {draft ? (
        <DraftPreview draft={draft} onDiscard={discard} />
      ) : (
        <Screen title={t('generate.title')} footer={footer}>
          {lacksModel && !failure && (
            <Banner icon={Info} message={t('generate.failure.notSetUp')} />
          )}
          {isBusy ? (
            <GenerationProgress
              request={getValues()}
              isSecondTry={isSecondTry}
            />
          ) : (
            <RequestFields control={control} />
          )}
        </Screen>
      )}
      {formState.dirtyFields.topic && <LeaveGuard />}
    </>
  );
}
