import type { ReactElement } from 'react';

import type { VolumeEntry } from '@/domain/volume';

import { SegmentedControl } from '../ui/SegmentedControl';

interface VolumeUnitPickerProps<Unit> {
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** Selects the unit of a volume field. The typed number is not converted. */
export function VolumeUnitPicker<Unit extends VolumeEntry['unit']>({
  units,
  value,
  onChange,
}: VolumeUnitPickerProps<Unit>): ReactElement {
  return (
    <SegmentedControl
      accessibilityLabel="Volume unit"
      appearance="outlined"
      segments={units.map((unit) => ({
        value: unit,
        label: unit === 'mL/feed' ? 'Per feed' : unit,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
