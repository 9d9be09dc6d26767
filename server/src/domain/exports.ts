export const EXPORT_NAMES = ['products', 'stock', 'customers', 'invoices', 'payments'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];
