import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography';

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
      <Typography size="small" weight="medium" tone="secondary">
        {label}
      </Typography>
      {children}
      {remark ? (
        <Typography
          size="caption"
          tone={error ? 'wrong' : 'faint'}
          role={error ? 'alert' : undefined}
        >
          {remark}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
