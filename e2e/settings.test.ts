import {expect, test} from './support/fixtures.ts';
import {chooseFile} from './support/imports.ts';

test('a light business color is darkened and applied to the app', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await device.openTab('Settings');
  await device.press('Edit business');

  await device.fill('Your own color', 'ffd700');
  await device.expectText(/Saved as #8A7400/);
  await device.press('Save');

  await expect(device.getByRole('button', 'Edit business')).toHaveCSS('background-color', 'rgb(138, 116, 0)');
});

test('quote terms edited offline reach the server after reconnecting', async ({openDevice, api}) => {
  const device = await openDevice({role: 'admin'});
  await device.openTab('Settings');
  await device.expectText('Quotes and payments');
  await device.goOffline();

  await device.press('Edit terms');
  await device.fill('Quotes valid for', '14');
  await device.press('Save');
  await device.expectText('Pending sync');
  await device.goOnline();

  await expect.poll(async () => (await api.admin.get('/business')).quoteExpiryDays).toBe(14);
});

test('a new location stores its tax percentage as a rate', async ({openDevice, api}) => {
  const device = await openDevice({role: 'admin', size: 'phone'});
  await device.openTab('Settings');
  await device.press(/^Locations/);
  await device.press('Add location');

  await device.fill('Name', 'Queens Outlet');
  await device.fill('Sales tax', '8.875');
  await device.press(/^Time zone/);
  await device.press(/^New York/);
  await device.press('Save');

  await expect
    .poll(() => api.getLocation('Queens Outlet'))
    .toMatchObject({taxRate: 0.08875, timeZone: 'America/New_York'});
});

test('a chosen logo is uploaded', async ({openDevice, api}) => {
  await api.admin.send('DELETE', '/business/logo');
  const device = await openDevice({role: 'admin'});
  await device.openTab('Settings');

  await chooseFile(device, 'Add logo', 'dev/demo-catalog/images/hw-1010-swatch.jpg');

  await expect.poll(async () => (await api.admin.get('/business')).logoUrl).toMatch(/^\/images\//);
});

test('a new business’s setup checklist tracks a finished step', async ({openDevice}) => {
  const device = await openDevice();
  await device.press('Create a business');
  await device.fill('Business name', 'Hilltop Floors');
  await device.fill('First location', 'Hilltop Showroom');
  await device.fill('Your name', 'Noor Haddad');
  await device.fill('Email', 'noor@example.com');
  await device.fill('Password', 'a password of my own');
  await device.press('Create business');
  await device.expectText('0 of 4');

  await device.press(/^Add your store’s address/);
  await device.press(/^Hilltop Showroom/);
  await device.fill('Address', '1 Hill Road');
  await device.press('Save');
  await device.press('Back');

  await device.expectText('1 of 4');
});
