import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {calculateMargin} from '../../../features/cart/margin';
import {selectActiveCart, selectPricedCart} from '../../../features/cart/selectors';
import {createRecordReader} from '../../../features/records/selectors';
import {useCanShowInternal} from '../../../features/session/hooks';
import {selectCorrectedEntry} from '../../../features/sync/cartCorrections';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector, useAppStore} from '../../../hooks/useStore';
import {joinDetails} from '../../../utils/formatters';
import {CustomerPickerSheet} from '../../customers/components/CustomerPickerSheet';
import {CounterSaleSheet} from '../../orders/components/CounterSaleSheet';
import {DocumentTotals} from '../../shared/DocumentTotals';
import {SendCorrectionButton} from '../../sync/components/SendCorrectionButton';
import {useCheckout} from '../useCheckout';
import {CartDetailsSheet} from './CartDetailsSheet';
import {CartToolbar} from './CartToolbar';

function MarginLine() {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const store = useAppStore();
  const margin = calculateMargin(useAppSelector(selectPricedCart), createRecordReader(store.getState()));
  return (
    <Text variant="captionStrong" color={margin.amount < 0 ? 'danger' : 'success'} className="text-right">
      {joinDetails(
        t('cart.margin.summary', {amount: formatMoney(margin.amount), percent: margin.percent}),
        margin.uncostedLineCount > 0 && t('cart.margin.uncosted', {count: margin.uncostedLineCount}),
      )}
    </Text>
  );
}

export function CartFooter({onAddService, onAddOneOff}: {onAddService(): void; onAddOneOff(): void}) {
  const {t} = useTranslation();
  const content = useAppSelector(selectPricedCart);
  const isEditingQuote = useAppSelector(state => Boolean(selectActiveCart(state)?.editedQuote));
  const correctedEntry = useAppSelector(selectCorrectedEntry);
  const canShowMargin = useCanShowInternal('margin.read');
  const detailsSheet = useDisclosure();
  const checkout = useCheckout();
  const hasLines = content.lines.length > 0;

  return (
    <>
      <CartToolbar
        tools={[
          {icon: 'hammer-wrench', label: t('cart.addService'), onPress: onAddService},
          {icon: 'tag-plus-outline', label: t('cart.addOneOff'), onPress: onAddOneOff},
          hasLines && {icon: 'tune-variant', label: t('cart.details.open'), onPress: detailsSheet.open},
          hasLines &&
            !isEditingQuote &&
            !correctedEntry && {
              icon: 'cash-register',
              label: t('cart.counterSale'),
              onPress: () => checkout.start('counterSale'),
            },
        ]}
      />
      {hasLines && (
        <View className="border-t border-border pt-3">
          <DocumentTotals content={content} totalVariant="display" />
          {canShowMargin && <MarginLine />}
          {correctedEntry ? (
            <SendCorrectionButton entry={correctedEntry} />
          ) : (
            <View className="mt-3 flex-row gap-2">
              <Button
                isLarge
                variant={isEditingQuote ? 'primary' : 'secondary'}
                label={t(isEditingQuote ? 'cart.saveRevision' : 'cart.saveQuote')}
                onPress={() => checkout.start('quote')}
                className="flex-1"
              />
              {!isEditingQuote && (
                <Button
                  isLarge
                  label={t('cart.placeOrder')}
                  onPress={() => checkout.start('order')}
                  className="flex-1"
                />
              )}
            </View>
          )}
        </View>
      )}
      {detailsSheet.isOpen && <CartDetailsSheet onClose={detailsSheet.close} />}
      {checkout.waitingKind && (
        <CustomerPickerSheet
          offersWalkIn={checkout.waitingKind === 'counterSale'}
          onSelect={checkout.continueWithCustomer}
          onClose={checkout.cancel}
        />
      )}
      {checkout.counterOrderId && <CounterSaleSheet orderId={checkout.counterOrderId} onClose={checkout.cancel} />}
    </>
  );
}
