import type { ReactElement } from 'react';

import { SOURCE_ICONS } from '@/components/clinical/sourceIcons';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { useAppSelector } from '@/store/StoreContext';

import { useSourceEntry } from '../hooks/useSourceEntry';
import { describeSourceType } from '../nutritionText';

interface SourceHeadingProps {
  source: SourceForm;
  name: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** A source's name and entry. While expanded it has a fixed height, so typing moves no field. */
export function SourceHeading({
  source,
  name,
  isExpanded,
  onPress,
}: SourceHeadingProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const { entryText, errors } = useSourceEntry(source);

  return (
    <DisclosureRow
      {...SOURCE_ICONS[source.type]}
      title={name}
      titleLineCount={isExpanded ? 1 : undefined}
      subtitle={isExpanded ? describeSourceType(source.type, settings) : entryText}
      subtitleColor={errors && !isExpanded ? 'caution' : 'onSurfaceVariant'}
      isExpanded={isExpanded}
      onPress={onPress}
    />
  );
}
