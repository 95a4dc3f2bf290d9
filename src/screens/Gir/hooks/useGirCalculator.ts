import type { KeyboardBarProps } from '@/components/layout/KeyboardBar';
import type { FieldErrors } from '@/domain/fieldError';
import type { GirResult } from '@/domain/gir/girResult';
import { findPeripheralOption, type PeripheralOption } from '@/domain/gir/peripheralOption';
import { formatFormPrompt } from '@/format/prompts';
import { PERIPHERAL_ROUTE_NOTE } from '@/format/routeMessages';
import { formatOtherFluidName } from '@/format/rowNames';
import { listWarningHeadlines } from '@/format/warningMessages';
import { useGirOutcome } from '@/hooks/useGirOutcome';
import { useAppSelector } from '@/store/StoreContext';

import { formatGirHeadline } from '../girText';

interface GirCalculator {
  result: GirResult | undefined;
  peripheralOption: PeripheralOption | null;
  errors: FieldErrors | undefined;
  status: KeyboardBarProps;
  footnotes: string[];
}

/** Derives everything that the GIR screen shows from the current entries. */
export function useGirCalculator(): GirCalculator {
  const otherFluids = useAppSelector((state) => state.gir.otherFluids);
  const limitPct = useAppSelector((state) => state.settings.peripheralLimitPct);
  const { ok, value: result, error } = useGirOutcome();

  if (!ok) {
    const text = formatFormPrompt(error, otherFluids.map(formatOtherFluidName));
    return {
      result,
      peripheralOption: null,
      errors: error.fields,
      status: { text },
      footnotes: [],
    };
  }

  const peripheralOption = findPeripheralOption(result, limitPct);
  const [warning] = listWarningHeadlines(result.warnings, result.route);
  return {
    result,
    peripheralOption,
    errors: undefined,
    status: { text: formatGirHeadline(result), warning },
    footnotes: result.route === 'peripheral' || peripheralOption ? [PERIPHERAL_ROUTE_NOTE] : [],
  };
}
