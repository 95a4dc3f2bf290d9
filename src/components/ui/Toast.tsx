import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radius, shadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  text: string;
  isFailure?: boolean;
  onUndo?: () => void;
}

/** A brief message, with an optional Undo. */
export function Toast({ text, isFailure, onUndo }: ToastProps): ReactElement {
  const palette = usePalette();
  useAnnouncement(onUndo ? `${text}. Undo is at the top of the screen.` : text);

  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[styles.toast, onUndo && styles.toastWithButton, { backgroundColor: palette.toast }]}
    >
      {/* Undo leads, so that the second half of a double tap on "New baby" cannot press it. */}
      {onUndo ? (
        <ActionButton label="Undo" icon={Undo2} shape="pill" onPress={onUndo} />
      ) : (
        <Icon icon={isFailure ? CircleAlert : Check} color="onToast" size={20} />
      )}
      <AppText variant="bodyStrong" color="onToast" style={styles.text}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    boxShadow: shadow.toast,
  },
  text: { flex: 1, paddingVertical: space.sm },
  toastWithButton: { paddingLeft: space.sm },
});
