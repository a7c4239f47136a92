import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';
import type { RootStore } from './RootStore';

export const RootStoreContext = createContext<RootStore | null>(null);

/** A component that reads a store's observable fields must be wrapped in `observer`. */
export function useStores(): RootStore {
  const rootStore = useContext(RootStoreContext);
  if (!rootStore) throw new Error('useStores was called outside RootStoreContext');
  return rootStore;
}

export function useServices(): Services {
  return useStores().services;
}
