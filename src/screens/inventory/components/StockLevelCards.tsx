import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SectionCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {usePermission} from '../../../features/session/hooks';
import type {Product, StockLevel} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {useStockFormatters} from '../useStockFormatters';

/** A level's lots, the orders that hold its reservations, and what is due when. A card without rows is omitted. */
export function StockLevelCards({product, level}: {product: Product; level: StockLevel}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canOpenOrders = usePermission('sales.manage');
  const {formatStock, formatLot, formatDue} = useStockFormatters();
  const renderQty = (qty: number) => <Text variant="strong">{formatStock(qty, product)}</Text>;

  return (
    <>
      {level.lots.some(({lot}) => lot !== null) && (
        <SectionCard
          title={t('stock.detail.lots')}
          action={<Text variant="caption">{t('stock.figures.available')}</Text>}>
          {level.lots.map(({lot, onHand, reserved, available}) => (
            <ListRow
              key={lot ?? ''}
              title={formatLot(lot)}
              subtitle={t('stock.detail.lotFigures', {
                onHand: formatStock(onHand, product),
                reserved: formatStock(reserved, product),
              })}
              trailing={renderQty(available)}
            />
          ))}
        </SectionCard>
      )}
      {level.reservations.length > 0 && (
        <SectionCard title={t('stock.detail.reservations')}>
          {level.reservations.map(({orderId, orderNumber, lot, qty}) => (
            <ListRow
              key={`${orderId} ${lot}`}
              title={orderNumber}
              subtitle={lot && formatLot(lot)}
              trailing={renderQty(qty)}
              hasChevron={canOpenOrders}
              onPress={canOpenOrders ? () => navigation.navigate('Order', {orderId}) : undefined}
            />
          ))}
        </SectionCard>
      )}
      {level.arrivals.length > 0 && (
        <SectionCard title={t('stock.detail.arrivals')}>
          {level.arrivals.map(({documentType, documentId, documentNumber, orderId, expectedAt, qty}) => (
            <ListRow
              key={documentId}
              title={documentNumber}
              subtitle={joinDetails(formatDue(expectedAt), orderId !== null && t('stock.detail.forOrder'))}
              trailing={renderQty(qty)}
              hasChevron
              onPress={() =>
                documentType === 'transfer'
                  ? navigation.navigate('Transfer', {transferId: documentId})
                  : navigation.navigate('PurchaseOrder', {purchaseOrderId: documentId})
              }
            />
          ))}
        </SectionCard>
      )}
    </>
  );
}
