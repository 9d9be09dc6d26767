import {useCallback, useState} from 'react';

/**
 * The record in a detail pane: the first of the list until the user picks another. It changes only with `listKey`, so
 * that a sync never replaces the record under an open form or a signature in progress.
 */
export function useListSelection(firstId: string | undefined, listKey: string) {
  const [selection, setSelection] = useState({listKey, id: firstId});
  if (selection.listKey !== listKey || (selection.id === undefined && firstId !== undefined)) {
    setSelection({listKey, id: firstId});
  }
  const selectId = useCallback((id: string) => setSelection(current => ({...current, id})), []);
  return {selectedId: selection.id, selectId};
}
