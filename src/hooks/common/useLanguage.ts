import { useEffect } from 'react';
import { findBestLanguageTag } from 'react-native-localize';
import { i18n, LANGUAGES, type Language } from '../../i18n';
import { useAppActive } from './useAppActive';
import { usePreference } from './usePreference';

export function useLanguageChoice() {
  return usePreference<Language | 'phone'>('language', 'phone');
}

/** Keeps the app in the chosen language, or the phone's. True once the choice has been read. */
export function useAppLanguage(): boolean {
  const [choice] = useLanguageChoice();
  // The phone's language can change while the app is in the background.
  const isActive = useAppActive();
  useEffect(() => {
    if (choice) {
      void i18n.changeLanguage(
        choice === 'phone'
          ? (findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en')
          : choice,
      );
    }
  }, [choice, isActive]);
  return choice !== undefined;
}
