import type {CommEntry, Customer} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';

declare module '../../sync/records' {
  interface RecordTypes {
    customers: Customer;
    commEntries: CommEntry;
  }
}

export type CustomerFields = Pick<Customer, 'name' | 'phone' | 'email' | 'address' | 'notes' | 'taxExempt'>;

export const createCustomer = defineCommand<CustomerFields & {id: string}>({
  type: 'customer.create',
  buildRequest: (customer, {occurredAt}) => ({method: 'POST', url: '/customers', body: {...customer, occurredAt}}),
  getWrittenIds: customer => [customer.id],
  apply: (view, customer, {occurredAt}) => view.insert('customers', {...customer, createdAt: occurredAt}),
  describe: (customer, _records, t) => ({
    icon: 'account-plus-outline',
    title: t('customers.commands.create', {name: customer.name}),
  }),
});
