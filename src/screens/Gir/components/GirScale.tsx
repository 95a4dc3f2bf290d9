import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Polygon, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { GirResult } from '@/domain/gir/girResult';
import { isHighGir } from '@/domain/glucose';
import { HIGH_GIR_MG_KG_MIN } from '@/domain/limits';
import { appendUnit, NO_FIGURE } from '@/format/figures';
import { space } from '@/theme/tokens';
import { useMotionDuration } from '@/theme/useMotionDuration';
import { usePalette } from '@/theme/usePalette';

import { formatGir } from '../girText';

const SCALE_MAX = 16;
const INNER_TICKS = [4, 8, HIGH_GIR_MG_KG_MIN];
const TRACK_HEIGHT = 12;
const POINTER_WIDTH = 14;

interface GirScaleProps {
  result: GirResult | undefined;
}

function convertToPosition(girMgKgMin: number): `${number}%` {
  return `${(Math.min(girMgKgMin, SCALE_MAX) / SCALE_MAX) * 100}%`;
}

/** Shows the GIR on a bar whose last section is above the warning threshold. */
export function GirScale({ result }: GirScaleProps): ReactElement {
  const palette = usePalette();
  const transitionDuration = useMotionDuration();
  const color = result && isHighGir(result.girMgKgMin) ? palette.danger : palette.accent;
  const animatedWidth = {
    width: convertToPosition(result ? result.girMgKgMin.valueOf() : 0),
    transitionProperty: 'width',
    transitionDuration,
  } as const;

  return (
    <Panel accessible style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="rowTitle">
          {result?.input.mode === 'forward' ? 'GIR target' : 'GIR'}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {result ? formatGir(result) : appendUnit(NO_FIGURE, 'mg/kg/min')}
        </AppText>
      </View>
      <View aria-hidden>
        <Animated.View style={[styles.pointerTrack, animatedWidth]}>
          {result && (
            <Svg width={POINTER_WIDTH} height={8} style={styles.pointer}>
              <Polygon points="0,0 14,0 7,8" fill={color} />
            </Svg>
          )}
        </Animated.View>
        <View style={[styles.track, { backgroundColor: palette.surfaceVariant }]}>
          <View style={[styles.highRange, { backgroundColor: palette.dangerTrack }]} />
          <Animated.View style={[styles.fill, { backgroundColor: color }, animatedWidth]} />
        </View>
        <View style={styles.ticks}>
          <AppText variant="columnLabel" color="onSurfaceVariant" style={styles.firstTick}>
            0
          </AppText>
          {INNER_TICKS.map((tick) => (
            <AppText
              key={tick}
              variant="columnLabel"
              color={tick === HIGH_GIR_MG_KG_MIN ? 'danger' : 'onSurfaceVariant'}
              style={styles.innerTick}
            >
              {tick}
            </AppText>
          ))}
          <AppText
            variant="columnLabel"
            color="onSurfaceVariant"
            style={styles.lastTick}
          >{`${SCALE_MAX}+`}</AppText>
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  pointerTrack: { height: 11 },
  pointer: { position: 'absolute', right: -POINTER_WIDTH / 2 },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
  highRange: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: convertToPosition(HIGH_GIR_MG_KG_MIN),
  },
  fill: { height: TRACK_HEIGHT },
  ticks: { flexDirection: 'row', marginTop: space.sm },
  firstTick: { flex: 1 },
  innerTick: { flex: 2, textAlign: 'center' },
  lastTick: { flex: 1, textAlign: 'right' },
});
