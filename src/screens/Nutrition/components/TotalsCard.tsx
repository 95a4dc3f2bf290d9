import Droplets from 'lucide-react-native/icons/droplets';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactElement } from 'react';

import { ResultCard } from '@/components/clinical/ResultCard';
import { ResultFact } from '@/components/clinical/ResultFact';
import { ResultFigure } from '@/components/clinical/ResultFigure';
import { SEVERITY_ICONS } from '@/components/clinical/severityIcons';
import type { NutritionTotals } from '@/domain/nutrition/totals';
import { formatFigure, formatQuantity } from '@/format/figures';

interface TotalsCardProps {
  totals: NutritionTotals;
  centralSourcesText: string | null;
}

/** The day's energy and fluids. */
export function TotalsCard({ totals, centralSourcesText }: TotalsCardProps): ReactElement {
  const { total, hasFeeds, feedSharePct, route } = totals;
  const footer = (
    <>
      <ResultFact
        icon={Droplets}
        isProminent
        text={`Fluids ${formatQuantity(total.fluidMlKgDay, 'mL/kg/day')}`}
      />
      {hasFeeds && (
        <ResultFact icon={Milk} text={`Feeds ${formatQuantity(feedSharePct, '%')} of fluid`} />
      )}
      {centralSourcesText !== null && (
        <ResultFact icon={SEVERITY_ICONS.caution} text={centralSourcesText} />
      )}
    </>
  );

  return (
    <ResultCard title="Daily totals" route={route} footer={footer}>
      <ResultFigure figure={formatFigure(total.kcalKgDay, 'kcal/kg/day')} unit="kcal/kg/day" />
    </ResultCard>
  );
}
