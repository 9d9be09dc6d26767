import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FigureRow} from '../../../components/FigureRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useFormatters} from '../../../hooks/useFormatters';

export interface TakenPayment {
  amount: number;
  change: number;
}

/** Ends a counter sale whose goods could not be marked delivered, and names the step that remains. */
export function PaidNotDeliveredSheet({payment, onClose}: {payment: TakenPayment; onClose(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <Sheet
      title={t('orders.counterSale.paid.title')}
      onClose={onClose}
      footer={<Button isLarge label={t('common.done')} onPress={onClose} className="flex-1" />}>
      <View className="gap-1 rounded-button bg-muted p-4">
        <FigureRow label={t('payments.status.paid')} value={formatMoney(payment.amount)} variant="title" />
        {payment.change > 0 && (
          <FigureRow label={t('orders.counterSale.change')} value={formatMoney(payment.change)} variant="title" />
        )}
      </View>
      <Notice tone="warning" icon="truck-delivery-outline" message={t('orders.counterSale.paid.nextStep')} />
    </Sheet>
  );
}
