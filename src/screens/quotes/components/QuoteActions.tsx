import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getConvertedOrderId} from '../../../../server/src/domain/quotes';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {convertQuote} from '../../../features/quotes/commands';
import type {QuoteState} from '../../../features/quotes/quoteState';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useLayout} from '../../../hooks/useLayout';
import type {Quote} from '../../../services/api.generated';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {DuplicateButton} from './DuplicateButton';
import type {QuoteSheetName} from './QuoteSheet';

function OrderButton({quote, state}: {quote: Quote; state: QuoteState}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const submitCommand = useSubmitCommand();
  const openOrder = () => navigation.navigate('Order', {orderId: getConvertedOrderId(quote.id)});

  async function convertAndOpen(): Promise<void> {
    if (await submitCommand(convertQuote({quoteId: quote.id, revisionId: quote.revisionId}), t('quotes.converted'))) {
      openOrder();
    }
  }

  return state.status === 'converted' ? (
    <Button isLarge label={t('quotes.actions.viewOrder')} onPress={openOrder} className="grow" />
  ) : (
    <Button
      isLarge
      variant={state.isNegotiable ? 'tinted' : 'primary'}
      label={t('quotes.actions.convert')}
      isDisabled={!state.canConvert}
      onPress={convertAndOpen}
      className="grow"
    />
  );
}

interface QuoteActionsProps {
  quote: Quote;
  state: QuoteState;
  onOpenQuote(quoteId: string): void;
  onOpenSheet(name: QuoteSheetName): void;
}

export function QuoteActions({quote, state, onOpenQuote, onOpenSheet}: QuoteActionsProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  // A declined quote keeps its status after its last day.
  const isExpired = !state.canSend;

  return (
    <View className="gap-2">
      {isExpired && <Notice tone="warning" icon="calendar-remove-outline" message={t('quotes.notices.expired')} />}
      {!isExpired && state.status === 'declined' && <Notice message={t('quotes.notices.declined')} />}
      <OnlineOnly reason={t('quotes.notices.offline')} recordId={quote.id}>
        {isDisconnected => (
          <View className={`gap-2 ${isPhone ? '' : 'flex-row'}`}>
            <View className="grow flex-row gap-2">
              <Button
                isLarge
                variant="secondary"
                label={t('quotes.actions.send')}
                isDisabled={isDisconnected || isExpired}
                onPress={() => onOpenSheet('send')}
                className="grow"
              />
              <Button
                isLarge
                variant="secondary"
                label={t('quotes.actions.pdf')}
                onPress={() => onOpenSheet('pdf')}
                className="grow"
              />
              <DuplicateButton quote={quote} isPrimary={isExpired} onDuplicated={onOpenQuote} />
            </View>
            <View className="grow flex-row gap-2">
              <OrderButton quote={quote} state={state} />
              {state.isNegotiable && (
                <Button isLarge label={t('quotes.actions.sign')} onPress={() => onOpenSheet('sign')} className="grow" />
              )}
            </View>
          </View>
        )}
      </OnlineOnly>
    </View>
  );
}
