export const ROLES = ['admin', 'sales', 'inventory', 'installer'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  'account.use': ROLES,
  'business.manage': ['admin'],
  'catalog.read': ['admin', 'sales', 'inventory'],
  'catalog.edit': ['admin'],
  'cost.read': ['admin', 'inventory'],
  'margin.read': ['admin'],
  'customers.manage': ['admin', 'sales'],
  'sales.manage': ['admin', 'sales'],
  'orders.fulfill': ['admin', 'sales', 'inventory'],
  'payments.manage': ['admin', 'sales'],
  'payments.refund': ['admin'],
  'stock.manage': ['admin', 'inventory'],
  'stock.oversell': ['admin'],
  'supply.request': ['admin', 'sales', 'inventory'],
  'schedule.manage': ['admin', 'sales'],
  'jobs.work': ['admin', 'sales', 'installer'],
  'reports.read': ['admin', 'sales'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}
