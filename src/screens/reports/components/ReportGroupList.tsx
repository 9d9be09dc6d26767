import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isSnapshotReport} from '../../../../server/src/domain/reports';
import {EmptyState} from '../../../components/EmptyState';
import type {Report, ReportGroup} from '../../../services/api.generated';
import {REPORT_VIEWS} from '../reportViews';
import type {ReportQuery} from '../useReportFilters';
import {CloseMonthRow} from './CloseMonthRow';
import {GroupRow} from './GroupRow';
import {ReportSummary} from './ReportSummary';

interface ReportGroupListProps {
  report: Report;
  query: ReportQuery;
  onRefresh(): unknown;
}

/** A reload with unchanged figures keeps the identity of `report`, so it renders nothing. */
export const ReportGroupList = memo(function ReportGroupList({report, query, onRefresh}: ReportGroupListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, total, groups} = report;
  const {icon, figures} = REPORT_VIEWS[name];
  const maxAmount = groups.reduce((max, group) => Math.max(max, Math.abs(group.amount)), 1);
  const openRecords = (group?: ReportGroup) => navigation.navigate('ReportRecords', {name, query, group});

  if (total.recordCount === 0) {
    return (
      <EmptyState
        icon={icon}
        tone="neutral"
        title={t(`reports.figures.${figures}.empty`)}
        hint={t(isSnapshotReport(name) ? 'reports.emptySnapshotHint' : 'reports.emptyHint')}
      />
    );
  }
  return (
    <FlashList
      data={name === 'salesByWeek' ? [...groups].reverse() : groups}
      keyExtractor={group => group.key}
      maintainVisibleContentPosition={{disabled: true}}
      refreshing={false}
      onRefresh={onRefresh}
      ListHeaderComponent={<ReportSummary report={report} onOpenRecords={openRecords} />}
      ListFooterComponent={name === 'tax' ? <CloseMonthRow /> : null}
      renderItem={({item}) => (
        <GroupRow name={name} group={item} maxAmount={maxAmount} onPress={() => openRecords(item)} />
      )}
    />
  );
});
