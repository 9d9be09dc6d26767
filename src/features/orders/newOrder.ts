import type {DocumentContent} from '../../../server/src/domain/documentContent';
import type {Order} from '../../services/api.generated';

type OrderSource = DocumentContent &
  Pick<Order, 'id' | 'quoteId' | 'customerId' | 'locationId' | 'salespersonId' | 'createdAt'>;

/** The order that the server creates from `source`, before it has a number. */
export function predictNewOrder(source: OrderSource): Omit<Order, 'version'> {
  return {
    ...source,
    number: '',
    fulfillment: 'new',
    externalId: null,
    timeline: [{fulfillment: 'new', at: source.createdAt, by: source.salespersonId}],
    lines: source.lines.map(line => ({...line, reservedQty: 0, deliveredQty: 0, reservations: []})),
  };
}
