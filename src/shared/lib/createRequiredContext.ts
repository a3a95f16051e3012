import { createContext, type Provider, useContext } from 'react';

/** Returns a provider and a hook that throws outside that provider. */
export const createRequiredContext = <Value>(
  name: string,
): [Provider<Value | null>, () => Value] => {
  const context = createContext<Value | null>(null);
  const useValue = (): Value => {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`context "${name}" has no provider`);
    }
    return value;
  };
  return [context.Provider, useValue];
};
