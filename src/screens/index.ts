import type {ScreenDefinition} from '../navigation/screenDefinition';
import {calendarScreens} from './calendar/routes';
import {cartScreens} from './cart/routes';
import {catalogScreens} from './catalog/routes';
import {customersScreens} from './customers/routes';
import {jobScreens} from './jobs/routes';
import {notificationScreens} from './notifications/routes';
import {orderScreens} from './orders/routes';
import {pipelineScreens} from './pipeline/routes';
import {quoteScreens} from './quotes/routes';
import {syncScreens} from './sync/routes';

/** The screens of a signed-in user. */
export const screenDefinitions: readonly ScreenDefinition[] = [
  ...calendarScreens,
  ...cartScreens,
  ...catalogScreens,
  ...customersScreens,
  ...jobScreens,
  ...notificationScreens,
  ...orderScreens,
  ...pipelineScreens,
  ...quoteScreens,
  ...syncScreens,
];
