import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { ClipPath, Defs, G, Path, Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { MOTION_DURATION_MS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const VIEW_BOX = { width: 100, height: 156 };
const BODY = { x: 4, y: 16, width: 92, height: 122, rx: 20 };
const LIQUID_SURFACE = { x: 4, y: 36, width: 92 };
const LIQUID_HEIGHT = 102;
const HANGER_AND_PORTS_PATH =
  'M38 16v-5a7 7 0 0 1 7-7h10a7 7 0 0 1 7 7v5M33 138v14h10v-14M57 138v9h10v-9';
const GRADUATIONS_PATH = 'M11 56h10M11 76h6M11 96h10M11 116h6';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface BagDiagramProps {
  isCompact: boolean;
  /** The additive's share of the bag's volume, from 0 to 1. */
  additiveRatio: number;
  label: string;
}

/** An infusion bag filled with its two parts in proportion. */
export function BagDiagram({ isCompact, additiveRatio, label }: BagDiagramProps): ReactElement {
  const palette = usePalette();
  const width = isCompact ? 72 : 98;
  const additiveHeight = additiveRatio * LIQUID_HEIGHT;
  const animatedProps = useAnimatedProps(() => ({
    height: withTiming(additiveHeight, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Defs>
          <ClipPath id="bag-body">
            <Rect {...BODY} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#bag-body)">
          <Rect {...BODY} fill={palette.heroOverlay} />
          <Rect {...LIQUID_SURFACE} height={LIQUID_HEIGHT} fill={palette.bagBase} />
          <AnimatedRect
            {...LIQUID_SURFACE}
            fill={palette.bagAdditive}
            animatedProps={animatedProps}
          />
        </G>
        <Path
          d={GRADUATIONS_PATH}
          stroke={palette.heroEnd}
          strokeOpacity={0.35}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <G fill="none" stroke={palette.onHero} strokeWidth={2.5} strokeLinejoin="round">
          <Rect {...BODY} />
          <Path d={HANGER_AND_PORTS_PATH} />
        </G>
      </Svg>
      <View style={styles.labelArea}>
        <AppText
          variant={isCompact ? 'badge' : 'fact'}
          color="heroEnd"
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelArea: {
    position: 'absolute',
    top: '23%',
    right: '6%',
    bottom: '12%',
    left: '10%',
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
