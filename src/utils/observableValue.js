/** Holds one immutable value. `subscribe` and `getValue` fit React's `useSyncExternalStore`. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,

    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
