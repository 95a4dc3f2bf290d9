import type { GirInput, OtherFluid } from '@/domain/gir/girForm';
import type { GirResult } from '@/domain/gir/girResult';
import type { UnitSettings } from '@/domain/settings';
import {
  formatExactQuantity,
  formatPct,
  formatQuantity,
  formatVolumeEntry,
} from '@/format/figures';
import { formatOtherFluidName } from '@/format/rowNames';
import {
  formatLabellingLine,
  formatLimitLine,
  formatRouteLines,
  type Summary,
} from '@/format/summary';

import { describeCentralGirFluids, formatGir } from './girText';

function formatOtherFluidLine(fluid: OtherFluid, index: number): string {
  const rate = formatExactQuantity(fluid.rateMlH, 'mL/h');
  return `Other fluid: ${formatOtherFluidName(fluid, index)}, ${rate}, ${formatPct(fluid.glucosePct)} glucose`;
}

function listInputLines(input: GirInput): string[] {
  const volumeLabel = input.volumeIncludesOtherFluids
    ? 'Total volume, including other fluids'
    : 'Glucose volume';
  return [
    `Weight: ${formatExactQuantity(input.weightKg, 'kg')}`,
    `${volumeLabel}: ${formatVolumeEntry(input.volume)}`,
    input.mode === 'forward'
      ? `Target GIR: ${formatExactQuantity(input.targetGir, 'mg/kg/min')}`
      : `Running concentration: ${formatPct(input.runningPct)}`,
    ...input.otherFluids.map(formatOtherFluidLine),
  ];
}

function listResultLines(result: GirResult, settings: UnitSettings): string[] {
  const centralFluidsLine = describeCentralGirFluids(result, settings.peripheralLimitPct);
  return [
    result.input.mode === 'forward'
      ? `Prescribe: ${formatPct(result.concentrationPct)} glucose`
      : `GIR delivered: ${formatGir(result)}`,
    `Glucose bag rate: ${formatQuantity(result.rateMlH, 'mL/h')}`,
    `Glucose: ${formatQuantity(result.glucoseGKgDay, 'g/kg/day')}`,
    `Total fluids: ${formatQuantity(result.totalFluidsMlKgDay, 'mL/kg/day')}`,
    `Osmolarity (approximate): ${formatQuantity(result.osmolarity, 'mOsm/L')}`,
    ...formatRouteLines(result.route),
    ...(centralFluidsLine ? [centralFluidsLine] : []),
  ];
}

export function buildGirSummary(result: GirResult, settings: UnitSettings): Summary {
  return {
    title: 'Glucose infusion',
    inputs: listInputLines(result.input),
    settings: [formatLimitLine(settings), formatLabellingLine(settings)],
    results: listResultLines(result, settings),
    warnings: result.warnings,
  };
}
