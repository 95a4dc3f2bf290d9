import type { Route } from '@/domain/glucose';

import { formatPct } from './figures';
import { formatList } from './lists';

const MAX_NAMED_FLUID_COUNT = 3;

export const ROUTE_LABELS: Record<Route, string> = {
  peripheral: 'Peripheral OK',
  central: 'Central line needed',
};

/** Accompanies every statement that a peripheral line is suitable. */
export const PERIPHERAL_ROUTE_NOTE = 'The route considers glucose only, not additives or drugs.';

/** Names the fluids that make the route central. Returns null when `fluidNames` is empty. */
export function describeCentralFluids(
  fluidNames: readonly string[],
  limitPct: number,
): string | null {
  if (fluidNames.length === 0) return null;

  const items = fluidNames.slice(0, MAX_NAMED_FLUID_COUNT);
  if (fluidNames.length > items.length) items.push(`${fluidNames.length - items.length} more`);
  return `Glucose in ${formatList(items)} is above the ${formatPct(limitPct)} peripheral limit`;
}
