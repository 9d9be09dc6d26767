import {useTranslation} from 'react-i18next';
import {getPartitionName} from '../../../server/src/domain/protocol';
import {Card} from '../../components/Card';
import {selectLowStockItems} from '../../features/home/selectors';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {RecordList} from '../shared/RecordList';
import {Screen} from '../shared/Screen';
import {LowStockRow} from './components/LowStockRow';
import {useLoadStatus} from './useLoadStatus';

export function LowStockScreen() {
  const {t} = useTranslation();
  const locationId = useAppSelector(selectCurrentLocationId);
  const hasProducts = useLoadStatus(['products']) === 'loaded';
  const items = useAppSelector(selectLowStockItems);

  return (
    <Screen title={t('home.lowStock.label')}>
      <Card className="flex-1">
        <RecordList
          data={items}
          partitionName={hasProducts ? getPartitionName('stock', locationId) : 'products'}
          renderItem={({item, index}) => <LowStockRow {...item} isFirst={index === 0} />}
          emptyState={{
            icon: 'check-circle-outline',
            tone: 'success',
            title: t('home.lowStock.none'),
            hint: t('home.lowStock.emptyHint'),
          }}
        />
      </Card>
    </Screen>
  );
}
