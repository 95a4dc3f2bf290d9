import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { PERIPHERAL_LIMITS_PCT } from '@/domain/settings';
import { formatPct } from '@/format/figures';
import { useActions, useAppSelector } from '@/store/StoreContext';

/** Selects the strongest glucose that the unit gives by a peripheral line. */
export function PeripheralLimitPanel(): ReactElement {
  const limitPct = useAppSelector((state) => state.settings.peripheralLimitPct);
  const { updateSettings } = useActions();

  return (
    <TitledPanel title="Peripheral line limit" icon={TriangleAlert} isPadded>
      <ChipGroup
        accessibilityLabel="Peripheral line limit"
        chipRole="radio"
        options={PERIPHERAL_LIMITS_PCT}
        selectedOptions={[limitPct]}
        formatLabel={formatPct}
        onPress={(peripheralLimitPct) => updateSettings({ peripheralLimitPct })}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        Anything stronger shows “Central line needed”.
      </AppText>
    </TitledPanel>
  );
}
