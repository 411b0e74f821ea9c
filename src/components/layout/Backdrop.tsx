import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients } from '../../config/theme';
import { useDevice } from '../../hooks/common/useDevice';

interface BackdropProps {
  centered?: boolean;
  children?: ReactNode;
}

// The gradient behind every screen, with content kept clear of the status bar, notch and keyboard.
export function Backdrop({ centered, children }: BackdropProps) {
  const { Gradient } = useDevice();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <Gradient {...gradients.backdrop} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.content,
          centered && styles.centered,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.sheet },
  content: { flex: 1 },
  centered: { justifyContent: 'center' },
});
