import type {ScreenDefinition} from '../navigation/screenDefinition';
import {accountScreens} from './account/routes';
import {calendarScreens} from './calendar/routes';
import {cartScreens} from './cart/routes';
import {catalogScreens} from './catalog/routes';
import {customersScreens} from './customers/routes';
import {importScreens} from './import/routes';
import {inventoryScreens} from './inventory/routes';
import {jobScreens} from './jobs/routes';
import {notificationScreens} from './notifications/routes';
import {orderScreens} from './orders/routes';
import {pipelineScreens} from './pipeline/routes';
import {quoteScreens} from './quotes/routes';
import {settingsScreens} from './settings/routes';
import {syncScreens} from './sync/routes';

/** The screens of a signed-in user. */
export const screenDefinitions: readonly ScreenDefinition[] = [
  ...accountScreens,
  ...calendarScreens,
  ...cartScreens,
  ...catalogScreens,
  ...customersScreens,
  ...importScreens,
  ...inventoryScreens,
  ...jobScreens,
  ...notificationScreens,
  ...orderScreens,
  ...pipelineScreens,
  ...quoteScreens,
  ...settingsScreens,
  ...syncScreens,
];
