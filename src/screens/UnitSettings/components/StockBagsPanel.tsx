import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { STOCK_BAGS_PCT } from '@/domain/settings';
import { formatPct } from '@/format/figures';
import { useActions, useAppSelector } from '@/store/StoreContext';

/** Selects the glucose bags that Mixer can use. */
export function StockBagsPanel(): ReactElement {
  const stockBags = useAppSelector((state) => state.settings.stockBags);
  const { toggleStockBag } = useActions();
  const instruction =
    stockBags.length === 1
      ? 'The last bag stays ticked, because Mixer needs at least one.'
      : 'Tick the bags your unit carries.';

  return (
    <TitledPanel title="Glucose stock bags" icon={FlaskConical} isPadded>
      <ChipGroup
        accessibilityLabel="Glucose stock bags"
        chipRole="checkbox"
        options={STOCK_BAGS_PCT}
        selectedOptions={stockBags}
        formatLabel={formatPct}
        onPress={toggleStockBag}
      />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
      >{`${instruction} Sterile water is always available.`}</AppText>
    </TitledPanel>
  );
}
