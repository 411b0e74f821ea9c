import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../../config/theme';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { Typography } from '../common/Typography';
import { Heading } from '../common/Heading';

interface DockCardProps {
  title: string;
  message?: string;
  /** Beside the words. */
  picture?: ReactNode;
  /** Below the card. */
  children?: ReactNode;
}

const MOST_OF_SCREEN = 0.3;

// Words over the stage, with their buttons below: the Player's caption, and each step of anchoring.
export function DockCard({ title, message, picture, children }: DockCardProps) {
  const { bottom } = useSafeAreaInsets();
  const { height, hasSidebar } = useFormFactor();
  return (
    <View style={[styles.dock, { paddingBottom: bottom + space.gutter }]}>
      <ScrollView
        tabIndex={0}
        style={[
          styles.card,
          !hasSidebar && { maxHeight: height * MOST_OF_SCREEN },
        ]}
        contentContainerStyle={styles.content}
      >
        {picture}
        <View aria-live="polite" style={styles.words}>
          <Heading>{title}</Heading>
          {message ? <Typography size="large">{message}</Typography> : null}
        </View>
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: space.gap,
    padding: space.gutter,
    paddingTop: space.tight,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    borderRadius: radii.card,
    backgroundColor: colors.glassDense,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
  },
  words: { flex: 1, gap: 2 },
});
