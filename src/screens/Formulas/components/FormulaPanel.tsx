import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import type { Formula } from '../formulas';

interface FormulaPanelProps {
  title: string;
  icon: LucideIcon;
  formulas: readonly Formula[];
}

function TypesetFormula({ name, unit, numerator, denominator, note }: Formula): ReactElement {
  const palette = usePalette();

  return (
    <View style={styles.formula}>
      <View accessible style={styles.heading}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="label" color="accent">
          {unit}
        </AppText>
      </View>
      <View
        accessible
        role="math"
        aria-label={denominator ? `${numerator}, all divided by ${denominator}` : numerator}
        style={[styles.display, { backgroundColor: palette.surfaceVariant }]}
      >
        <View style={styles.fraction}>
          <AppText variant="bodyMedium" style={styles.term}>
            {numerator}
          </AppText>
          {denominator !== undefined && (
            <>
              <View style={[styles.fractionBar, { backgroundColor: palette.accent }]} />
              <AppText variant="bodyMedium" style={styles.term}>
                {denominator}
              </AppText>
            </>
          )}
        </View>
      </View>
      {note !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {note}
        </AppText>
      )}
    </View>
  );
}

/** A card of formulas, each typeset as a fraction with its unit. */
export function FormulaPanel({ title, icon, formulas }: FormulaPanelProps): ReactElement {
  return (
    <TitledPanel title={title} icon={icon}>
      <View style={styles.list}>
        {formulas.map((formula) => (
          <TypesetFormula key={formula.name} {...formula} />
        ))}
      </View>
    </TitledPanel>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xl, padding: space.lg },
  formula: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  display: { alignItems: 'center', padding: space.md, borderRadius: radius.field },
  fraction: { gap: 5, maxWidth: '100%' },
  fractionBar: { height: 1 },
  term: { paddingHorizontal: space.xs, textAlign: 'center' },
});
