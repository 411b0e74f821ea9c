import Share2 from 'lucide-react-native/icons/share-2';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useBackupState } from '../../hooks/sharing/useBackup';
import type { Publishing } from '../../hooks/sharing/usePublishing';
import { FailureBanner } from '../account/FailureBanner';
import { CourseCheckSheet } from '../check/CourseCheckSheet';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SettingsSection } from '../settings/SettingsSection';
import { LinkCard } from './LinkCard';

interface LinkSectionProps {
  courseId: string;
  publishing: Publishing;
  isMain: boolean;
}

export function LinkSection({
  courseId,
  publishing,
  isMain,
}: LinkSectionProps) {
  const { t } = useTranslation();
  const { record, linkStatus } = useBackupState(courseId);
  const { publish, isBusy, error, send, stop } = publishing;
  const needsConnection = useNeedsConnection();
  const [isStopping, setStopping] = useState(false);
  const [isChecking, setChecking] = useState(false);
  const checkAndPublish = () => setChecking(true);
  const share = record?.share;
  const mainVariant = isMain ? 'primary' : 'secondary';
  const hasChanges = linkStatus === 'changed';

  return (
    <SettingsSection title={t('sharing.link.heading')}>
      {share ? (
        <LinkCard share={share} />
      ) : (
        <Typography size="small" tone="secondary">
          {t('sharing.link.why')}
        </Typography>
      )}
      <FailureBanner error={error} />
      {hasChanges && (
        <>
          <Typography size="small" tone="accent">
            {t('sharing.link.unpublished')}
          </Typography>
          <Button
            variant={mainVariant}
            icon={Upload}
            label={t('sharing.link.publish')}
            busy={isBusy}
            onPress={checkAndPublish}
            {...needsConnection}
          />
        </>
      )}
      <ButtonRow>
        <Button
          variant={hasChanges ? 'secondary' : mainVariant}
          icon={Share2}
          label={t('sharing.link.share')}
          busy={isBusy && !hasChanges}
          onPress={share ? () => send(share) : checkAndPublish}
          {...needsConnection}
        />
        {share && (
          <Button
            label={t('sharing.link.stop')}
            disabled={isBusy}
            onPress={() => setStopping(true)}
            {...needsConnection}
          />
        )}
      </ButtonRow>
      {isChecking && (
        <CourseCheckSheet
          courseId={courseId}
          onShare={publish}
          onClose={() => setChecking(false)}
        />
      )}
      {isStopping && (
        <ConfirmDialog
          title={t('sharing.link.stopQuestion')}
          message={t('sharing.link.stopWarning')}
          confirmLabel={t('sharing.link.stop')}
          destructive
          busy={stop.isBusy}
          onConfirm={() =>
            stop.start(undefined, { onSuccess: () => setStopping(false) })
          }
          onClose={() => setStopping(false)}
        />
      )}
    </SettingsSection>
  );
}
