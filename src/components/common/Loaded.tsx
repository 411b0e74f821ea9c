import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../config/theme';
import { useErrorText } from '../../hooks/common/useErrors';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  /** Wraps the loading and error states, for a screen whose content brings its own frame. */
  frame?(state: ReactNode): ReactNode;
  children(data: Data): ReactNode;
}

// Gives any read its loading and error states.
export function Loaded<Data>({
  query,
  frame = state => state,
  children,
}: LoadedProps<Data>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (query.data !== undefined) {
    return children(query.data);
  }
  return frame(
    query.isError ? (
      <StateMessage
        icon={TriangleAlert}
        tone="wrong"
        title={t('common.loadFailed')}
        message={errorText(query.error)}
      >
        <Button label={t('common.retry')} onPress={query.refetch} />
      </StateMessage>
    ) : (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    ),
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.section * 2 },
});
