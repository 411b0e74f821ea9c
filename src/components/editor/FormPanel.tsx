import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/theme';
import { useFormFactor } from '../../hooks/common/useFormFactor';
import { useOverlayLayer } from '../../hooks/common/useOverlays';
import { FormScroll } from '../common/FormScroll';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { Panel } from './Panel';

interface FormPanelProps {
  title: string;
  /** The height that it asks for. It is fixed, so the stage does not shift as the content changes. */
  height: number;
  actions?: ReactNode;
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  /** The content scrolls back to its top when this changes. */
  scrollKey?: string;
  onClose(): void;
  children: ReactNode;
}

const MOST_OF_SCREEN = 0.52;

// A dock panel with a title and fields. Back closes it.
export function FormPanel({
  title,
  height,
  actions,
  pinned,
  scrollKey,
  onClose,
  children,
}: FormPanelProps) {
  const { t } = useTranslation();
  const screen = useFormFactor();
  const { bottom } = useSafeAreaInsets();
  useOverlayLayer(onClose);
  return (
    <Panel
      style={{
        height: screen.hasSidebar
          ? screen.height
          : Math.min(height, screen.height * MOST_OF_SCREEN) + bottom,
      }}
    >
      <View style={styles.header}>
        <Heading size="large" numberOfLines={1} style={styles.title}>
          {title}
        </Heading>
        {actions}
        <IconButton bare icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      <FormScroll key={scrollKey} contentContainerStyle={styles.content}>
        {children}
      </FormScroll>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.tight,
    paddingBottom: space.hair,
    paddingLeft: space.gutter,
    paddingRight: space.tight,
  },
  title: { flex: 1 },
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  content: {
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
});
