import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { GLUCOSE_LABELLINGS } from '@/domain/settings';
import { describeGlucoseFactors, LABELLING_NAMES } from '@/format/labelling';
import { useActions, useAppSelector } from '@/store/StoreContext';

/** Selects the form of glucose that a bag's percentage refers to. */
export function LabellingPanel(): ReactElement {
  const labelling = useAppSelector((state) => state.settings.glucoseLabelling);
  const { updateSettings } = useActions();

  return (
    <TitledPanel title="Glucose labelling" icon={Tag} isPadded>
      <ChipGroup
        accessibilityLabel="Glucose labelling"
        chipRole="radio"
        options={GLUCOSE_LABELLINGS}
        selectedOptions={[labelling]}
        formatLabel={(option) => LABELLING_NAMES[option]}
        onPress={(glucoseLabelling) => updateSettings({ glucoseLabelling })}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {`Counts ${describeGlucoseFactors(labelling)}. UK bags are labelled anhydrous. GIR and recipes do not change.`}
      </AppText>
    </TitledPanel>
  );
}
