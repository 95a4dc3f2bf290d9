import type { GirForm } from '@/domain/gir/girForm';
import { evaluateGir } from '@/domain/gir/girResult';
import type { PeripheralLimitPct } from '@/domain/settings';
import { formatExact, formatFigure } from '@/format/figures';
import { formatGirFigure } from '@/screens/Gir/girText';

import { formatErrorNames } from './errorNames';
import forwardCases from '../fixtures/gir-forward.json';
import reverseCases from '../fixtures/gir-reverse.json';
import publishedCases from '../fixtures/published-gir.json';
import { buildGirForm, buildOtherFluid, buildSettings } from '../support/builders';

type CaseInput = (typeof forwardCases | typeof reverseCases)[number]['input'];

function runCase({ weightKg, peripheralLimitPct, otherFluids, ...fields }: CaseInput): object {
  const form = buildGirForm({
    ...(fields as Partial<GirForm>),
    otherFluids: otherFluids.map((fluid) => buildOtherFluid(fluid.rateMlH, fluid.glucosePct)),
  });
  const settings = buildSettings({
    peripheralLimitPct: Number(peripheralLimitPct) as PeripheralLimitPct,
  });
  const { ok, value: result, error } = evaluateGir(form, weightKg, settings);
  if (!ok) return { error: formatErrorNames(error) };

  const warningCodes = result.warnings.map((warning) => warning.code);
  return {
    concentrationPct: form.mode === 'forward' ? formatExact(result.concentrationPct) : undefined,
    girMgKgMin: formatGirFigure(result),
    rateMlH: formatFigure(result.rateMlH, 'mL/h'),
    glucoseGKgDay: formatFigure(result.glucoseGKgDay, 'g/kg/day'),
    totalFluidsMlKgDay: formatFigure(result.totalFluidsMlKgDay, 'mL/kg/day'),
    osmolarity: formatFigure(result.osmolarity, 'mOsm/L'),
    route: result.route,
    highGir: warningCodes.includes('highGir'),
    cautions: warningCodes.filter((code) => code !== 'highGir'),
  };
}

it.each(forwardCases)('matches forward reference case %#', ({ input, expected }) => {
  expect(runCase(input)).toEqual(expected);
});

it.each(reverseCases)('matches reverse reference case %#', ({ input, expected }) => {
  expect(runCase(input)).toEqual(expected);
});

it.each(publishedCases)(
  'rounds to the published GIR $girMgKgMin for $concentrationPct percent at $volumeMlKgDay mL/kg/day',
  ({ concentrationPct, volumeMlKgDay, girMgKgMin }) => {
    const form = buildGirForm({
      mode: 'reverse',
      runningPct: `${concentrationPct}`,
      volume: `${volumeMlKgDay}`,
    });

    const result = evaluateGir(form, '1', buildSettings()).value;

    expect(result?.girMgKgMin.round().valueOf()).toBe(girMgKgMin);
  },
);
