import { Fraction } from 'fraction.js';

export const ZERO = new Fraction(0);

export function sumValues(values: readonly Fraction[]): Fraction {
  return values.reduce((sum, value) => sum.add(value), ZERO);
}

/** Returns the candidate closest to `target`, the earlier on a tie. `candidates` is not empty. */
export function findNearest<Candidate extends number>(
  candidates: readonly Candidate[],
  target: Fraction,
): Candidate {
  const getDistance = (candidate: Candidate): Fraction => target.sub(candidate).abs();
  return candidates.reduce((nearest, candidate) =>
    getDistance(candidate).lt(getDistance(nearest)) ? candidate : nearest,
  );
}
