import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions, useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';
import { PANE_MARGIN, useLayout } from '@/theme/useLayout';

import { Toast } from '../ui/Toast';

const TOAST_TIMEOUT_MS = 2500;
const UNDO_TOAST_TIMEOUT_MS = 8000;

/** Shows the current toast over the title, at the top of the inputs pane. */
export function ToastHost(): ReactElement {
  const toast = useAppSelector((state) => state.toast);
  const { showToast, dismissToast } = useActions();
  const insets = useSafeAreaInsets();
  const { isTwoPane, cardWidth } = useLayout();

  useEffect(() => {
    if (!toast) return undefined;

    const timeoutId = setTimeout(
      dismissToast,
      toast.onUndo ? UNDO_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  const position = {
    top: insets.top + (isTwoPane ? space.sm : 2),
    left: insets.left + (isTwoPane ? PANE_MARGIN : space.lg),
    width: cardWidth,
  };

  function handleUndo(): void {
    toast?.onUndo?.();
    showToast({ text: 'Restored' });
  }

  return (
    <View style={[styles.host, position]}>
      {toast && <Toast {...toast} onUndo={toast.onUndo && handleUndo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    pointerEvents: 'box-none',
  },
});
