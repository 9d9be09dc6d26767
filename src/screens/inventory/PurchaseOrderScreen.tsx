import {useTranslation} from 'react-i18next';
import {useRecord} from '../../features/records/hooks';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useGetPurchaseOrderQuery} from '../../services/api.generated';
import {LoadedContent} from '../shared/LoadedContent';
import {Screen} from '../shared/Screen';
import {UncachedDocument} from '../shared/UncachedDocument';
import {PurchaseOrderDetail} from './components/PurchaseOrderDetail';

export function PurchaseOrderScreen({route}: ScreenProps<'PurchaseOrder'>) {
  const {t} = useTranslation();
  const id = route.params.purchaseOrderId;
  const purchaseOrder = useRecord('purchaseOrders', id);
  // A purchase order older than the cache is fetched on demand; the response enters the cache.
  const query = useGetPurchaseOrderQuery({id}, {skip: purchaseOrder !== undefined});
  return (
    <Screen title={t('supply.purchaseOrder.title')}>
      {purchaseOrder ? (
        <LoadedContent partitionName="products">
          <PurchaseOrderDetail key={id} purchaseOrder={purchaseOrder} />
        </LoadedContent>
      ) : (
        <UncachedDocument kind="supply" query={query} />
      )}
    </Screen>
  );
}
