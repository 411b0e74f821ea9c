import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, space } from '../../config/theme';
import { DiscardDialog } from './DiscardDialog';
import { FormScroll } from './FormScroll';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

// A panel that rises from the bottom edge. It is open for as long as it is rendered.
export function Sheet({
  title,
  onClose,
  hasUnsavedInput,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isAsking, setAsking] = useState(false);
  const close = hasUnsavedInput ? () => setAsking(true) : onClose;
  return (
    <>
      <Overlay
        label={title}
        onDismiss={close}
        placement={styles.placement}
        panelStyle={[styles.panel, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <Heading numberOfLines={2} style={styles.title}>
            {title}
          </Heading>
          <IconButton bare icon={X} label={t('common.close')} onPress={close} />
        </View>
        <FormScroll contentContainerStyle={styles.content}>
          {children}
        </FormScroll>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Overlay>
      {isAsking && (
        <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end' },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.gap,
    paddingLeft: space.gutter,
    paddingRight: space.tight,
  },
  title: { flex: 1 },
  content: { gap: space.gap, padding: space.gutter, paddingTop: space.tight },
});
