import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { KeyValueStorage } from '@/services/storage';

import type { AppStore } from './appStore';
import { hydrateStore, startAutosave } from './persistence';

/** Returns null until the store is hydrated from `storage`, then keeps `storage` up to date. */
export function usePersistedStore(storage: KeyValueStorage): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void hydrateStore(storage).then(setStore);
  }, [storage]);

  useEffect(() => {
    if (!store) return undefined;

    const { flushPendingWrites, stopAutosave } = startAutosave(store, storage);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') flushPendingWrites();
    });
    return () => {
      subscription.remove();
      stopAutosave();
    };
  }, [store, storage]);

  return store;
}
