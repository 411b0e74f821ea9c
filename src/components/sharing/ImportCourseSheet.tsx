import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../cloud/CloudError';
import { cleanShareCode } from '../../cloud/typedValues';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useErrorText } from '../../hooks/common/useErrors';
import { useOpenCode } from '../../hooks/sharing/useSharedCourse';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { ImportFileRow } from '../media/ImportFileRow';
import { DownloadProgress } from './DownloadProgress';

interface ImportCourseSheetProps {
  onClose(): void;
}

// Takes somebody else's course by its code, its link or its file.
export function ImportCourseSheet({ onClose }: ImportCourseSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const { open, isBusy, download } = useOpenCode();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) =>
    open(cleanShareCode(code), {
      onSuccess(courseId) {
        onClose();
        navigation.navigate('CourseDetail', { courseId });
      },
      onError(error) {
        if (!failedWith(error, 'cancelled')) {
          setError('code', { message: errorText(error) });
        }
      },
    }),
  );

  return (
    <Sheet title={t('sharing.import.title')} onClose={onClose}>
      <FormTextField
        control={control}
        name="code"
        rule={cleanShareCode}
        label={t('sharing.import.label')}
        hint={t('sharing.import.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={isBusy ? undefined : submit}
      />
      <Button
        variant="primary"
        label={t('sharing.import.open')}
        busy={isBusy}
        onPress={submit}
        {...useNeedsConnection()}
      />
      <ImportFileRow onImported={onClose} />
      <DownloadProgress task={download} />
    </Sheet>
  );
}
