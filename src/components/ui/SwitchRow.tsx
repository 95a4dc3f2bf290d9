import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius, space } from '@/theme/tokens';
import { useMotionDuration } from '@/theme/useMotionDuration';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_SIZE = 25;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A label and a switch that form one touch target and one accessibility element. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const transitionDuration = useMotionDuration();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText variant="bodyMedium" style={styles.label}>
        {label}
      </AppText>
      <View
        style={[styles.track, { backgroundColor: value ? palette.accent : palette.fieldOutline }]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? palette.onAccent : palette.onHero },
            { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] },
            { transitionProperty: 'transform', transitionDuration },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
