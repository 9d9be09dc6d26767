import {priceContent, type DraftContent} from '../../../server/src/domain/documentContent';
import type {CommandMeta, CommandRequest} from '../../sync/command';

/** The payload that creates a quote or an order. Its lines hold what the customer saw. */
export interface NewDocument extends DraftContent {
  id: string;
  customerId: string;
  locationId: string;
}

export function buildNewDocumentRequest(url: string, document: NewDocument, {occurredAt}: CommandMeta): CommandRequest {
  return {method: 'POST', url, body: {...document, occurredAt}};
}

/** The fields that quotes and orders share, as the server will compute them. The server assigns `number`. */
export function predictDocument(document: NewDocument, {userId, occurredAt}: CommandMeta) {
  const {id, customerId, locationId} = document;
  return {
    ...priceContent(document),
    id,
    customerId,
    locationId,
    number: '',
    salespersonId: userId,
    createdAt: occurredAt,
  };
}
