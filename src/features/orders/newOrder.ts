import type {DocumentContent} from '../../../server/src/domain/documentContent';
import {createNewOrderState} from '../../../server/src/domain/orders';
import type {Order} from '../../services/api.generated';

type OrderSource = DocumentContent &
  Pick<Order, 'id' | 'quoteId' | 'customerId' | 'locationId' | 'salespersonId' | 'createdAt'>;

/** The order that the server creates from `source`, before it has a number. */
export function predictNewOrder(source: OrderSource): Omit<Order, 'version'> {
  return {
    ...source,
    ...createNewOrderState(source, source.createdAt, source.salespersonId),
    number: '',
    externalId: null,
  };
}
