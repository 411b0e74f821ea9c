import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { AppText } from '../common/AppText';
import { Screen } from '../layout/Screen';
import { LanguageRow } from './LanguageRow';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <SettingsSection title={t('settings.general')}>
        <LanguageRow />
      </SettingsSection>
      <AppText size="caption" tone="faint" centered>
        {t('settings.version', { version })}
      </AppText>
    </Screen>
  );
}
