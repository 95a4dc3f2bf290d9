import type { Fraction } from 'fraction.js';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import Hexagon from 'lucide-react-native/icons/hexagon';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FigureText } from '@/components/ui/FigureText';
import { IconBox } from '@/components/ui/IconBox';
import type { GirResult } from '@/domain/gir/girResult';
import type { Unit } from '@/domain/precision';
import { formatFigure, markApproximate, NO_FIGURE } from '@/format/figures';
import { radius, space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

/** The width of two tiles that each fit "104.8 mL/kg/day" on one line. */
const PAIR_MIN_WIDTH = 316;

interface TileProps {
  icon: LucideIcon;
  label: string;
  value: Fraction | undefined;
  unit: Unit;
  isApproximate?: boolean;
}

interface GirTilesProps {
  result: GirResult | undefined;
}

function Tile({ icon, label, value, unit, isApproximate }: TileProps): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useLayout();
  const figure = value ? formatFigure(value, unit) : NO_FIGURE;
  const colors = { backgroundColor: palette.surface, borderColor: palette.outline };

  return (
    <View
      accessible
      style={[styles.tile, isNarrow ? styles.fullWidthTile : styles.halfWidthTile, colors]}
    >
      <View style={styles.heading}>
        <IconBox icon={icon} size={28} />
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
      </View>
      <FigureText
        variant="figure"
        figure={value && isApproximate ? markApproximate(figure) : figure}
        unit={unit}
      />
    </View>
  );
}

/** The four supporting figures, in as many columns as fit: one, two or four. */
export function GirTiles({ result }: GirTilesProps): ReactElement {
  const { isNarrow, fontScale } = useLayout();
  const pairStyle = [styles.pair, !isNarrow && styles.row, { width: PAIR_MIN_WIDTH * fontScale }];

  return (
    <View style={[styles.row, styles.grid]}>
      <View style={pairStyle}>
        <Tile icon={Gauge} label="Rate" value={result?.rateMlH} unit="mL/h" />
        <Tile icon={Hexagon} label="Glucose" value={result?.glucoseGKgDay} unit="g/kg/day" />
      </View>
      <View style={pairStyle}>
        <Tile
          icon={Droplets}
          label="Total fluids"
          value={result?.totalFluidsMlKgDay}
          unit="mL/kg/day"
        />
        <Tile
          icon={WavesHorizontal}
          label="Osmolarity"
          value={result?.osmolarity}
          unit="mOsm/L"
          isApproximate
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grid: { flexWrap: 'wrap', gap: space.sm },
  pair: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  tile: { gap: 6, padding: space.md, borderWidth: 1, borderRadius: radius.button },
  halfWidthTile: { flexGrow: 1, width: 0, paddingRight: space.xs },
  fullWidthTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
