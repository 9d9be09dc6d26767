import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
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
  /** Formatted. A pick list has none. */
  amount?: string;
}

/** A line with its quantity, its lots, and the steps that cover only part of it. */
export function GoodsRow({line, deliveries, badge, amount}: GoodsRowProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const {formatQuantity, formatStock} = useFormatters();
  const deliveredLots = deliveries.flatMap(({lines}) => lines).filter(({lineId}) => lineId === line.id);
  const lots = [...new Set([...deliveredLots, ...line.reservations].map(({lot}) => lot))].filter(Boolean);
  const describePart = (step: 'reserved' | 'picked' | 'delivered', qty: number) =>
    qty > 0 && qty < line.qty && t(`orders.items.${step}`, {quantity: formatStock(qty, line)});
  const details = joinDetails(
    line.coveragePerBox !== null && formatStock(line.qty, line),
    formatQuantity(line.qty, line.unit),
    lots.length > 0 && t('orders.items.lot', {lots: lots.join(', ')}),
    describePart('reserved', line.reservedQty),
    describePart('picked', subtractDecimals(line.pickedQty, line.deliveredQty)),
    describePart('delivered', line.deliveredQty),
    line.returnedQty > 0 && t('orders.items.returned', {quantity: formatStock(line.returnedQty, line)}),
  );
  return (
    <View className="flex-row items-center gap-3 border-t border-border px-4 py-2">
      <ProductThumbnail productId={line.productId} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {line.name}
        </Text>
        <Text variant="caption">{details}</Text>
        {isPhone && badge}
      </View>
      {!isPhone && badge}
      {amount ? (
        <Text variant="strong" isTabular className={isPhone ? '' : 'min-w-20 text-right'}>
          {amount}
        </Text>
      ) : null}
    </View>
  );
}
