import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '../../../server/src/domain/limits';
import {isSnapshotReport} from '../../../server/src/domain/reports';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBox} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useRecord} from '../../features/records/hooks';
import {selectIsOffline} from '../../features/records/selectors';
import {formatCalendarDate, formatDateRange} from '../../features/reports/periods';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useListReportRecordsQuery, type ReportRecord} from '../../services/api.generated';
import {joinDetails} from '../../utils/formatters';
import {Screen} from '../shared/Screen';
import {ProductThumbnail} from '../shared/Thumbnail';
import {ExportButton} from './components/ExportButton';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {getGroupLabel, REPORT_VIEWS} from './reportViews';

const OUTCOME_TONES = {won: 'success', open: 'info', lost: 'neutral'} as const;
const DOCUMENT_ICONS = {order: 'package-variant-closed', quote: 'file-document-outline'} as const;

function RecordRow({record, hasLocation}: {record: ReportRecord; hasLocation: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {type, id, outcome} = record;
  const openersByType = {
    order: () => navigation.navigate('Order', {orderId: id}),
    quote: () => navigation.navigate('Quote', {quoteId: id}),
    product: () => navigation.navigate('Product', {productId: id}),
  };

  return (
    <ListRow
      hasChevron
      title={record.name}
      subtitle={joinDetails(
        record.number,
        record.date && formatCalendarDate(record.date),
        hasLocation && record.locationName,
      )}
      leading={
        type === 'product' ? <ProductThumbnail productId={id} size={40} /> : <IconBox name={DOCUMENT_ICONS[type]} />
      }
      trailing={
        <View className="items-end gap-1">
          <Text variant="strong" isTabular>
            {formatMoney(outcome ? record.baseAmount : record.amount)}
          </Text>
          {outcome && <Badge tone={OUTCOME_TONES[outcome]} label={t(`reports.outcomes.${outcome}`)} />}
        </View>
      }
      onPress={openersByType[type]}
    />
  );
}

export function ReportRecordsScreen({route}: ScreenProps<'ReportRecords'>) {
  const {name, query, group} = route.params;
  const {t} = useTranslation();
  const location = useRecord('locations', query.locationId);
  const isOffline = useAppSelector(selectIsOffline);
  const params = {...query, group: group?.key};
  const {
    data: page,
    error,
    refetch,
  } = useListReportRecordsQuery({name, ...params, limit: LIMITS.pageSize}, {skip: isOffline});
  const {icon, figures} = REPORT_VIEWS[name];
  const hasPeriod = !isSnapshotReport(name);
  const title = t(`reports.names.${name}`);
  const groupLabel = group ? getGroupLabel(name, group, t) : t('reports.allRecords');

  return (
    <Screen title={title}>
      <Card className="flex-1">
        <View className="flex-row items-center gap-3 p-4">
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {groupLabel}
            </Text>
            <Text variant="caption">
              {joinDetails(location?.name ?? t('reports.allLocations'), hasPeriod && formatDateRange(query))}
            </Text>
          </View>
          <ExportButton
            url={`/reports/${name}/export`}
            params={{...params, rows: 'records'}}
            title={`${title} - ${groupLabel}`}
            hasPeriod={hasPeriod}
          />
        </View>
        {page ? (
          <FlashList
            data={page.items}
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
            ListFooterComponent={
              page.nextCursor ? (
                <View className="p-4">
                  <Notice message={t('reports.truncated', {limit: LIMITS.pageSize})} />
                </View>
              ) : null
            }
          />
        ) : (
          <QueryPlaceholder error={error} offlineTitle={t('reports.offline')} onRetry={refetch} />
        )}
      </Card>
    </Screen>
  );
}
