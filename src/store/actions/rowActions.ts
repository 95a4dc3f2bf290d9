import type { AppState, StateStore, ToastMessage } from '../appState';

export interface RowActions<Row> {
  appendRows: (rows: readonly Row[]) => void;
  replaceRow: (row: Row) => void;
  /** Removes the row and shows a toast that names it as `rowName` and offers Undo. */
  removeRow: (id: string, rowName: string) => void;
  clearRows: () => void;
}

/** Creates the actions of one editable list in the state. */
export function createRowActions<Row extends { id: string }>(
  { getState, setState }: StateStore,
  selectRows: (state: AppState) => readonly Row[],
  setRows: (rows: readonly Row[]) => void,
): RowActions<Row> {
  const getRows = (): readonly Row[] => selectRows(getState());
  let lastRemoval: { toast: ToastMessage; rowCount: number } | undefined;

  return {
    appendRows: (rows) => {
      setRows([...getRows(), ...rows]);
      // Cancel a pending Undo: it could now exceed the row limit or discard the new rows.
      setState({ toast: null });
    },

    replaceRow: (editedRow) => {
      setRows(getRows().map((row) => (row.id === editedRow.id ? editedRow : row)));
    },

    removeRow: (id, rowName) => {
      const index = getRows().findIndex((row) => row.id === id);
      const removedRow = getRows()[index];
      if (!removedRow) return;

      // Consecutive removals share one Undo, because a double tap can remove two rows.
      const previous = lastRemoval?.toast === getState().toast ? lastRemoval : undefined;
      const rowCount = (previous?.rowCount ?? 0) + 1;
      const toast = {
        text: previous ? `Removed ${rowCount} rows` : `Removed ${rowName}`,
        onUndo: (): void => {
          const rows = getRows();
          setRows([...rows.slice(0, index), removedRow, ...rows.slice(index)]);
          previous?.toast.onUndo?.();
        },
      };
      lastRemoval = { toast, rowCount };
      setRows(getRows().filter((row) => row.id !== id));
      setState({ toast });
    },

    clearRows: () => {
      const rows = getRows();
      setRows([]);
      setState({ toast: { text: 'Cleared all', onUndo: () => setRows(rows) } });
    },
  };
}
