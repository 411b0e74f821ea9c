import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cleanOneTimeCode } from '../../cloud/typedValues';
import { fontSizes } from '../../config/theme';
import { ONE_TIME_CODE } from '../../course/api/account';
import { useErrorText, useShowError } from '../../hooks/common/useErrors';
import { useToast } from '../../hooks/common/useToast';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

interface CodeFormProps {
  confirmLabel: string;
  onConfirm(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
}

// Takes a one-time code, for signing in or for confirming a mobile number.
export function CodeForm({ confirmLabel, onConfirm, onResend }: CodeFormProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const { control, handleSubmit, setError, reset } = useForm({
    defaultValues: { code: '' },
  });
  const confirm = useMutation({
    mutationFn: onConfirm,
    onError: error => setError('code', { message: errorText(error) }),
  });
  const resend = useMutation({
    mutationFn: onResend,
    onError: useShowError(),
    onSuccess() {
      reset();
      toast(t('account.code.resent'));
    },
  });
  const submit = handleSubmit(({ code }) => {
    if (!confirm.isPending) {
      confirm.mutate(cleanOneTimeCode(code));
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        rule={cleanOneTimeCode}
        label={t('account.code.label')}
        hint={t('account.code.hint', ONE_TIME_CODE)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <Button
        variant="primary"
        label={confirmLabel}
        busy={confirm.isPending}
        onPress={submit}
      />
      <Button
        variant="link"
        compact
        label={t('account.code.resend')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: fontSizes.title, letterSpacing: 6, textAlign: 'center' },
});
