import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConflictChoice } from '../../cloud/backup/restore';
import { publishCourse, stopSharing } from '../../cloud/sharing/publish';
import { formatShareCode, type Share } from '../../course/api/sharing';
import type { CourseSummary } from '../../storage/courses/courses';
import { useCloud } from '../account/useCloud';
import { shownInline, useCloudTask } from '../account/useCloudTask';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';
import { useToast } from '../common/useToast';
import { useCloudRecordsChanged } from './useAccountCourseQuery';
import { useBackupState } from './useBackup';

export type Publishing = ReturnType<typeof usePublishing>;

/** What an author does with a course's link. */
export function usePublishing({ id, title }: CourseSummary) {
  const { t } = useTranslation();
  const { backups } = useCloud();
  const { sharing } = useDevice();
  const toast = useToast();
  const showError = useShowError();
  const recordsChanged = useCloudRecordsChanged();
  const earlierCode = useBackupState(id).record?.share?.code;
  const awaitsChoice = useRef(false);
  const { start, isBusy, error } = useCloudTask(
    session => publishCourse(session, backups, id).finally(recordsChanged),
    shownInline,
  );
  const stop = useCloudTask(session =>
    stopSharing(session, id).then(recordsChanged),
  );

  function send({ code, link }: Share) {
    const values = { title, code: formatShareCode(code), link };
    sharing.shareText(t('sharing.link.message', values)).catch(showError);
  }

  function announce(share: Share | null) {
    awaitsChoice.current = share === null;
    if (share && share.code === earlierCode) {
      toast(t('sharing.link.published'));
    } else if (share) {
      send(share);
    }
  }

  // `announce` is skipped once the sheet has closed, so nothing pops up over another screen.
  const publish = () => start(undefined, { onSuccess: announce });

  /** Publishing that met a conflict goes on, if the version that it was asked for is kept. */
  function afterConflict(choice: ConflictChoice | null) {
    if (awaitsChoice.current && (choice === 'local' || choice === 'both')) {
      publish();
    }
    awaitsChoice.current = false;
  }

  return { publish, isBusy, error, send, stop, afterConflict };
}
