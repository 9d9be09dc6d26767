import type {FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton} from '../../../components/Skeleton';
import type {CatalogFilter} from '../../../features/catalog/search';
import {useLayout} from '../../../hooks/useLayout';
import type {Product} from '../../../services/api.generated';
import {useImportAction} from '../../import/useImportAction';
import {RecordList} from '../../shared/RecordList';
import {ProductCard} from './ProductCard';

const MIN_COLUMN_WIDTH = 220;
/** Keeps the last row clear of the floating cart bar. */
const CONTENT_STYLE = {paddingBottom: 72};

interface ProductGridProps {
  products: Product[];
  filter: CatalogFilter;
  onChangeFilter(filter: CatalogFilter): void;
  onCreate?(): void;
}

function GridSkeleton({columnCount}: {columnCount: number}) {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="flex-1 flex-row flex-wrap overflow-hidden">
      {Array.from({length: columnCount * 3}, (_, index) => (
        <View key={index} className="px-1.5 pb-3" style={{width: `${100 / columnCount}%`}}>
          <Card>
            <Skeleton height={124} radius={0} />
            <View className="gap-3 p-3">
              <Skeleton width="70%" height={14} />
              <Skeleton width="50%" height={12} />
              <Skeleton width="35%" height={18} />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

function renderProduct({item}: {item: Product}) {
  return <ProductCard product={item} />;
}

export const ProductGrid = memo(function ProductGrid({products, filter, onChangeFilter, onCreate}: ProductGridProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const [columnCount, setColumnCount] = useState(isPhone ? 2 : 3);
  const importAction = useImportAction('products');
  const listRef = useRef<FlashListRef<Product>>(null);
  useEffect(() => listRef.current?.scrollToOffset({offset: 0, animated: false}), [filter]);

  return (
    <View
      className="-mx-1.5 flex-1"
      // A hidden screen reports a width of 0.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setColumnCount(Math.max(2, Math.floor(layout.width / MIN_COLUMN_WIDTH)))
      }>
      <RecordList
        listRef={listRef}
        data={products}
        numColumns={columnCount}
        renderItem={renderProduct}
        contentContainerStyle={CONTENT_STYLE}
        partitionName="products"
        skeleton={<GridSkeleton columnCount={columnCount} />}
        onClearFilters={Object.values(filter).some(Boolean) ? () => onChangeFilter({query: ''}) : undefined}
        emptyState={{
          icon: 'view-grid-plus-outline',
          title: t('catalog.empty.title'),
          hint: t(onCreate ? 'catalog.empty.hint' : 'catalog.empty.hintForStaff'),
          action: onCreate && {icon: 'plus', label: t('catalog.empty.add'), onPress: onCreate},
          secondaryAction: importAction,
        }}
      />
    </View>
  );
});
