import { memo, type ReactElement } from 'react';

import { FadeInView } from '@/components/ui/FadeInView';
import { Separator } from '@/components/ui/Separator';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { useActions } from '@/store/StoreContext';

import { SourceEditor } from './SourceEditor';
import { SourceHeading } from './SourceHeading';

export interface ExpandedRow {
  id: string;
  autoFocus: boolean;
}

interface SourceRowProps {
  source: SourceForm;
  name: string;
  isFirst: boolean;
  /** Null while this row is collapsed. */
  expansion: ExpandedRow | null;
  onExpand: (row: ExpandedRow | null) => void;
}

/** One source: a heading that can be swiped away, and its fields while it is expanded. */
export const SourceRow = memo(function SourceRow({
  source,
  name,
  isFirst,
  expansion,
  onExpand,
}: SourceRowProps): ReactElement {
  const { removeRow } = useActions().sources;
  const { id } = source;
  const removeSource = (): void => removeRow(id, name);
  const toggleExpansion = (): void => onExpand(expansion ? null : { id, autoFocus: false });

  return (
    <FadeInView>
      {!isFirst && <Separator />}
      <SwipeToRemove onRemove={removeSource}>
        <SourceHeading
          source={source}
          name={name}
          isExpanded={expansion !== null}
          onPress={toggleExpansion}
        />
      </SwipeToRemove>
      {expansion && (
        <SourceEditor
          source={source}
          name={name}
          autoFocus={expansion.autoFocus}
          onRemove={removeSource}
        />
      )}
    </FadeInView>
  );
});
