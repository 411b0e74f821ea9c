export interface ReadableStore<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface Store<Value> extends ReadableStore<Value> {
  update(changes: Partial<Value>): void;
}

/** Holds what changes at every frame of a gesture, so that only its subscribers hear of it. */
export function createStore<Value extends object>(
  initial: Value,
): Store<Value> {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    update(changes) {
      value = { ...value, ...changes };
      listeners.forEach(listener => listener());
    },
  };
}
