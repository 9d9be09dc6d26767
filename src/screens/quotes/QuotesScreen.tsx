import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QUOTE_STATUSES, type QuoteStatus} from '../../../server/src/domain/quotes';
import {ChipGroup} from '../../components/Chips';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useOpenTab} from '../../navigation/useOpenTab';
import {DocumentListFrame} from '../shared/DocumentListFrame';
import {RecordList} from '../shared/RecordList';
import {Screen} from '../shared/Screen';
import {SplitView} from '../shared/SplitView';
import {useListSelection} from '../shared/useListSelection';
import {QuoteDetail} from './components/QuoteDetail';
import {QuoteRow} from './components/QuoteRow';
import {QuoteSheet, type QuoteSheetName} from './components/QuoteSheet';
import {useQuoteList} from './useQuoteList';

export function QuotesScreen({route}: ScreenProps<'Quotes'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {hasTwoPanes} = useLayout();
  const now = useNow();
  const status = route.params?.status;
  const [search, setSearch] = useState('');
  const [sheetName, setSheetName] = useState<QuoteSheetName>();
  const quotes = useQuoteList(search, status, now);
  const locationId = useAppSelector(selectCurrentLocationId);
  const {selectedId, selectId} = useListSelection(quotes[0]?.id, `${locationId} ${status} ${search}`);

  const isFiltered = search !== '' || status !== undefined;
  const setStatus = (value: QuoteStatus | undefined) => openTab('Quotes', {status: value});
  const createAction = {label: t('quotes.create'), onPress: () => openTab('Catalog')};
  const statusOptions = [
    {value: undefined, label: t('common.all')},
    ...QUOTE_STATUSES.map(value => ({value, label: t(`quotes.status.${value}`)})),
  ];

  function clearFilters(): void {
    setSearch('');
    setStatus(undefined);
  }

  const openQuote = useCallback(
    (quoteId: string) => {
      selectId(quoteId);
      if (!hasTwoPanes) {
        navigation.navigate('Quote', {quoteId});
      }
    },
    [selectId, hasTwoPanes, navigation],
  );

  const list = (
    <DocumentListFrame
      search={{placeholder: t('quotes.search'), value: search, onChange: setSearch}}
      createAction={createAction}
      filterChips={<ChipGroup options={statusOptions} value={status} onChange={setStatus} />}>
      <RecordList
        partitionName="quotes"
        data={quotes}
        renderItem={({item, index}) => (
          <QuoteRow
            quote={item}
            now={now}
            isFirst={index === 0}
            isSelected={hasTwoPanes && item.id === selectedId}
            onSelect={openQuote}
          />
        )}
        onClearFilters={isFiltered ? clearFilters : undefined}
        emptyState={{
          icon: 'file-document-plus-outline',
          title: t('quotes.empty.title'),
          hint: t('quotes.empty.hint'),
          action: {...createAction, icon: 'plus'},
        }}
      />
    </DocumentListFrame>
  );

  return (
    <Screen title={t('quotes.title')}>
      <SplitView
        list={list}
        detail={
          selectedId && (
            <QuoteDetail key={selectedId} quoteId={selectedId} onOpenQuote={openQuote} onOpenSheet={setSheetName} />
          )
        }
      />
      {selectedId && sheetName ? (
        <QuoteSheet name={sheetName} quoteId={selectedId} onClose={() => setSheetName(undefined)} />
      ) : null}
    </Screen>
  );
}
