import { PALETTES, type ColorRole } from '@/theme/palette';

const WCAG_AA_CONTRAST = 4.5;

/** The pairs that axe cannot check, because the background is a gradient or an SVG. */
const TEXT_PAIRS: [ColorRole, ColorRole][] = [
  ['onHero', 'heroStart'],
  ['onHeroVariant', 'heroStart'],
  ['onHeroVariant', 'heroEnd'],
  ['heroEnd', 'bagBase'],
  ['heroEnd', 'bagAdditive'],
];

function calculateLuminance(hexColor: string): number {
  const getLinearChannel = (offset: number): number => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function calculateContrast(colors: string[]): number {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, palette) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s on %s', (text, background) => {
    expect(calculateContrast([palette[text], palette[background]])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});
