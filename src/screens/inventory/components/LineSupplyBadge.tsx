import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals, sumDecimals} from '../../../../server/src/domain/decimal';
import {getUnreservedQty, roundDownToBoxes, sumProductQty} from '../../../../server/src/domain/stock';
import {Badge} from '../../../components/Badge';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useIsStockLoaded, useStockLevel} from '../../../features/stock/hooks';
import {isTransfer, listOutstandingQtys, selectOpenOrderSupply} from '../../../features/supply/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Order, OrderLine} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {useStockFormatters} from '../useStockFormatters';

/** Where the undelivered goods of an order line come from: reserved, on a transfer or purchase order, or short. */
export function LineSupplyBadge({order, line}: {order: Order; line: OrderLine}) {
  const {t} = useTranslation();
  const {formatStock, formatDue} = useStockFormatters();
  const documents = useAppSelector(state => selectOpenOrderSupply(state, order.id));
  const level = useStockLevel(line.productId, order.locationId);
  const isLoaded = useIsStockLoaded(order.locationId);
  const {productId} = line;
  const unreservedQty = getUnreservedQty(line);
  if (productId === null || order.fulfillment === 'cancelled') {
    return null;
  }
  if (unreservedQty === 0) {
    return line.reservedQty > 0 ? <Badge tone="success" label={t('stock.figures.reserved')} /> : null;
  }

  const supplies = documents
    .map(document => ({document, qty: sumProductQty(listOutstandingQtys(document), productId)}))
    .filter(({qty}) => qty > 0);
  const reservableQty = roundDownToBoxes(Math.max(0, level?.available ?? 0), line.coveragePerBox);
  const coveredQty = sumDecimals([reservableQty, ...supplies.map(({qty}) => qty)]);
  const shortQty = isLoaded ? subtractDecimals(unreservedQty, coveredQty) : 0;
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {supplies.map(({document, qty}) => {
        const values = {quantity: formatStock(qty, line), number: formatDocumentNumber(document, t)};
        return (
          <Badge
            key={document.id}
            tone="info"
            icon={isTransfer(document) ? 'truck-outline' : 'clipboard-text-outline'}
            label={
              document.status === 'draft'
                ? t('stock.supply.requested', values)
                : joinDetails(t('stock.supply.sent', values), document.expectedAt && formatDue(document.expectedAt))
            }
          />
        );
      })}
      {shortQty > 0 && (
        <Badge tone="warning" icon="alert-outline" label={t('stock.short', {quantity: formatStock(shortQty, line)})} />
      )}
      {shortQty <= 0 && supplies.length === 0 && <Badge label={t('stock.supply.notReserved')} />}
    </View>
  );
}
