import {useTranslation} from 'react-i18next';
import {getPartitionName} from '../../../../server/src/domain/protocol';
import {selectLowStockItems} from '../../../features/home/selectors';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useOpenLowStock} from '../useOpenLowStock';
import {SummaryTile} from './SummaryTile';

export function LowStockTile() {
  const {t} = useTranslation();
  const openLowStock = useOpenLowStock();
  const locationId = useAppSelector(selectCurrentLocationId);
  const items = useAppSelector(selectLowStockItems);
  const orderedCount = items.filter(({level}) => level.incoming > 0).length;

  return (
    <SummaryTile
      label={t('home.lowStock.label')}
      icon="package-variant"
      tone="warning"
      count={items.length}
      footer={items.length === 0 ? t('home.lowStock.none') : t('home.lowStock.ordered', {count: orderedCount})}
      partitionNames={['products', getPartitionName('stock', locationId)]}
      onPress={openLowStock}
    />
  );
}
