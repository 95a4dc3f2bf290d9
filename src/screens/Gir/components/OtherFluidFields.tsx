import type { ReactElement } from 'react';

import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { FieldErrors } from '@/domain/fieldError';
import { parseOtherFluid, type OtherFluidForm } from '@/domain/gir/girForm';
import { describeFieldError } from '@/format/fieldMessages';
import { useDeferredWeightKg } from '@/hooks/useDeferredWeightKg';
import { useActions } from '@/store/StoreContext';

interface OtherFluidFieldsProps {
  fluid: OtherFluidForm;
  rowName: string;
}

function useOtherFluidErrors(fluid: OtherFluidForm): FieldErrors | undefined {
  const weightKg = useDeferredWeightKg();
  return parseOtherFluid(fluid, weightKg).error;
}

/** The rate and the glucose of one other fluid, validated on their own. */
export function OtherFluidFields({ fluid, rowName }: OtherFluidFieldsProps): ReactElement {
  const { replaceRow } = useActions().otherFluids;
  const errors = useOtherFluidErrors(fluid);

  return (
    <NumberFieldPair
      first={{
        label: 'Rate',
        rowName,
        unit: 'mL/h',
        text: fluid.rateMlH,
        error: describeFieldError(errors?.rateMlH),
        onChangeText: (rateMlH) => replaceRow({ ...fluid, rateMlH }),
      }}
      second={{
        label: 'Glucose',
        rowName,
        unit: '%',
        text: fluid.glucosePct,
        error: describeFieldError(errors?.glucosePct),
        onChangeText: (glucosePct) => replaceRow({ ...fluid, glucosePct }),
      }}
    />
  );
}
