import type {ServerModule} from '../module.ts';
import {appointmentsModule} from './appointments/routes.ts';
import {businessesModule} from './businesses/routes.ts';
import {changeOrdersModule} from './changeOrders/routes.ts';
import {checkoutModule} from './checkout/routes.ts';
import {commEntriesModule} from './commEntries/routes.ts';
import {customersModule} from './customers/routes.ts';
import {exportsModule} from './exports/routes.ts';
import {fulfillmentModule} from './fulfillment/routes.ts';
import {healthModule} from './health/routes.ts';
import {imagesModule} from './images/routes.ts';
import {importsModule} from './imports/routes.ts';
import {integrationsModule} from './integrations/routes.ts';
import {invitesModule} from './invites/routes.ts';
import {jobSitesModule} from './jobSites/routes.ts';
import {leadsModule} from './leads/routes.ts';
import {locationsModule} from './locations/routes.ts';
import {messagesModule} from './messages/jobs.ts';
import {notificationsModule} from './notifications/routes.ts';
import {ordersModule} from './orders/routes.ts';
import {passwordResetsModule} from './passwordResets/routes.ts';
import {paymentRequestsModule} from './paymentRequests/routes.ts';
import {paymentsModule} from './payments/routes.ts';
import {productsModule} from './products/routes.ts';
import {profileModule} from './profile/routes.ts';
import {purchaseOrdersModule} from './purchaseOrders/routes.ts';
import {quoteLinksModule} from './quoteLinks/routes.ts';
import {quotesModule} from './quotes/routes.ts';
import {reportsModule} from './reports/routes.ts';
import {reservationsModule} from './reservations/routes.ts';
import {returnsModule} from './returns/routes.ts';
import {sessionsModule} from './sessions/routes.ts';
import {stockModule} from './stock/routes.ts';
import {syncModule} from './sync/routes.ts';
import {tasksModule} from './tasks/routes.ts';
import {transfersModule} from './transfers/routes.ts';
import {usersModule} from './users/routes.ts';
import {vendorsModule} from './vendors/routes.ts';

/** A first sync sends collections in this order, so the catalog comes before the documents. */
export const serverModules: readonly ServerModule[] = [
  healthModule,
  sessionsModule,
  syncModule,
  businessesModule,
  locationsModule,
  usersModule,
  invitesModule,
  productsModule,
  imagesModule,
  stockModule,
  customersModule,
  appointmentsModule,
  changeOrdersModule,
  checkoutModule,
  commEntriesModule,
  exportsModule,
  fulfillmentModule,
  importsModule,
  integrationsModule,
  jobSitesModule,
  leadsModule,
  messagesModule,
  notificationsModule,
  ordersModule,
  passwordResetsModule,
  paymentRequestsModule,
  paymentsModule,
  profileModule,
  purchaseOrdersModule,
  quoteLinksModule,
  quotesModule,
  reportsModule,
  reservationsModule,
  returnsModule,
  tasksModule,
  transfersModule,
  vendorsModule,
];
