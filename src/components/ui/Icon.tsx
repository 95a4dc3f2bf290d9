import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

interface IconProps {
  icon: LucideIcon;
  color: ColorRole;
  size?: number;
}

/** A decorative icon in a theme colour, hidden from screen readers. */
export function Icon({ icon: Glyph, color, size = 18 }: IconProps): ReactElement {
  const palette = usePalette();

  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
