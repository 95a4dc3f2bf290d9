import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, LogBox, Pressable, StyleSheet, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/tokens';
import { useMotionDuration } from '@/theme/useMotionDuration';
import { usePalette } from '@/theme/usePalette';

// react-native-modal calls InteractionManager, which works until React Native 0.89 removes it.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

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
  const durationMs = useMotionDuration();
  const [isFullyOpen, setIsFullyOpen] = useState(false);
  const isSheet = placement === 'bottom';
  // While the modal moves, the second half of a double tap would press a different control.
  const touchStyle = !isFullyOpen && styles.pointerEventsDisabled;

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
          style={[styles.backdrop, touchStyle, { backgroundColor: palette.scrim }]}
        />
      }
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      onBackButtonPress={onRequestClose}
      onModalWillShow={() => Keyboard.dismiss()}
      onModalShow={() => setIsFullyOpen(true)}
      onModalWillHide={() => setIsFullyOpen(false)}
      onModalHide={onHidden}
      style={[styles.modal, styles[placement], { paddingTop: insets.top + space.lg }]}
    >
      <View
        onAccessibilityEscape={onRequestClose}
        style={[styles.content, touchStyle, { maxWidth: isSheet ? 560 : 380 }]}
      >
        {children}
      </View>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  pointerEventsDisabled: { pointerEvents: 'none' },
  modal: { margin: 0, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: space.xxl, paddingBottom: space.xxxl },
  content: { flexShrink: 1, width: '100%' },
});
