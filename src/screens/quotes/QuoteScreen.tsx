import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {Screen} from '../shared/Screen';
import {QuoteDetail} from './components/QuoteDetail';
import {QuoteSheet, type QuoteSheetName} from './components/QuoteSheet';

export function QuoteScreen({route}: ScreenProps<'Quote'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {quoteId} = route.params;
  const [sheetName, setSheetName] = useState<QuoteSheetName>();
  return (
    <Screen title={t('quotes.detailTitle')}>
      <QuoteDetail
        key={quoteId}
        quoteId={quoteId}
        onOpenQuote={id => navigation.navigate('Quote', {quoteId: id})}
        onOpenSheet={setSheetName}
      />
      {sheetName && <QuoteSheet name={sheetName} quoteId={quoteId} onClose={() => setSheetName(undefined)} />}
    </Screen>
  );
}
