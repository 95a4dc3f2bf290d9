import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_ICONS } from '@/components/clinical/severityIcons';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { Panel } from '@/components/ui/Panel';
import type { RateTable, RateTableColumn } from '@/domain/gir/rateTable';
import { HIGH_GIR_MG_KG_MIN } from '@/domain/limits';
import { formatExactQuantity, formatPct } from '@/format/figures';
import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { gridStyles } from './gridStyles';
import { RateRow } from './RateRow';

interface ColumnHeadingProps {
  column: RateTableColumn;
}

interface RateGridProps {
  table: RateTable;
}

function ColumnHeading({
  column: { concentrationPct, isCentral },
}: ColumnHeadingProps): ReactElement {
  const palette = usePalette();

  return (
    <View
      accessible
      style={[
        gridStyles.cell,
        styles.heading,
        isCentral && { backgroundColor: palette.cautionContainer },
      ]}
    >
      <AppText variant="cellStrong" color={isCentral ? 'caution' : 'onSurface'}>
        {formatPct(concentrationPct)}
      </AppText>
      {isCentral && (
        <AppText variant="columnLabel" color="caution">
          Central
        </AppText>
      )}
    </View>
  );
}

/** The rate table, and the key to its high-GIR marker. */
export function RateGrid({ table }: RateGridProps): ReactElement {
  const { isTableStacked } = useLayout();
  const hasHighCell = table.rows.some((row) => row.cells.some((cell) => cell.isHigh));

  return (
    <>
      <Panel>
        <View style={gridStyles.row}>
          {!isTableStacked && (
            <View style={gridStyles.rateColumn}>
              <AppText variant="cellStrong">Rate</AppText>
            </View>
          )}
          <View style={gridStyles.cells}>
            {table.columns.map((column) => (
              <ColumnHeading key={column.concentrationPct.toFraction()} column={column} />
            ))}
          </View>
        </View>
        {table.rows.map((row) => (
          <RateRow key={row.volumeMlKgDay.toFraction()} row={row} />
        ))}
      </Panel>
      {hasHighCell && (
        <View style={styles.legend}>
          <IconText icon={SEVERITY_ICONS.danger} variant="label" color="danger">
            {`Above ${formatExactQuantity(HIGH_GIR_MG_KG_MIN, 'mg/kg/min')} before rounding`}
          </IconText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 48 },
  legend: { paddingHorizontal: space.sm },
});
