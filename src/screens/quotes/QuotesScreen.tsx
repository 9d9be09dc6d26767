import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {QUOTE_STATUSES, type QuoteStatus} from '../../../server/src/domain/quotes';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/Chips';
import {SearchField} from '../../components/SearchField';
import {useLayout} from '../../hooks/useLayout';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useOpenTab} from '../../navigation/useOpenTab';
import {RecordList} from '../shared/RecordList';
import {Screen} from '../shared/Screen';
import {SplitView} from '../shared/SplitView';
import {QuoteDetail} from './components/QuoteDetail';
import {QuoteRow} from './components/QuoteRow';
import {QuoteSheet, type QuoteSheetName} from './components/QuoteSheet';
import {useQuoteList} from './useQuoteList';
import {useSelectedQuote} from './useSelectedQuote';

export function QuotesScreen({route}: ScreenProps<'Quotes'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {hasTwoPanes, isPhone} = useLayout();
  const now = useNow();
  const status = route.params?.status;
  const [search, setSearch] = useState('');
  const [sheetName, setSheetName] = useState<QuoteSheetName>();
  const quotes = useQuoteList(search, status, now);
  const {selectedId, selectQuote} = useSelectedQuote(quotes[0]?.id, `${status} ${search}`);

  const isFiltered = search !== '' || status !== undefined;
  const ListFrame = quotes.length > 0 ? Card : View;
  const setStatus = (value: QuoteStatus | undefined) => openTab('Quotes', {status: value});
  const openCatalog = () => openTab('Catalog');
  const statusOptions = [
    {value: undefined, label: t('common.all')},
    ...QUOTE_STATUSES.map(value => ({value, label: t(`quotes.status.${value}`)})),
  ];

  function clearFilters(): void {
    setSearch('');
    setStatus(undefined);
  }

  function openQuote(quoteId: string): void {
    selectQuote(quoteId);
    if (!hasTwoPanes) {
      navigation.navigate('Quote', {quoteId});
    }
  }

  const list = (
    <>
      {(isFiltered || quotes.length > 0) && (
        <View className="flex-row gap-2">
          <SearchField placeholder={t('quotes.search')} value={search} onChange={setSearch} className="flex-1" />
          <IconButton variant="primary" icon="plus" label={t('quotes.create')} onPress={openCatalog} />
        </View>
      )}
      <ChipGroup options={statusOptions} value={status} onChange={setStatus} />
      <ListFrame className={`flex-1 ${isPhone ? 'mb-3' : ''}`}>
        <RecordList
          partitionName="quotes"
          data={quotes}
          renderItem={({item, index}) => (
            <QuoteRow
              quote={item}
              now={now}
              isFirst={index === 0}
              isSelected={hasTwoPanes && item.id === selectedId}
              onPress={() => openQuote(item.id)}
            />
          )}
          onClearFilters={isFiltered ? clearFilters : undefined}
          emptyState={{
            icon: 'file-document-plus-outline',
            title: t('quotes.empty.title'),
            hint: t('quotes.empty.hint'),
            action: {label: t('quotes.create'), icon: 'plus', onPress: openCatalog},
          }}
        />
      </ListFrame>
    </>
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
