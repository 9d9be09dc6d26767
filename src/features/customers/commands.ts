import type {CommEntry, Customer} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';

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

export const updateCustomer = defineCommand<FieldUpdate<CustomerFields>>({
  type: 'customer.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/customers/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('customers', id, () => fields),
  describe: ({id}, records, t) => ({
    icon: 'account-edit-outline',
    title: t('customers.commands.update', {name: records.find('customers', id)?.name ?? t('customers.unknown')}),
  }),
});

type NewCommEntry = Pick<CommEntry, 'id' | 'customerId' | 'channel' | 'summary'> & {deliveryStatus?: 'shared'};

export const addCommEntry = defineCommand<NewCommEntry>({
  type: 'commEntry.create',
  buildRequest: ({customerId, ...entry}, {occurredAt}) => ({
    method: 'POST',
    url: `/customers/${customerId}/comm-entries`,
    body: {...entry, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, entry, {occurredAt, userId}) =>
    view.insert('commEntries', {deliveryStatus: null, ...entry, at: occurredAt, by: userId}),
  describe: ({customerId}, records, t) => ({
    icon: 'note-text-outline',
    title: t('customers.commands.addNote', {
      name: records.find('customers', customerId)?.name ?? t('customers.unknown'),
    }),
  }),
});
