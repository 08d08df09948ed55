import { useStore, type ExtractState, type StoreApi } from 'zustand';
import type { Runtime, Stores } from '../store/runtime';
import { createRequiredContext } from './createRequiredContext';

export const [RuntimeContext, useRuntime] =
  createRequiredContext<Runtime>('Runtime');

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> };
type StoresByName = { [Name in keyof States]: StoreApi<States[Name]> };

export function useAppStore<Name extends keyof States, Slice>(
  name: Name,
  select: (state: States[Name]) => Slice,
) {
  const stores: StoresByName = useRuntime().stores;
  return useStore<StoreApi<States[Name]>, Slice>(stores[name], select);
}

type Actions<State> = {
  [Key in keyof State as State[Key] extends Function ? Key : never]: State[Key];
};

/** A store's actions, which never change, without subscribing to its state. */
export function useActions<Name extends keyof States>(
  name: Name,
): Actions<States[Name]> {
  const stores: StoresByName = useRuntime().stores;
  return stores[name].getInitialState();
}

export const useOnline = () => useAppStore('connection', it => it.online);
