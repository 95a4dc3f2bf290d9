import { router } from 'expo-router';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/clinical/Footnote';
import { BackButton } from '@/components/layout/BackButton';
import { PageLayout } from '@/components/layout/PageLayout';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconBox } from '@/components/ui/IconBox';
import { MessagePanel } from '@/components/ui/MessagePanel';
import type { GirResult } from '@/domain/gir/girResult';
import { buildRateTable } from '@/domain/gir/rateTable';
import { formatExactQuantity } from '@/format/figures';
import { formatFormPrompt } from '@/format/prompts';
import { PERIPHERAL_ROUTE_NOTE } from '@/format/routeMessages';
import { formatOtherFluidName } from '@/format/rowNames';
import { useGirOutcome } from '@/hooks/useGirOutcome';
import { useAppSelector } from '@/store/StoreContext';

import { RateGrid } from './components/RateGrid';

function returnToGir(): void {
  router.dismissTo('/');
}

function formatSubtitle(result: GirResult | undefined): string {
  if (!result) return 'GIR at nearby rates and strengths';

  const { weightKg, otherFluids } = result.input;
  const subtitle = `GIR in mg/kg/min for ${formatExactQuantity(weightKg, 'kg')}`;
  return otherFluids.length > 0 ? `${subtitle}, with the other fluids counted` : subtitle;
}

/** A read-only table of GIR at rates and strengths near the current ones. */
export function RateTableScreen(): ReactElement {
  const outcome = useGirOutcome();
  const limitPct = useAppSelector((state) => state.settings.peripheralLimitPct);
  const otherFluids = useAppSelector((state) => state.gir.otherFluids);
  const rateNotes =
    otherFluids.length > 0 ? ['Rates and volumes are for the glucose bag alone.'] : [];

  return (
    <PageLayout
      header={
        <ScreenHeader
          title="Rate table"
          subtitle={formatSubtitle(outcome.value)}
          leading={<BackButton onPress={returnToGir} />}
        />
      }
    >
      {outcome.ok ? (
        <>
          <RateGrid table={buildRateTable(outcome.value, limitPct)} />
          <Footnote notes={[...rateNotes, PERIPHERAL_ROUTE_NOTE]} />
        </>
      ) : (
        <MessagePanel
          illustration={<IconBox icon={Table2} size={56} />}
          title="The table needs a result"
          message={`${formatFormPrompt(outcome.error, otherFluids.map(formatOtherFluidName))} on the GIR screen.`}
        >
          <ActionButton label="Back to GIR" tone="primary" onPress={returnToGir} />
        </MessagePanel>
      )}
    </PageLayout>
  );
}
