import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import type {LineQuantity} from '../../../../server/src/domain/fulfillment';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Order, OrderReturn, Signature} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SignatureView} from '../../shared/SignatureView';
import {describeGoods, formatDifference} from '../formatting';
import {useEventCaption} from '../useEventCaption';

interface HistoryEntry {
  key: string;
  icon: IconName;
  title: string;
  details: string;
  at: string;
  by: string;
  /** The effect on the amount owed. */
  difference?: number;
  signature?: Signature | null;
}

function getCreditName({kind, restock}: OrderReturn) {
  if (kind === 'cancellation') {
    return 'cancellation';
  }
  return restock ? 'return' : 'writeOff';
}

/** Deliveries, change orders and credits, newest first. */
export function HistoryCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const describeEvent = useEventCaption();
  const describeLines = (lines: LineQuantity[]) => describeGoods(order.lines, lines, formatters);

  const entries: HistoryEntry[] = [
    ...order.deliveries.map<HistoryEntry>(delivery => ({
      ...delivery,
      key: delivery.id,
      icon: 'truck-delivery-outline',
      title: t('orders.history.delivery'),
      details: describeLines(delivery.lines),
    })),
    ...order.changeOrders.map<HistoryEntry>(change => ({
      ...change,
      key: String(change.number),
      icon: 'file-edit-outline',
      title: t('orders.history.changeOrder', {number: change.number}),
      details: joinDetails(
        change.reason,
        change.signature && t('orders.history.signedBy', {name: change.signature.signerName}),
      ),
    })),
    ...order.returns.map<HistoryEntry>(credit => ({
      ...credit,
      key: credit.id,
      icon: credit.kind === 'return' ? 'keyboard-return' : 'cancel',
      title: t(`orders.history.${getCreditName(credit)}`),
      difference: subtractDecimals(0, credit.credit),
      details: joinDetails(
        describeLines(credit.lines),
        credit.restockingFee > 0 &&
          t('orders.history.restockingFee', {amount: formatters.formatMoney(credit.restockingFee)}),
        credit.reason,
      ),
    })),
  ].sort((left, right) => right.at.localeCompare(left.at));

  if (entries.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('orders.history.title')}>
      {entries.map(entry => (
        <View key={entry.key} className="flex-row gap-3 border-t border-border px-4 py-3">
          <IconBox name={entry.icon} size={36} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row gap-3">
              <Text variant="strong" className="flex-1">
                {entry.title}
              </Text>
              {entry.difference !== undefined && (
                <Text variant="strong" isTabular>
                  {formatDifference(entry.difference, formatters)}
                </Text>
              )}
            </View>
            {entry.details ? <Text color="secondary">{entry.details}</Text> : null}
            <Text variant="caption">{describeEvent(entry)}</Text>
            {entry.signature && (
              <View className="w-40">
                <SignatureView signature={entry.signature} />
              </View>
            )}
          </View>
        </View>
      ))}
    </SectionCard>
  );
}
