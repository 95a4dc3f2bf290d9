import type { Fraction } from 'fraction.js';

import { sumValues, ZERO } from '../arithmetic';
import { calculateContent, calculateGir } from '../glucose';
import { convertToMlKgDay } from '../volume';
import type { Nutrient } from './composition';
import type { NutritionSource } from './source';

export interface NutrientIntake {
  gKgDay: Fraction;
  /** True when a source left this nutrient blank, so that the true intake can be higher. */
  isLowerBound: boolean;
}

/** What one source delivers, or several together. */
export interface Intake extends Record<Nutrient, NutrientIntake> {
  fluidMlKgDay: Fraction;
  kcalKgDay: Fraction;
  /** Counts all carbohydrate as glucose, so it is an estimate for a feed. */
  girMgKgMin: Fraction;
}

export function calculateIntake(
  { volume, composition }: NutritionSource,
  weightKg: Fraction,
): Intake {
  const fluidMlKgDay = convertToMlKgDay(volume, weightKg);
  const calculateNutrient = (gramsPer100Ml: Fraction | null): NutrientIntake => ({
    gKgDay: calculateContent(gramsPer100Ml ?? ZERO, fluidMlKgDay),
    isLowerBound: gramsPer100Ml === null,
  });

  return {
    fluidMlKgDay,
    kcalKgDay: calculateContent(composition.kcal, fluidMlKgDay),
    girMgKgMin: calculateGir(composition.grams.carbohydrate, fluidMlKgDay),
    carbohydrate: calculateNutrient(composition.grams.carbohydrate),
    protein: calculateNutrient(composition.grams.protein),
    lipid: calculateNutrient(composition.grams.lipid),
  };
}

export function sumIntakes(intakes: readonly Intake[]): Intake {
  const sumNutrient = (nutrient: Nutrient): NutrientIntake => ({
    gKgDay: sumValues(intakes.map((intake) => intake[nutrient].gKgDay)),
    isLowerBound: intakes.some((intake) => intake[nutrient].isLowerBound),
  });

  return {
    fluidMlKgDay: sumValues(intakes.map((intake) => intake.fluidMlKgDay)),
    kcalKgDay: sumValues(intakes.map((intake) => intake.kcalKgDay)),
    girMgKgMin: sumValues(intakes.map((intake) => intake.girMgKgMin)),
    carbohydrate: sumNutrient('carbohydrate'),
    protein: sumNutrient('protein'),
    lipid: sumNutrient('lipid'),
  };
}
