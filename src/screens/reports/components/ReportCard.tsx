import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isSnapshotReport, type ReportName} from '../../../../server/src/domain/reports';
import {Card, SectionTitle} from '../../../components/Card';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useGetReportQuery} from '../../../services/api.generated';
import {QueryPlaceholder} from '../../shared/QueryPlaceholder';
import type {ReportQuery} from '../useReportFilters';
import {ExportButton} from './ExportButton';
import {ReportGroupList} from './ReportGroupList';
import {ReportSkeleton} from './ReportSkeleton';

interface ReportProps {
  name: ReportName;
  query: ReportQuery;
}

/** Needs a `key` for each `name` and `query`, because it shows its last result while it reloads. */
function ReportContent({name, query}: ReportProps) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  // Skipping makes the report reload when the tab regains focus or the connection returns.
  const {data, error, isFetching, refetch} = useGetReportQuery({name, ...query}, {skip: isOffline || !isFocused});
  const currentError = isFetching ? undefined : error;

  if (isOffline || currentError) {
    return <QueryPlaceholder error={currentError} offlineTitle={t('reports.offline')} onRetry={refetch} />;
  }
  return data ? <ReportGroupList report={data} query={query} onRefresh={refetch} /> : <ReportSkeleton />;
}

export function ReportCard({name, query}: ReportProps) {
  const {t} = useTranslation();
  const title = t(`reports.names.${name}`);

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
      <ReportContent key={JSON.stringify([name, query])} name={name} query={query} />
    </Card>
  );
}
