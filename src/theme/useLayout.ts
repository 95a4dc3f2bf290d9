import { useWindowDimensions } from 'react-native';

import { space } from './tokens';

const TWO_PANE_MIN_WIDTH = 768;
const INPUT_PANE_MIN_WIDTH = 350;
const INPUT_PANE_WIDTH_RATIO = 0.36;
const MAX_FONT_SCALE = 2;

// These thresholds apply to a length divided by fontScale, so large text acts as a small window.
const NARROW_BELOW_WIDTH = 320;
const VERY_NARROW_BELOW_WIDTH = 275;
const SHORT_BELOW_HEIGHT = 700;

interface Layout {
  isTwoPane: boolean;
  /** The width of a card in the inputs pane. */
  cardWidth: number;
  /** Two fields or two buttons do not fit side by side. */
  isNarrow: boolean;
  /** The options of a segmented control do not fit side by side. */
  isVeryNarrow: boolean;
  /** The header scrolls with the content, to leave space above the keyboard. */
  isShort: boolean;
  fontScale: number;
}

/** Derives every responsive decision from the window size and the system text size. */
export function useLayout(): Layout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const isTwoPane = width >= TWO_PANE_MIN_WIDTH;
  const cardWidth = isTwoPane
    ? Math.max(INPUT_PANE_MIN_WIDTH, Math.round(width * INPUT_PANE_WIDTH_RATIO))
    : width - 2 * space.lg;

  return {
    isTwoPane,
    cardWidth,
    isNarrow: cardWidth / fontScale < NARROW_BELOW_WIDTH,
    isVeryNarrow: cardWidth / fontScale < VERY_NARROW_BELOW_WIDTH,
    isShort: height / fontScale < SHORT_BELOW_HEIGHT,
    fontScale,
  };
}
