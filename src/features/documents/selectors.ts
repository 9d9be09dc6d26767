import {createSelector} from '@reduxjs/toolkit';
import {getShortReference} from '../../../server/src/domain/reference';
import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../../../server/src/domain/search';
import type {RootState} from '../../store';
import type {RecordReader} from '../../sync/command';
import type {RecordTypes} from '../../sync/records';
import {selectRecords} from '../records/selectors';
import {selectCurrentLocationId} from '../session/selectors';

/** Returns a selector of the current location's documents, newest first. */
export function createLocationDocumentsSelector<Name extends 'quotes' | 'orders'>(collectionName: Name) {
  return createSelector(
    [(state: RootState) => selectRecords(state, collectionName), selectCurrentLocationId],
    (documents, locationId): RecordTypes[Name][] =>
      documents
        .filter(document => document.locationId === locationId)
        .sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1)),
  );
}

/** Matches the customer's name, the number and the short reference. */
export function searchDocuments<Document extends {id: string; number: string; customerId: string}>(
  documents: readonly Document[],
  query: string,
  records: RecordReader,
): readonly Document[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return documents;
  }
  return documents.filter(({id, number, customerId}) =>
    matchesSearchTerms(
      normalizeSearchText(`${records.find('customers', customerId)?.name} ${number} ${getShortReference(id)}`),
      terms,
    ),
  );
}
