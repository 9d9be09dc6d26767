import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Text, type TextProps} from '../../../components/Text';
import {selectPendingStockDelta} from '../../../features/stock/pendingStock';
import type {StockFigure, StockRow} from '../../../features/stock/stockRows';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {useStockFormatters} from '../useStockFormatters';

interface StockFigureCellProps {
  row: StockRow;
  figure: StockFigure;
  variant: TextProps['variant'];
  className?: string;
}

/** One figure in boxes, with the product's unit under it. */
export function StockFigureCell({row, figure, variant, className}: StockFigureCellProps) {
  const {formatStock, formatQuantity} = useFormatters();
  const {product, [figure]: qty} = row;
  return (
    <View className={className}>
      <Text variant={variant} color={qty === 0 ? 'secondary' : qty < 0 ? 'danger' : 'foreground'}>
        {qty === 0 ? '–' : formatStock(qty, product)}
      </Text>
      {qty !== 0 && product.coveragePerBox !== null && (
        <Text variant="caption">{formatQuantity(qty, product.unit)}</Text>
      )}
    </View>
  );
}

/** Low stock, goods sent out, and queued changes at `locationIds`. */
export function StockFlags({row, locationIds}: {row: StockRow; locationIds: readonly string[]}) {
  const {t} = useTranslation();
  const {formatStock, formatStockDelta} = useStockFormatters();
  const pendingDelta = useAppSelector(state => selectPendingStockDelta(state, row.id, locationIds));
  return (
    <>
      {row.isLow && <Badge tone="warning" icon="alert-outline" label={t('stock.low')} />}
      {row.outgoing > 0 && (
        <Badge
          tone="info"
          icon="truck-outline"
          label={t('stock.outgoing', {quantity: formatStock(row.outgoing, row.product)})}
        />
      )}
      {pendingDelta !== 0 && (
        <Badge
          icon="cloud-sync-outline"
          label={t('stock.pending', {quantity: formatStockDelta(pendingDelta, row.product)})}
        />
      )}
    </>
  );
}
