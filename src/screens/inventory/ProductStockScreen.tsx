import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getPartitionName} from '../../../server/src/domain/protocol';
import {EmptyState} from '../../components/EmptyState';
import {useRecord} from '../../features/records/hooks';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useStockLevel} from '../../features/stock/hooks';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {LoadedContent} from '../shared/LoadedContent';
import {RefreshableScrollView} from '../shared/RefreshableScrollView';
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
        <LoadedContent partitionName="products">
          <EmptyState
            icon="warehouse"
            tone="neutral"
            title={t('stock.detail.missing.title')}
            hint={t('stock.detail.missing.hint')}
          />
        </LoadedContent>
      </Screen>
    );
  }
  return (
    <Screen title={product.name}>
      <LoadedContent partitionName={getPartitionName('stock', locationId)}>
        <RefreshableScrollView>
          <View className={`gap-4 ${hasTwoPanes ? 'flex-row items-start' : ''}`}>
            <View className={`gap-4 ${hasTwoPanes ? 'flex-1' : ''}`}>
              <StockSummaryCard product={product} locationId={locationId} />
              {level && <StockLevelCards product={product} level={level} />}
            </View>
            <View className={`gap-4 ${hasTwoPanes ? 'flex-1' : ''}`}>
              <StockByLocationCard product={product} />
              <MovementHistoryCard key={locationId} product={product} locationId={locationId} />
            </View>
          </View>
        </RefreshableScrollView>
      </LoadedContent>
    </Screen>
  );
}
