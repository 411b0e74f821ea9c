import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/common/useDevice';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';
import { Backdrop } from './Backdrop';

interface CrashBoundaryProps {
  onGoBack?(): void;
  children: ReactNode;
}

// A screen that throws is reported, and leaves the user a way out.
export function CrashBoundary({ onGoBack, children }: CrashBoundaryProps) {
  const { crashReports } = useDevice();
  return (
    <ErrorBoundary
      onError={error => crashReports.report(error)}
      fallback={<CrashNotice onGoBack={onGoBack} />}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashNotice({ onGoBack }: Pick<CrashBoundaryProps, 'onGoBack'>) {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  return (
    <Backdrop centered>
      <StateMessage
        icon={TriangleAlert}
        tone="wrong"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        {onGoBack && (
          <Button
            variant="primary"
            label={t('common.crash.goBack')}
            onPress={onGoBack}
          />
        )}
        <Button label={t('common.retry')} onPress={resetBoundary} />
      </StateMessage>
    </Backdrop>
  );
}
