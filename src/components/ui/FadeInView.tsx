import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

/** A view that fades in when it mounts, unless Reduce Motion is on. */
export function FadeInView(viewProps: ViewProps): ReactElement {
  return <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} {...viewProps} />;
}
