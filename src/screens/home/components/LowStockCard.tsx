import {useTranslation} from 'react-i18next';
import {getPartitionName} from '../../../../server/src/domain/protocol';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {selectLowStockItems} from '../../../features/home/selectors';
import {usePermission} from '../../../features/session/hooks';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useLoadStatus} from '../useLoadStatus';
import {useOpenLowStock} from '../useOpenLowStock';
import {CardPlaceholder} from './CardPlaceholder';
import {LowStockRow} from './LowStockRow';

export function LowStockCard({rowCount}: {rowCount: number}) {
  const {t} = useTranslation();
  const openLowStock = useOpenLowStock();
  const canManageStock = usePermission('stock.manage');
  const locationId = useAppSelector(selectCurrentLocationId);
  const items = useAppSelector(selectLowStockItems);
  const loadStatus = useLoadStatus(['products', getPartitionName('stock', locationId)]);
  const actionLabel = t(canManageStock ? 'home.lowStock.reorder' : 'home.seeAll');

  return (
    <SectionCard
      title={t('home.lowStock.title')}
      action={items.length > 0 && <Button variant="link" label={actionLabel} onPress={openLowStock} />}>
      {items.slice(0, rowCount).map(item => (
        <LowStockRow key={item.id} {...item} />
      ))}
      {items.length === 0 && (
        <CardPlaceholder
          loadStatus={loadStatus}
          icon="check-circle-outline"
          title={t('home.lowStock.none')}
          hint={t('home.lowStock.emptyHint')}
        />
      )}
    </SectionCard>
  );
}
