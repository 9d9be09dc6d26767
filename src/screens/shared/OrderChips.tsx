import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../components/Chips';
import {Text} from '../../components/Text';
import {formatDocumentNumber} from '../../features/documents/documentNumber';
import {useRecords} from '../../features/records/hooks';
import {joinDetails} from '../../utils/formatters';

interface OrderChipsProps {
  customerId: string | null;
  orderId: string | null;
  onChange(orderId: string | null): void;
}

/** A choice among the customer's open orders, newest first. Renders nothing when there is none. */
export function OrderChips({customerId, orderId, onChange}: OrderChipsProps) {
  const {t} = useTranslation();
  const options = useRecords('orders')
    .filter(
      order =>
        order.id === orderId ||
        (order.customerId === customerId && !['installed', 'cancelled'].includes(order.fulfillment)),
    )
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt))
    .map(order => ({value: order.id, label: joinDetails(formatDocumentNumber(order, t), order.lines[0]?.name)}));
  if (options.length === 0) {
    return null;
  }
  return (
    <View>
      <Text variant="strong">{t('calendar.form.order')}</Text>
      <ChipGroup<string | null>
        isWrapped
        options={[{value: null, label: t('calendar.form.noOrder')}, ...options]}
        value={orderId}
        onChange={onChange}
      />
    </View>
  );
}
