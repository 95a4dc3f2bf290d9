import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions, useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { Toast } from '../ui/Toast';

const TOAST_TIMEOUT_MS = 2500;
const UNDO_TOAST_TIMEOUT_MS = 8000;

/** Shows the current toast over the header, where it never covers a result. */
export function ToastHost(): ReactElement {
  const toast = useAppSelector((state) => state.toast);
  const { showToast, dismissToast } = useActions();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;

    const timeoutId = setTimeout(
      dismissToast,
      toast.onUndo ? UNDO_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  function handleUndo(): void {
    toast?.onUndo?.();
    showToast({ text: 'Restored' });
  }

  return (
    <View style={[styles.host, { top: insets.top + 2 }]}>
      {toast && <Toast {...toast} onUndo={toast.onUndo && handleUndo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    right: space.lg,
    left: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
