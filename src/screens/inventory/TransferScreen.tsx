import {useTranslation} from 'react-i18next';
import {useRecord} from '../../features/records/hooks';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {useGetTransferQuery} from '../../services/api.generated';
import {LoadedContent} from '../shared/LoadedContent';
import {Screen} from '../shared/Screen';
import {UncachedDocument} from '../shared/UncachedDocument';
import {TransferDetail} from './components/TransferDetail';

export function TransferScreen({route}: ScreenProps<'Transfer'>) {
  const {t} = useTranslation();
  const id = route.params.transferId;
  const transfer = useRecord('transfers', id);
  // A transfer older than the cache is fetched on demand; the response enters the cache.
  const query = useGetTransferQuery({id}, {skip: transfer !== undefined});
  return (
    <Screen title={t('supply.transfer.title')}>
      {transfer ? (
        <LoadedContent partitionName="products">
          <TransferDetail key={id} transfer={transfer} />
        </LoadedContent>
      ) : (
        <UncachedDocument kind="supply" query={query} />
      )}
    </Screen>
  );
}
