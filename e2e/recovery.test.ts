import {expect, test} from './support/fixtures.ts';
import {causeRenderError} from './support/renderFailure.ts';
import {addQuantity} from './support/selling.ts';

async function changeServer(device, serverUrl) {
  await device.press('Account');
  await device.press('Sign out');
  await device.press('Sign out anyway');
  await device.press(/127\.0\.0\.1|localhost/);
  await device.fill('Server address', serverUrl);
  await device.press('Save');
}

test('offers a way back after a render error and keeps the cart', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await addQuantity(device, 'HW-1010', '100', 'Square feet');
  await expect(device.getByRole('button', 'Place order')).toBeEnabled();
  await causeRenderError(device);

  await device.press('Back to the app');

  await device.openTab('Catalog');
  await expect(device.getByRole('button', 'Place order')).toBeEnabled();
});

test('sends no queued edit to another server address', async ({openDevice, api, server}) => {
  const device = await openDevice({role: 'sales'});
  await device.goOffline();
  await device.openTab('Customers');
  await device.press('New customer');
  await device.fill('Name', 'Queued Customer');
  await device.press('Save customer');
  await device.expectText('Queued Customer');

  // The device reached the server through a proxy, so to the app its direct address is another server.
  await changeServer(device, server.url);
  await device.signIn('sales');

  await device.openTab('Customers');
  await device.fill('Search customers', 'Queued');
  await device.expectText('No matches');
  expect(await api.getCustomer('Queued Customer')).toBeUndefined();
});
