import {useTranslation} from 'react-i18next';
import {isLowStock} from '../../../../server/src/domain/stock';
import {listUnclaimedArrivals} from '../../../../server/src/domain/supplyPlanning';
import {Badge} from '../../../components/Badge';
import {useIsStockLoaded, useStockLevel} from '../../../features/stock/hooks';
import type {Product} from '../../../services/api.generated';
import {useStockFormatters} from '../useStockFormatters';

/** The product's available stock at the current location, or when more is due. */
export function StockBadge({product}: {product: Product}) {
  const {t} = useTranslation();
  const {formatStock, formatDue} = useStockFormatters();
  const level = useStockLevel(product.id);
  const isLoaded = useIsStockLoaded();
  if (product.kind === 'service' || !(level || isLoaded)) {
    return null;
  }
  if (level && level.available > 0) {
    const quantity = formatStock(level.available, product);
    return isLowStock(level) ? (
      <Badge tone="warning" label={t('stock.left', {quantity})} />
    ) : (
      <Badge tone="success" label={quantity} />
    );
  }
  const [nextArrival] = listUnclaimedArrivals(level);
  return nextArrival ? (
    <Badge tone="info" label={formatDue(nextArrival.expectedAt)} />
  ) : (
    <Badge label={t('stock.noneHere')} />
  );
}
