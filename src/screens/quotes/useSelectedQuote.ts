import {useState} from 'react';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/useStore';

/**
 * The quote in the detail pane: the first one until the user picks another. It changes only with
 * `filterKey` or the location, so that a sync never replaces the quote that a customer is signing.
 */
export function useSelectedQuote(
  firstQuoteId: string | undefined,
  filterKey: string,
): {selectedId: string | undefined; selectQuote(id: string): void} {
  const listKey = `${useAppSelector(selectCurrentLocationId)} ${filterKey}`;
  const [selection, setSelection] = useState({listKey, id: firstQuoteId});
  if (selection.listKey !== listKey || (selection.id === undefined && firstQuoteId !== undefined)) {
    setSelection({listKey, id: firstQuoteId});
  }
  return {selectedId: selection.id, selectQuote: id => setSelection({listKey, id})};
}
