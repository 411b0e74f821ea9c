import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space as spacing } from '../../config/theme';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import { useViewport } from '../../hooks/stage/useViewport';
import { EdgeArrow } from './EdgeArrow';
import { StageBanner } from './StageBanner';
import { ViewButtons } from './ViewButtons';

interface StageChromeProps {
  space: StageSpace;
  header: ReactNode;
  /** Leaves out the notice that the camera is off, while the stage needs the room. */
  isQuiet?: boolean;
  /** At the bottom, or in a sidebar in landscape. */
  dock: ReactNode;
  /** Points above the dock that the preview keeps its content out of. */
  headroom?: number;
  /** Over the part of the stage that is left free. */
  children?: ReactNode;
}

// Lays the editor's or the Player's controls around the stage, and lets touches between them through.
export function StageChrome({
  space,
  header,
  isQuiet,
  headroom = 0,
  dock,
  children,
}: StageChromeProps) {
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useFormFactor();
  const measure = useViewport(space.handle);
  return (
    <View
      onLayout={measure('screen')}
      style={[StyleSheet.absoluteFill, styles.seeThrough]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.rest,
          styles.seeThrough,
          hasSidebar && styles.sideBySide,
        ]}
      >
        <View
          style={[
            hasSidebar ? styles.rest : styles.aboveDock,
            styles.seeThrough,
          ]}
        >
          <View
            onLayout={measure('above')}
            style={[
              styles.top,
              styles.seeThrough,
              { paddingTop: insets.top + spacing.gap, marginLeft: insets.left },
            ]}
          >
            <View style={[styles.header, styles.seeThrough]}>{header}</View>
            <StageBanner space={space} isQuiet={isQuiet} />
          </View>
          <View style={[styles.rest, styles.seeThrough, styles.clipped]}>
            <View
              onLayout={measure('free')}
              style={[
                styles.rest,
                styles.seeThrough,
                { marginBottom: headroom },
              ]}
            />
            {children}
            {space.mode === 'ar' && space.anchor && (
              <EdgeArrow handle={space.handle} />
            )}
            <ViewButtons space={space} />
          </View>
        </View>
        <View
          style={[
            styles.dock,
            styles.seeThrough,
            hasSidebar && [
              styles.sidebar,
              { paddingTop: insets.top, marginRight: insets.right },
            ],
          ]}
        >
          {dock}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  seeThrough: { pointerEvents: 'box-none' },
  rest: { flex: 1 },
  clipped: { overflow: 'hidden' },
  aboveDock: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  top: { gap: spacing.tight, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  dock: { flexShrink: 1, justifyContent: 'flex-end' },
  sidebar: { width: sizes.sidebar, maxWidth: '50%' },
});
