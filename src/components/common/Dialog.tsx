import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { Typography } from './Typography';
import { FormScroll } from './FormScroll';
import { Heading } from './Heading';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  /** Above the title, which is then centred. */
  picture?: ReactNode;
  ignoresOutsideTaps?: boolean;
  onClose(): void;
  children: ReactNode;
}

// A question in the middle of the screen. It is open for as long as it is rendered.
export function Dialog({
  title,
  message,
  picture,
  ignoresOutsideTaps,
  onClose,
  children,
}: DialogProps) {
  return (
    <Overlay
      label={title}
      onDismiss={onClose}
      ignoresOutsideTaps={ignoresOutsideTaps}
      placement={styles.placement}
      panelStyle={styles.panel}
    >
      <FormScroll contentContainerStyle={styles.content}>
        {picture}
        <Heading centered={!!picture}>{title}</Heading>
        {message ? (
          <Typography tone="secondary" centered={!!picture}>
            {message}
          </Typography>
        ) : null}
        {children}
      </FormScroll>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'center', padding: space.gutter },
  panel: {
    maxWidth: 420,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  content: { gap: 14, padding: 20 },
});
