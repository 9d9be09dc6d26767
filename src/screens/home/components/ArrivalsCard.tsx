import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isOverdue} from '../../../../server/src/domain/supply';
import {Badge} from '../../../components/Badge';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {selectExpectedPurchaseOrders, selectTransferSummary} from '../../../features/home/selectors';
import {useRecord} from '../../../features/records/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import type {PurchaseOrder, Transfer} from '../../../services/api.generated';
import {compareText} from '../../../utils/compareText';
import {joinDetails} from '../../../utils/formatters';
import {useLoadStatus} from '../useLoadStatus';
import {CardPlaceholder} from './CardPlaceholder';

const ROW_COUNT = 5;
/** Sorts after every ISO time. */
const UNKNOWN_TIME = '9999';

function ArrivalRow({document, now}: {document: PurchaseOrder | Transfer; now: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const isTransfer = 'fromLocationId' in document;
  const location = useRecord('locations', isTransfer ? document.fromLocationId : null);
  const vendor = useRecord('vendors', isTransfer ? null : document.vendorId);

  return (
    <ListRow
      title={(location ?? vendor)?.name ?? document.number}
      subtitle={joinDetails(document.number, t('home.arrivals.lines', {count: document.lines.length}))}
      leading={
        <IconBox name={isTransfer ? 'swap-horizontal' : 'truck-outline'} tone={isTransfer ? 'success' : 'info'} />
      }
      trailing={
        isOverdue(document, now) ? (
          <Badge tone="danger" label={t('home.arrivals.overdue')} />
        ) : (
          <Badge label={document.expectedAt ? formatDay(document.expectedAt) : t('home.arrivals.sent')} />
        )
      }
      onPress={() =>
        isTransfer
          ? navigation.navigate('Transfer', {transferId: document.id})
          : navigation.navigate('PurchaseOrder', {purchaseOrderId: document.id})
      }
    />
  );
}

export function ArrivalsCard({now}: {now: string}) {
  const {t} = useTranslation();
  const purchaseOrders = useAppSelector(selectExpectedPurchaseOrders);
  const {toReceive} = useAppSelector(selectTransferSummary);
  const loadStatus = useLoadStatus(['purchaseOrders', 'transfers']);
  const documents = [...purchaseOrders, ...toReceive].sort((left, right) =>
    compareText(left.expectedAt ?? UNKNOWN_TIME, right.expectedAt ?? UNKNOWN_TIME),
  );

  return (
    <SectionCard title={t('home.arrivals.title')}>
      {documents.slice(0, ROW_COUNT).map(document => (
        <ArrivalRow key={document.id} document={document} now={now} />
      ))}
      {documents.length === 0 && (
        <CardPlaceholder
          loadStatus={loadStatus}
          icon="truck-outline"
          title={t('home.arrivals.none')}
          hint={t('home.arrivals.emptyHint')}
        />
      )}
    </SectionCard>
  );
}
