import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {Screen} from '../shared/Screen';
import {QuoteDetail} from './components/QuoteDetail';

export function QuoteScreen({route}: ScreenProps<'Quote'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {quoteId} = route.params;
  return (
    <Screen title={t('quotes.detailTitle')}>
      <QuoteDetail key={quoteId} quoteId={quoteId} onOpenQuote={id => navigation.navigate('Quote', {quoteId: id})} />
    </Screen>
  );
}
