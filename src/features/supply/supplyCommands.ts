import type {TFunction} from 'i18next';
import type {CommandMeta} from '../../sync/command';
import {formatDocumentNumber} from '../documents/documentNumber';

/** The fields that a new transfer and a new purchase order share. */
export interface NewSupplyDocument {
  id: string;
  orderId: string | null;
  expectedAt: string | null;
  notes: string;
}

export function predictSupplyDraft({id, orderId, expectedAt, notes}: NewSupplyDocument, meta: CommandMeta) {
  return {
    id,
    orderId,
    expectedAt,
    notes,
    number: '',
    status: 'draft' as const,
    orderNumber: null,
    isOrderCancelled: false,
    createdAt: meta.occurredAt,
    createdBy: meta.userId,
    sentAt: null,
    sentBy: null,
  };
}

export function formatSupplyNumber(id: string, document: {number: string} | undefined, t: TFunction): string {
  return formatDocumentNumber({id, number: document?.number ?? ''}, t);
}
