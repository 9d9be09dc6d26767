import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/Chips';
import {SearchField} from '../../../components/SearchField';
import {searchCatalog, type CatalogFilter} from '../../../features/catalog/search';
import {selectCatalogIndex, selectCategories} from '../../../features/catalog/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {RecordList} from '../../shared/RecordList';
import {ProductCard} from './ProductCard';

export function CatalogBrowser() {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<CatalogFilter>({query: ''});
  const index = useAppSelector(selectCatalogIndex);
  const categories = useAppSelector(selectCategories);
  const products = useMemo(() => searchCatalog(index, filter), [index, filter]);
  return (
    <View className="flex-1 gap-2">
      <SearchField
        placeholder={t('catalog.search')}
        value={filter.query}
        onChange={query => setFilter({...filter, query})}
      />
      <ChipGroup
        options={[{value: undefined, label: t('common.all')}, ...categories.map(value => ({value, label: value}))]}
        value={filter.category}
        onChange={category => setFilter({...filter, category})}
      />
      <RecordList
        data={products}
        numColumns={3}
        partitionName="products"
        renderItem={({item}) => <ProductCard product={item} />}
        emptyState={{icon: 'view-grid-plus-outline', title: t('catalog.empty.title'), hint: t('catalog.empty.hint')}}
      />
    </View>
  );
}
