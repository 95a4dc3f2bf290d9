import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

const TYPING_PAUSE_MS = 800;

interface TypingState {
  /** True from a keystroke in any field until TYPING_PAUSE_MS later, or until blur. */
  isTyping: boolean;
  recordKeystroke: () => void;
  endTyping: () => void;
}

export function createTypingStore(): StoreApi<TypingState> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return createStore<TypingState>((setState, getState) => ({
    isTyping: false,
    recordKeystroke: () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(getState().endTyping, TYPING_PAUSE_MS);
      setState({ isTyping: true });
    },
    endTyping: () => setState({ isTyping: false }),
  }));
}

/** Shared by all fields, because a half-typed value in one can make another invalid. */
export const TypingContext = createContext<StoreApi<TypingState> | null>(null);

export function useTypingSelector<Value>(selectValue: (state: TypingState) => Value): Value {
  const store = use(TypingContext);
  if (!store) throw new Error('useTypingSelector requires a TypingContext provider');
  return useStore(store, selectValue);
}
