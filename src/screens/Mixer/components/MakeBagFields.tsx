import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import type { FieldErrors } from '@/domain/fieldError';
import { selectStockPair, type MixerForm } from '@/domain/mixer/mixerForm';
import { listWeakerOptions, pickHighBag, pickLowBag } from '@/domain/mixer/stock';
import { describeFieldError } from '@/format/fieldMessages';
import { useActions, useAppSelector } from '@/store/StoreContext';

import { SolutionPicker } from './SolutionPicker';

interface MakeBagFieldsProps {
  form: MixerForm;
  errors: FieldErrors | undefined;
  targetField: NumberInputProps;
}

/** The target of a new bag, and the two solutions to make it from. */
export function MakeBagFields({ form, errors, targetField }: MakeBagFieldsProps): ReactElement {
  const stockBags = useAppSelector((state) => state.settings.stockBags);
  const { updateMixer } = useActions();
  const pair = selectStockPair(form, stockBags);

  return (
    <>
      <NumberFieldPair
        first={targetField}
        second={{
          label: 'Target volume',
          unit: 'mL',
          text: form.targetVolumeMl,
          error: describeFieldError(errors?.volume),
          onChangeText: (targetVolumeMl) => updateMixer({ targetVolumeMl }),
        }}
      />
      <SolutionPicker
        label="Weaker bag"
        optionsPct={listWeakerOptions(stockBags)}
        selectedPct={pair.lowBagPct}
        onPick={(pct) => updateMixer({ pickedPair: pickLowBag(stockBags, pair, pct) })}
      />
      <SolutionPicker
        label="Stronger bag"
        optionsPct={stockBags}
        selectedPct={pair.highBagPct}
        onPick={(pct) => updateMixer({ pickedPair: pickHighBag(stockBags, pair, pct) })}
      />
      {form.pickedPair && (
        <ActionButton
          label="Use nearest bags"
          icon={RotateCcw}
          shape="pill"
          onPress={() => updateMixer({ pickedPair: null })}
        />
      )}
    </>
  );
}
