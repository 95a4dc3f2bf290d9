import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';

import { convertToDecimalText } from '@/domain/parseDecimal';
import { parseWeight } from '@/domain/parseField';
import { needsWeightConfirmation } from '@/domain/patient';
import { formatRecentTime } from '@/format/dates';
import { describeFieldError } from '@/format/fieldMessages';
import { formatRange } from '@/format/ranges';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useActions, useAppSelector } from '@/store/StoreContext';

import { SameBabyPrompt } from './SameBabyPrompt';
import { ActionButton } from '../ui/ActionButton';
import { NumberFieldRow } from '../ui/field/NumberFieldRow';
import { Panel } from '../ui/Panel';

/** The weight that GIR and Nutrition share, with the time at which it was entered. */
export function WeightField(): ReactElement {
  const patient = useAppSelector((state) => state.patient);
  const { setWeight, confirmWeight } = useActions();
  const nowMs = useCurrentTime();

  const { ok: isValid, error } = parseWeight(patient.weightKg);
  const suggestedText =
    error?.code === 'weightInGrams' ? convertToDecimalText(error.weightKg) : null;

  return (
    <Panel>
      <NumberFieldRow
        icon={Baby}
        caption={
          isValid
            ? `Entered ${formatRecentTime(patient.enteredAtMs, nowMs)}`
            : formatRange('weightKg')
        }
        field={{
          label: 'Weight',
          unit: 'kg',
          text: patient.weightKg,
          error: describeFieldError(error),
          onChangeText: setWeight,
        }}
        errorAction={
          suggestedText !== null && (
            <ActionButton
              label={`Use ${suggestedText} kg`}
              shape="pill"
              onPress={() => setWeight(suggestedText)}
            />
          )
        }
      />
      {isValid && needsWeightConfirmation(patient, nowMs) && (
        <SameBabyPrompt onConfirm={confirmWeight} />
      )}
    </Panel>
  );
}
