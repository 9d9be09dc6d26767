import type {ScreenDefinition} from '../navigation/screenDefinition';
import {accountScreens} from './account/routes';
import {calendarScreens} from './calendar/routes';
import {cartScreens} from './cart/routes';
import {catalogScreens} from './catalog/routes';
import {connectionScreens} from './connections/routes';
import {customersScreens} from './customers/routes';
import {homeScreens} from './home/routes';
import {importScreens} from './import/routes';
import {inventoryScreens} from './inventory/routes';
import {jobScreens} from './jobs/routes';
import {notificationScreens} from './notifications/routes';
import {orderScreens} from './orders/routes';
import {pipelineScreens} from './pipeline/routes';
import {quoteScreens} from './quotes/routes';
import {reportScreens} from './reports/routes';
import {settingsScreens} from './settings/routes';
import {syncScreens} from './sync/routes';

/** The screens of a signed-in user. */
export const screenDefinitions: readonly ScreenDefinition[] = [
  ...accountScreens,
  ...calendarScreens,
  ...cartScreens,
  ...catalogScreens,
  ...connectionScreens,
  ...customersScreens,
  ...homeScreens,
  ...importScreens,
  ...inventoryScreens,
  ...jobScreens,
  ...notificationScreens,
  ...orderScreens,
  ...pipelineScreens,
  ...quoteScreens,
  ...reportScreens,
  ...settingsScreens,
  ...syncScreens,
];
