import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {multiplyDecimals, roundToCents} from '../../../../server/src/domain/decimal';
import {SQUARE_FEET_PER_SQUARE_YARD} from '../../../../server/src/domain/measurements';
import {Text} from '../../../components/Text';
import {useCanShowInternal} from '../../../features/session/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Product} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SyncBadge} from '../../shared/SyncBadge';

export const ProductPrice = memo(function ProductPrice({product}: {product: Product}) {
  const {t} = useTranslation();
  const {formatMoney, formatUnitPrice} = useFormatters();
  const canShowCost = useCanShowInternal('cost.read');
  const {price, cost, coveragePerBox, rollWidth} = product;
  const packagePrice = joinDetails(
    coveragePerBox !== null &&
      t('catalog.perBox', {price: formatMoney(roundToCents(multiplyDecimals(price, coveragePerBox)).toNumber())}),
    rollWidth !== null &&
      t('catalog.perSquareYard', {price: formatUnitPrice(multiplyDecimals(price, SQUARE_FEET_PER_SQUARE_YARD))}),
  );
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {joinDetails(product.manufacturer, product.collection, product.sku)}
        </Text>
        <SyncBadge recordId={product.id} />
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="display">{formatUnitPrice(price)}</Text>
        <Text color="secondary" className="grow">
          {t(`catalog.perUnit.${product.unit}`)}
        </Text>
        <Text color="secondary">{packagePrice}</Text>
      </View>
      {canShowCost && typeof cost === 'number' && (
        <Text variant="caption">{t('catalog.cost', {cost: formatUnitPrice(cost)})}</Text>
      )}
    </View>
  );
});
