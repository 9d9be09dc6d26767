import {createLocationDocumentsSelector} from '../documents/selectors';

/** The current location's quotes, newest first. */
export const selectLocationQuotes = createLocationDocumentsSelector('quotes');
