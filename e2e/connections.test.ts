import {DEMO_API_KEY} from '../dev/server/fakes/syncSystems.ts';
import {expect, test} from './support/fixtures.ts';
import {openConnection, startCheckout, submitFakeControl} from './support/syncSystems.ts';

test('an admin connects the accounting system and sees invoices in its log', async ({openDevice, api, server}) => {
  await api.admin.send('DELETE', '/integrations/accounting');
  const device = await openDevice({role: 'admin'});
  await openConnection(device, 'Accounting');

  await device.press('Connect');
  await device.fill('Address', `${server.url}/dev/accounting`);
  await device.fill('API key', DEMO_API_KEY);
  await device.press('Connect');

  await device.expectText(/^SO-\d+$/);
});

test('testing a failing connection names the cause', async ({openDevice, server}) => {
  const device = await openDevice({role: 'admin', size: 'phone'});
  await openConnection(device, 'Point of sale');
  await submitFakeControl(server, 'pos', 'fault', {fault: 'serverError'});

  await device.press('Test');

  await device.expectText(/The other system had a problem\. Nothing is lost/);
});

test('Sync now takes a counter sale out of stock', async ({openDevice, api, server}) => {
  const [level] = await api.listItems('/stock');
  const device = await openDevice({role: 'admin'});
  await openConnection(device, 'Point of sale');
  await submitFakeControl(server, 'pos', 'sale', {stockId: level.id, qty: 1});

  await device.press('Sync now');

  await device.expectText(/^Counter sale/);
  expect((await api.listItems('/stock'))[0].onHand).toBeCloseTo(level.onHand - 1);
});

test('the webhook secret shows once, after connecting the gateway', async ({openDevice, api}) => {
  await api.admin.send('DELETE', '/integrations/payment');
  const device = await openDevice({role: 'admin'});
  await openConnection(device, 'Payment gateway');

  await device.press('Connect');
  await expect(device.getField('Address')).toBeVisible();
  await device.press('Connect');
  await device.expectText(/^whsec_/);
  await device.press(/^Accounting/);
  await device.press(/^Payment gateway/);

  await device.expectText('Saved and hidden');
});

test('Sync now records a payment whose webhook was lost', async ({openDevice, api}) => {
  const {order, checkoutUrl} = await startCheckout(api);
  await fetch(checkoutUrl, {method: 'POST', body: new URLSearchParams({outcome: 'payWithoutWebhook'})});
  const device = await openDevice({role: 'admin'});
  await openConnection(device, 'Payment gateway');

  await device.press('Sync now');

  await device.expectText(`Paid: $50.00 for order ${order.number}`);
  expect((await api.admin.get(`/orders/${order.id}`)).paid).toBe(50);
});

test('Retry clears a checkout that failed during an outage', async ({openDevice, api, server}) => {
  await submitFakeControl(server, 'gateway', 'fault', {fault: 'serverError'});
  await startCheckout(api);
  await submitFakeControl(server, 'gateway', 'fault', {fault: 'none'});
  const device = await openDevice({role: 'admin', size: 'phone'});
  await openConnection(device, 'Payment gateway');

  await device.press('Retry');

  await device.expectText(/^Checkout ·/);
  await expect(device.getByRole('radio', 'Failed 0')).toBeVisible();
});
