import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/pickers';
import { useErrorText } from '../../hooks/common/useErrors';
import { useCourseImport } from '../../hooks/media/useCourseFiles';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ProgressDialog } from '../common/ProgressDialog';

interface CourseFileImportProps {
  file: PickedFile;
  onDone(wasImported: boolean): void;
}

const NAMES_SHOWN = 50;

// Imports a course file as soon as it is rendered, and opens the course or says what went wrong.
export function CourseFileImport({ file, onDone }: CourseFileImportProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const open = (courseId: string) => {
    onDone(true);
    navigation.dispatch(StackActions.push('CourseDetail', { courseId }));
  };
  const { start, progress, imported, error } = useCourseImport(
    ({ courseId, absent }) => absent.length === 0 && open(courseId),
  );
  useEffect(() => start(file), [start, file]);

  if (error) {
    const close = () => onDone(false);
    return (
      <Dialog
        title={t('media.file.failed')}
        message={errorText(error)}
        onClose={close}
      >
        <Button label={t('common.close')} onPress={close} />
      </Dialog>
    );
  }
  if (imported?.absent.length) {
    const { courseId, absent } = imported;
    return (
      <Dialog
        title={t('media.file.absent', { count: absent.length })}
        message={t('media.file.absentHint')}
        onClose={() => open(courseId)}
      >
        <Typography weight="medium">
          {absent.slice(0, NAMES_SHOWN).join('\n')}
          {absent.length > NAMES_SHOWN && '\n…'}
        </Typography>
        <Button
          variant="primary"
          label={t('media.file.open')}
          onPress={() => open(courseId)}
        />
      </Dialog>
    );
  }
  return (
    <ProgressDialog title={t('media.file.importing')} fraction={progress} />
  );
}
