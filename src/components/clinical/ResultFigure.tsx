import type { ReactElement } from 'react';

import { FigureText } from '../ui/FigureText';

interface ResultFigureProps {
  figure: string;
  unit: string;
}

/** The main figure of a result card. */
export function ResultFigure({ figure, unit }: ResultFigureProps): ReactElement {
  return (
    <FigureText
      variant="result"
      color="onHero"
      figure={figure}
      unit={unit}
      unitVariant="largeUnit"
      unitColor="onHeroVariant"
    />
  );
}
