import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from './tokens';

export const PANE_MARGIN = space.xxl;
export const PANE_GAP = space.xl;

const TWO_PANE_MIN_WIDTH = 768;
const INPUT_PANE_MIN_WIDTH = 350;
const INPUT_PANE_WIDTH_RATIO = 0.385;
const MAX_FONT_SCALE = 2;

// These thresholds apply to a length divided by fontScale, so large text acts as a small window.
const STACKED_TABLE_BELOW_WIDTH = 340;
const NARROW_BELOW_WIDTH = 320;
const VERY_NARROW_BELOW_WIDTH = 275;
const SHORT_BELOW_HEIGHT = 700;

interface Layout {
  isTwoPane: boolean;
  /** The width of a card in the inputs pane. */
  cardWidth: number;
  /** A row's heading does not fit beside five columns, even across the whole window. */
  isTableStacked: boolean;
  /** Two fields or two buttons do not fit side by side. */
  isNarrow: boolean;
  /** The options of a segmented control do not fit side by side. */
  isVeryNarrow: boolean;
  /** The header scrolls with the content, to leave space above the keyboard. */
  isShort: boolean;
  fontScale: number;
}

/** The inputs pane is never the wider one, so what fits in it also fits in the results pane. */
function calculateInputPaneWidth(safeWidth: number): number {
  const panesWidth = safeWidth - 2 * PANE_MARGIN - PANE_GAP;
  const preferredWidth = Math.max(INPUT_PANE_MIN_WIDTH, panesWidth * INPUT_PANE_WIDTH_RATIO);
  return Math.round(Math.min(preferredWidth, panesWidth / 2));
}

/** Derives the responsive breakpoints from the window size and the system text size. */
export function useLayout(): Layout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const isTwoPane = width >= TWO_PANE_MIN_WIDTH;
  const safeWidth = width - insets.left - insets.right;
  const singlePaneWidth = safeWidth - 2 * space.lg;
  const cardWidth = isTwoPane ? calculateInputPaneWidth(safeWidth) : singlePaneWidth;

  return {
    isTwoPane,
    cardWidth,
    isTableStacked: singlePaneWidth / fontScale < STACKED_TABLE_BELOW_WIDTH,
    isNarrow: cardWidth / fontScale < NARROW_BELOW_WIDTH,
    isVeryNarrow: cardWidth / fontScale < VERY_NARROW_BELOW_WIDTH,
    isShort: height / fontScale < SHORT_BELOW_HEIGHT,
    fontScale,
  };
}
