import {createBusiness} from '../support/newBusiness.ts';
import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';

const openNotifications = device => device.press(/^Notifications/);

defineScreenshots('notifications', 'sales', async ({device, capture}) => {
  await openNotifications(device);
  await capture('list');
  await device.goOffline();
  await device.press('Mark all read');
  await capture('read-offline');
});

for (const role of ['admin', 'installer']) {
  defineScreenshots('notifications', role, async ({device, capture}) => {
    await openNotifications(device);
    await capture(role);
  });
}

// The demo's Inventory user made every stock change, and a user is not notified of their own changes.
defineScreenshots('notifications', 'inventory', async ({device, capture, api}) => {
  const productId = (await api.getProduct('AC-6010')).id;
  const locationId = (await api.getLocation()).id;
  await api.admin.send('PUT', '/stock/reorder-point', {productId, locationId, reorderPoint: 100});
  await device.press(/^Notifications, \d+ unread/);
  await capture('inventory');
});

defineScreenshots('notifications', undefined, async ({device, capture}) => {
  await createBusiness(device);
  await openNotifications(device);
  await capture('empty');
});

defineLongTextScreenshots('notifications', 'sales', async ({device, capture, business}) => {
  await business.clients.admin.post(`/orders/${business.order.id}/payments`, {method: 'check', amount: 1234.56});
  await openNotifications(device);
  await capture('long-text');
});
