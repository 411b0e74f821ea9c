import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { useSignInWhenDue } from '../../hooks/account/useSignInWhenDue';
import { AccountSection } from '../account/AccountSection';
import { Typography } from '../common/Typography';
import { Screen } from '../layout/Screen';
import { StorageSection } from '../media/StorageSection';
import { LanguageRow } from './LanguageRow';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  useSignInWhenDue();
  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <StorageSection />
      <SettingsSection title={t('settings.general')}>
        <LanguageRow />
      </SettingsSection>
      <Typography size="caption" tone="faint" centered>
        {t('settings.version', { version })}
      </Typography>
    </Screen>
  );
}
