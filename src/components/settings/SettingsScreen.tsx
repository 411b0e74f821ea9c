import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { useSignInWhenDue } from '../../hooks/account/useSignInWhenDue';
import { AccountSection } from '../account/AccountSection';
import { AppText } from '../common/AppText';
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
      <AppText size="caption" tone="faint" centered>
        {t('settings.version', { version })}
      </AppText>
    </Screen>
  );
}
