import Info from 'lucide-react-native/icons/info';
import Milk from 'lucide-react-native/icons/milk';
import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, type ReactElement } from 'react';

import { CopySummaryButton } from '@/components/clinical/CopySummaryButton';
import { EmptyResultCard } from '@/components/clinical/EmptyResultCard';
import { WarningList } from '@/components/clinical/WarningList';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { ConfirmedActionButton } from '@/components/ui/ConfirmedActionButton';
import { Notice } from '@/components/ui/Notice';
import type { NutritionTotals } from '@/domain/nutrition/totals';
import { formatCount } from '@/format/lists';
import { addSourceNames } from '@/format/rowNames';
import { useActions, useAppSelector } from '@/store/StoreContext';
import { useLayout } from '@/theme/useLayout';

import { buildNutritionSummary } from '../nutritionSummary';
import { describeCentralSources, listLowerBoundNotes } from '../nutritionText';
import { EnergySplitPanel } from './EnergySplitPanel';
import { NutrientTable } from './NutrientTable';
import { SourceTable } from './SourceTable';
import { TotalsCard } from './TotalsCard';

interface NutritionResultsProps {
  totals: NutritionTotals | undefined;
  prompt: string;
}

/** The totals, their breakdowns and their actions. With no source, only a tablet shows them. */
export function NutritionResults({ totals, prompt }: NutritionResultsProps): ReactElement | null {
  const settings = useAppSelector((state) => state.settings);
  const sourceCount = useAppSelector((state) => state.nutrition.sources.length);
  const { clearRows } = useActions().sources;
  const { isTwoPane } = useLayout();
  // The table by source has up to 155 figures, so it renders directly after the totals.
  const deferredTotals = useDeferredValue(totals);
  if (sourceCount === 0 && !isTwoPane) return null;

  const sources = totals ? addSourceNames(totals.sources, settings) : [];
  const lowerBoundNotes = listLowerBoundNotes(sources);

  return (
    <>
      {totals ? (
        <>
          <WarningList warnings={totals.warnings} route={totals.route} />
          <TotalsCard
            totals={totals}
            centralSourcesText={describeCentralSources(sources, settings.peripheralLimitPct)}
          />
        </>
      ) : (
        <EmptyResultCard title="Daily totals" unit="kcal/kg/day" watermark={Milk} prompt={prompt} />
      )}
      <NutrientTable totals={totals} />
      {lowerBoundNotes.length > 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          title="Why “at least”"
          detail={lowerBoundNotes.join('\n')}
        />
      )}
      {totals?.energySplit && <EnergySplitPanel shares={totals.energySplit} />}
      {totals && deferredTotals && <SourceTable totals={deferredTotals} />}
      {sourceCount > 0 && (
        <ButtonPair>
          <CopySummaryButton
            tone="primary"
            buildSummary={totals && (() => buildNutritionSummary(totals, settings))}
          />
          <ConfirmedActionButton
            label="Clear all"
            icon={Trash}
            dialogTitle="Clear all sources?"
            dialogMessage={`This removes ${formatCount(sourceCount, 'source')}. The weight stays.`}
            confirmLabel="Clear all"
            onConfirm={clearRows}
          />
        </ButtonPair>
      )}
    </>
  );
}
