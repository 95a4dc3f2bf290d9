import type { GirForm } from '@/domain/gir/girForm';
import { buildRateTable, type RateTable, type RateTableRow } from '@/domain/gir/rateTable';

import { buildOtherFluid } from '../../support/builders';
import { calculateGirResult } from '../../support/results';

function buildTable(overrides: Partial<GirForm>): RateTable {
  return buildRateTable(calculateGirResult({ mode: 'reverse', ...overrides }, '2'), 12.5);
}

function findCurrentRow(overrides: Partial<GirForm>): RateTableRow | undefined {
  return buildTable(overrides).rows.find((row) => row.isCurrent);
}

describe('rows', () => {
  it.each([
    ['90', [50, 60, 70, 80, 90, 100, 110, 120, 130]],
    ['20', [10, 20, 30, 40, 50, 60]],
    ['10.04', [10.04, 20.04, 30.04, 40.04, 50.04]],
    ['0.04', [0.04, 10.04, 20.04, 30.04, 40.04]],
    ['490', [450, 460, 470, 480, 490, 500]],
  ])('step by 10 around %s mL/kg/day, within the accepted range', (volume, expectedVolumes) => {
    expect(buildTable({ volume }).rows.map((row) => row.volumeMlKgDay.valueOf())).toEqual(
      expectedVolumes,
    );
  });

  it('give their rate in mL/h', () => {
    expect(findCurrentRow({ volume: '90' })?.rateMlH.toString()).toBe('7.5');
  });
});

describe('columns', () => {
  it.each([
    ['10', [5, 10, 12.5, 15, 20]],
    ['14.4', [5, 10, 12.5, 14.4, 20]],
    ['7.5', [7.5, 10, 12.5, 15, 20]],
    ['50', [5, 10, 12.5, 15, 50]],
  ])('replace the nearest strength with the current %s', (runningPct, expectedPcts) => {
    expect(
      buildTable({ runningPct }).columns.map((column) => column.concentrationPct.valueOf()),
    ).toEqual(expectedPcts);
  });

  it('are central above the limit', () => {
    expect(buildTable({}).columns.map((column) => column.isCentral)).toEqual([
      false,
      false,
      false,
      true,
      true,
    ]);
  });
});

describe('cells', () => {
  it('include the GIR of other fluids', () => {
    const row = findCurrentRow({ volume: '72', otherFluids: [buildOtherFluid('1.2', '10')] });

    expect(row?.cells.map((cell) => cell.girMgKgMin.valueOf())).toEqual([3.5, 6, 7.25, 8.5, 11]);
  });

  it('are high above GIR 12, but not at it', () => {
    expect(findCurrentRow({ volume: '115.2' })?.cells.map((cell) => cell.isHigh)).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
  });
});
