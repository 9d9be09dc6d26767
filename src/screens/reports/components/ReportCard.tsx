import {useIsFocused, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isSnapshotReport, type ReportName} from '../../../../server/src/domain/reports';
import {Card, SectionTitle} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useGetReportQuery, type ReportGroup} from '../../../services/api.generated';
import {QueryPlaceholder} from '../../shared/QueryPlaceholder';
import {REPORT_VIEWS} from '../reportViews';
import type {ReportQuery} from '../useReportFilters';
import {CloseMonthRow} from './CloseMonthRow';
import {ExportButton} from './ExportButton';
import {GroupRow} from './GroupRow';
import {ReportSummary} from './ReportSummary';

export function ReportCard({name, query}: {name: ReportName; query: ReportQuery}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  // Skipping makes the report reload when the tab regains focus or the connection returns.
  const {data, currentData, error, isFetching, refetch} = useGetReportQuery(
    {name, ...query},
    {skip: isOffline || !isFocused},
  );
  const report = isFocused ? currentData : data;
  const title = t(`reports.names.${name}`);
  const {icon, figures} = REPORT_VIEWS[name];

  function openRecords(group?: ReportGroup): void {
    navigation.navigate('ReportRecords', {name, query, group});
  }

  function renderContent() {
    if (!report || (error && !isFetching)) {
      return <QueryPlaceholder error={error} offlineTitle={t('reports.offline')} onRetry={refetch} />;
    }
    if (report.total.recordCount === 0) {
      return (
        <EmptyState
          icon={icon}
          tone="neutral"
          title={t(`reports.figures.${figures}.empty`)}
          hint={t(isSnapshotReport(name) ? 'reports.emptySnapshotHint' : 'reports.emptyHint')}
        />
      );
    }
    const maxAmount = report.groups.reduce((max, group) => Math.max(max, Math.abs(group.amount)), 1);
    return (
      <FlashList
        key={name}
        data={name === 'salesByWeek' ? [...report.groups].reverse() : report.groups}
        keyExtractor={group => group.key}
        maintainVisibleContentPosition={{disabled: true}}
        refreshing={false}
        onRefresh={refetch}
        ListHeaderComponent={<ReportSummary report={report} onOpenRecords={openRecords} />}
        ListFooterComponent={name === 'tax' ? <CloseMonthRow /> : null}
        renderItem={({item}) => (
          <GroupRow name={name} group={item} maxAmount={maxAmount} onPress={() => openRecords(item)} />
        )}
      />
    );
  }

  return (
    <Card className="flex-1">
      <View className="px-4 py-3">
        <SectionTitle
          title={title}
          action={
            <ExportButton
              url={`/reports/${name}/export`}
              params={query}
              title={title}
              hasPeriod={!isSnapshotReport(name)}
            />
          }
        />
      </View>
      {renderContent()}
    </Card>
  );
}
