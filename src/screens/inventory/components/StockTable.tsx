import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Button, IconButton} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {selectStockLevel} from '../../../features/stock/selectors';
import {buildStockRow, STOCK_FIGURES, type StockSortOrder} from '../../../features/stock/stockRows';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import type {Product} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ProductThumbnail} from '../../shared/Thumbnail';
import {useStockFormatters} from '../useStockFormatters';
import {StockFigureCell, StockFlags} from './StockFigureCell';

const FLAG_COLUMN_CLASS_NAME = 'w-[168px]';
const MIN_COLUMNS_WINDOW_WIDTH = 800;

/** In a narrower window the four figure columns would leave no room for the name. */
export function useHasStockColumns(): boolean {
  return useLayout().width >= MIN_COLUMNS_WINDOW_WIDTH;
}

function getFigureClassName(hasTwoPanes: boolean): string {
  return hasTwoPanes ? 'w-[116px] pl-2' : 'w-[104px] pl-1';
}

function getActionClassName(hasTwoPanes: boolean): string {
  return hasTwoPanes ? 'min-w-[104px] pr-4' : 'w-16 pr-3';
}

export function StockTableHeader({
  sortOrder,
  onSort,
}: {
  sortOrder: StockSortOrder;
  onSort(sortOrder: StockSortOrder): void;
}) {
  const {t} = useTranslation();
  const {hasTwoPanes} = useLayout();
  const figureClassName = getFigureClassName(hasTwoPanes);
  const columns = [
    {name: 'name' as const, label: t('stock.product'), className: 'flex-1'},
    ...STOCK_FIGURES.map(name => ({
      name,
      label: t(`stock.figures.${name}`),
      className: `justify-end ${figureClassName}`,
    })),
  ];
  return (
    <View className="flex-row bg-muted pl-4">
      {columns.map(({name, label, className}) => (
        <Pressable
          key={name}
          role="button"
          aria-label={t('stock.list.sortBy', {name: label})}
          onPress={() => onSort(name)}
          className={`min-h-11 flex-row items-center gap-1 active:opacity-70 ${className}`}>
          <Text variant="label" color={name === sortOrder ? 'foreground' : 'secondary'}>
            {label}
          </Text>
          {name === sortOrder && (
            <Icon name={name === 'name' || name === 'available' ? 'arrow-up' : 'arrow-down'} size={14} />
          )}
        </Pressable>
      ))}
      {hasTwoPanes && <View className={FLAG_COLUMN_CLASS_NAME} />}
      <View className={getActionClassName(hasTwoPanes)} />
    </View>
  );
}

interface StockTableRowProps {
  product: Product;
  /** The locations whose figures are summed. */
  locationIds: readonly string[];
  isFirst: boolean;
  onAdjust(product: Product): void;
}

/** A table row, or lines under the name in a narrow window. It reads its own levels, so a stock change renders one row. */
export const StockTableRow = memo(function StockTableRow({
  product,
  locationIds,
  isFirst,
  onAdjust,
}: StockTableRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  const hasColumns = useHasStockColumns();
  const {formatStock, formatFullStock} = useStockFormatters();
  const figureClassName = getFigureClassName(hasTwoPanes);
  const levels = useAppSelector(
    state => locationIds.flatMap(locationId => selectStockLevel(state, product.id, locationId) ?? []),
    shallowEqual,
  );
  const row = buildStockRow(product, levels);
  // On hand equals available unless something is reserved.
  const otherFigures = row.reserved === 0 ? (['incoming'] as const) : (['onHand', 'reserved', 'incoming'] as const);
  const formatOtherFigures = () =>
    otherFigures.map(
      figure => row[figure] !== 0 && `${t(`stock.figures.${figure}`)} ${formatStock(row[figure], product)}`,
    );

  return (
    <View
      testID={`stock-row-${product.sku}`}
      className={`flex-row items-center ${isFirst ? '' : 'border-t border-border'}`}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ProductStock', {productId: product.id})}
        className="flex-1 flex-row items-center py-2.5 pl-4 active:opacity-70">
        <ProductThumbnail productId={product.id} />
        <View className="flex-1 pl-3">
          <Text variant="strong" numberOfLines={2}>
            {product.name}
          </Text>
          {!hasColumns && (
            <Text variant="captionStrong" color={row.available < 0 ? 'danger' : 'foreground'}>
              {t('stock.list.availableQuantity', {quantity: formatFullStock(row.available, product)})}
            </Text>
          )}
          <Text variant="caption" numberOfLines={hasColumns ? 2 : undefined}>
            {hasColumns
              ? joinDetails(product.sku, hasTwoPanes && product.manufacturer)
              : joinDetails(product.sku, ...formatOtherFigures())}
          </Text>
          {!hasTwoPanes && (
            <View className="flex-row flex-wrap gap-1 pt-0.5">
              <StockFlags row={row} locationIds={locationIds} />
            </View>
          )}
        </View>
        {hasColumns &&
          STOCK_FIGURES.map(figure => (
            <StockFigureCell
              key={figure}
              row={row}
              figure={figure}
              variant={figure === 'available' ? 'strong' : 'body'}
              className={`items-end ${figureClassName}`}
            />
          ))}
        {hasTwoPanes && (
          <View className={`items-end gap-1 ${FLAG_COLUMN_CLASS_NAME}`}>
            <StockFlags row={row} locationIds={locationIds} />
          </View>
        )}
      </Pressable>
      <View className={`items-end ${getActionClassName(hasTwoPanes)}`}>
        {hasTwoPanes ? (
          <Button variant="secondary" label={t('stock.adjust.action')} onPress={() => onAdjust(product)} />
        ) : (
          <IconButton icon="plus-minus-variant" label={t('stock.adjust.action')} onPress={() => onAdjust(product)} />
        )}
      </View>
    </View>
  );
});
