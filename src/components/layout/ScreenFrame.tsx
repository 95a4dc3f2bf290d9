import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme/usePalette';

import { KeyboardBar, type KeyboardBarProps } from './KeyboardBar';
import { ScreenVisibilityContext } from '../ui/useAnnouncement';

interface ScreenFrameProps {
  /** Omitted on a screen that has no field. */
  keyboardBar?: KeyboardBarProps;
  children: ReactNode;
}

/** The background, safe area and keyboard bar of a screen. */
export function ScreenFrame({ keyboardBar, children }: ScreenFrameProps): ReactElement {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScreenVisibilityContext value={isFocused}>
      <View role="main" style={[styles.fill, { backgroundColor: palette.page }]}>
        {/* The group keeps Next from moving the focus to a field on another tab. */}
        <KeyboardToolbar.Group
          style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}
        >
          {children}
        </KeyboardToolbar.Group>
        {isFocused && keyboardBar && <KeyboardBar {...keyboardBar} />}
      </View>
    </ScreenVisibilityContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
