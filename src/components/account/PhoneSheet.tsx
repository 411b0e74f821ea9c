import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { cleanPhone } from '../../cloud/typedValues';
import { usePhoneNumber } from '../../hooks/account/useAccount';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { CodeForm } from './CodeForm';
import { FailureBanner } from './FailureBanner';

interface PhoneSheetProps {
  confirmed: string | null;
  onClose(): void;
}

// Adds, changes or removes the number to which sign-in codes can be texted.
export function PhoneSheet({ confirmed, onClose }: PhoneSheetProps) {
  const { t } = useTranslation();
  const needsConnection = useNeedsConnection();
  const { propose, confirm, remove } = usePhoneNumber();
  const [texted, setTexted] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { phone: confirmed ?? '' },
  });
  const submit = handleSubmit(({ phone }) =>
    propose.start(cleanPhone(phone), {
      onSuccess: (_, number) => setTexted(number),
    }),
  );

  return (
    <Sheet
      title={t('account.phone.title')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      {texted ? (
        <>
          <Typography tone="secondary">
            {t('account.phone.sent', { phone: texted })}
          </Typography>
          <CodeForm
            confirmLabel={t('account.phone.confirm')}
            onConfirm={code => confirm.run(code).then(onClose)}
            onResend={() => propose.run(texted)}
          />
        </>
      ) : (
        <>
          <FormTextField
            control={control}
            name="phone"
            rule={cleanPhone}
            label={t('account.phone.title')}
            hint={t('account.phone.hint')}
            inputMode="tel"
            autoComplete="tel"
            autoFocus={!confirmed}
            onSubmitEditing={submit}
          />
          <FailureBanner error={propose.error} />
          <Button
            variant="primary"
            label={t('account.phone.send')}
            busy={propose.isBusy}
            onPress={submit}
            {...needsConnection}
          />
          {confirmed ? (
            <Button
              label={t('account.phone.remove')}
              busy={remove.isBusy}
              onPress={() => remove.start(undefined, { onSuccess: onClose })}
              {...needsConnection}
            />
          ) : null}
        </>
      )}
    </Sheet>
  );
}
