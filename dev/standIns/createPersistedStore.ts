import { createStore, type Store } from '../../src/shared/lib/createStore';

export type StandInStorage = Pick<Storage, 'getItem' | 'setItem'>;

/** A store that outlives a page reload when `storage` is given, as a phone's state would. */
export const createPersistedStore = <Value>(
  storage: StandInStorage | undefined,
  key: string,
  initialValue: Value,
): Store<Value> => {
  const storedValue = storage?.getItem(key);
  const store = createStore<Value>(storedValue ? JSON.parse(storedValue) : initialValue);
  store.subscribe(() => storage?.setItem(key, JSON.stringify(store.getValue())));
  return store;
};
