import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getLocalDate} from '../../../../server/src/domain/time';
import {countDaysBetween} from '../../../../server/src/domain/wallClock';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {selectTimeZone} from '../../../features/session/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Lead} from '../../../services/api.generated';
import {SyncBadge} from '../../shared/SyncBadge';
import {ProductThumbnail} from '../../shared/Thumbnail';

export function LeadCard({lead}: {lead: Lead}) {
  const {t} = useTranslation();
  const {formatWholeMoney} = useFormatters();
  const customer = useRecord('customers', lead.customerId);
  const stageDate = getLocalDate(lead.stageChangedAt, useAppSelector(selectTimeZone));
  const daysInStage = Math.max(countDaysBetween(stageDate, useToday()), 0);

  return (
    <View pointerEvents="none" className="gap-2 rounded-button border border-border bg-card p-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {customer?.name ?? t('pipeline.customerLoading')}
          </Text>
          {lead.value > 0 && <Text variant="heading">{formatWholeMoney(lead.value)}</Text>}
        </View>
        {lead.productId && <ProductThumbnail productId={lead.productId} size={36} />}
      </View>
      {lead.lostReason && (
        <Text variant="caption" numberOfLines={2}>
          {lead.lostReason}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="max-w-full overflow-hidden">
          <Badge label={lead.source} />
        </View>
        <Text variant="caption">{t('pipeline.age', {count: daysInStage})}</Text>
        <SyncBadge recordId={lead.id} />
      </View>
    </View>
  );
}
