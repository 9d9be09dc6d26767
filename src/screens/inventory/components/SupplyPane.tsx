import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {isAwaitingReceipt} from '../../../../server/src/domain/supply';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {useRecord} from '../../../features/records/hooks';
import {createRecordReader} from '../../../features/records/selectors';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {searchSupplyDocuments} from '../../../features/supply/search';
import {isTransfer, type SupplyDocument} from '../../../features/supply/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {joinDetails} from '../../../utils/formatters';
import {LoadedContent} from '../../shared/LoadedContent';
import {RecordList} from '../../shared/RecordList';
import {SplitView} from '../../shared/SplitView';
import {useStockFormatters} from '../useStockFormatters';
import {PurchaseOrderDetail} from './PurchaseOrderDetail';
import {PurchaseOrderFormSheet} from './PurchaseOrderFormSheet';
import {SupplyBadges} from './SupplyBadges';
import {TransferDetail} from './TransferDetail';
import {TransferFormSheet} from './TransferFormSheet';

const EMPTY_STATE_KEYS = {
  incoming: 'supply.incoming.empty',
  transfers: 'supply.transfer.empty',
  purchaseOrders: 'supply.purchaseOrder.empty',
} as const;

/** The vendor, or the other end of a transfer. */
function usePartyName(document: SupplyDocument): string {
  const {t} = useTranslation();
  const locationId = useAppSelector(selectCurrentLocationId);
  return useAppSelector(state => {
    const records = createRecordReader(state);
    if (!isTransfer(document)) {
      return records.find('vendors', document.vendorId ?? '')?.name ?? t('supply.purchaseOrder.noVendor');
    }
    return document.toLocationId === locationId
      ? t('supply.transfer.fromName', {name: records.find('locations', document.fromLocationId)?.name})
      : t('supply.transfer.toName', {name: records.find('locations', document.toLocationId)?.name});
  });
}

function SupplyRow({
  document,
  ...rowProps
}: {
  document: SupplyDocument;
  isFirst: boolean;
  isSelected: boolean;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const {formatDue, formatDay} = useStockFormatters();
  return (
    <ListRow
      {...rowProps}
      leading={
        <IconBox name={isTransfer(document) ? 'truck-outline' : 'clipboard-text-outline'} tone="neutral" size={36} />
      }
      title={usePartyName(document)}
      subtitle={joinDetails(
        formatDocumentNumber(document, t),
        t('supply.itemCount', {count: document.lines.length}),
        isAwaitingReceipt(document) ? formatDue(document.expectedAt) : formatDay(document.createdAt),
      )}
      badges={<SupplyBadges document={document} />}
    />
  );
}

/** A list of transfers, purchase orders or both, beside the selected one. */
export function SupplyPane({
  section,
  documents,
}: {
  section: keyof typeof EMPTY_STATE_KEYS;
  documents: readonly SupplyDocument[];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const formSheet = useDisclosure();
  const matches = useAppSelector(
    state => searchSupplyDocuments(documents, query, createRecordReader(state)),
    shallowEqual,
  );
  const transfer = useRecord('transfers', selectedId);
  const purchaseOrder = useRecord('purchaseOrders', selectedId);
  // Stored, so that the detail stays when receiving moves its row or removes it from the list.
  if (selectedId === undefined && documents[0]) {
    setSelectedId(documents[0].id);
  }
  const createsTransfer = section === 'transfers';
  const createAction = {
    label: t(createsTransfer ? 'supply.transfer.new' : 'supply.purchaseOrder.new'),
    onPress: formSheet.open,
  };

  function openDocument(id: string, isTransferId: boolean): void {
    setSelectedId(id);
    if (!hasTwoPanes && isTransferId) {
      navigation.navigate('Transfer', {transferId: id});
    } else if (!hasTwoPanes) {
      navigation.navigate('PurchaseOrder', {purchaseOrderId: id});
    }
  }

  const list = (
    <>
      <View className="mb-1 flex-row gap-2">
        <SearchField placeholder={t('supply.search')} value={query} onChange={setQuery} className="flex-1" />
        <IconButton variant="primary" icon="plus" {...createAction} />
      </View>
      <Card className="flex-1">
        <RecordList
          data={matches}
          partitionName={createsTransfer ? 'transfers' : 'purchaseOrders'}
          onClearFilters={query ? () => setQuery('') : undefined}
          emptyState={{
            icon: section === 'purchaseOrders' ? 'clipboard-text-outline' : 'truck-outline',
            title: t(`${EMPTY_STATE_KEYS[section]}.title`),
            hint: t(`${EMPTY_STATE_KEYS[section]}.hint`),
            action: createAction,
          }}
          renderItem={({item, index}) => (
            <SupplyRow
              document={item}
              isFirst={index === 0}
              isSelected={hasTwoPanes && item.id === selectedId}
              onPress={() => openDocument(item.id, isTransfer(item))}
            />
          )}
        />
      </Card>
    </>
  );
  const detail = transfer ? (
    <TransferDetail key={transfer.id} transfer={transfer} />
  ) : (
    purchaseOrder && <PurchaseOrderDetail key={purchaseOrder.id} purchaseOrder={purchaseOrder} />
  );
  const FormSheet = createsTransfer ? TransferFormSheet : PurchaseOrderFormSheet;

  return (
    <>
      <SplitView list={list} detail={detail && <LoadedContent partitionName="products">{detail}</LoadedContent>} />
      {formSheet.isOpen && <FormSheet onCreated={id => openDocument(id, createsTransfer)} onClose={formSheet.close} />}
    </>
  );
}
