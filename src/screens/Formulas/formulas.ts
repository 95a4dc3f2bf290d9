import { GIR_DIVISOR, GLUCOSE_FACTORS } from '@/domain/glucose';
import { FEED_KCAL_PER_G, getIvKcalPerG } from '@/domain/nutrition/composition';
import type { GlucoseLabelling } from '@/domain/settings';
import { HOURS_PER_DAY } from '@/domain/volume';
import { LABELLING_NAMES } from '@/format/labelling';

export interface Formula {
  name: string;
  unit: string;
  numerator: string;
  denominator?: string;
  note?: string;
}

export const VOLUME_FORMULAS: Formula[] = [
  {
    name: 'From a daily volume',
    unit: 'mL/kg/day',
    numerator: 'mL/day',
    denominator: 'weight in kg',
  },
  {
    name: 'From a rate',
    unit: 'mL/kg/day',
    numerator: `mL/h × ${HOURS_PER_DAY}`,
    denominator: 'weight in kg',
  },
  {
    name: 'From feeds',
    unit: 'mL/kg/day',
    numerator: `mL per feed × ${HOURS_PER_DAY}`,
    denominator: 'interval in hours × weight in kg',
  },
  {
    name: 'Rate',
    unit: 'mL/h',
    numerator: 'mL/kg/day × weight in kg',
    denominator: `${HOURS_PER_DAY}`,
  },
];

export const MIXER_FORMULAS: Formula[] = [
  {
    name: 'Stronger part of a new bag',
    unit: 'mL',
    numerator: 'mL × (target % − weaker %)',
    denominator: 'stronger % − weaker %',
    note: 'The weaker part is the rest of the volume.',
  },
  {
    name: 'Remove, then add',
    unit: 'mL',
    numerator: 'mL × (target % − current %)',
    denominator: 'additive % − current %',
    note: 'Sterile water is 0%. Bag overfill is not counted.',
  },
];

function formatLabellingNote(labelling: GlucoseLabelling): string {
  return `Glucose labelling is set to ${LABELLING_NAMES[labelling]}.`;
}

export function listGlucoseFormulas(labelling: GlucoseLabelling): Formula[] {
  return [
    {
      name: 'GIR',
      unit: 'mg/kg/min',
      numerator: 'glucose % × mL/kg/day',
      denominator: `${GIR_DIVISOR}`,
      note: `${GIR_DIVISOR} is 1440 minutes a day, divided by 10\u00A0mg/mL for each 1%. Other fluids add their own GIR.`,
    },
    {
      name: 'Concentration',
      unit: '%',
      numerator: `(target GIR − other GIR) × ${GIR_DIVISOR}`,
      denominator: 'mL/kg/day of the glucose bag',
      note: 'When the volume includes other fluids, the bag gets what they leave.',
    },
    {
      name: 'Same GIR by peripheral line',
      unit: 'mL/kg/day',
      numerator: `GIR of the glucose bag × ${GIR_DIVISOR}`,
      denominator: 'peripheral limit %',
    },
    { name: 'Glucose', unit: 'g/kg/day', numerator: 'glucose % × mL/kg/day', denominator: '100' },
    {
      name: 'Osmolarity',
      unit: 'mOsm/L',
      numerator: `glucose % × ${GLUCOSE_FACTORS[labelling].osmolarityPerPct}`,
      note: `Approximate, and for glucose only. ${formatLabellingNote(labelling)}`,
    },
  ];
}

export function listNutritionFormulas(labelling: GlucoseLabelling): Formula[] {
  const iv = getIvKcalPerG(labelling);
  const feed = FEED_KCAL_PER_G;
  return [
    {
      name: 'Each nutrient',
      unit: 'g/kg/day',
      numerator: 'g per 100 mL × mL/kg/day',
      denominator: '100',
      note: 'Carbohydrate includes IV glucose. GIR with feeds counts all feed carbohydrate as absorbed glucose.',
    },
    {
      name: 'IV energy',
      unit: 'kcal/kg/day',
      numerator: `glucose × ${iv.carbohydrate}\n+ amino acids × ${iv.protein}\n+ lipid × ${iv.lipid}`,
      note: `Each nutrient in g/kg/day, by its kcal/g. ${formatLabellingNote(labelling)}`,
    },
    {
      name: 'Feed energy',
      unit: 'kcal/kg/day',
      numerator: 'kcal per 100 mL × mL/kg/day',
      denominator: '100',
    },
    {
      name: 'Energy split',
      unit: '%',
      numerator: 'kcal from one nutrient × 100',
      denominator: 'kcal from all three',
      note: `Feeds count ${feed.carbohydrate} kcal/g for carbohydrate, ${feed.protein} for protein and ${feed.lipid} for fat.`,
    },
  ];
}
