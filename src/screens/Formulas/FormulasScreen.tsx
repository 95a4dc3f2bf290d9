import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Milk from 'lucide-react-native/icons/milk';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { DisclaimerNotice } from '@/components/clinical/DisclaimerNotice';
import { BackButton } from '@/components/layout/BackButton';
import { PageLayout } from '@/components/layout/PageLayout';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAppSelector } from '@/store/StoreContext';

import { FormulaPanel } from './components/FormulaPanel';
import { ReferencePanel } from './components/ReferencePanel';
import { RulePanel } from './components/RulePanel';
import {
  listGlucoseFormulas,
  listNutritionFormulas,
  MIXER_FORMULAS,
  VOLUME_FORMULAS,
} from './formulas';
import { ENTRY_RANGES, listThresholds, ROUNDING_RULES } from './rules';

/** Every formula, threshold and range, read from the constants that the calculations use. */
export function FormulasScreen(): ReactElement {
  const { glucoseLabelling, peripheralLimitPct } = useAppSelector((state) => state.settings);

  return (
    <PageLayout
      header={
        <ScreenHeader
          title="Formulas and references"
          subtitle="How Cotside reaches each figure"
          leading={<BackButton onPress={() => router.dismissTo('/settings')} />}
        />
      }
    >
      <FormulaPanel
        title="Glucose infusion"
        icon={Droplet}
        formulas={listGlucoseFormulas(glucoseLabelling)}
      />
      <FormulaPanel title="Volumes" icon={Gauge} formulas={VOLUME_FORMULAS} />
      <FormulaPanel title="Mixing" icon={FlaskConical} formulas={MIXER_FORMULAS} />
      <FormulaPanel
        title="Nutrition"
        icon={Milk}
        formulas={listNutritionFormulas(glucoseLabelling)}
      />
      <RulePanel
        title="Thresholds"
        icon={TriangleAlert}
        introduction="The red GIR warning tests the exact value. Amber cautions test the figure as shown."
        rules={listThresholds(peripheralLimitPct)}
      />
      <RulePanel
        title="Accepted entries"
        icon={Ruler}
        introduction="These are Cotside’s own entry checks, not clinical limits. An entry outside its range gives no result."
        rules={ENTRY_RANGES}
      />
      <RulePanel
        title="Rounding"
        icon={Calculator}
        introduction="Cotside calculates with exact fractions and rounds half up, once, for display. A concentration to prescribe and a recipe’s volumes are rounded first, and the figures that follow use them as shown."
        rules={ROUNDING_RULES}
      />
      <ReferencePanel />
      <DisclaimerNotice />
    </PageLayout>
  );
}
