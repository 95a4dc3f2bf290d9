import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultCard } from '@/components/clinical/ResultCard';
import { ResultFact } from '@/components/clinical/ResultFact';
import { AppText } from '@/components/ui/AppText';
import { FigureText } from '@/components/ui/FigureText';
import type { Recipe } from '@/domain/mixer/recipe';
import { formatFigure, formatQuantity } from '@/format/figures';
import type { ColorRole } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';
import { usePalette } from '@/theme/usePalette';

import {
  formatBackCheck,
  formatInstruction,
  getDisplayedRoute,
  listInstructions,
  type RecipeInstruction,
} from '../recipeText';
import { BagDiagram } from './BagDiagram';

interface RecipeStepProps {
  stepNumber: number;
  /** The colour of this step's part in the bag diagram. */
  color: ColorRole;
  instruction: RecipeInstruction;
}

interface RecipeCardProps {
  recipe: Recipe;
}

function RecipeStep({ stepNumber, color, instruction }: RecipeStepProps): ReactElement {
  const palette = usePalette();

  return (
    <View
      accessible
      role="group"
      aria-label={`Step ${stepNumber}: ${formatInstruction(instruction)}`}
      style={styles.step}
    >
      <View style={[styles.stepNumber, { backgroundColor: palette[color] }]}>
        <AppText variant="cellStrong" color="heroEnd">
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.stepText}>
        <AppText variant="label" color="onHeroVariant">
          {instruction.action}
        </AppText>
        <FigureText
          variant="recipeVolume"
          color="onHero"
          figure={formatFigure(instruction.volumeMl, 'mL')}
          unit="mL"
          unitVariant="largeUnit"
          unitColor="onHero"
        />
        <AppText variant="bodyMedium" color="onHero">
          {instruction.object}
        </AppText>
      </View>
    </View>
  );
}

/** The two numbered steps beside the bag that they make, with the back-check below. */
export function RecipeCard({ recipe }: RecipeCardProps): ReactElement {
  const { isNarrow, isVeryNarrow } = useLayout();
  const [firstInstruction, secondInstruction] = listInstructions(recipe);

  return (
    <ResultCard
      title="Recipe"
      route={getDisplayedRoute(recipe)}
      footer={<ResultFact icon={CircleCheck} text={formatBackCheck(recipe)} />}
    >
      <View style={styles.body}>
        <View style={styles.steps}>
          <RecipeStep stepNumber={1} color="bagBase" instruction={firstInstruction} />
          <RecipeStep stepNumber={2} color="bagAdditive" instruction={secondInstruction} />
        </View>
        {!isVeryNarrow && (
          <BagDiagram
            isCompact={isNarrow}
            additiveRatio={recipe.additive.volumeMl.div(recipe.input.volumeMl).valueOf()}
            label={formatQuantity(recipe.actualPct, '%')}
          />
        )}
      </View>
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', marginTop: space.sm, marginBottom: 2 },
  steps: { flex: 1, gap: space.md },
  step: { flexDirection: 'row', gap: 10 },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.full,
  },
  stepText: { flex: 1, paddingTop: 3 },
});
