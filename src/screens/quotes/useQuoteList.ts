import {useEffect, useMemo, useState} from 'react';
import {getQuoteStatus, type QuoteStatus} from '../../../server/src/domain/quotes';
import {searchDocuments} from '../../features/documents/selectors';
import {selectLocationQuotes} from '../../features/quotes/selectors';
import {createRecordReader, selectIsOffline} from '../../features/records/selectors';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useListQuotesQuery, type Quote} from '../../services/api.generated';

const SERVER_SEARCH_DELAY_MS = 400;

/** The device holds open and recent quotes only, so a search also asks the server once typing pauses. */
function useServerMatches(search: string): Quote[] | undefined {
  const locationId = useAppSelector(selectCurrentLocationId);
  const isOffline = useAppSelector(selectIsOffline);
  const [settledSearch, setSettledSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettledSearch(search), SERVER_SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);
  const skip = isOffline || search === '' || search !== settledSearch;
  return useListQuotesQuery({search, locationId}, {skip}).currentData?.items;
}

/** The current location's quotes that match `search` and have `status` at `now`. */
export function useQuoteList(search: string, status: QuoteStatus | undefined, now: string): Quote[] {
  const store = useAppStore();
  const quotes = useAppSelector(selectLocationQuotes);
  const serverMatches = useServerMatches(search.trim());
  return useMemo(() => {
    const records = createRecordReader(store.getState());
    const olderMatches = serverMatches?.filter(({id}) => !records.find('quotes', id)) ?? [];
    return [...searchDocuments(quotes, search, records), ...olderMatches].filter(
      quote => status === undefined || getQuoteStatus(quote, now) === status,
    );
  }, [store, quotes, serverMatches, search, status, now]);
}
