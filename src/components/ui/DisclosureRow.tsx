import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface DisclosureRowProps extends Omit<ListRowProps, 'trailing'> {
  /** Omitted when the row opens another screen. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** A list row that expands a section or opens a screen. */
export function DisclosureRow({
  isExpanded,
  onPress,
  ...rowProps
}: DisclosureRowProps): ReactElement {
  const toggleIcon = isExpanded ? ChevronUp : ChevronDown;
  const icon = isExpanded === undefined ? ChevronRight : toggleIcon;

  return (
    <Touchable
      aria-label={`${rowProps.title}, ${rowProps.subtitle}`}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <ListRow {...rowProps} trailing={<Icon icon={icon} color="onSurface" />} />
    </Touchable>
  );
}
