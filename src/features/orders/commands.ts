import type {Order, PickList} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';
import {buildNewDocumentRequest, predictDocument, type NewDocument} from '../documents/newDocument';
import {predictNewOrder} from './newOrder';

declare module '../../sync/records' {
  interface RecordTypes {
    orders: Order;
    pickLists: PickList;
  }
}

export const createOrder = defineCommand<NewDocument>({
  type: 'order.create',
  buildRequest: (order, meta) => buildNewDocumentRequest('/orders', order, meta),
  getWrittenIds: order => [order.id],
  apply: (view, order, meta) =>
    view.insert('orders', predictNewOrder(view, {...predictDocument(order, meta), quoteId: null})),
  describe: ({customerId}, records, t) => ({
    icon: 'package-variant-closed',
    title: t('orders.commands.create', {name: records.find('customers', customerId)?.name}),
  }),
});
