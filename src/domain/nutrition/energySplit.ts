import type { Fraction } from 'fraction.js';

import { sumValues } from '../arithmetic';
import type { GlucoseLabelling } from '../settings';
import { FEED_KCAL_PER_G, getIvKcalPerG, NUTRIENTS, type Nutrient } from './composition';
import type { Intake } from './intake';

interface ExactShare {
  nutrient: Nutrient;
  exactPct: Fraction;
}

export interface EnergyShare extends ExactShare {
  /** An integer. The shares of one split add up to 100. */
  roundedPct: number;
}

/** Largest remainder method: round down, then give the missing points to the largest remainders. */
function roundShares(shares: ExactShare[]): EnergyShare[] {
  const getRemainder = (share: ExactShare): Fraction => share.exactPct.mod(1);
  const missingPointCount = sumValues(shares.map(getRemainder)).valueOf();
  const sharesToRoundUp = [...shares]
    .sort((first, second) => getRemainder(second).compare(getRemainder(first)))
    .slice(0, missingPointCount);

  return shares.map((share) => ({
    ...share,
    roundedPct: share.exactPct.floor().valueOf() + (sharesToRoundUp.includes(share) ? 1 : 0),
  }));
}

/** Returns each nutrient's share of energy, or null when a nutrient is unknown or all are 0. */
export function calculateEnergySplit(
  iv: Intake,
  feeds: Intake,
  labelling: GlucoseLabelling,
): EnergyShare[] | null {
  if (NUTRIENTS.some((nutrient) => feeds[nutrient].isLowerBound)) return null;

  const ivKcalPerG = getIvKcalPerG(labelling);
  const calculateKcal = (nutrient: Nutrient): Fraction => {
    const ivKcal = iv[nutrient].gKgDay.mul(ivKcalPerG[nutrient]);
    return ivKcal.add(feeds[nutrient].gKgDay.mul(FEED_KCAL_PER_G[nutrient]));
  };
  const totalKcal = sumValues(NUTRIENTS.map(calculateKcal));
  if (totalKcal.equals(0)) return null;

  return roundShares(
    NUTRIENTS.map((nutrient) => ({
      nutrient,
      exactPct: calculateKcal(nutrient).mul(100).div(totalKcal),
    })),
  );
}
