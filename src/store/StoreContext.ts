import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppState } from './appState';
import type { AppActions, AppStore } from './appStore';

export const StoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext provider');
  return store;
}

/** Subscribes the component to the part of the state that `selectValue` returns. */
export function useAppSelector<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selectValue);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}
