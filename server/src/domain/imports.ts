export const IMPORT_LIMITS = {
  rowCount: 100_000,
  columnCount: 256,
  unpackedBytes: 200 * 1024 * 1024,
  maxMarkupPercent: 1000,
} as const;

/** The fields that a column can be mapped to, by kind of import. */
export const IMPORT_FIELDS = {
  products: [
    'sku',
    'name',
    'variant',
    'price',
    'pricePerSqft',
    'pricePerSqyd',
    'pricePerBox',
    'cost',
    'costPerSqft',
    'costPerSqyd',
    'costPerBox',
    'unit',
    'coveragePerBox',
    'rollWidth',
    'openingStock',
    'openingBoxes',
    'manufacturer',
    'collection',
    'category',
    'barcode',
    'spec',
    'kind',
    'taxable',
    'archived',
    'externalId',
    'handle',
  ],
  customers: [
    'name',
    'firstName',
    'lastName',
    'company',
    'email',
    'phone',
    'street',
    'city',
    'state',
    'postalCode',
    'notes',
    'taxExempt',
  ],
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** Fields that several columns may be mapped to. */
export const REPEATABLE_FIELDS: readonly ImportField[] = ['variant', 'spec', 'street', 'notes'];

/** The encodings that a user can choose among when the proposed one misreads the accents. */
export const IMPORT_ENCODINGS = ['windows-1252', 'cp437', 'cp850', 'macintosh', 'utf-8'] as const;
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];
