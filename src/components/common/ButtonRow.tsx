import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';

interface ButtonRowProps {
  children: ReactNode;
}

// Buttons share a row, and stack when long words or large text need the room.
export function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  cell: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
