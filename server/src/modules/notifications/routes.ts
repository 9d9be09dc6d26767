import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {defineRoute} from '../../http/route.ts';
import {newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {runTransaction} from '../../transaction.ts';
import {notifyJobChange} from './jobListeners.ts';
import {findNotification, listNotificationPositions, savePushToken} from './queries.ts';
import {notifyFailedMessage, notifyPayments, notifyQuoteChange} from './salesListeners.ts';
import {notificationSchema, pushTokenSchema, readNotificationSchema, type Notification} from './schemas.ts';
import {canReadEvent, readNotification} from './service.ts';
import {notifyLowStock, notifyPurchaseOrderArrival, notifyTransferArrival} from './stockListeners.ts';

const collection: Collection<Notification> = {
  name: 'notifications',
  schema: notificationSchema,
  views: {
    admin: notificationSchema,
    sales: notificationSchema,
    inventory: notificationSchema,
    installer: notificationSchema,
  },
  findRecord: findNotification,
  isVisible: (notification, user) => notification.userId === user.id && canReadEvent(notification, user),
  // No notification stays open, so a device receives only recent ones.
  openCondition: 'FALSE',
};

export const notificationsModule: ServerModule = {
  collections: [collection],
  changeListeners: {
    appointments: notifyJobChange,
    commEntries: notifyFailedMessage,
    orders: notifyPayments,
    purchaseOrders: notifyPurchaseOrderArrival,
    quotes: notifyQuoteChange,
    stock: notifyLowStock,
    transfers: notifyTransferArrival,
  },
  routes: [
    defineListRoute({
      path: '/notifications',
      operationId: 'listNotifications',
      summary: "List the caller's notifications, newest first",
      permission: 'account.use',
      collection,
      query: newestFirstQuerySchema,
      listPositions: (context, {query}) => listNotificationPositions(context, query),
    }),
    defineGetRoute({
      path: '/notifications/:id',
      operationId: 'getNotification',
      summary: 'Read a notification',
      permission: 'account.use',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/notifications/:id/read',
      operationId: 'readNotification',
      summary: 'Mark a notification as read, optionally with all earlier ones',
      permission: 'account.use',
      collection,
      body: readNotificationSchema,
      execute: (context, {params, body}) => readNotification(context, params.id, body),
    }),
    defineRoute({
      method: 'put',
      path: '/push-token',
      operationId: 'savePushToken',
      summary: "Store the caller's push token",
      permission: 'account.use',
      body: pushTokenSchema,
      response: pushTokenSchema,
      handle(context, {body}) {
        runTransaction(context, () => savePushToken(context, body.pushToken));
        return body;
      },
    }),
  ],
};
