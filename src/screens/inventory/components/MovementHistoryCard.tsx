import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../../server/src/domain/limits';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {RowSkeletons} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';
import {useRecord} from '../../../features/records/hooks';
import {selectIsOffline} from '../../../features/records/selectors';
import {useStockLevel} from '../../../features/stock/hooks';
import {useAppSelector} from '../../../hooks/useStore';
import {describeError} from '../../../locales/describeError';
import {useListStockMovementsQuery, type Product, type StockMovement} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {useStockFormatters} from '../useStockFormatters';

const PAGE_SIZE = 25;

const ICONS_BY_REASON: Record<StockMovement['reason'], IconName> = {
  sale: 'package-variant-closed',
  transfer: 'truck-outline',
  receipt: 'clipboard-text-outline',
  adjust: 'plus-minus-variant',
  return: 'keyboard-return',
};

function MovementRow({movement, product}: {movement: StockMovement; product: Product}) {
  const {t} = useTranslation();
  const {formatDayAndTime, formatStockDelta, formatLot} = useStockFormatters();
  const user = useRecord('users', movement.by);
  const {reason, refNumber, note, lot, delta} = movement;
  return (
    <ListRow
      leading={<IconBox name={ICONS_BY_REASON[reason]} tone={delta > 0 ? 'success' : 'neutral'} size={36} />}
      title={joinDetails(t(`stock.history.reasons.${reason}`), refNumber)}
      subtitle={joinDetails(note, formatDayAndTime(movement.at), user?.name, lot !== null && formatLot(lot))}
      trailing={
        <Text variant="strong" color={delta > 0 ? 'success' : 'foreground'}>
          {formatStockDelta(delta, product)}
        </Text>
      }
    />
  );
}

export function MovementHistoryCard({product, locationId}: {product: Product; locationId: string}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const levelVersion = useStockLevel(product.id, locationId)?.version;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {data, error, isFetching, refetch} = useListStockMovementsQuery({productId: product.id, locationId, limit});

  // Every movement gives the level a new version.
  useEffect(() => {
    if (!isOffline) {
      void refetch();
    }
  }, [levelVersion, isOffline, refetch]);

  const retryButton = <Button variant="link" label={t('common.retry')} onPress={refetch} />;
  const notice = isOffline ? (
    <Notice icon="cloud-off-outline" message={t(data ? 'stock.history.outdated' : 'stock.history.offline')} />
  ) : error ? (
    <Notice tone="danger" message={describeError(error, t)} action={retryButton} />
  ) : (
    data?.items.length === 0 && <Notice message={t('stock.history.empty')} />
  );

  return (
    <SectionCard title={t('stock.history.title')}>
      {notice ? <View className="px-4 pb-4">{notice}</View> : !data && <RowSkeletons rowCount={3} />}
      {data?.items.map(movement => (
        <MovementRow key={movement.id} movement={movement} product={product} />
      ))}
      {data?.nextCursor && !isOffline && limit < LIMITS.pageSize ? (
        <View className="border-t border-border py-1">
          <Button
            variant="link"
            label={t('stock.history.more')}
            isBusy={isFetching}
            onPress={() => setLimit(Math.min(limit * 2, LIMITS.pageSize))}
          />
        </View>
      ) : null}
    </SectionCard>
  );
}
