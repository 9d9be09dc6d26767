/** Quotes, sales orders, transfers and purchase orders. */
export const DOCUMENT_PREFIXES = ['Q', 'SO', 'T', 'PO'] as const;
export type DocumentPrefix = (typeof DOCUMENT_PREFIXES)[number];

export const FIRST_DOCUMENT_NUMBER = 1001;
