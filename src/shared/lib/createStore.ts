import type { Unsubscribe } from '../services/Unsubscribe';

/** An observable value, shaped for `useSyncExternalStore`. */
export type Store<Value> = {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
};

export const createStore = <Value>(initialValue: Value): Store<Value> => {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue: value => {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
