import { Fraction } from 'fraction.js';

import { sumValues, ZERO } from '../arithmetic';
import type { FieldErrors, ParseResult } from '../fieldError';
import { GLUCOSE_FACTORS } from '../glucose';
import type { Quantity } from '../limits';
import { createFailure, createSuccess, type Outcome } from '../outcome';
import { parseQuantity } from '../parseField';
import type { FeedValues, GlucoseLabelling, UnitSettings } from '../settings';
import type { SourceForm } from './sourceForm';

export const NUTRIENTS = ['carbohydrate', 'protein', 'lipid'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

const AMINO_ACID_KCAL_PER_G = 4;
const IV_LIPID_KCAL_PER_G = 10;

/** Used for the energy split only. A feed's energy total uses its kcalPer100. */
export const FEED_KCAL_PER_G: Record<Nutrient, number> = { carbohydrate: 4, protein: 4, lipid: 9 };

/** The content of 100 mL. A nutrient is null when it was left blank. */
export interface Composition {
  kcal: Fraction;
  grams: { carbohydrate: Fraction; protein: Fraction | null; lipid: Fraction | null };
}

type CompositionOutcome = Outcome<Composition, FieldErrors>;

export function getIvKcalPerG(labelling: GlucoseLabelling): Record<Nutrient, number> {
  return {
    carbohydrate: GLUCOSE_FACTORS[labelling].kcalPerG,
    protein: AMINO_ACID_KCAL_PER_G,
    lipid: IV_LIPID_KCAL_PER_G,
  };
}

function createIvComposition(
  nutrients: Partial<Record<Nutrient, Fraction>>,
  { glucoseLabelling }: UnitSettings,
): CompositionOutcome {
  const grams = { carbohydrate: ZERO, protein: ZERO, lipid: ZERO, ...nutrients };
  const kcalPerG = getIvKcalPerG(glucoseLabelling);
  const kcal = sumValues(NUTRIENTS.map((nutrient) => grams[nutrient].mul(kcalPerG[nutrient])));
  return createSuccess({ kcal, grams });
}

function parseOptionalQuantity(text: string, quantity: Quantity): ParseResult<Fraction | null> {
  const parsed = parseQuantity(text, quantity);
  return parsed.error?.code === 'missingField' ? createSuccess(null) : parsed;
}

function parseFeedValues(values: FeedValues): CompositionOutcome {
  const kcal = parseQuantity(values.kcalPer100, 'kcalPer100');
  const carbohydrate = parseQuantity(values.carbPer100, 'carbPer100');
  const protein = parseOptionalQuantity(values.proteinPer100, 'proteinPer100');
  const fat = parseOptionalQuantity(values.fatPer100, 'fatPer100');
  if (!kcal.ok || !carbohydrate.ok || !protein.ok || !fat.ok) {
    return createFailure({
      kcalPer100: kcal.error,
      carbPer100: carbohydrate.error,
      proteinPer100: protein.error,
      fatPer100: fat.error,
    });
  }
  return createSuccess({
    kcal: kcal.value,
    grams: { carbohydrate: carbohydrate.value, protein: protein.value, lipid: fat.value },
  });
}

/** Reduces a source of any type to its composition, from its own fields or from `settings`. */
export function parseComposition(form: SourceForm, settings: UnitSettings): CompositionOutcome {
  switch (form.type) {
    case 'ivGlucose':
    case 'drug': {
      const glucose = parseQuantity(form.glucosePct, 'concentrationPct');
      if (!glucose.ok) return createFailure({ glucosePct: glucose.error });
      return createIvComposition({ carbohydrate: glucose.value }, settings);
    }
    case 'pn': {
      const glucose = parseQuantity(form.glucosePct, 'concentrationPct');
      const aminoAcids = parseQuantity(form.aminoGPer100, 'pnAminoGPer100');
      if (!glucose.ok || !aminoAcids.ok) {
        return createFailure({ glucosePct: glucose.error, aminoGPer100: aminoAcids.error });
      }
      return createIvComposition(
        { carbohydrate: glucose.value, protein: aminoAcids.value },
        settings,
      );
    }
    case 'amino':
      return createIvComposition({ protein: new Fraction(settings.aminoGPer100) }, settings);
    case 'lipid':
      return createIvComposition({ lipid: new Fraction(settings.lipidPct) }, settings);
    case 'breastMilk':
    case 'standard':
    case 'preterm':
      return parseFeedValues(settings.feeds[form.type]);
    case 'fortified':
      return parseFeedValues(form);
  }
}
