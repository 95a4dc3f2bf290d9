import type { SourceForm, SourceType } from '@/domain/nutrition/sourceForm';
import { parseQuantity } from '@/domain/parseField';
import type { UnitSettings } from '@/domain/settings';

import { formatPct } from './figures';

export const SOURCE_TYPE_NAMES: Record<SourceType, string> = {
  ivGlucose: 'IV glucose',
  amino: 'Amino acids',
  lipid: 'Lipid',
  pn: 'PN bag',
  drug: 'Drug or flush',
  breastMilk: 'Breast milk',
  standard: 'Standard formula',
  preterm: 'Preterm formula',
  fortified: 'Fortified / other feed',
};

/** Returns the user's name for a row on one line, or `defaultName` when it is blank. */
function formatLabel(label: string, defaultName: string): string {
  return label.replace(/\s+/g, ' ').trim() || defaultName;
}

export function formatOtherFluidName(fluid: { label: string }, index: number): string {
  return formatLabel(fluid.label, `Fluid ${index + 1}`);
}

function formatSourceName(source: SourceForm, settings: UnitSettings): string {
  const name = formatLabel(source.label, SOURCE_TYPE_NAMES[source.type]);
  if (source.type === 'lipid') return `${name} ${formatPct(settings.lipidPct)}`;
  if (source.type !== 'ivGlucose') return name;

  const glucosePct = parseQuantity(source.glucosePct, 'concentrationPct');
  return glucosePct.ok ? `${name} ${formatPct(glucosePct.value)}` : name;
}

/** Adds its display name to each of `rows`. A repeated name is numbered: "Breast milk (2)". */
export function addSourceNames<Row extends { form: SourceForm }>(
  rows: readonly Row[],
  settings: UnitSettings,
): (Row & { name: string })[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map((row) => {
    const name = formatSourceName(row.form, settings);
    const occurrence = (occurrenceCounts.get(name) ?? 0) + 1;
    occurrenceCounts.set(name, occurrence);
    return { ...row, name: occurrence === 1 ? name : `${name} (${occurrence})` };
  });
}
