import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VolumeUnitPicker } from '@/components/clinical/VolumeUnitPicker';
import { WeightField } from '@/components/clinical/WeightField';
import { NumberFieldPair } from '@/components/ui/field/NumberFieldPair';
import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { Separator } from '@/components/ui/Separator';
import type { FieldErrors } from '@/domain/fieldError';
import { isVolumeAnAllowance, type GirMode } from '@/domain/gir/girForm';
import { VOLUME_UNITS } from '@/domain/volume';
import { describeFieldError } from '@/format/fieldMessages';
import { useActions, useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { OtherFluidList } from './OtherFluidList';

const MODE_SEGMENTS: Segment<GirMode>[] = [
  { value: 'forward', label: 'Find concentration' },
  { value: 'reverse', label: 'Find GIR' },
];

interface GirInputsProps {
  errors: FieldErrors | undefined;
}

/** The weight, the mode, the main bag's fields and the other fluids. */
export function GirInputs({ errors }: GirInputsProps): ReactElement {
  const form = useAppSelector((state) => state.gir);
  const { updateGir } = useActions();

  const volumeField: NumberInputProps = {
    label: isVolumeAnAllowance(form) ? 'Total volume' : 'Glucose volume',
    unit: form.volumeUnit,
    text: form.volume,
    error: describeFieldError(errors?.volume),
    onChangeText: (volume) => updateGir({ volume }),
  };
  const targetField: NumberInputProps = {
    label: 'Target GIR',
    unit: 'mg/kg/min',
    text: form.targetGir,
    error: describeFieldError(errors?.targetGir),
    onChangeText: (targetGir) => updateGir({ targetGir }),
  };
  const concentrationField: NumberInputProps = {
    label: 'Running concentration',
    unit: '%',
    text: form.runningPct,
    error: describeFieldError(errors?.runningPct),
    onChangeText: (runningPct) => updateGir({ runningPct }),
  };

  return (
    <>
      <WeightField />
      <SegmentedControl
        accessibilityLabel="Calculation"
        segments={MODE_SEGMENTS}
        value={form.mode}
        onChange={(mode) => updateGir({ mode })}
      />
      <Panel>
        <View style={styles.mainBag}>
          <NumberFieldPair
            first={volumeField}
            second={form.mode === 'forward' ? targetField : concentrationField}
          />
          <VolumeUnitPicker
            units={VOLUME_UNITS}
            value={form.volumeUnit}
            onChange={(volumeUnit) => updateGir({ volumeUnit })}
          />
        </View>
        <Separator />
        <OtherFluidList />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  mainBag: { gap: 10, paddingHorizontal: space.lg, paddingVertical: space.md },
});
