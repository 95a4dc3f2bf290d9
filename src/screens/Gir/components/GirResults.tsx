import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';

import { CalculationSteps } from '@/components/clinical/CalculationSteps';
import { CopySummaryButton } from '@/components/clinical/CopySummaryButton';
import { WarningList } from '@/components/clinical/WarningList';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { Panel } from '@/components/ui/Panel';
import { Separator } from '@/components/ui/Separator';
import type { GirResult } from '@/domain/gir/girResult';
import type { PeripheralOption } from '@/domain/gir/peripheralOption';
import { convertToDecimalText } from '@/domain/parseDecimal';
import { useAppSelector } from '@/store/StoreContext';

import { listGirSteps } from '../girCalculationSteps';
import { buildGirSummary } from '../girSummary';
import { GirResultCard } from './GirResultCard';
import { GirScale } from './GirScale';
import { GirTiles } from './GirTiles';
import { PeripheralOptionNotice } from './PeripheralOptionNotice';

interface GirResultsProps {
  result: GirResult | undefined;
  peripheralOption: PeripheralOption | null;
  prompt: string;
}

function openBagInMixer({ concentrationPct, dailyBagVolumeMl }: GirResult): void {
  router.navigate({
    pathname: '/mixer',
    params: {
      targetPct: convertToDecimalText(concentrationPct),
      targetVolumeMl: convertToDecimalText(dailyBagVolumeMl),
    },
  });
}

/** The result card, its actions and the supporting figures. */
export function GirResults({ result, peripheralOption, prompt }: GirResultsProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);

  return (
    <>
      {result && <WarningList warnings={result.warnings} route={result.route} />}
      <GirResultCard result={result} prompt={prompt} />
      <ButtonPair>
        <ActionButton
          label="Make this bag"
          icon={FlaskConical}
          tone="primary"
          disabled={!result}
          onPress={() => result && openBagInMixer(result)}
        />
        <CopySummaryButton buildSummary={result && (() => buildGirSummary(result, settings))} />
      </ButtonPair>
      {peripheralOption && <PeripheralOptionNotice option={peripheralOption} />}
      <GirTiles result={result} />
      <GirScale result={result} />
      <Panel>
        <DisclosureRow
          icon={Table2}
          title="Rate table"
          subtitle="GIR at nearby rates and strengths"
          onPress={() => router.navigate('/rate-table')}
        />
        <Separator />
        <CalculationSteps
          listSteps={result && (() => listGirSteps(result, settings.glucoseLabelling))}
        />
      </Panel>
    </>
  );
}
