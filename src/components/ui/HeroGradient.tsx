import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** A view filled with the brand's diagonal gradient. */
export function HeroGradient(viewProps: ViewProps): ReactElement {
  const { heroStart, heroEnd } = usePalette();
  return (
    <LinearGradient colors={[heroStart, heroEnd]} start={[0, 0]} end={[1, 1]} {...viewProps} />
  );
}
