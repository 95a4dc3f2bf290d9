import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';

import { SOURCE_ICONS } from '@/components/clinical/sourceIcons';
import { NumberFieldRow } from '@/components/ui/field/NumberFieldRow';
import { Separator } from '@/components/ui/Separator';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { useActions, useAppSelector } from '@/store/StoreContext';

import { useSettingDraft } from '../hooks/useSettingDraft';

/** The strengths of the unit's amino acid solution and lipid emulsion. */
export function IvNutritionPanel(): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const { updateSettings } = useActions();

  const aminoAcids = useSettingDraft({
    quantity: 'aminoGPer100',
    savedText: settings.aminoGPer100,
    onSave: (aminoGPer100) => updateSettings({ aminoGPer100 }),
  });
  const lipid = useSettingDraft({
    quantity: 'lipidPct',
    savedText: settings.lipidPct,
    onSave: (lipidPct) => updateSettings({ lipidPct }),
  });

  return (
    <TitledPanel title="IV nutrition" icon={Syringe}>
      <NumberFieldRow {...SOURCE_ICONS.amino} field={aminoAcids} />
      <Separator />
      <NumberFieldRow {...SOURCE_ICONS.lipid} field={lipid} />
    </TitledPanel>
  );
}
