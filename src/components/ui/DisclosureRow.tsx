import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { PressableListRow, type PressableListRowProps } from './PressableListRow';

/** A list row with a chevron. It expands a section or, without isExpanded, opens a screen. */
export function DisclosureRow(rowProps: Omit<PressableListRowProps, 'trailing'>): ReactElement {
  const toggleIcon = rowProps.isExpanded ? ChevronUp : ChevronDown;
  const icon = rowProps.isExpanded === undefined ? ChevronRight : toggleIcon;

  return <PressableListRow {...rowProps} trailing={<Icon icon={icon} color="onSurface" />} />;
}
