import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { useMotionDuration } from '@/theme/useMotionDuration';

const FADE_IN_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };

/** A view that fades in when it mounts. A field inside it can take the focus at once. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const animationDuration = useMotionDuration();

  return (
    <Animated.View
      style={[style, { animationName: FADE_IN_KEYFRAMES, animationDuration }]}
      {...viewProps}
    />
  );
}
