import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { useProvided } from './useProvided';
import { useStableCallback } from './useStableCallback';

export interface OverlayLayer {
  id: string;
  /** Null for something that only wants Back, such as a selection. */
  content: ReactNode;
  onBack(): void;
}

interface OverlayRegistry {
  put(layer: OverlayLayer): void;
  remove(id: string): void;
}

export const OverlayContext = createContext<OverlayRegistry | null>(null);

export const CoveredContext = createContext(false);

/** Whether a sheet or dialog lies over the screen. */
export function useIsCovered(): boolean {
  return use(CoveredContext);
}

/** While `onBack` is given, Back and swipe-back call it instead of leaving; `content` covers the screen. */
export function useOverlayLayer(
  onBack: (() => void) | null,
  content: ReactNode = null,
): void {
  const registry = useProvided(OverlayContext);
  const id = useId();
  const isOpen = onBack !== null;
  const handleBack = useStableCallback(() => onBack?.());
  useLayoutEffect(() => {
    if (isOpen) {
      registry.put({ id, content, onBack: handleBack });
    }
  }, [registry, id, isOpen, content, handleBack]);
  useLayoutEffect(
    () => (isOpen ? () => registry.remove(id) : undefined),
    [registry, id, isOpen],
  );
}
