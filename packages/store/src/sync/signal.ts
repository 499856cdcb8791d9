/** A value that can be watched, in the shape that React's `useSyncExternalStore` takes. */
export interface Watched<T> {
  /** The same object until something in it changes. */
  get: () => T;
  /** Returns the way to stop. */
  subscribe: (listener: () => void) => () => void;
}

export interface Signal<T> extends Watched<T> {
  set: (value: T) => void;
}

export function signal<T>(initial: T): Signal<T> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(next) {
      if (JSON.stringify(next) === JSON.stringify(value)) return;
      value = next;
      for (const listener of listeners) listener();
    },
  };
}
