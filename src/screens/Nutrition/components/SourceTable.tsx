import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FigureText } from '@/components/ui/FigureText';
import { Panel } from '@/components/ui/Panel';
import type { Intake } from '@/domain/nutrition/intake';
import type { NutritionTotals } from '@/domain/nutrition/totals';
import { formatFigure } from '@/format/figures';
import { addSourceNames } from '@/format/rowNames';
import { useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import { formatNutrientFigure } from '../nutritionText';

/** A longer name needs more than two lines beside its figures, so names move above them. */
const MAX_INLINE_NAME_LENGTH = 24;

const COLUMNS = [
  { key: 'fluid', title: 'Fluid', unit: 'mL' },
  { key: 'energy', title: 'Energy', unit: 'kcal' },
  { key: 'carbohydrate', title: 'Carb', unit: 'g' },
  { key: 'protein', title: 'Protein', unit: 'g' },
  { key: 'lipid', title: 'Lipid', unit: 'g' },
] as const;

type IntakeFigures = Record<(typeof COLUMNS)[number]['key'], string>;

/** Every prop is a primitive, so a row re-renders only when one of its figures changes. */
interface TableRowProps extends IntakeFigures {
  name: string;
  isStacked: boolean;
  isTotal?: boolean;
}

interface SourceTableProps {
  totals: NutritionTotals;
}

function formatIntake(intake: Intake): IntakeFigures {
  return {
    fluid: formatFigure(intake.fluidMlKgDay, 'mL/kg/day'),
    energy: formatFigure(intake.kcalKgDay, 'kcal/kg/day'),
    carbohydrate: formatNutrientFigure(intake.carbohydrate),
    protein: formatNutrientFigure(intake.protein),
    lipid: formatNutrientFigure(intake.lipid),
  };
}

const TableRow = memo(function TableRow({
  name,
  isStacked,
  isTotal,
  ...figures
}: TableRowProps): ReactElement {
  const palette = usePalette();
  const description = COLUMNS.map(
    ({ key, title, unit }) => `${title} ${figures[key]} ${unit}`,
  ).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${description}`}
      style={[
        styles.section,
        !isStacked && styles.row,
        styles.rule,
        { borderColor: palette.outline },
      ]}
    >
      <AppText variant={isTotal ? 'badge' : 'label'} style={!isStacked && styles.inlineName}>
        {name}
      </AppText>
      <View style={[styles.row, !isStacked && styles.inlineCells]}>
        {COLUMNS.map(({ key }) => (
          <FigureText
            key={key}
            variant={isTotal ? 'cellStrong' : 'cell'}
            unitVariant="columnNote"
            figure={figures[key]}
            isQualifierAbove
            style={styles.cell}
          />
        ))}
      </View>
    </View>
  );
});

/** What each source contributes to the totals. */
export function SourceTable({ totals }: SourceTableProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const { isTableStacked, isNarrow } = useLayout();

  const { total } = totals;
  const sources = addSourceNames(totals.sources, settings);
  const hasLongName = sources.some(({ name }) => name.length > MAX_INLINE_NAME_LENGTH);
  const hasLowerBound = total.protein.isLowerBound || total.lipid.isLowerBound;
  const isStacked = isTableStacked || isNarrow || hasLongName || hasLowerBound;

  return (
    <Panel>
      <View style={[styles.section, styles.heading]}>
        <AppText role="heading" variant="rowTitle">
          By source
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          per kg per day
        </AppText>
      </View>
      <View aria-hidden style={[styles.section, styles.row]}>
        {!isStacked && <View style={styles.inlineName} />}
        {COLUMNS.map(({ key, title, unit }) => (
          <AppText
            key={key}
            variant="columnNote"
            color="onSurfaceVariant"
            style={styles.cell}
          >{`${title}\n${unit}`}</AppText>
        ))}
      </View>
      {sources.map(({ form, name, intake }) => (
        <TableRow key={form.id} name={name} isStacked={isStacked} {...formatIntake(intake)} />
      ))}
      <TableRow name="Total" isStacked={isStacked} isTotal {...formatIntake(total)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  section: { rowGap: space.xs, paddingHorizontal: space.lg, paddingVertical: 9 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  rule: { borderTopWidth: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: 14,
    paddingBottom: 0,
  },
  inlineName: { flexGrow: 2, width: 0 },
  inlineCells: { flexGrow: COLUMNS.length, width: 0, alignSelf: 'center' },
  cell: { flex: 1, textAlign: 'right' },
});
