import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FigureText } from '@/components/ui/FigureText';
import { Panel } from '@/components/ui/Panel';
import { Separator } from '@/components/ui/Separator';
import { NUTRIENTS } from '@/domain/nutrition/composition';
import type { Intake } from '@/domain/nutrition/intake';
import { isFeedType } from '@/domain/nutrition/sourceForm';
import type { NutritionTotals } from '@/domain/nutrition/totals';
import { formatFigure, markApproximate, NO_FIGURE } from '@/format/figures';
import { useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import { formatNutrientFigure, NUTRIENT_NAMES } from '../nutritionText';

interface Column {
  title: string;
  intake: Intake | undefined;
  hasEstimatedGir: boolean;
}

interface NutrientRowProps {
  name: string;
  unit: string;
  columns: Column[];
  formatCell: (intake: Intake, column: Column) => string;
}

interface NutrientTableProps {
  totals: NutritionTotals | undefined;
}

function formatGirCell({ girMgKgMin }: Intake, { hasEstimatedGir }: Column): string {
  const figure = formatFigure(girMgKgMin, 'mg/kg/min');
  return hasEstimatedGir ? markApproximate(figure) : figure;
}

function NutrientRow({ name, unit, columns, formatCell }: NutrientRowProps): ReactElement {
  const { isVeryNarrow } = useLayout();
  const cells = columns.map((column) => ({
    title: column.title,
    figure: column.intake ? formatCell(column.intake, column) : NO_FIGURE,
  }));
  const description = cells.map(({ title, figure }) => `${title} ${figure}`).join(', ');

  return (
    <>
      <Separator />
      <View
        accessible
        role="group"
        aria-label={`${name}, ${unit}: ${description}`}
        style={styles.row}
      >
        <View style={isVeryNarrow ? styles.fullWidthName : styles.name}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="footnote" color="onSurfaceVariant">
            {unit}
          </AppText>
        </View>
        {cells.map(({ title, figure }) => (
          <FigureText
            key={title}
            variant="figure"
            figure={figure}
            isQualifierAbove
            style={[styles.cell, styles.figure]}
          />
        ))}
      </View>
    </>
  );
}

/** GIR and the three nutrients, from IV sources alone and, when there is a feed, with feeds. */
export function NutrientTable({ totals }: NutrientTableProps): ReactElement {
  const { isVeryNarrow } = useLayout();
  const hasFeeds = useAppSelector((state) =>
    state.nutrition.sources.some((source) => isFeedType(source.type)),
  );
  const ivColumn = { title: 'IV only', intake: totals?.iv, hasEstimatedGir: false };
  const totalColumn = { title: 'With feeds', intake: totals?.total, hasEstimatedGir: true };
  const columns = hasFeeds ? [ivColumn, totalColumn] : [ivColumn];

  return (
    <Panel>
      <View aria-hidden style={styles.row}>
        {!isVeryNarrow && <View style={styles.name} />}
        {columns.map(({ title }) => (
          <AppText key={title} variant="caption" color="onSurfaceVariant" style={styles.cell}>
            {title}
          </AppText>
        ))}
      </View>
      <NutrientRow name="GIR" unit="mg/kg/min" columns={columns} formatCell={formatGirCell} />
      {NUTRIENTS.map((nutrient) => (
        <NutrientRow
          key={nutrient}
          name={NUTRIENT_NAMES[nutrient]}
          unit="g/kg/day"
          columns={columns}
          formatCell={(intake) => formatNutrientFigure(intake[nutrient])}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  name: { flexGrow: 10, width: 100, alignSelf: 'center' },
  fullWidthName: { width: '100%' },
  cell: { flexGrow: 1, width: 73, textAlign: 'right' },
  figure: { paddingVertical: 5 },
});
