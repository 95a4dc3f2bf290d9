import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import { KEYBOARD_BAR_HEIGHT } from './KeyboardBar';

/** From the caret to the bottom of the tallest error: the one with the "Use 0.85 kg" button. */
const ERROR_CLEARANCE = 72;
/** In a lower window (a phone in landscape), ERROR_CLEARANCE scrolls the field off the top. */
const ERROR_CLEARANCE_MIN_HEIGHT = 500;

interface ScrollPaneProps {
  contentStyle?: StyleProp<ViewStyle>;
  /** Lets a hardware keyboard scroll a pane that has no control of its own. */
  isFocusable?: boolean;
  children: ReactNode;
}

/** A column of cards that scrolls the focused field and its error clear of the keyboard bar. */
export function ScrollPane({ contentStyle, isFocusable, children }: ScrollPaneProps): ReactElement {
  const { fontScale } = useLayout();
  const { height } = useWindowDimensions();
  const clearance = height < ERROR_CLEARANCE_MIN_HEIGHT ? space.lg : ERROR_CLEARANCE;

  return (
    <KeyboardAwareScrollView
      bottomOffset={(KEYBOARD_BAR_HEIGHT + clearance) * fontScale}
      tabIndex={isFocusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
