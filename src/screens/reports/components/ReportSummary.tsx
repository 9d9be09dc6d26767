import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ColumnChart} from '../../../components/ColumnChart';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {Report, ReportGroup} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {formatRate, getColumnLabel, REPORT_VIEWS} from '../reportViews';

/** The total and the column chart. `onOpenRecords` gets no group for the total. */
export function ReportSummary({report, onOpenRecords}: {report: Report; onOpenRecords(group?: ReportGroup): void}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const {formatMoney, formatWholeMoney} = useFormatters();
  const {name, total, groups} = report;
  const {figures, hasColumns} = REPORT_VIEWS[name];
  const values = {
    amount: formatMoney(total.amount),
    baseAmount: formatMoney(total.baseAmount),
    rate: formatRate(total.rate ?? 0),
  };
  const largestGroup = groups.reduce((largest, group) => (group.amount > largest.amount ? group : largest));

  return (
    <View className="gap-3 px-4 pb-4">
      <Pressable
        role="button"
        onPress={() => onOpenRecords()}
        className="flex-row items-center gap-2 rounded-button bg-muted p-4 pr-2 active:opacity-70">
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t(`reports.figures.${figures}.total`)}</Text>
          <Text variant="display">{name === 'winRate' ? values.rate : values.amount}</Text>
          <Text variant="caption">
            {joinDetails(
              t(`reports.figures.${figures}.count`, {count: total.recordCount}),
              t(`reports.figures.${figures}.details`, values),
            )}
          </Text>
        </View>
        <Icon name="chevron-right" color="secondary" />
      </Pressable>
      {hasColumns && (
        <ColumnChart
          className={isPhone ? 'h-44' : 'h-56'}
          columns={groups.map(group => ({
            key: group.key,
            label: getColumnLabel(group, t),
            value: group.amount,
            valueLabel: formatMoney(group.amount),
          }))}
          scaleLabel={formatWholeMoney(largestGroup.amount)}
          highlightedKey={largestGroup.key}
          onPress={column => onOpenRecords(groups.find(group => group.key === column.key))}
        />
      )}
      <Text variant="caption">{t(`reports.figures.${figures}.basis`)}</Text>
    </View>
  );
}
