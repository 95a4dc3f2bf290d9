import type { ReactElement, ReactNode } from 'react';
import { Keyboard, LogBox, Pressable, StyleSheet, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

// react-native-modal calls InteractionManager, which works until React Native 0.89 removes it.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

/** react-native-modal replaces a duration of 0 with its default. */
const REDUCED_MOTION_DURATION_MS = 1;

interface ModalFrameProps {
  accessibilityLabel: string;
  placement: 'bottom' | 'center';
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The backdrop, placement and motion of every sheet and dialog. */
export function ModalFrame({
  accessibilityLabel,
  placement,
  isVisible,
  onRequestClose,
  onHidden,
  children,
}: ModalFrameProps): ReactElement {
  const palette = usePalette();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : MOTION_DURATION_MS;
  const isSheet = placement === 'bottom';

  return (
    <ReactNativeModal
      aria-label={accessibilityLabel}
      isVisible={isVisible}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.55}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={[styles.backdrop, { backgroundColor: palette.scrim }]}
        />
      }
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      onBackButtonPress={onRequestClose}
      onModalWillShow={() => Keyboard.dismiss()}
      onModalHide={onHidden}
      style={[styles.modal, styles[placement], { paddingTop: insets.top + space.lg }]}
    >
      <View
        onAccessibilityEscape={onRequestClose}
        style={[styles.content, { maxWidth: isSheet ? 560 : 380 }]}
      >
        {children}
      </View>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  modal: { margin: 0, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: space.xxl, paddingBottom: space.xxxl },
  content: { flexShrink: 1, width: '100%' },
});
