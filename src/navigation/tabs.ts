import type {Role} from '../../server/src/domain/permissions';
import type {TabDefinition} from './screenDefinition';

const TABS: readonly TabDefinition[] = [
  {name: 'Home', icon: 'home-variant-outline', roles: ['admin', 'sales', 'inventory']},
  {name: 'MyJobs', icon: 'hammer-wrench', roles: ['installer']},
  {name: 'Catalog', icon: 'view-grid-outline', roles: ['admin', 'sales', 'inventory']},
  {name: 'Quotes', icon: 'file-document-outline', roles: ['admin', 'sales']},
  {name: 'Orders', icon: 'package-variant-closed', roles: ['admin', 'sales']},
  {name: 'Customers', icon: 'account-multiple-outline', roles: ['admin', 'sales']},
  {name: 'Pipeline', icon: 'view-column-outline', roles: ['admin', 'sales']},
  {name: 'Calendar', icon: 'calendar-month-outline', roles: ['admin', 'sales', 'installer']},
  {name: 'Inventory', icon: 'warehouse', roles: ['admin', 'inventory']},
  {name: 'Reports', icon: 'chart-box-outline', roles: ['admin', 'sales'], isOnlineOnly: true},
  {name: 'Settings', icon: 'cog-outline', roles: ['admin']},
];

export function listTabs(role: Role): TabDefinition[] {
  return TABS.filter(tab => tab.roles.includes(role));
}
