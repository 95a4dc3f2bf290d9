import { Fraction } from 'fraction.js';

import { findNearest } from '../arithmetic';
import { calculateGir, isHighGir, needsCentralLine } from '../glucose';
import { MAX_VOLUME_ML_KG_DAY } from '../limits';
import { roundToTenth } from '../precision';
import type { PeripheralLimitPct } from '../settings';
import { convertFromMlKgDay } from '../volume';
import type { GirResult } from './girResult';

const COMMON_CONCENTRATIONS_PCT = [5, 10, 12.5, 15, 20];
const VOLUME_OFFSETS_ML_KG_DAY = [-40, -30, -20, -10, 0, 10, 20, 30, 40];

export interface RateTableColumn {
  concentrationPct: Fraction;
  isCurrent: boolean;
  isCentral: boolean;
}

export interface RateTableCell {
  column: RateTableColumn;
  /** Includes the other fluids. */
  girMgKgMin: Fraction;
  isHigh: boolean;
}

export interface RateTableRow {
  volumeMlKgDay: Fraction;
  rateMlH: Fraction;
  isCurrent: boolean;
  cells: RateTableCell[];
}

export interface RateTable {
  columns: RateTableColumn[];
  rows: RateTableRow[];
}

function buildColumns(currentPct: Fraction, limitPct: PeripheralLimitPct): RateTableColumn[] {
  const replacedPct = findNearest(COMMON_CONCENTRATIONS_PCT, currentPct);
  return COMMON_CONCENTRATIONS_PCT.map((commonPct) => {
    const isCurrent = commonPct === replacedPct;
    const concentrationPct = isCurrent ? currentPct : new Fraction(commonPct);
    return { concentrationPct, isCurrent, isCentral: needsCentralLine(concentrationPct, limitPct) };
  });
}

function buildRow(
  result: GirResult,
  columns: RateTableColumn[],
  volumeMlKgDay: Fraction,
): RateTableRow {
  return {
    volumeMlKgDay,
    rateMlH: convertFromMlKgDay(volumeMlKgDay, 'mL/h', result.input.weightKg),
    isCurrent: volumeMlKgDay.equals(result.mainBag.volumeMlKgDay),
    cells: columns.map((column) => {
      const mainBagGir = calculateGir(column.concentrationPct, volumeMlKgDay);
      const girMgKgMin = mainBagGir.add(result.otherFluidsTotal.girMgKgMin);
      return { column, girMgKgMin, isHigh: isHighGir(girMgKgMin) };
    }),
  };
}

function hasEnterableVolume({ volumeMlKgDay }: RateTableRow): boolean {
  return roundToTenth(volumeMlKgDay).gt(0) && volumeMlKgDay.lte(MAX_VOLUME_ML_KG_DAY);
}

/** Tabulates GIR around the main bag's volume, omitting volumes that the GIR form rejects. */
export function buildRateTable(result: GirResult, limitPct: PeripheralLimitPct): RateTable {
  const columns = buildColumns(result.concentrationPct, limitPct);
  const rows = VOLUME_OFFSETS_ML_KG_DAY.map((offset) =>
    buildRow(result, columns, result.mainBag.volumeMlKgDay.add(offset)),
  );
  return { columns, rows: rows.filter((row) => row.isCurrent || hasEnterableVolume(row)) };
}
