import { Fraction } from 'fraction.js';

import { findNearest } from '../arithmetic';

export const WATER_PCT = 0;

/** The concentrations of the unit's stock bags: ascending and never empty. */
type StockBags = readonly number[];

/** Two solutions to mix, with lowBagPct < highBagPct. */
export interface StockPair {
  lowBagPct: number;
  highBagPct: number;
}

function findNextWeaker(stockBags: StockBags, bagPct: number): number {
  return Math.max(WATER_PCT, ...stockBags.filter((pct) => pct < bagPct));
}

function findNextStronger(stockBags: StockBags, bagPct: number): number {
  return Math.min(...stockBags.filter((pct) => pct > bagPct));
}

/** Lists water and every stock bag except the strongest. */
export function listWeakerOptions(stockBags: StockBags): number[] {
  return [WATER_PCT, ...stockBags.slice(0, -1)];
}

export function hasBagAbove(stockBags: StockBags, targetPct: Fraction): boolean {
  return stockBags.some((pct) => targetPct.lt(pct));
}

/**
 * Returns the stock bags on either side of `targetPct`. Water is selected only when there is one
 * stock bag: 1.25 mistyped for 12.5 must give an error, not a bag of mostly water.
 */
export function findNearestPair(stockBags: StockBags, targetPct: Fraction | undefined): StockPair {
  const options = stockBags.length === 1 ? [WATER_PCT, ...stockBags] : stockBags;
  const lowOptions = options.slice(0, -1);
  const highOptions = options.slice(1);
  if (!targetPct)
    return { lowBagPct: Math.min(...lowOptions), highBagPct: Math.min(...highOptions) };

  return {
    lowBagPct: lowOptions.findLast((pct) => targetPct.gt(pct)) ?? Math.min(...lowOptions),
    highBagPct: highOptions.find((pct) => targetPct.lt(pct)) ?? Math.max(...highOptions),
  };
}

/** Sets lowBagPct, and raises highBagPct if the two would meet or cross. */
export function pickLowBag(stockBags: StockBags, pair: StockPair, lowBagPct: number): StockPair {
  return {
    lowBagPct,
    highBagPct: Math.max(pair.highBagPct, findNextStronger(stockBags, lowBagPct)),
  };
}

/** Sets highBagPct, and lowers lowBagPct if the two would meet or cross. */
export function pickHighBag(stockBags: StockBags, pair: StockPair, highBagPct: number): StockPair {
  return { lowBagPct: Math.min(pair.lowBagPct, findNextWeaker(stockBags, highBagPct)), highBagPct };
}

function replaceUnstockedBag(stockBags: StockBags, bagPct: number, otherBagPct: number): number {
  const candidates = stockBags.filter((pct) => pct !== otherBagPct);
  if (bagPct === WATER_PCT || candidates.length === 0) return WATER_PCT;
  return findNearest(candidates, new Fraction(bagPct));
}

/** Moves each bag of `pair` that is not in `stockBags` to the nearest one that is. */
export function restrictPairToStock(stockBags: StockBags, pair: StockPair): StockPair {
  const firstPct = replaceUnstockedBag(stockBags, pair.lowBagPct, pair.highBagPct);
  const secondPct = replaceUnstockedBag(stockBags, pair.highBagPct, firstPct);
  return { lowBagPct: Math.min(firstPct, secondPct), highBagPct: Math.max(firstPct, secondPct) };
}

/** Lists water and the stock bags stronger than `currentPct`, or all of them without one. */
export function listAdditiveOptions(
  stockBags: StockBags,
  currentPct: Fraction | undefined,
): number[] {
  return [WATER_PCT, ...stockBags.filter((pct) => !currentPct || currentPct.lt(pct))];
}
