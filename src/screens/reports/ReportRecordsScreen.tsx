import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isSnapshotReport} from '../../../server/src/domain/reports';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {useRecord} from '../../features/records/hooks';
import {selectIsOffline} from '../../features/records/selectors';
import {formatDateRange} from '../../features/reports/periods';
import {useListReportRecordPagesInfiniteQuery} from '../../features/reports/recordPages';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {Screen} from '../shared/Screen';
import {ExportButton} from './components/ExportButton';
import {RecordRow} from './components/RecordRow';
import {getGroupLabel, REPORT_VIEWS} from './reportViews';

export function ReportRecordsScreen({route}: ScreenProps<'ReportRecords'>) {
  const {name, query, group} = route.params;
  const {t} = useTranslation();
  const location = useRecord('locations', query.locationId);
  const isOffline = useAppSelector(selectIsOffline);
  const params = {...query, group: group?.key};
  const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} = useListReportRecordPagesInfiniteQuery(
    {name, ...params},
    {skip: isOffline},
  );
  const records = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const canFetchNextPage = hasNextPage && !isFetching && !error && !isOffline;
  const {icon, figures} = REPORT_VIEWS[name];
  const hasPeriod = !isSnapshotReport(name);
  const title = t(`reports.names.${name}`);
  const groupLabel = group ? getGroupLabel(name, group, t) : t('reports.allRecords');
  const renderPlaceholder = (onRetry: () => unknown) => (
    <QueryPlaceholder error={isFetching ? undefined : error} offlineTitle={t('reports.offline')} onRetry={onRetry} />
  );

  return (
    <Screen title={title}>
      <Card className="w-full max-w-[820px] flex-1 self-center">
        <View className="flex-row items-center gap-3 p-4">
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {groupLabel}
            </Text>
            <Text variant="caption">{location?.name ?? t('reports.allLocations')}</Text>
            {hasPeriod && <Text variant="caption">{formatDateRange(query)}</Text>}
          </View>
          <ExportButton
            url={`/reports/${name}/export`}
            params={{...params, rows: 'records'}}
            title={`${title} - ${groupLabel}`}
            hasPeriod={hasPeriod}
          />
        </View>
        {records ? (
          <FlashList
            data={records}
            keyExtractor={record => record.key}
            maintainVisibleContentPosition={{disabled: true}}
            renderItem={({item}) => <RecordRow record={item} hasLocation={!location} />}
            ListEmptyComponent={
              <EmptyState
                icon={icon}
                tone="neutral"
                title={t(`reports.figures.${figures}.empty`)}
                hint={t('reports.emptyGroupHint')}
              />
            }
            ListFooterComponent={hasNextPage ? renderPlaceholder(fetchNextPage) : null}
            onEndReached={canFetchNextPage ? fetchNextPage : undefined}
          />
        ) : (
          renderPlaceholder(refetch)
        )}
      </Card>
    </Screen>
  );
}
