import { createContext, useContext } from 'react';

/** A context and its hook, for a value that has no sensible default. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue() {
    const value = useContext(Context);
    if (!value) {
      throw new Error(`${name} is read outside its provider.`);
    }
    return value;
  }

  return [Context, useValue] as const;
}
