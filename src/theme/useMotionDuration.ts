import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './tokens';

/** Not 0, which react-native-modal replaces with its default. */
const REDUCED_MOTION_DURATION_MS = 1;

/** Returns a duration in ms for transitions and modals, which ignore Reduce Motion themselves. */
export function useMotionDuration(): number {
  return useReducedMotion() ? REDUCED_MOTION_DURATION_MS : MOTION_DURATION_MS;
}
