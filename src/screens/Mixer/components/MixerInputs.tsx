import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NumberInputProps } from '@/components/ui/field/NumberInput';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import type { FieldErrors } from '@/domain/fieldError';
import type { MixerMode } from '@/domain/mixer/mixerForm';
import { describeFieldError } from '@/format/fieldMessages';
import { useActions, useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { AdjustBagFields } from './AdjustBagFields';
import { MakeBagFields } from './MakeBagFields';

const MODE_SEGMENTS: Segment<MixerMode>[] = [
  { value: 'make', label: 'Make new bag' },
  { value: 'adjust', label: 'Adjust existing bag' },
];

interface MixerInputsProps {
  errors: FieldErrors | undefined;
}

/** The mode, and its fields. Both modes share the target strength. */
export function MixerInputs({ errors }: MixerInputsProps): ReactElement {
  const form = useAppSelector((state) => state.mixer);
  const { updateMixer } = useActions();
  const ModeFields = form.mode === 'make' ? MakeBagFields : AdjustBagFields;

  const targetField: NumberInputProps = {
    label: 'Target strength',
    unit: '%',
    text: form.targetPct,
    error: describeFieldError(errors?.targetPct),
    onChangeText: (targetPct) => updateMixer({ targetPct }),
  };

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Task"
        segments={MODE_SEGMENTS}
        value={form.mode}
        onChange={(mode) => updateMixer({ mode })}
      />
      <Panel style={styles.fields}>
        <ModeFields form={form} errors={errors} targetField={targetField} />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10, padding: space.lg, paddingTop: space.md },
});
