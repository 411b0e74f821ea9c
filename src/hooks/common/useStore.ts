import { useSyncExternalStore } from 'react';
import type { ReadableStore } from '../../scene/store';

/** Renders again only when the selected part changes. The selector must not build a new object. */
export function useStore<Value, Part>(
  store: ReadableStore<Value>,
  select: (value: Value) => Part,
): Part {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
