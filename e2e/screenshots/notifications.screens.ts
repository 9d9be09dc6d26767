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

for (const role of ['admin', 'inventory', 'installer']) {
  defineScreenshots('notifications', role, async ({device, capture}) => {
    await openNotifications(device);
    await capture(role);
  });
}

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
