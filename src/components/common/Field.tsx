import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

// A control with its label above, and its error or hint right below.
export function Field({ label, error, hint, children }: FieldProps) {
  const remark = error || hint;
  return (
    <View style={styles.field}>
      <AppText size="small" weight="medium" tone="secondary">
        {label}
      </AppText>
      {children}
      {remark ? (
        <AppText
          size="caption"
          tone={error ? 'wrong' : 'faint'}
          role={error ? 'alert' : undefined}
        >
          {remark}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
