import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { PANE_GAP, PANE_MARGIN, useLayout } from '@/theme/useLayout';

import type { KeyboardBarProps } from './KeyboardBar';
import { ScreenFrame } from './ScreenFrame';
import { ScrollPane } from './ScrollPane';
import { StorageBanner } from './StorageBanner';

/** Each pane holds half of the gap as padding, so that its scroll view does not clip shadows. */
const PANE_PADDING = PANE_GAP / 2;

interface TwoPaneLayoutProps {
  header: ReactElement;
  keyboardBar: KeyboardBarProps;
  left: ReactNode;
  right: ReactNode;
}

/** A screen with two columns that scroll independently. */
export function TwoPaneLayout({
  header,
  keyboardBar,
  left,
  right,
}: TwoPaneLayoutProps): ReactElement {
  const { cardWidth, isShort } = useLayout();
  const contentStyle = [styles.paneContent, isShort && styles.headerlessPaneContent];

  return (
    <ScreenFrame keyboardBar={keyboardBar}>
      {!isShort && <View style={styles.fixedHeader}>{header}</View>}
      <View style={styles.panes}>
        <View style={{ width: cardWidth + 2 * PANE_PADDING }}>
          <ScrollPane contentStyle={contentStyle}>
            {isShort && header}
            <StorageBanner />
            {left}
          </ScrollPane>
        </View>
        <View style={styles.rightPane}>
          <ScrollPane contentStyle={contentStyle}>{right}</ScrollPane>
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fixedHeader: { paddingTop: space.sm, paddingHorizontal: PANE_MARGIN, paddingBottom: space.lg },
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: PANE_MARGIN - PANE_PADDING },
  rightPane: { flex: 1 },
  paneContent: { paddingHorizontal: PANE_PADDING },
  headerlessPaneContent: { paddingTop: space.sm },
});
