import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/theme/useLayout';

import { AppText } from '../ui/AppText';
import { FigureText } from '../ui/FigureText';

interface ResultFigureProps {
  figure: string;
  unit: string;
}

/** The main figure of a result card. With large text, its unit goes directly under it. */
export function ResultFigure({ figure, unit }: ResultFigureProps): ReactElement {
  const { isNarrow, isVeryNarrow } = useLayout();

  return (
    <View accessible>
      <FigureText
        variant={isNarrow ? 'narrowResult' : 'result'}
        color="onHero"
        figure={figure}
        unit={isVeryNarrow ? undefined : unit}
        unitVariant="largeUnit"
        unitColor="onHeroVariant"
      />
      {isVeryNarrow && (
        <AppText variant="largeUnit" color="onHeroVariant">
          {unit}
        </AppText>
      )}
    </View>
  );
}
