import { useRef, type ReactElement } from 'react';

import { ModalSheet } from '@/components/ui/ModalSheet';
import type { SourceForm } from '@/domain/nutrition/sourceForm';

import { SourceMenu } from './SourceMenu';

interface AddSourceSheetProps {
  isVisible: boolean;
  onRequestClose: () => void;
  /** Called after the sheet has closed, so that the new row's first field can take the focus. */
  onAdd: (sources: readonly SourceForm[]) => void;
}

/** The sheet that holds the menu of sources. */
export function AddSourceSheet({
  isVisible,
  onRequestClose,
  onAdd,
}: AddSourceSheetProps): ReactElement {
  const selectionRef = useRef<readonly SourceForm[] | null>(null);

  function selectSources(sources: readonly SourceForm[]): void {
    selectionRef.current = sources;
    onRequestClose();
  }

  function addSelection(): void {
    if (selectionRef.current) onAdd(selectionRef.current);
    selectionRef.current = null;
  }

  return (
    <ModalSheet
      title="Add source"
      isVisible={isVisible}
      onRequestClose={onRequestClose}
      onClosed={addSelection}
    >
      <SourceMenu onSelect={selectSources} />
    </ModalSheet>
  );
}
