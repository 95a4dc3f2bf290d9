import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/textStyles';
import { usePalette } from '@/theme/usePalette';

export interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorRole;
}

/** Text in one of the theme's type styles and colours. */
export function AppText({
  variant,
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { style: variantStyle, maxScale } = TEXT_VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[variantStyle, { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
