import type { BackButton } from '../../src/device/backButton';

export function escapeAsBackButton(): BackButton {
  const handlers = new Set<() => void>();
  addEventListener(
    'keydown',
    ({ key }) => key === 'Escape' && [...handlers].at(-1)?.(),
    { capture: true },
  );
  return {
    capture(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
