import type { Route } from '@/domain/glucose';
import type { UnitSettings } from '@/domain/settings';
import type { Warning } from '@/domain/warnings';

import { formatDateTime } from './dates';
import { formatPct, NO_BREAK_SPACE } from './figures';
import { describeGlucoseFactors, LABELLING_NAMES } from './labelling';
import { PERIPHERAL_ROUTE_NOTE, ROUTE_LABELS } from './routeMessages';
import { describeWarning } from './warningMessages';

/** The content of a summary, one fact a line. */
export interface Summary {
  title: string;
  inputs: string[];
  settings: string[];
  results: string[];
  warnings: readonly Warning[];
}

export function formatLimitLine({ peripheralLimitPct }: UnitSettings): string {
  return `Peripheral limit: ${formatPct(peripheralLimitPct)}`;
}

export function formatLabellingLine({ glucoseLabelling }: UnitSettings): string {
  return `Glucose labelling: ${LABELLING_NAMES[glucoseLabelling]} (${describeGlucoseFactors(glucoseLabelling)})`;
}

export function formatRouteLines(route: Route | null): string[] {
  if (!route) return [];
  const routeLine = `Route: ${ROUTE_LABELS[route]}`;
  return route === 'peripheral' ? [routeLine, PERIPHERAL_ROUTE_NOTE] : [routeLine];
}

function formatWarningLine(warning: Warning): string {
  const { severity, title, detail } = describeWarning(warning);
  return `${severity === 'danger' ? 'WARNING' : 'Caution'}: ${title}. ${detail}`;
}

/** Formats `summary` as plain text that is ASCII apart from the user's own row names. */
export function formatSummary(summary: Summary, nowMs: number): string {
  const sections = [
    [`Cotside: ${summary.title}`, formatDateTime(nowMs)],
    summary.inputs,
    summary.settings,
    summary.results,
    summary.warnings.map(formatWarningLine),
    ['Check against local guidelines'],
  ];
  const text = sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');

  // A notes system can parse "<" in a row name as markup and drop the text that follows it.
  return text.replaceAll(NO_BREAK_SPACE, ' ').replaceAll('<', '‹').replaceAll('>', '›');
}
