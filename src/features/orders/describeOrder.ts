import type {TFunction} from 'i18next';
import type {RecordReader} from '../../sync/command';
import {formatDocumentNumber} from '../documents/documentNumber';

/** The order's number for the Sync screen. An inventory user has only its pick list. */
export function findOrderNumber(records: RecordReader, orderId: string, t: TFunction): string {
  const order = records.find('orders', orderId) ?? records.find('pickLists', orderId);
  return formatDocumentNumber(order ?? {id: orderId, number: ''}, t);
}
