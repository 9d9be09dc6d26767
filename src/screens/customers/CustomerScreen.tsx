import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {RowSkeletons} from '../../components/Skeleton';
import {useRecord} from '../../features/records/hooks';
import {selectLoadStatus} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {Screen} from '../shared/Screen';
import {CustomerDetail} from './components/CustomerDetail';

export function CustomerScreen({route}: ScreenProps<'Customer'>) {
  const {t} = useTranslation();
  const customer = useRecord('customers', route.params.customerId);
  const isLoading = useAppSelector(state => selectLoadStatus(state, 'customers') === 'loading');
  const placeholder = isLoading ? (
    <RowSkeletons />
  ) : (
    <EmptyState
      icon="account-question-outline"
      tone="neutral"
      title={t('common.unavailable.title')}
      hint={t('common.unavailable.hint')}
    />
  );
  return (
    <Screen title={t('customers.customer')}>
      {customer ? <CustomerDetail key={customer.id} customer={customer} /> : placeholder}
    </Screen>
  );
}
