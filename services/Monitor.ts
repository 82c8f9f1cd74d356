/** A state of the device that changes over time. */
export interface Monitor<Value> {
  getValue(): Value;
  /** Calls listener after each change. Returns a function that unsubscribes. */
  subscribe(listener: (value: Value) => void): () => void;
}

export interface WritableMonitor<Value> extends Monitor<Value> {
  setValue(value: Value): void;
}

export function createMonitor<Value>(
  initialValue: Value,
): WritableMonitor<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
