import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import type { KeyboardBarProps } from './KeyboardBar';
import { ScreenFrame } from './ScreenFrame';
import { ScrollPane } from './ScrollPane';
import { StorageBanner } from './StorageBanner';

const READABLE_WIDTH = 680;

interface PageLayoutProps {
  header: ReactElement;
  keyboardBar?: KeyboardBarProps;
  children: ReactNode;
}

/** A screen with one scrolling column of readable width. */
export function PageLayout({ header, keyboardBar, children }: PageLayoutProps): ReactElement {
  const { isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <ScreenFrame keyboardBar={keyboardBar}>
      {!isShort && <View style={[styles.column, styles.fixedHeader]}>{header}</View>}
      <ScrollPane
        isFocusable={!keyboardBar}
        contentStyle={[styles.column, !hasTabBar && { paddingBottom: insets.bottom + space.xl }]}
      >
        {isShort && header}
        <StorageBanner />
        {children}
      </ScrollPane>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
  fixedHeader: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
