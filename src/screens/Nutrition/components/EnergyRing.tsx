import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { EnergyShare } from '@/domain/nutrition/energySplit';
import { usePalette } from '@/theme/usePalette';

const DIAMETER = 104;
const CENTER = DIAMETER / 2;
const STROKE_WIDTH = 11;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** The length taken from each arc for its two round caps and the gap to the next arc. */
const ARC_INSET = STROKE_WIDTH + 3;
/** A zero-length dash is not drawn on every platform. This length draws a dot. */
const MIN_ARC_LENGTH = 0.1;

interface EnergyRingProps {
  shares: readonly EnergyShare[];
}

/** One arc per nutrient, clockwise from the top. */
export function EnergyRing({ shares }: EnergyRingProps): ReactElement {
  const palette = usePalette();
  const visibleShares = shares.filter((share) => share.roundedPct > 0);
  const inset = visibleShares.length > 1 ? ARC_INSET : 0;

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        {visibleShares.map(({ nutrient, roundedPct }, index) => {
          const startPct = visibleShares
            .slice(0, index)
            .reduce((sum, share) => sum + share.roundedPct, 0);
          const length = Math.max(MIN_ARC_LENGTH, (roundedPct / 100) * CIRCUMFERENCE - inset);
          const startTurns = (startPct + roundedPct / 2) / 100 - length / CIRCUMFERENCE / 2;
          return (
            <Circle
              key={nutrient}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={palette[nutrient]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[length, CIRCUMFERENCE]}
              transform={`rotate(${startTurns * 360 - 90} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <AppText role="heading" variant="cellStrong" style={styles.title}>
        {'Energy\nsplit'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: DIAMETER, height: DIAMETER },
  title: { textAlign: 'center' },
});
