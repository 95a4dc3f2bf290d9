import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldLabel } from '@/components/ui/field/FieldLabel';
import { WATER_PCT } from '@/domain/mixer/stock';
import { formatPct } from '@/format/figures';

interface SolutionPickerProps {
  label: string;
  optionsPct: readonly number[];
  selectedPct: number;
  onPick: (concentrationPct: number) => void;
}

function formatOption(concentrationPct: number): string {
  return concentrationPct === WATER_PCT ? 'Water' : formatPct(concentrationPct);
}

/** A labelled choice of sterile water or a stock bag. */
export function SolutionPicker({
  label,
  optionsPct,
  selectedPct,
  onPick,
}: SolutionPickerProps): ReactElement {
  return (
    <View>
      <FieldLabel>{label}</FieldLabel>
      <ChipGroup
        accessibilityLabel={label}
        chipRole="radio"
        options={optionsPct}
        selectedOptions={[selectedPct]}
        formatLabel={formatOption}
        onPress={onPick}
      />
    </View>
  );
}
