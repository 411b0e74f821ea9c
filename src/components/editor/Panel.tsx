import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../../config/theme';
import { useFormFactor } from '../../hooks/common/useFormFactor';

interface PanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// The dark ground of the editor's dock. Unlike a sheet, it leaves the stage free to be touched.
export function Panel({ style, children }: PanelProps) {
  const { bottom } = useSafeAreaInsets();
  const { hasSidebar } = useFormFactor();
  return (
    <View
      style={[
        styles.panel,
        hasSidebar && styles.sidebar,
        { paddingBottom: bottom },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  sidebar: { marginTop: space.tight, borderTopRightRadius: 0 },
});
