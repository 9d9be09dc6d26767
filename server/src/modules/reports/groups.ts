import type {ReportRecord} from './schemas.ts';

/** `label` is a name that users typed, or English text for the CSV. The app translates keys that start with a colon. */
export interface Group {
  key: string;
  label: string;
}

const FIXED_LABELS = {
  ':customLines': 'One-off lines',
  ':restockingFees': 'Restocking fees',
  ':untaxed': 'Not taxed',
  ':counterSales': 'Counter sales',
  ':noLead': 'No lead',
};

export const AGE_GROUPS = [
  {key: ':age0', label: 'Not overdue', maxOverdueDays: 0},
  {key: ':age1', label: '1–30 days overdue', maxOverdueDays: 30},
  {key: ':age31', label: '31–60 days overdue', maxOverdueDays: 60},
  {key: ':age61', label: '61–90 days overdue', maxOverdueDays: 90},
  {key: ':age91', label: 'Over 90 days overdue', maxOverdueDays: Infinity},
];

/** English text for the CSV. */
export const RECORD_TYPE_LABELS: Record<ReportRecord['type'], string> = {
  order: 'Invoice',
  changeOrder: 'Change order',
  return: 'Return',
  cancellation: 'Cancellation',
  counterSale: 'Counter sale',
  payment: 'Payment',
  quote: 'Quote',
  product: 'Product',
};

export function getFixedGroup(key: keyof typeof FIXED_LABELS): Group {
  return {key, label: FIXED_LABELS[key]};
}

/** Turns `card_terminal` into `Card terminal`. */
function formatEnumValue(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function getPaymentMethodGroup(method: string): Group {
  return {key: `:${method}`, label: method === 'link' ? 'Payment link' : formatEnumValue(method)};
}

export function getLeadSourceGroup(source: string | null): Group {
  return source === null ? getFixedGroup(':noLead') : {key: source, label: source};
}
