import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Heading } from '../common/Heading';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <Heading size="body" tone="secondary">
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight },
});
