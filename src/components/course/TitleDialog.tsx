import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { cleanTitle } from '../../course/text';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FormTextField } from '../common/FormTextField';

interface TitleDialogProps {
  heading: string;
  initialTitle: string;
  /** The dialog stays open, with its text, if this rejects. */
  onSave(title: string): Promise<unknown>;
  onClose(): void;
}

export function TitleDialog({
  heading,
  initialTitle,
  onSave,
  onClose,
}: TitleDialogProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: initialTitle },
  });
  const submit = handleSubmit(({ title }) =>
    onSave(title).then(onClose, () => {}),
  );
  return (
    <ConfirmDialog
      title={heading}
      confirmLabel={t('common.save')}
      busy={formState.isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        rule={cleanTitle}
        label={t('common.title')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
