import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { useFeatures } from '../../hooks/account/useFeatures';
import { useErrorText } from '../../hooks/common/useErrors';
import { useFormats } from '../../hooks/common/useFormats';
import { ListRow } from '../common/ListRow';
import { PhoneSheet } from './PhoneSheet';

// The rows of Settings that only the server can fill in.
export function AccountDetails() {
  const { t } = useTranslation();
  const { bytes } = useFormats();
  const errorText = useErrorText();
  const { data: account, error } = useAccount();
  const { note, disabled } = useNeedsConnection();
  const canText = useFeatures()?.sms;
  const [isEditing, setEditing] = useState(false);
  const usage =
    account &&
    t('account.storage.used', {
      used: bytes(account.storage.usedBytes),
      quota: bytes(account.storage.quotaBytes),
    });

  return (
    <>
      <ListRow
        icon={Cloud}
        title={t('account.storage.title')}
        subtitle={
          usage ?? note ?? (error ? errorText(error) : t('common.loading'))
        }
      />
      {account && (canText || account.phone) ? (
        <ListRow
          icon={Smartphone}
          title={t('account.phone.title')}
          subtitle={note ?? account.phone ?? t('account.phone.none')}
          disabled={disabled}
          onPress={() => setEditing(true)}
        />
      ) : null}
      {account && isEditing && (
        <PhoneSheet
          confirmed={account.phone}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
