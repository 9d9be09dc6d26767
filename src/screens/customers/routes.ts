import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {CustomerScreen} from './CustomerScreen';
import {CustomersScreen} from './CustomersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Customers: undefined;
      Customer: {customerId: string};
    }
  }
}

export const customersScreens: ScreenDefinition[] = [
  {name: 'Customers', component: CustomersScreen, permission: 'customers.manage'},
  {name: 'Customer', component: CustomerScreen, permission: 'customers.manage'},
];
