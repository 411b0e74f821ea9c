import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocales } from 'react-native-localize';

const BYTE_UNITS = ['KB', 'MB', 'GB'];

const isSameDay = (a: Date, b: Date) => a.toDateString() === b.toDateString();

/** Dates, sizes and durations as the user's language and region write them. */
export function useFormats() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => {
    const locale =
      getLocales().find(({ languageCode }) => languageCode === language)
        ?.languageTag ?? language;

    const day = (iso: string): string => {
      const date = new Date(iso);
      const now = new Date();
      if (isSameDay(date, now)) {
        return t('common.today');
      }
      if (
        isSameDay(
          date,
          new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1),
        )
      ) {
        return t('common.yesterday');
      }
      const year =
        date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
      return date.toLocaleDateString(locale, {
        day: 'numeric',
        month: 'short',
        year,
      });
    };

    return {
      day,
      dayAndTime: (iso: string) =>
        `${day(iso)}, ${new Date(iso).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}`,
      bytes(bytes: number) {
        const power = Math.min(
          BYTE_UNITS.length,
          Math.max(1, Math.floor(Math.log2(bytes) / 10)),
        );
        const amount = (bytes / 1024 ** power).toLocaleString(locale, {
          maximumFractionDigits: power > 1 ? 1 : 0,
        });
        return `${amount} ${BYTE_UNITS[power - 1]}`;
      },
      /** Minutes and seconds, as on a stopwatch. */
      duration(ms: number) {
        const seconds = Math.round(ms / 1000);
        return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
      },
    };
  }, [t, language]);
}
