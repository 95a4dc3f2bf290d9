import type { GirResult } from '@/domain/gir/girResult';
import { needsCentralLine } from '@/domain/glucose';
import type { PeripheralLimitPct } from '@/domain/settings';
import { appendUnit, formatExact, formatFigure, formatPct, formatQuantity } from '@/format/figures';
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
  return `${formatPct(result.concentrationPct)} at ${formatQuantity(result.rateMlH, 'mL/h')}`;
}

/** Names every fluid that needs a central line. Returns null unless an other fluid does. */
export function describeCentralOtherFluids(
  { input, concentrationPct }: GirResult,
  limitPct: PeripheralLimitPct,
): string | null {
  const names = input.otherFluids.flatMap((fluid, index) =>
    needsCentralLine(fluid.glucosePct, limitPct) ? [formatOtherFluidName(fluid, index)] : [],
  );
  if (names.length > 0 && needsCentralLine(concentrationPct, limitPct))
    names.unshift('the main bag');
  return describeCentralFluids(names, limitPct);
}
