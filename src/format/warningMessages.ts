import type { Route } from '@/domain/glucose';
import {
  ACCURATE_MIX_VOLUME_ML,
  HIGH_FLUIDS_ML_KG_DAY,
  HIGH_GIR_MG_KG_MIN,
  HIGH_IV_LIPID_G_KG_DAY,
  HYPOTONIC_BELOW_PCT,
  LOW_FLUIDS_ML_KG_DAY,
} from '@/domain/limits';
import type { Warning } from '@/domain/warnings';

import { formatExactQuantity, formatPct, formatQuantity } from './figures';
import { ROUTE_LABELS } from './routeMessages';

export interface WarningHeadline {
  severity: 'danger' | 'caution';
  title: string;
}

interface WarningMessage extends WarningHeadline {
  detail: string;
}

const CENTRAL_LINE_HEADLINE: WarningHeadline = { severity: 'caution', title: ROUTE_LABELS.central };
const HIGH_GIR_TEXT = formatExactQuantity(HIGH_GIR_MG_KG_MIN, 'mg/kg/min');
const CHECK_GUIDELINE = 'Check the entries and your local guideline.';
const CHECK_VOLUME = 'Check the volume and its unit.';

function createCaution(title: string, detail: string): WarningMessage {
  return { severity: 'caution', title, detail };
}

export function describeWarning(warning: Warning): WarningMessage {
  switch (warning.code) {
    case 'highGir':
      return {
        severity: 'danger',
        title: `GIR is ${warning.roundsToThreshold ? 'just above' : 'above'} ${HIGH_GIR_TEXT}`,
        detail: CHECK_GUIDELINE,
      };
    case 'highGirWithFeeds':
      return createCaution(
        `GIR with feeds is above ${HIGH_GIR_TEXT}`,
        'This estimate counts all feed carbohydrate as absorbed glucose.',
      );
    case 'highFluids':
      return createCaution(
        `Total fluids are above ${formatExactQuantity(HIGH_FLUIDS_ML_KG_DAY, 'mL/kg/day')}`,
        CHECK_VOLUME,
      );
    case 'lowFluids':
      return createCaution(
        `Total fluids are below ${formatExactQuantity(LOW_FLUIDS_ML_KG_DAY, 'mL/kg/day')}`,
        CHECK_VOLUME,
      );
    case 'highLipid':
      return createCaution(
        `IV lipid is above ${formatExactQuantity(HIGH_IV_LIPID_G_KG_DAY, 'g/kg/day')}`,
        CHECK_GUIDELINE,
      );
    case 'hypotonic':
      return createCaution(
        `This bag is weaker than ${formatPct(HYPOTONIC_BELOW_PCT)}`,
        'It is hypotonic without added electrolytes.',
      );
    case 'roundingMismatch':
      return createCaution(
        `Rounded volumes make ${formatQuantity(warning.actualPct, '%')}, not ${formatPct(warning.targetPct)}`,
        warning.volumeMl.lt(ACCURATE_MIX_VOLUME_ML)
          ? `Use ${formatExactQuantity(ACCURATE_MIX_VOLUME_ML, 'mL')} or more for a closer match.`
          : 'Use a larger volume for a closer match.',
      );
  }
}

/** Lists the warnings and a central route, most severe first: danger, central line, cautions. */
export function listWarningHeadlines(
  warnings: readonly Warning[],
  route: Route | null,
): WarningHeadline[] {
  const messages = warnings.map(describeWarning);
  return [
    ...messages.filter((message) => message.severity === 'danger'),
    ...(route === 'central' ? [CENTRAL_LINE_HEADLINE] : []),
    ...messages.filter((message) => message.severity === 'caution'),
  ];
}
