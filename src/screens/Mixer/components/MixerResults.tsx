import CircleCheck from 'lucide-react-native/icons/circle-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';

import { CalculationSteps } from '@/components/clinical/CalculationSteps';
import { CopySummaryButton } from '@/components/clinical/CopySummaryButton';
import { EmptyResultCard } from '@/components/clinical/EmptyResultCard';
import { WarningList } from '@/components/clinical/WarningList';
import { Panel } from '@/components/ui/Panel';
import type { Recipe } from '@/domain/mixer/recipe';
import { useAppSelector } from '@/store/StoreContext';

import { listMixerSteps } from '../mixerCalculationSteps';
import { buildMixerSummary } from '../mixerSummary';
import { RecipeCard } from './RecipeCard';

interface MixerResultsProps {
  recipe: Recipe | undefined;
  prompt: string;
  /** True when `prompt` says that the target is already met. */
  needsNoRecipe: boolean;
}

/** The recipe, its warnings, its summary and its working. */
export function MixerResults({ recipe, prompt, needsNoRecipe }: MixerResultsProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);

  return (
    <>
      {recipe ? (
        <>
          <WarningList warnings={recipe.warnings} route={recipe.route} />
          <RecipeCard recipe={recipe} />
        </>
      ) : (
        <EmptyResultCard
          title="Recipe"
          unit="mL"
          watermark={FlaskConical}
          prompt={prompt}
          promptIcon={needsNoRecipe ? CircleCheck : undefined}
        />
      )}
      <CopySummaryButton buildSummary={recipe && (() => buildMixerSummary(recipe, settings))} />
      <Panel>
        <CalculationSteps listSteps={recipe && (() => listMixerSteps(recipe))} />
      </Panel>
    </>
  );
}
