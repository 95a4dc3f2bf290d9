import type { GirResult } from '@/domain/gir/girResult';
import type { PeripheralLimitPct } from '@/domain/settings';
import { appendUnit, formatExact, formatFigure, formatInfusion } from '@/format/figures';
import { describeCentralFluids } from '@/format/routeMessages';
import { formatOtherFluidName } from '@/format/rowNames';

/** Formats the GIR without its unit. A target was typed, so it is echoed unrounded. */
export function formatGirFigure({ input, girMgKgMin }: GirResult): string {
  return input.mode === 'forward' ? formatExact(girMgKgMin) : formatFigure(girMgKgMin, 'mg/kg/min');
}

export function formatGir(result: GirResult): string {
  return appendUnit(formatGirFigure(result), 'mg/kg/min');
}

/** Formats the result on one line, for the keyboard bar. */
export function formatGirHeadline(result: GirResult): string {
  if (result.input.mode === 'reverse') return `GIR ${formatGir(result)}`;
  return formatInfusion(result.concentrationPct, result.rateMlH);
}

/** Names every fluid that needs a central line. Returns null unless an other fluid does. */
export function describeCentralGirFluids(
  { input, isMainBagCentral, centralOtherFluids }: GirResult,
  limitPct: PeripheralLimitPct,
): string | null {
  if (centralOtherFluids.length === 0) return null;

  const names = centralOtherFluids.map((fluid) =>
    formatOtherFluidName(fluid, input.otherFluids.indexOf(fluid)),
  );
  return describeCentralFluids(isMainBagCentral ? ['the main bag', ...names] : names, limitPct);
}
