import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

export interface PressableListRowProps extends ListRowProps {
  /** Omitted unless the row expands a section. */
  isExpanded?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A list row that is one button, named by its title and subtitle. */
export function PressableListRow({
  isExpanded,
  disabled,
  onPress,
  ...rowProps
}: PressableListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${rowProps.title}, ${rowProps.subtitle}`}
      aria-expanded={isExpanded}
      disabled={disabled}
      onPress={onPress}
    >
      <ListRow {...rowProps} />
    </Touchable>
  );
}
