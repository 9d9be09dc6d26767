import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import type {PricedLine} from '../../../../server/src/domain/documentContent';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {Text} from '../../../components/Text';
import type {GoodsLine} from '../../../features/orders/predictions';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {Delivery} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ProductThumbnail} from '../../shared/Thumbnail';

interface GoodsRowProps {
  line: GoodsLine;
  deliveries: Delivery[];
  badge: ReactNode;
  /** A pick list has none. */
  pricing?: Pick<PricedLine, 'requestedQty' | 'wastePercent' | 'unitPrice' | 'amount'>;
}

/** A line with its quantity, its lots, and the steps that cover only part of it. */
export function GoodsRow({line, deliveries, badge, pricing}: GoodsRowProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const {formatMoney, formatQuantity, formatStock, formatUnitPrice} = useFormatters();
  const deliveredLots = deliveries.flatMap(({lines}) => lines).filter(({lineId}) => lineId === line.id);
  const lots = [...new Set([...deliveredLots, ...line.reservations].map(({lot}) => lot))].filter(Boolean);
  const describePart = (step: 'reserved' | 'picked' | 'delivered', qty: number) =>
    qty > 0 && qty < line.qty && t(`orders.items.${step}`, {quantity: formatStock(qty, line)});
  const measurement =
    pricing && pricing.wastePercent > 0
      ? t('documents.withWaste', {
          quantity: formatQuantity(pricing.requestedQty, line.unit),
          percent: formatNumber(pricing.wastePercent),
        })
      : '';
  const arithmetic = joinDetails(
    line.coveragePerBox !== null && formatStock(line.qty, line),
    formatQuantity(line.qty, line.unit) + (pricing ? ` × ${formatUnitPrice(pricing.unitPrice)}` : ''),
  );
  const progress = joinDetails(
    lots.length > 0 && t('orders.items.lot', {lots: lots.join(', ')}),
    describePart('reserved', line.reservedQty),
    describePart('picked', subtractDecimals(line.pickedQty, line.deliveredQty)),
    describePart('delivered', line.deliveredQty),
    line.returnedQty > 0 && t('orders.items.returned', {quantity: formatStock(line.returnedQty, line)}),
  );
  const amount = pricing && (
    <Text variant="strong" isTabular className={isPhone ? '' : 'min-w-20 text-right'}>
      {formatMoney(pricing.amount)}
    </Text>
  );

  return (
    <View className={`flex-row gap-3 border-t border-border px-4 ${isPhone ? 'py-3' : 'items-center py-2'}`}>
      <ProductThumbnail productId={line.productId} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {line.name}
          </Text>
          {isPhone && amount}
        </View>
        {isPhone && measurement !== '' && <Text variant="caption">{measurement}</Text>}
        <Text variant="caption">{isPhone ? arithmetic : joinDetails(measurement, arithmetic, progress)}</Text>
        {isPhone && progress !== '' && <Text variant="caption">{progress}</Text>}
        {isPhone && badge && <View className="mt-0.5 items-start">{badge}</View>}
      </View>
      {!isPhone && badge}
      {!isPhone && amount}
    </View>
  );
}
