import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {useRecord} from '../../features/records/hooks';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useStockLevel} from '../../features/stock/hooks';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {Screen} from '../shared/Screen';
import {MovementHistoryCard} from './components/MovementHistoryCard';
import {StockByLocationCard} from './components/StockByLocationCard';
import {StockLevelCards} from './components/StockLevelCards';
import {StockSummaryCard} from './components/StockSummaryCard';

export function ProductStockScreen({route}: ScreenProps<'ProductStock'>) {
  const {t} = useTranslation();
  const {hasTwoPanes} = useLayout();
  const locationId = useAppSelector(selectCurrentLocationId);
  const product = useRecord('products', route.params.productId);
  const level = useStockLevel(route.params.productId);
  if (product?.kind !== 'goods') {
    return (
      <Screen title={t('stock.title')}>
        <EmptyState
          icon="warehouse"
          tone="neutral"
          title={t('stock.detail.missing.title')}
          hint={t('stock.detail.missing.hint')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={product.name}>
      <ScrollView contentContainerClassName={`gap-4 ${hasTwoPanes ? 'flex-row items-start' : ''}`}>
        <View className={`gap-4 ${hasTwoPanes ? 'flex-[5]' : ''}`}>
          <StockSummaryCard product={product} locationId={locationId} />
          {level && <StockLevelCards product={product} level={level} />}
          <StockByLocationCard product={product} />
        </View>
        <View className={hasTwoPanes ? 'flex-[4]' : ''}>
          <MovementHistoryCard key={locationId} product={product} locationId={locationId} />
        </View>
      </ScrollView>
    </Screen>
  );
}
