import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {calculateLineCost, calculateTotalCost, getUnreceivedQty} from '../../../../server/src/domain/supply';
import {SectionCard} from '../../../components/Card';
import {FigureRow} from '../../../components/FigureRow';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {useCanShowInternal} from '../../../features/session/hooks';
import type {GoodsReceipt, PurchaseOrder, PurchaseOrderLine} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {useStockFormatters} from '../useStockFormatters';
import {ProductRow} from './ProductRow';

function LineRow({line, showsCost, isPartial}: {line: PurchaseOrderLine; showsCost: boolean; isPartial: boolean}) {
  const {t} = useTranslation();
  const {formatStock, formatQuantity, formatUnitPrice, formatMoney} = useStockFormatters();
  const unitCost = showsCost ? (line.unitCost ?? null) : null;
  return (
    <ProductRow
      productId={line.productId}
      getSubtitle={product => {
        const quantity = formatQuantity(line.qtyOrdered, product.unit);
        return joinDetails(
          product.sku,
          unitCost === null
            ? quantity
            : `${quantity} × ${formatUnitPrice(unitCost)} = ${formatMoney(calculateLineCost(line))}`,
        );
      }}
      renderTrailing={product => (
        <View className="items-end">
          <Text variant="strong">{formatStock(line.qtyOrdered, product)}</Text>
          {line.qtyReceived > 0 && (
            <Text variant="captionStrong" color={getUnreceivedQty(line) > 0 ? 'secondary' : 'success'}>
              {t('supply.purchaseOrder.receivedQuantity', {quantity: formatStock(line.qtyReceived, product)})}
            </Text>
          )}
          {isPartial && getUnreceivedQty(line) > 0 && (
            <Text variant="captionStrong" color="warning">
              {t('supply.purchaseOrder.dueQuantity', {quantity: formatStock(getUnreceivedQty(line), product)})}
            </Text>
          )}
        </View>
      )}
    />
  );
}

function ReceiptRow({receipt}: {receipt: GoodsReceipt}) {
  const {formatDayAndTime, formatLot, formatStockDelta} = useStockFormatters();
  const user = useRecord('users', receipt.by);
  return (
    <ProductRow
      productId={receipt.productId}
      getSubtitle={() => joinDetails(formatDayAndTime(receipt.at), user?.name, receipt.lot && formatLot(receipt.lot))}
      renderTrailing={product => (
        <Text variant="strong" color="success">
          {formatStockDelta(receipt.qty, product)}
        </Text>
      )}
    />
  );
}

/** The lines of a purchase order, and what has arrived. */
export function PurchaseOrderCards({purchaseOrder: {lines, receipts, status}}: {purchaseOrder: PurchaseOrder}) {
  const {t} = useTranslation();
  const {formatMoney} = useStockFormatters();
  const showsCost = useCanShowInternal('cost.read');
  return (
    <>
      <SectionCard title={t('supply.items')}>
        {lines.map(line => (
          <LineRow key={line.id} line={line} showsCost={showsCost} isPartial={status === 'partial'} />
        ))}
        {showsCost && (
          <View className="border-t border-border bg-muted px-4 py-3">
            <FigureRow
              variant="heading"
              label={t('supply.purchaseOrder.totalCost')}
              value={formatMoney(calculateTotalCost(lines))}
            />
          </View>
        )}
      </SectionCard>
      {receipts.length > 0 && (
        <SectionCard title={t('supply.purchaseOrder.receipts')}>
          {receipts.map((receipt, index) => (
            <ReceiptRow key={index} receipt={receipt} />
          ))}
        </SectionCard>
      )}
    </>
  );
}
