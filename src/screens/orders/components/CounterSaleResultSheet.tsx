import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasUndeliveredGoods} from '../../../../server/src/domain/fulfillment';
import {Button} from '../../../components/Button';
import {FigureRow} from '../../../components/FigureRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Order} from '../../../services/api.generated';
import {OrderPdfSheet} from './PdfSheets';

export interface TakenPayment {
  amount: number;
  change: number;
}

interface CounterSaleResultSheetProps {
  order: Order;
  payment: TakenPayment;
  onClose(): void;
}

/** Ends a counter sale with the change to give, the invoice, and the step that remains when goods are undelivered. */
export function CounterSaleResultSheet({order, payment, onClose}: CounterSaleResultSheetProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const pdfSheet = useDisclosure();
  const isDelivered = !hasUndeliveredGoods(order.lines);
  return (
    <Sheet
      title={t(isDelivered ? 'orders.counterSale.done' : 'orders.counterSale.paid.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            isLarge
            variant="secondary"
            icon="receipt-text-outline"
            label={t('orders.actions.invoice')}
            onPress={pdfSheet.open}
            className="flex-1"
          />
          <Button isLarge label={t('common.done')} onPress={onClose} className="flex-1" />
        </>
      }>
      <View className="gap-1 rounded-button bg-muted p-4">
        <FigureRow label={t('payments.status.paid')} value={formatMoney(payment.amount)} variant="title" />
        {payment.change > 0 && (
          <FigureRow label={t('orders.counterSale.change')} value={formatMoney(payment.change)} variant="display" />
        )}
      </View>
      {!isDelivered && (
        <Notice tone="warning" icon="truck-delivery-outline" message={t('orders.counterSale.paid.nextStep')} />
      )}
      {pdfSheet.isOpen && <OrderPdfSheet order={order} onClose={pdfSheet.close} />}
    </Sheet>
  );
}
