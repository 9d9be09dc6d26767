import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {ReportName} from '../../../../server/src/domain/reports';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ReportGroup} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {formatRate, getGroupLabel, REPORT_VIEWS} from '../reportViews';

interface GroupRowProps {
  name: ReportName;
  group: ReportGroup;
  /** The largest absolute amount of the report, which gets a full-width bar. */
  maxAmount: number;
  onPress(): void;
}

export function GroupRow({name, group, maxAmount, onPress}: GroupRowProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {figures, hasColumns} = REPORT_VIEWS[name];
  const isWinRate = name === 'winRate';
  const rate = formatRate(group.rate ?? 0);
  const barFraction = isWinRate ? (group.rate ?? 0) : Math.abs(group.amount) / maxAmount;
  const details = joinDetails(
    t(`reports.figures.${figures}.count`, {count: group.recordCount}),
    group.recordCount > 0 &&
      t(`reports.figures.${figures}.details`, {
        amount: formatMoney(group.amount),
        baseAmount: formatMoney(group.baseAmount),
        rate,
      }),
  );

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-2 border-t border-border py-3 pl-4 pr-2 active:opacity-70">
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {getGroupLabel(name, group, t)}
          </Text>
          <Text variant="strong" isTabular color={group.amount < 0 ? 'danger' : 'foreground'}>
            {isWinRate ? rate : formatMoney(group.amount)}
          </Text>
        </View>
        {!hasColumns && (
          <View className="my-0.5 h-2.5 overflow-hidden rounded-full bg-muted">
            <View
              className={`h-full rounded-full ${group.amount < 0 ? 'bg-danger' : 'bg-primary'}`}
              style={{width: `${100 * barFraction}%`}}
            />
          </View>
        )}
        <Text variant="caption">{details}</Text>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Pressable>
  );
}
