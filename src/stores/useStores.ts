import { createContext, useContext } from 'react';
import type { RootStore } from './RootStore';

export const StoresContext = createContext<RootStore | null>(null);

export function useStores(): RootStore {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext above it.');
  return stores;
}
