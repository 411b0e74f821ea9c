import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageChoice } from '../../hooks/common/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n';
import { ListRow } from '../common/ListRow';
import { MenuSheet } from '../common/MenuSheet';

export function LanguageRow() {
  const { t } = useTranslation();
  const [choice = 'phone', choose] = useLanguageChoice();
  const [isOpen, setOpen] = useState(false);
  const names = { phone: t('settings.phoneLanguage'), ...LANGUAGE_NAMES };
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        subtitle={names[choice]}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('settings.language')}
          onClose={() => setOpen(false)}
          items={(['phone', ...LANGUAGES] as const).map(language => ({
            icon: language === choice ? CircleCheck : Circle,
            tone: language === choice ? 'accent' : undefined,
            title: names[language],
            onPress: () => choose(language),
          }))}
        />
      )}
    </>
  );
}
