import {ScrollView} from 'react-native';
import type {Customer} from '../../../services/api.generated';
import {JobSitesCard} from '../../cart/components/JobSitesCard';
import {CustomerDocuments} from './CustomerDocuments';
import {CustomerHeaderCard} from './CustomerHeaderCard';
import {CustomerLogCard} from './CustomerLogCard';

export function CustomerDetail({customer}: {customer: Customer}) {
  return (
    <ScrollView contentContainerClassName="gap-3 pb-1" keyboardShouldPersistTaps="handled">
      <CustomerHeaderCard customer={customer} />
      <CustomerLogCard customerId={customer.id} />
      <CustomerDocuments customerId={customer.id} />
      <JobSitesCard customerId={customer.id} />
    </ScrollView>
  );
}
