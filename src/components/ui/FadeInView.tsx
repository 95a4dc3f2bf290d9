import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

/** A view that fades in when it mounts. A field inside it can take the focus at once. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
}
