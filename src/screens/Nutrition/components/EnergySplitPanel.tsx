import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { EnergyShare } from '@/domain/nutrition/energySplit';
import { radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { EnergyRing } from './EnergyRing';

const LEGEND_LABELS = { carbohydrate: 'Carbohydrate', protein: 'Protein', lipid: 'Lipid' };

interface EnergySplitPanelProps {
  shares: readonly EnergyShare[];
}

function formatShare({ exactPct, roundedPct }: EnergyShare): string {
  return roundedPct === 0 && exactPct.gt(0) ? 'less than 1%' : `${roundedPct}%`;
}

/** The share of energy from each nutrient, as a ring and its legend. */
export function EnergySplitPanel({ shares }: EnergySplitPanelProps): ReactElement {
  const palette = usePalette();

  return (
    <Panel style={styles.panel}>
      <EnergyRing shares={shares} />
      <View style={styles.legend}>
        {shares.map((share) => (
          <View key={share.nutrient} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: palette[share.nutrient] }]} />
            <AppText variant="bodyMedium" style={styles.label}>
              {LEGEND_LABELS[share.nutrient]}
            </AppText>
            <AppText variant="bodyStrong">{formatShare(share)}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xl,
    rowGap: space.md,
    padding: space.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1, gap: 10 },
  legendRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  swatch: { width: 10, height: 10, borderRadius: radius.full },
  label: { flexGrow: 1 },
});
