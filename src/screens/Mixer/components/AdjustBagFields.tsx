import type { ReactElement } from 'react';

import { NumberField } from '@/components/ui/field/NumberField';
import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import type { FieldErrors } from '@/domain/fieldError';
import { selectAdditive, type MixerForm } from '@/domain/mixer/mixerForm';
import { describeFieldError } from '@/format/fieldMessages';
import { useActions, useAppSelector } from '@/store/StoreContext';

import { SolutionPicker } from './SolutionPicker';

interface AdjustBagFieldsProps {
  form: MixerForm;
  errors: FieldErrors | undefined;
  targetField: NumberInputProps;
}

/** The existing bag, its target strength and the solution to add. */
export function AdjustBagFields({ form, errors, targetField }: AdjustBagFieldsProps): ReactElement {
  const stockBags = useAppSelector((state) => state.settings.stockBags);
  const { updateMixer, discardUnavailableAdditive } = useActions();
  const { options, additivePct } = selectAdditive(form, stockBags);

  return (
    <>
      <NumberFieldPair
        first={{
          label: 'Current strength',
          unit: '%',
          text: form.currentPct,
          error: describeFieldError(errors?.currentPct),
          onChangeText: (currentPct) => updateMixer({ currentPct }),
          onBlur: discardUnavailableAdditive,
        }}
        second={{
          label: 'Current volume',
          unit: 'mL',
          text: form.currentVolumeMl,
          error: describeFieldError(errors?.volume),
          onChangeText: (currentVolumeMl) => updateMixer({ currentVolumeMl }),
        }}
      />
      <NumberField {...targetField} />
      <SolutionPicker
        label="Additive"
        optionsPct={options}
        selectedPct={additivePct}
        onPick={(pickedAdditivePct) => updateMixer({ pickedAdditivePct })}
      />
    </>
  );
}
