import {
  HIGH_FLUIDS_ML_KG_DAY,
  HIGH_GIR_MG_KG_MIN,
  HIGH_IV_LIPID_G_KG_DAY,
  HYPOTONIC_BELOW_PCT,
  LOW_FLUIDS_ML_KG_DAY,
  MAX_PERIPHERAL_OPTION_ML_KG_DAY,
  MAX_TYPED_VOLUME,
  MAX_VOLUME_ML_KG_DAY,
  WEIGHT_CONFIRMATION_INTERVAL_H,
} from '@/domain/limits';
import { TWO_DECIMAL_RATE_BELOW_ML_H } from '@/domain/precision';
import { formatExactQuantity, formatPct } from '@/format/figures';
import { formatRange } from '@/format/ranges';

import { getReferenceNumber } from './references';

export interface Rule {
  name: string;
  value: string;
  basis?: string;
}

const OWN_CHECK = 'Cotside’s own check';

export function listThresholds(peripheralLimitPct: number): Rule[] {
  return [
    {
      name: 'Central line',
      value: `above ${formatPct(peripheralLimitPct)}`,
      basis: `Your setting; reference ${getReferenceNumber('centralLine')}`,
    },
    {
      name: 'GIR warning',
      value: `above ${formatExactQuantity(HIGH_GIR_MG_KG_MIN, 'mg/kg/min')}`,
      basis: `Reference ${getReferenceNumber('highGir')}`,
    },
    {
      name: 'IV lipid caution',
      value: `above ${formatExactQuantity(HIGH_IV_LIPID_G_KG_DAY, 'g/kg/day')}`,
      basis: `Reference ${getReferenceNumber('ivLipid')}`,
    },
    {
      name: 'Hypotonic bag caution',
      value: `below ${formatPct(HYPOTONIC_BELOW_PCT)}`,
      basis: OWN_CHECK,
    },
    {
      name: 'High fluids caution',
      value: `above ${formatExactQuantity(HIGH_FLUIDS_ML_KG_DAY, 'mL/kg/day')}`,
      basis: OWN_CHECK,
    },
    {
      name: 'Low fluids caution (GIR)',
      value: `below ${formatExactQuantity(LOW_FLUIDS_ML_KG_DAY, 'mL/kg/day')}`,
      basis: OWN_CHECK,
    },
    {
      name: 'Peripheral option',
      value: `up to ${formatExactQuantity(MAX_PERIPHERAL_OPTION_ML_KG_DAY, 'mL/kg/day')}`,
      basis: OWN_CHECK,
    },
    {
      name: '“Still the same baby?”',
      value: `after ${WEIGHT_CONFIRMATION_INTERVAL_H} hours`,
      basis: OWN_CHECK,
    },
  ];
}

export const ENTRY_RANGES: Rule[] = [
  { name: 'Weight', value: formatRange('weightKg') },
  { name: 'Target GIR', value: formatRange('targetGir') },
  { name: 'Glucose concentration', value: formatRange('concentrationPct') },
  { name: 'Any volume, as typed', value: `above 0, up to ${MAX_TYPED_VOLUME}` },
  {
    name: 'Any volume, per kg',
    value: `up to ${formatExactQuantity(MAX_VOLUME_ML_KG_DAY, 'mL/kg/day')}`,
  },
  { name: 'Feed interval', value: formatRange('intervalH') },
  { name: 'Feed energy', value: formatRange('kcalPer100') },
  { name: 'Feed carbohydrate', value: formatRange('carbPer100') },
  { name: 'Feed protein', value: formatRange('proteinPer100') },
  { name: 'Feed fat', value: formatRange('fatPer100') },
  { name: 'Lipid emulsion', value: formatRange('lipidPct') },
  { name: 'Amino acid solution', value: formatRange('aminoGPer100') },
  { name: 'Amino acids in a PN bag', value: formatRange('pnAminoGPer100') },
];

export const ROUNDING_RULES: Rule[] = [
  {
    name: `Rate below ${formatExactQuantity(TWO_DECIMAL_RATE_BELOW_ML_H, 'mL/h')}`,
    value: '2 decimals',
  },
  { name: 'Osmolarity, energy split', value: 'whole numbers' },
  { name: 'Every other result', value: '1 decimal' },
];
