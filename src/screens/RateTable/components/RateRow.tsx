import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_ICONS } from '@/components/clinical/severityIcons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { RateTableCell, RateTableRow } from '@/domain/gir/rateTable';
import { HIGH_GIR_MG_KG_MIN } from '@/domain/limits';
import { formatFigure, formatPct, formatQuantity } from '@/format/figures';
import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { gridStyles } from './gridStyles';

interface RateCellProps {
  cell: RateTableCell;
  isInCurrentRow: boolean;
}

interface RateRowProps {
  row: RateTableRow;
}

function describeCell({ column, girMgKgMin, isHigh }: RateTableCell): string {
  const description = `${formatPct(column.concentrationPct)} gives ${formatFigure(girMgKgMin, 'mg/kg/min')}`;
  return isHigh ? `${description} (above ${HIGH_GIR_MG_KG_MIN})` : description;
}

function RateCell({
  cell: { column, girMgKgMin, isHigh },
  isInCurrentRow,
}: RateCellProps): ReactElement {
  const palette = usePalette();
  const isCurrent = isInCurrentRow && column.isCurrent;
  const textColor = isHigh ? 'danger' : 'onSurface';

  return (
    <View
      style={[
        gridStyles.cell,
        isHigh && !isInCurrentRow && { backgroundColor: palette.dangerContainer },
      ]}
    >
      <View style={isCurrent && [styles.currentMarker, { backgroundColor: palette.accent }]}>
        <AppText
          variant={isInCurrentRow || isHigh ? 'cellStrong' : 'cell'}
          color={isCurrent ? 'onAccent' : textColor}
          style={styles.figure}
        >
          {formatFigure(girMgKgMin, 'mg/kg/min')}
        </AppText>
      </View>
      {isHigh && <Icon icon={SEVERITY_ICONS.danger} color="danger" size={12} />}
    </View>
  );
}

/** One rate, and the GIR that each strength gives at it. In a narrow layout the rate goes on top. */
export function RateRow({ row }: RateRowProps): ReactElement {
  const palette = usePalette();
  const { isTableStacked } = useLayout();
  const rate = formatQuantity(row.rateMlH, 'mL/h');
  const volume = formatQuantity(row.volumeMlKgDay, 'mL/kg/day');
  const rowName = row.isCurrent ? `${rate}, ${volume}, current rate` : `${rate}, ${volume}`;

  return (
    <View
      accessible
      role="group"
      aria-label={`${rowName}: ${row.cells.map(describeCell).join(', ')}`}
      style={[
        styles.row,
        !isTableStacked && gridStyles.row,
        { borderColor: palette.outline },
        row.isCurrent && { backgroundColor: palette.accentContainer },
      ]}
    >
      <View style={isTableStacked ? styles.rateLine : gridStyles.rateColumn}>
        <AppText variant={row.isCurrent || isTableStacked ? 'cellStrong' : 'cell'}>{rate}</AppText>
        <AppText variant="columnNote" color="onSurfaceVariant">
          {volume}
        </AppText>
      </View>
      <View style={gridStyles.cells}>
        {row.cells.map((cell) => (
          <RateCell
            key={cell.column.concentrationPct.toFraction()}
            cell={cell}
            isInCurrentRow={row.isCurrent}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  rateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  currentMarker: {
    minWidth: 40,
    paddingHorizontal: space.xs,
    paddingVertical: 7,
    borderRadius: 10,
  },
  figure: { textAlign: 'center' },
});
