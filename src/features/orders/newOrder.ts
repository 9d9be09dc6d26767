import type {DocumentContent} from '../../../server/src/domain/documentContent';
import {createNewOrderState} from '../../../server/src/domain/orders';
import type {Order} from '../../services/api.generated';
import type {RecordReader} from '../../sync/command';

type OrderSource = DocumentContent &
  Pick<Order, 'id' | 'quoteId' | 'customerId' | 'locationId' | 'salespersonId' | 'createdAt'>;

/** The order that the server creates from `source`, before it has a number. */
export function predictNewOrder(records: RecordReader, source: OrderSource): Omit<Order, 'version'> {
  const location = records.find('locations', source.locationId);
  const business = location && records.find('businesses', location.businessId);
  return {
    ...source,
    ...createNewOrderState(source, source.createdAt, source.salespersonId),
    number: '',
    externalId: null,
    paymentTermsDays: business?.paymentTermsDays ?? 0,
  };
}
