import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WarningHeadline } from '@/format/warningMessages';
import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { SEVERITY_ICONS } from '../clinical/severityIcons';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconText } from '../ui/IconText';

/** The bar's height at the default text size. */
export const KEYBOARD_BAR_HEIGHT = 60;

export interface KeyboardBarProps {
  /** The live result, or the reason why there is none. */
  text: string;
  warning?: WarningHeadline;
}

/** The bar above the keyboard. It supplies Next and Done, which the iOS decimal keypad lacks. */
export function KeyboardBar({ text, warning }: KeyboardBarProps): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isVeryNarrow } = useLayout();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const keyboard = useKeyboardState();
  if (!keyboard.isVisible) return null;

  const barStyle = {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    paddingLeft: insets.left + space.lg,
    paddingRight: insets.right + space.sm,
  };

  // The screen ends at the tab bar. A keyboard lower than the tab bar must not move the bar down.
  return (
    <KeyboardStickyView
      testID="keyboard-bar"
      offset={{ opened: Math.min(tabBarHeight, keyboard.height) }}
      style={[styles.bar, !isVeryNarrow && styles.row, barStyle]}
    >
      <View accessible style={!isVeryNarrow && styles.status}>
        <AppText variant="bodyStrong">{text}</AppText>
        {warning && (
          <IconText
            icon={SEVERITY_ICONS[warning.severity]}
            variant="badge"
            color={warning.severity}
          >
            {warning.title}
          </IconText>
        )}
      </View>
      <View style={styles.buttons}>
        <ActionButton
          label="Next"
          shape="pill"
          onPress={() => KeyboardController.setFocusTo('next')}
        />
        <ActionButton
          label="Done"
          shape="pill"
          tone="primary"
          onPress={() => void KeyboardController.dismiss()}
        />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: space.xs,
    minHeight: KEYBOARD_BAR_HEIGHT,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { flexGrow: 1, width: 0 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: 6 },
});
