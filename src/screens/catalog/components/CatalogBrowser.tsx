import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {SearchField} from '../../../components/SearchField';
import {findProductByCode, searchCatalog, type CatalogFilter} from '../../../features/catalog/search';
import {selectCatalogIndex, selectCategories} from '../../../features/catalog/selectors';
import {useRecords} from '../../../features/records/hooks';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {ScanButton} from '../../shared/ScanButton';
import {StockAgeNotice} from '../../shared/StockAgeNotice';
import {useScanToCart} from '../useScanToCart';
import {CatalogFilterSheet} from './CatalogFilterSheet';
import {ProductGrid} from './ProductGrid';

const NO_FILTER: CatalogFilter = {query: ''};
const BARCODE_PATTERN = /^\d{8,14}$/;

/** The search box, the filters and the grid. `children` float over the grid. */
export function CatalogBrowser({onCreate, children}: {onCreate?(): void; children: ReactNode}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const [filter, setFilter] = useState(NO_FILTER);
  const filterSheet = useDisclosure();
  const scanToCart = useScanToCart();
  const allProducts = useRecords('products');
  const index = useAppSelector(selectCatalogIndex);
  const categories = useAppSelector(selectCategories);
  // Not deferred: FlashList mutates its layout while rendering, so an interrupted render gives it undefined items.
  const products = useMemo(() => searchCatalog(index, filter), [index, filter]);
  const sheetFilterLabel =
    filter.collection ?? filter.manufacturer ?? (filter.isArchived ? t('catalog.archived') : undefined);
  const filterButton = {
    icon: 'tune-variant',
    variant: sheetFilterLabel ? 'tinted' : 'secondary',
    label: sheetFilterLabel ?? t('catalog.filters.open'),
    onPress: filterSheet.open,
  } as const;

  /** A keyboard-style scanner types the barcode and then Enter. */
  function submitSearch(): void {
    const product = BARCODE_PATTERN.test(filter.query.trim()) && findProductByCode(allProducts, filter.query);
    if (product) {
      setFilter({...filter, query: ''});
      scanToCart(product);
    }
  }

  return (
    <View className="flex-1 gap-2">
      <View className="flex-row gap-2">
        <SearchField
          isFocusKept
          label={t('catalog.search')}
          placeholder={t(isPhone ? 'catalog.searchShort' : 'catalog.search')}
          value={filter.query}
          onChange={query => setFilter({...filter, query})}
          onSubmit={submitSearch}
          className="flex-1"
        />
        {isPhone ? <IconButton {...filterButton} /> : <Button {...filterButton} className="max-w-56" />}
        <ScanButton onScan={scanToCart} />
      </View>
      {categories.length > 0 && (
        <ChipGroup
          options={[{value: undefined, label: t('common.all')}, ...categories.map(value => ({value, label: value}))]}
          value={filter.category}
          onChange={category => setFilter({...filter, category})}
        />
      )}
      <StockAgeNotice />
      <ProductGrid products={products} filter={filter} onChangeFilter={setFilter} onCreate={onCreate} />
      {children}
      {filterSheet.isOpen && (
        <CatalogFilterSheet
          filter={filter}
          matchCount={products.length}
          onChange={setFilter}
          onClose={filterSheet.close}
        />
      )}
    </View>
  );
}
