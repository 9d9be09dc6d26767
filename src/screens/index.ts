import type {ScreenDefinition} from '../navigation/screenDefinition';
import {cartScreens} from './cart/routes';
import {catalogScreens} from './catalog/routes';
import {customersScreens} from './customers/routes';
import {notificationScreens} from './notifications/routes';
import {orderScreens} from './orders/routes';
import {quoteScreens} from './quotes/routes';
import {syncScreens} from './sync/routes';

/** The screens of a signed-in user. */
export const screenDefinitions: readonly ScreenDefinition[] = [
  ...cartScreens,
  ...catalogScreens,
  ...customersScreens,
  ...notificationScreens,
  ...orderScreens,
  ...quoteScreens,
  ...syncScreens,
];
