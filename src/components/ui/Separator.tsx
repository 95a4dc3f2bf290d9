import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** A horizontal rule between the rows of a card. */
export function Separator(): ReactElement {
  const palette = usePalette();
  return <View style={{ height: 1, backgroundColor: palette.outline }} />;
}
