import type {Role} from '../../server/src/domain/permissions.ts';

export const DEMO_PASSWORD = 'floorwright-demo';

export const DEMO_LOGINS: Record<Role, {name: string; email: string}> = {
  admin: {name: 'Dana Whitfield', email: 'admin@example.com'},
  sales: {name: 'Sam Moreno', email: 'sales@example.com'},
  inventory: {name: 'Ivy Chen', email: 'inventory@example.com'},
  installer: {name: 'Luis Barrera', email: 'installer@example.com'},
};
