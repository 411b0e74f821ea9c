import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith, isTemporary } from '../../cloud/CloudError';
import { useErrorText } from '../../hooks/common/useErrors';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { useOpenCode } from '../../hooks/sharing/useSharedCourse';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Dialog } from '../common/Dialog';
import { DownloadProgress } from './DownloadProgress';

interface LinkOpenerProps {
  code: string;
  onDone(): void;
}

// Opens a tapped link's course as soon as it is rendered, or says why it cannot.
export function LinkOpener({ code, onDone }: LinkOpenerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const { open, download } = useOpenCode();
  const [failure, setFailure] = useState<Error | null>(null);
  const attempt = useStableCallback(() => {
    setFailure(null);
    open(code, {
      onSuccess(courseId) {
        onDone();
        // Pushed, so that a form or a stage in progress is still there afterwards.
        navigation.dispatch(StackActions.push('CourseDetail', { courseId }));
      },
      onError: error =>
        failedWith(error, 'cancelled') ? onDone() : setFailure(error),
    });
  });
  useEffect(attempt, [attempt]);

  if (!failure) {
    return <DownloadProgress task={download} />;
  }
  return (
    <Dialog
      title={t('sharing.import.failed')}
      message={errorText(failure)}
      onClose={onDone}
    >
      <ButtonRow>
        <Button label={t('common.close')} onPress={onDone} />
        {isTemporary(failure) && (
          <Button
            variant="primary"
            label={t('common.retry')}
            onPress={attempt}
          />
        )}
      </ButtonRow>
    </Dialog>
  );
}
