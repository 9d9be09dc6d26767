import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatShortDate} from '../../../../server/src/domain/formatting';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {ColumnChart} from '../../../components/ColumnChart';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {selectWeeklySales} from '../../../features/home/selectors';
import {HOME_WEEK_COUNT} from '../../../features/home/weeklySales';
import {usePermission} from '../../../features/session/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {useLoadStatus} from '../useLoadStatus';
import {CardPlaceholder} from './CardPlaceholder';

function formatWeekStart(weekStart: string): string {
  return formatShortDate(`${weekStart}T00:00:00Z`, 'UTC');
}

function ChangeBadge({change, isCurrentWeek}: {change: number; isCurrentWeek: boolean}) {
  const {t} = useTranslation();
  const percent = Math.round(change * 100);
  const signedPercent = `${percent < 0 ? '−' : '+'}${Math.abs(percent)}`;
  return (
    <Badge
      tone={percent < 0 ? 'warning' : 'success'}
      icon={percent < 0 ? 'trending-down' : 'trending-up'}
      label={t(isCurrentWeek ? 'home.sales.onLastWeek' : 'home.sales.onWeekBefore', {percent: signedPercent})}
    />
  );
}

function ChartSkeleton() {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3 px-4 pb-4">
      <Skeleton width={140} height={34} />
      <Skeleton height={isPhone ? 176 : 224} radius={12} />
    </View>
  );
}

export function WeeklySalesCard({now}: {now: string}) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {isPhone} = useLayout();
  const {formatWholeMoney} = useFormatters();
  const seesAllSales = usePermission('business.manage');
  const loadStatus = useLoadStatus(['orders']);
  const weeks = useAppSelector(state => selectWeeklySales(state, now));
  const [selectedWeekStart, setSelectedWeekStart] = useState<string>();
  const week = weeks.find(({weekStart}) => weekStart === selectedWeekStart) ?? weeks.at(-1);
  const isCurrentWeek = week === weeks.at(-1);

  return (
    <SectionCard
      title={t(seesAllSales ? 'home.sales.title' : 'home.sales.ownTitle')}
      action={
        <Button
          variant="link"
          label={t('home.sales.period', {count: HOME_WEEK_COUNT})}
          onPress={() => openTab('Reports')}
        />
      }>
      {loadStatus === 'loaded' && week && weeks.some(({amount}) => amount !== 0) ? (
        <View className="gap-3 px-4 pb-4">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="display">{formatWholeMoney(week.amount)}</Text>
            {week.change !== null && <ChangeBadge change={week.change} isCurrentWeek={isCurrentWeek} />}
            <Text variant="caption">
              {isCurrentWeek
                ? t('home.sales.thisWeek')
                : t('home.sales.weekOf', {date: formatWeekStart(week.weekStart)})}
            </Text>
          </View>
          <ColumnChart
            className={isPhone ? 'h-44' : 'h-56'}
            columns={weeks.map(({weekStart, amount}) => ({
              key: weekStart,
              label: formatWeekStart(weekStart),
              value: amount,
              valueLabel: formatWholeMoney(amount),
            }))}
            highlightedKey={week.weekStart}
            onPress={column => setSelectedWeekStart(column.key)}
          />
        </View>
      ) : (
        <CardPlaceholder
          loadStatus={loadStatus}
          icon="chart-bar"
          title={t('home.sales.none')}
          hint={t('home.sales.emptyHint')}
          skeleton={<ChartSkeleton />}
        />
      )}
    </SectionCard>
  );
}
