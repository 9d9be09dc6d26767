import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PricedLine} from '../../../server/src/domain/documentContent';
import {formatNumber} from '../../../server/src/domain/formatting';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {joinDetails} from '../../utils/formatters';
import {ProductThumbnail} from './Thumbnail';

/** A line of a cart, quote or order with its arithmetic. It has no padding or border. `children` go under the arithmetic. */
export function DocumentLineRow({line, children}: {line: PricedLine; children?: ReactNode}) {
  const {t} = useTranslation();
  const {formatBoxes, formatMoney, formatQuantity, formatUnitPrice} = useFormatters();
  const requestedQty = formatQuantity(line.requestedQty, line.unit);
  const measurement = joinDetails(
    line.rooms.length > 1 ? t('documents.roomCount', {count: line.rooms.length}) : line.rooms[0]?.name,
    line.wastePercent > 0
      ? t('documents.withWaste', {quantity: requestedQty, percent: formatNumber(line.wastePercent)})
      : line.requestedQty !== line.qty && t('documents.needed', {quantity: requestedQty}),
    line.rollDirection && t('documents.cutFromRoll', {width: formatNumber(Number(line.rollWidth?.toFixed(2)))}),
  );
  const priceDetails = joinDetails(
    ` × ${formatUnitPrice(line.unitPrice)}`,
    line.unitPrice < line.listPrice && t('documents.listPrice', {price: formatUnitPrice(line.listPrice)}),
    !line.taxable && t('documents.notTaxed'),
  );

  return (
    <View className="flex-row gap-3">
      <ProductThumbnail productId={line.productId} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {line.name}
          </Text>
          <Text variant="strong" isTabular>
            {formatMoney(line.amount)}
          </Text>
        </View>
        {measurement ? <Text variant="caption">{measurement}</Text> : null}
        <Text variant="caption">
          <Text variant="captionStrong">
            {joinDetails(line.boxes !== null && formatBoxes(line.boxes), formatQuantity(line.qty, line.unit))}
          </Text>
          {priceDetails}
        </Text>
        {children}
      </View>
    </View>
  );
}
