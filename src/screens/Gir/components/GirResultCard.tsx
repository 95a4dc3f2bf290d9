import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { EmptyResultCard } from '@/components/clinical/EmptyResultCard';
import { ResultCard } from '@/components/clinical/ResultCard';
import { ResultFact } from '@/components/clinical/ResultFact';
import { ResultFigure } from '@/components/clinical/ResultFigure';
import { SEVERITY_ICONS } from '@/components/clinical/severityIcons';
import type { GirResult } from '@/domain/gir/girResult';
import { formatPct, formatQuantity } from '@/format/figures';
import { useAppSelector } from '@/store/StoreContext';

import { describeCentralGirFluids, formatGir, formatGirFigure } from '../girText';

interface GirResultCardProps {
  result: GirResult | undefined;
  prompt: string;
}

/** The concentration to prescribe or the GIR delivered, with the route and the rate. */
export function GirResultCard({ result, prompt }: GirResultCardProps): ReactElement {
  const isForward = useAppSelector((state) => state.gir.mode === 'forward');
  const limitPct = useAppSelector((state) => state.settings.peripheralLimitPct);
  const title = isForward ? 'Prescribe' : 'GIR delivered';

  if (!result) {
    const unit = isForward ? '% glucose' : 'mg/kg/min';
    return <EmptyResultCard title={title} unit={unit} watermark={Droplet} prompt={prompt} />;
  }

  const centralFluidsText = describeCentralGirFluids(result, limitPct);
  const footer = (
    <>
      <ResultFact icon={Gauge} text={formatQuantity(result.rateMlH, 'mL/h')} isProminent />
      {isForward && <ResultFact icon={Target} text={`Target ${formatGir(result)}`} />}
      {result.input.otherFluids.length > 0 && (
        <ResultFact
          icon={Droplets}
          text={`Total ${formatQuantity(result.totalFluidsMlKgDay, 'mL/kg/day')}`}
        />
      )}
      {centralFluidsText !== null && (
        <ResultFact icon={SEVERITY_ICONS.caution} text={centralFluidsText} />
      )}
    </>
  );

  return (
    <ResultCard title={title} route={result.route} footer={footer}>
      {isForward ? (
        <ResultFigure figure={formatPct(result.concentrationPct)} unit="glucose" />
      ) : (
        <ResultFigure figure={formatGirFigure(result)} unit="mg/kg/min" />
      )}
    </ResultCard>
  );
}
