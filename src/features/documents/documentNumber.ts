import type {TFunction} from 'i18next';
import {getShortReference} from '../../../server/src/domain/reference';

/** The document's number, or its short reference until the server has assigned one. */
export function formatDocumentNumber(document: {id: string; number: string}, t: TFunction): string {
  return document.number || t('documents.reference', {reference: getShortReference(document.id)});
}
