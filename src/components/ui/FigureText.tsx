import type { ReactElement } from 'react';

import type { ColorRole } from '@/theme/palette';
import type { TextVariant } from '@/theme/textStyles';

import { AppText, type AppTextProps } from './AppText';

interface FigureTextProps extends Omit<AppTextProps, 'children'> {
  /** A number. Any text before its last ASCII space is a qualifier, such as "at least". */
  figure: string;
  /** Puts the qualifier on its own line, for a table column. */
  isQualifierAbove?: boolean;
  unit?: string;
  unitVariant?: TextVariant;
  unitColor?: ColorRole;
}

/** A large number, with its qualifier and unit in smaller type on the same baseline. */
export function FigureText({
  figure,
  isQualifierAbove,
  unit,
  unitVariant = 'unit',
  unitColor = 'onSurfaceVariant',
  ...textProps
}: FigureTextProps): ReactElement {
  const numberIndex = figure.lastIndexOf(' ') + 1;
  const qualifier = figure.slice(0, numberIndex).trim();

  return (
    <AppText {...textProps}>
      {qualifier !== '' && (
        <AppText variant={unitVariant} color={unitColor}>
          {isQualifierAbove ? `${qualifier}\n` : `${qualifier} `}
        </AppText>
      )}
      {figure.slice(numberIndex)}
      {unit !== undefined && ' '}
      {unit !== undefined && (
        <AppText variant={unitVariant} color={unitColor}>
          {unit}
        </AppText>
      )}
    </AppText>
  );
}
