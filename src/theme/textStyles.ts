import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { TextStyle } from 'react-native';

/** One family per weight: Android does not apply fontWeight to a font loaded at run time. */
export const FONT_ASSETS = {
  Figtree500: Figtree_500Medium,
  Figtree600: Figtree_600SemiBold,
  Figtree700: Figtree_700Bold,
  Figtree800: Figtree_800ExtraBold,
};

// Figtree's advance widths, as multiples of the font size.
const TABULAR_DIGIT_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.3;

interface TextVariantStyle {
  style: TextStyle & { fontSize: number };
  /** The upper bound on the system text size multiplier. */
  maxScale: number;
}

function defineVariant(
  fontSize: number,
  weight: 500 | 600 | 700 | 800,
  { maxScale = 2, ...style }: TextStyle & { maxScale?: number } = {},
): TextVariantStyle {
  return {
    style: { fontSize, fontFamily: `Figtree${weight}`, includeFontPadding: false, ...style },
    maxScale,
  };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

/** The largest multiplier at which five columns, or four tabs, fit in 320 pt. */
const COLUMN_MAX_SCALE = 1.3;

export const TEXT_VARIANTS = {
  result: defineVariant(56, 800, { ...TABULAR, maxScale: 1.2 }),
  narrowResult: defineVariant(46, 800, { ...TABULAR, maxScale: 1.4 }),
  recipeVolume: defineVariant(32, 800, { ...TABULAR, maxScale: 1.5 }),
  figure: defineVariant(22, 800, TABULAR),
  field: defineVariant(20, 700, TABULAR),
  longField: defineVariant(15, 700, TABULAR),
  textField: defineVariant(16, 600),

  // Nested in a figure. They set no lineHeight, which Android would apply to the whole line.
  largeUnit: defineVariant(17, 600, { maxScale: 1.6 }),
  unit: defineVariant(13, 500),

  screenTitle: defineVariant(26, 800, { maxScale: 1.4 }),
  heading: defineVariant(20, 800, { maxScale: 1.6 }),
  fact: defineVariant(17, 800, { lineHeight: 20 }),
  rowTitle: defineVariant(16, 700, { lineHeight: 20 }),
  bodyStrong: defineVariant(15, 700, { lineHeight: 20 }),
  bodyMedium: defineVariant(15, 600, { lineHeight: 20 }),
  body: defineVariant(15, 500, { lineHeight: 20 }),
  control: defineVariant(14, 700, { lineHeight: 18 }),
  detail: defineVariant(14, 500, { lineHeight: 19 }),
  badge: defineVariant(13, 700, { lineHeight: 16 }),
  label: defineVariant(13, 600, { lineHeight: 17 }),
  caption: defineVariant(13, 500, { lineHeight: 17 }),
  footnote: defineVariant(12, 500, { lineHeight: 17 }),
  overline: defineVariant(12, 800, { letterSpacing: 0.8, textTransform: 'uppercase' }),

  cell: defineVariant(14, 600, { ...TABULAR, maxScale: COLUMN_MAX_SCALE }),
  cellStrong: defineVariant(14, 800, { ...TABULAR, maxScale: COLUMN_MAX_SCALE }),
  columnLabel: defineVariant(12, 700, { maxScale: COLUMN_MAX_SCALE }),
  columnNote: defineVariant(12, 500, { maxScale: COLUMN_MAX_SCALE }),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the width in points of a number in a tabular variant, at the default text size. */
export function estimateFigureWidth(text: string, variant: TextVariant): number {
  const digitCount = text.replace(/[.,]/g, '').length;
  const separatorCount = text.length - digitCount;
  const widthEm = digitCount * TABULAR_DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  return widthEm * TEXT_VARIANTS[variant].style.fontSize;
}
