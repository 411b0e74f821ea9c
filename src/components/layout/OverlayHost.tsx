import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/common/useDevice';
import {
  CoveredContext,
  OverlayContext,
  useIsCovered,
  type OverlayLayer,
} from '../../hooks/common/useOverlays';

interface OverlayHostProps {
  /** False while another screen covers this one, which then gets Back. */
  isOnTop?: boolean;
  /** Rendered while Back has something to close, to give swipe-back the same effect. */
  renderGuard?(goBack: () => void): ReactNode;
  children: ReactNode;
}

// Draws sheets and dialogs above its children, and lets Back close the top one first.
export function OverlayHost({
  isOnTop = true,
  renderGuard,
  children,
}: OverlayHostProps) {
  const { backButton } = useDevice();
  const [layers, setLayers] = useState<OverlayLayer[]>([]);
  const registry = useMemo(
    () => ({
      put: (layer: OverlayLayer) =>
        setLayers(open =>
          open.some(({ id }) => id === layer.id)
            ? open.map(old => (old.id === layer.id ? layer : old))
            : [...open, layer],
        ),
      remove: (id: string) =>
        setLayers(open => open.filter(layer => layer.id !== id)),
    }),
    [],
  );

  const panels = layers.filter(({ content }) => content !== null);
  const isCovered = useIsCovered() || panels.length > 0;
  const goBack = (panels.at(-1) ?? layers.at(-1))?.onBack;
  useEffect(
    () => (goBack && isOnTop ? backButton.capture(goBack) : undefined),
    [backButton, goBack, isOnTop],
  );

  return (
    <OverlayContext value={registry}>
      <View
        aria-hidden={panels.length > 0}
        collapsable={false}
        style={styles.beneath}
      >
        <CoveredContext value={isCovered}>{children}</CoveredContext>
      </View>
      {panels.map((panel, index) => (
        <View
          key={panel.id}
          aria-hidden={index < panels.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {panel.content}
        </View>
      ))}
      {goBack && renderGuard?.(goBack)}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  beneath: { flex: 1 },
});
