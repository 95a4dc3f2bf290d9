import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radius, shadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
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
      style={[styles.toast, { backgroundColor: palette.inverseSurface }]}
    >
      <Icon icon={isFailure ? CircleAlert : Check} color="onInverseSurface" size={20} />
      <AppText variant="bodyStrong" color="onInverseSurface" style={styles.text}>
        {text}
      </AppText>
      {onUndo && (
        <Touchable onPress={onUndo} style={styles.undoButton}>
          <AppText variant="bodyStrong" color="inverseAccent">
            Undo
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 440,
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    boxShadow: shadow.toast,
  },
  text: { flex: 1, paddingVertical: space.sm },
  undoButton: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.sm },
});
