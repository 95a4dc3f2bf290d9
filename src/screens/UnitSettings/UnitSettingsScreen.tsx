import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Fragment, useState, type ReactElement } from 'react';

import { PageLayout } from '@/components/layout/PageLayout';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ConfirmedActionButton } from '@/components/ui/ConfirmedActionButton';
import { useActions } from '@/store/StoreContext';

import { AboutSection } from './components/AboutSection';
import { FeedsPanel } from './components/FeedsPanel';
import { IvNutritionPanel } from './components/IvNutritionPanel';
import { LabellingPanel } from './components/LabellingPanel';
import { PeripheralLimitPanel } from './components/PeripheralLimitPanel';
import { StockBagsPanel } from './components/StockBagsPanel';
import { ThemePanel } from './components/ThemePanel';

/** The unit's defaults, the theme and the information about the app. */
export function UnitSettingsScreen(): ReactElement {
  const { restoreDefaultSettings } = useActions();
  const [restoreCount, setRestoreCount] = useState(0);

  function restoreDefaults(): void {
    restoreDefaultSettings();
    setRestoreCount(restoreCount + 1);
  }

  return (
    <PageLayout
      header={
        <ScreenHeader title="Settings" subtitle="Your unit’s defaults, saved on this device" />
      }
      keyboardBar={{ text: 'Tap Done to save' }}
    >
      <PeripheralLimitPanel />
      <StockBagsPanel />
      <LabellingPanel />
      {/* A new key remounts the number fields, which discards their drafts. */}
      <Fragment key={restoreCount}>
        <IvNutritionPanel />
        <FeedsPanel />
      </Fragment>
      <ThemePanel />
      <ConfirmedActionButton
        label="Restore defaults"
        icon={RotateCcw}
        dialogTitle="Restore defaults?"
        dialogMessage="Every setting returns to its original value. The weight and your entries stay."
        confirmLabel="Restore"
        onConfirm={restoreDefaults}
      />
      <AboutSection />
    </PageLayout>
  );
}
