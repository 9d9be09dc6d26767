import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {getPartitionName} from '../../../../server/src/domain/protocol';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MenuSheet} from '../../../components/MenuSheet';
import {SearchField} from '../../../components/SearchField';
import {selectCurrentLocationId, selectLocations} from '../../../features/session/selectors';
import {createStockListSelector, selectIsStockLoaded} from '../../../features/stock/stockList';
import {STOCK_SORT_ORDERS, type StockSortOrder} from '../../../features/stock/stockRows';
import {selectReorderItems} from '../../../features/supply/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {useOpenTab} from '../../../navigation/useOpenTab';
import type {Product} from '../../../services/api.generated';
import {RecordList} from '../../shared/RecordList';
import {ScanButton} from '../../shared/ScanButton';
import {StockAgeNotice} from '../../shared/StockAgeNotice';
import {AdjustStockSheet} from './AdjustStockSheet';
import {ReorderSheet} from './ReorderSheet';
import {StockTableHeader, StockTableRow, useHasStockColumns} from './StockTable';

const NO_PRODUCTS: readonly Product[] = [];

interface StockPaneProps {
  isLowOnly: boolean;
  onLowOnlyChange(isLowOnly: boolean): void;
  onReordered(): void;
}

export function StockPane({isLowOnly, onLowOnlyChange, onReordered}: StockPaneProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {isPhone, hasTwoPanes} = useLayout();
  const hasColumns = useHasStockColumns();
  const reorderCount = useAppSelector(state => selectReorderItems(state).length);
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<StockSortOrder>('name');
  const [isAllLocations, setIsAllLocations] = useState(false);
  const [adjustedProduct, setAdjustedProduct] = useState<Product>();
  const sortMenu = useDisclosure();
  const reorderSheet = useDisclosure();
  const locationIds = useAppSelector(
    state => (isAllLocations ? selectLocations(state).map(({id}) => id) : [selectCurrentLocationId(state)]),
    shallowEqual,
  );
  const unloadedLocationId = useAppSelector(state => locationIds.find(id => !selectIsStockLoaded(state, id)));
  const selectProducts = useMemo(
    () => createStockListSelector({query, isLowOnly, sortOrder, locationIds}),
    [query, isLowOnly, sortOrder, locationIds],
  );
  const products = useAppSelector(state => (unloadedLocationId ? NO_PRODUCTS : selectProducts(state)));
  const renderRow = useCallback(
    ({item, index}: {item: Product; index: number}) => (
      <StockTableRow
        product={item}
        locationIds={locationIds}
        isFirst={!hasColumns && index === 0}
        onAdjust={setAdjustedProduct}
      />
    ),
    [locationIds, hasColumns],
  );

  const listRef = useRef<FlashListRef<Product>>(null);

  // A new order or filter starts at the top of the list.
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [selectProducts]);

  function clearFilters(): void {
    setQuery('');
    onLowOnlyChange(false);
  }

  const filterButtons = (
    <>
      <Button
        variant={isLowOnly ? 'tinted' : 'secondary'}
        icon={isLowOnly ? 'check' : 'filter-variant'}
        label={t('stock.low')}
        onPress={() => onLowOnlyChange(!isLowOnly)}
        className={isPhone ? 'grow' : ''}
      />
      <Button
        variant={isAllLocations ? 'tinted' : 'secondary'}
        icon={isAllLocations ? 'check' : 'map-marker-multiple-outline'}
        label={t('stock.list.allLocations')}
        onPress={() => setIsAllLocations(!isAllLocations)}
        className={isPhone ? 'grow' : ''}
      />
    </>
  );
  const reorderButton = reorderCount > 0 && (
    <Button label={t('supply.reorder.action', {count: reorderCount})} onPress={reorderSheet.open} />
  );

  return (
    <View className="flex-1 gap-3">
      <View className="flex-row gap-2">
        <SearchField
          placeholder={t(isPhone ? 'catalog.search' : 'stock.list.search')}
          value={query}
          onChange={setQuery}
          className="flex-1"
        />
        {hasTwoPanes && filterButtons}
        <ScanButton onScan={product => navigation.navigate('ProductStock', {productId: product.id})} />
        {!isPhone && reorderButton}
      </View>
      {!hasTwoPanes && (
        <View className="flex-row gap-2">
          {filterButtons}
          {!hasColumns && <IconButton icon="sort" label={t('stock.list.sort')} onPress={sortMenu.open} />}
        </View>
      )}
      <StockAgeNotice />
      <Card className="flex-1">
        {hasColumns && products.length > 0 && <StockTableHeader sortOrder={sortOrder} onSort={setSortOrder} />}
        <RecordList
          listRef={listRef}
          data={products}
          partitionName={unloadedLocationId ? getPartitionName('stock', unloadedLocationId) : 'products'}
          onClearFilters={query || isLowOnly ? clearFilters : undefined}
          emptyState={{
            icon: 'warehouse',
            title: t('stock.list.empty.title'),
            hint: t('stock.list.empty.hint'),
            action: {label: t('stock.list.empty.action'), onPress: () => openTab('Catalog')},
          }}
          renderItem={renderRow}
        />
      </Card>
      {isPhone && reorderButton}
      {sortMenu.isOpen && (
        <MenuSheet
          title={t('stock.list.sort')}
          onClose={sortMenu.close}
          items={STOCK_SORT_ORDERS.map(value => ({
            label: t(`stock.list.sortOrders.${value}`),
            isSelected: value === sortOrder,
            onPress: () => setSortOrder(value),
          }))}
        />
      )}
      {adjustedProduct && <AdjustStockSheet product={adjustedProduct} onClose={() => setAdjustedProduct(undefined)} />}
      {reorderSheet.isOpen && <ReorderSheet onDrafted={onReordered} onClose={reorderSheet.close} />}
    </View>
  );
}
