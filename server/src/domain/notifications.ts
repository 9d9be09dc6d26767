import type {Permission} from './permissions.ts';

/** The permission that a user needs to receive a kind of notification, and to keep reading it. */
export const NOTIFICATION_PERMISSIONS = {
  jobAssigned: 'jobs.work',
  jobMoved: 'jobs.work',
  jobCancelled: 'jobs.work',
  jobUnassigned: 'jobs.work',
  jobProblem: 'schedule.manage',
  quoteViewed: 'sales.manage',
  quoteAccepted: 'sales.manage',
  quoteDeclined: 'sales.manage',
  quoteRevised: 'sales.manage',
  quoteSuperseded: 'sales.manage',
  paymentReceived: 'payments.manage',
  transferArrived: 'supply.request',
  purchaseOrderArrived: 'supply.request',
  lowStock: 'stock.manage',
  messageFailed: 'customers.manage',
} as const satisfies Record<string, Permission>;

export type NotificationKind = keyof typeof NOTIFICATION_PERMISSIONS;
export const NOTIFICATION_KINDS = Object.keys(NOTIFICATION_PERMISSIONS) as NotificationKind[];
