import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Typography } from '../../common/Typography';

interface FieldRowProps {
  label: string;
  children: ReactNode;
}

const LABEL_WIDTH = 74;
const CONTROLS_WIDTH = 220;

// A short label with its controls beside it, or below it when the system's text is large.
export function FieldRow({ label, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Typography
        size="small"
        tone="secondary"
        style={{ width: LABEL_WIDTH * fontScale }}
      >
        {label}
      </Typography>
      <View
        style={[styles.controls, { flexBasis: CONTROLS_WIDTH * fontScale }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  controls: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
  },
});
