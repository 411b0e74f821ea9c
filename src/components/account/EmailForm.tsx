import type { UseMutationResult } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { cleanEmail } from '../../cloud/typedValues';
import type { CodeChannel } from '../../course/api/account';
import { useConnection } from '../../hooks/account/useCloud';
import { useFeatures } from '../../hooks/account/useFeatures';
import type { CodeRequest } from '../../hooks/account/useSignIn';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { FailureBanner } from './FailureBanner';

interface EmailFormProps {
  requestCode: UseMutationResult<void, Error, CodeRequest>;
}

// The first step of signing in: who you are, and how the code should reach you.
export function EmailForm({ requestCode }: EmailFormProps) {
  const { t } = useTranslation();
  const { isOnline, user } = useConnection();
  const canText = useFeatures()?.sms;
  const { variables: request, isPending, error, mutate } = requestCode;
  const { control, handleSubmit } = useForm({
    defaultValues: { email: request?.email ?? user?.email ?? '' },
  });
  const sendBy = (channel: CodeChannel) =>
    handleSubmit(({ email }) => {
      if (isOnline && !isPending) {
        mutate({ email: cleanEmail(email), channel });
      }
    });
  const buttonFor = (channel: CodeChannel) => ({
    label: t(`account.signIn.sendBy.${channel}`),
    busy: isPending && request?.channel === channel,
    disabled: !isOnline,
    onPress: sendBy(channel),
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        rule={cleanEmail}
        label={t('account.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={sendBy('email')}
      />
      <FailureBanner error={isOnline && error} />
      <Button variant="primary" icon={Mail} {...buttonFor('email')} />
      {canText && <Button icon={MessageSquareText} {...buttonFor('sms')} />}
    </>
  );
}
