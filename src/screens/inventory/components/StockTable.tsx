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
const ACTION_COLUMN_CLASS_NAME = 'min-w-[104px]';

function getFigureClassName(hasTwoPanes: boolean): string {
  return hasTwoPanes ? 'w-[116px]' : 'w-[92px]';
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
      <View className={ACTION_COLUMN_CLASS_NAME} />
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

/** A table row on tablets, and lines under the name on phones. It reads its own levels, so a stock change renders one row. */
export const StockTableRow = memo(function StockTableRow({
  product,
  locationIds,
  isFirst,
  onAdjust,
}: StockTableRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPhone, hasTwoPanes} = useLayout();
  const {formatStock, formatFullStock} = useStockFormatters();
  const figureClassName = getFigureClassName(hasTwoPanes);
  const levels = useAppSelector(
    state => locationIds.flatMap(locationId => selectStockLevel(state, product.id, locationId) ?? []),
    shallowEqual,
  );
  const row = buildStockRow(product, levels);
  const formatOtherFigures = () =>
    STOCK_FIGURES.filter(figure => figure !== 'available' && row[figure] !== 0).map(
      figure => `${t(`stock.figures.${figure}`)} ${formatStock(row[figure], product)}`,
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
          {isPhone && (
            <Text variant="captionStrong" color={row.available < 0 ? 'danger' : 'foreground'}>
              {t('stock.list.availableQuantity', {quantity: formatFullStock(row.available, product)})}
            </Text>
          )}
          <Text variant="caption">
            {isPhone
              ? joinDetails(product.sku, ...formatOtherFigures())
              : joinDetails(hasTwoPanes && product.manufacturer, product.sku)}
          </Text>
          {!hasTwoPanes && (
            <View className="flex-row flex-wrap gap-1 pt-0.5">
              <StockFlags row={row} locationIds={locationIds} />
            </View>
          )}
        </View>
        {!isPhone &&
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
      {isPhone ? (
        <IconButton
          icon="plus-minus-variant"
          label={t('stock.adjust.action')}
          onPress={() => onAdjust(product)}
          className="ml-2 mr-3"
        />
      ) : (
        <View className={`items-end pr-4 ${ACTION_COLUMN_CLASS_NAME}`}>
          <Button variant="secondary" label={t('stock.adjust.action')} onPress={() => onAdjust(product)} />
        </View>
      )}
    </View>
  );
});
