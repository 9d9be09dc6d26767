import {addNote, changePhone, openCustomer} from './support/customers.ts';
import {expect, test} from './support/fixtures.ts';
import {addQuantity} from './support/selling.ts';
import {queueRefusedCustomer} from './support/sync.ts';

const HOUR_MS = 3_600_000;

/** The keys of the preview's file storage. */
function listStoredFiles(device) {
  return device.page.evaluate(async () => {
    const waitForResult = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(globalThis.indexedDB.open('floorwright-preview'));
    return waitForResult(database.transaction('files').objectStore('files').getAllKeys());
  });
}

async function waitForCachedFile(device, fileName) {
  await expect.poll(async () => (await listStoredFiles(device)).join()).toContain(fileName);
}

test('sells to a new customer offline, across a reload, and each record arrives once', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales'});
  await waitForCachedFile(device, 'lastSyncedAt');
  await device.goOffline();
  await addQuantity(device, 'AC-6010', '5');
  await device.press(/Add customer/);
  await device.press('New customer');
  await device.fill('Name', 'Zoe Marsh');
  await device.press('Save customer');
  await device.press('Save quote');
  await device.expectText('Pending sync');

  await device.page.reload();
  await device.openTab('Quotes');
  await device.press(/^Zoe Marsh/);
  await device.press('Convert to order');
  await expect(device.getByRole('button', 'Reserve stock')).toBeDisabled();
  await device.expectText(/Reserving needs a connection/);
  await device.goOnline();

  await device.expectNoText('Pending sync');
  const customers = (await api.listItems('/customers?limit=1000')).filter(({name}) => name === 'Zoe Marsh');
  expect(customers).toHaveLength(1);
  expect(await api.listItems(`/quotes?customerId=${customers[0].id}`)).toMatchObject([{status: 'converted'}]);
  expect(await api.listItems(`/orders?customerId=${customers[0].id}`)).toHaveLength(1);
});

test('starts offline with an expired token and shows thumbnails and the age of the stock', async ({
  openDevice,
  api,
  server,
}) => {
  const [imageUrl] = (await api.getProduct('HW-1010')).imageUrls;
  const device = await openDevice({role: 'sales'});
  await waitForCachedFile(device, 'lastSyncedAt');
  await waitForCachedFile(device, imageUrl.split('/').at(-1).replace('-full', '-thumbnail'));
  await device.goOffline();
  server.setClockOffset(8 * HOUR_MS);

  await device.page.reload();
  await device.openTab('Catalog');
  await device.fill('Name, manufacturer or SKU', 'HW-1010');

  await expect(device.getByRole('button', /HW-1010/).locator('img')).toHaveAttribute('src', /^blob:/);
  await device.expectText(/^Stock as of /);
});

test('offers both values of a field that two people changed, and saves the chosen one', async ({openDevice, api}) => {
  const customer = await api.getCustomer('Joon Park');
  const device = await openDevice({role: 'sales', size: 'phone'});
  await openCustomer(device, 'Joon Park');
  await device.goOffline();
  await changePhone(device, '(555) 010-4471');
  await api.admin.send('PATCH', `/customers/${customer.id}`, {phone: '(555) 010-9920'});
  await device.goOnline();

  await device.press('Review');
  await device.expectText('(555) 010-9920');
  await expect(device.getByRole('button', 'Keep Dana’s')).toBeVisible();
  await device.press('Keep mine');

  await device.expectText('All changes sent');
  expect((await api.getCustomer('Joon Park')).phone).toBe('(555) 010-4471');
});

test("shows the server's reason for a refused customer, and sends the correction with its note", async ({
  openDevice,
  api,
}) => {
  const device = await openDevice({role: 'sales'});
  await queueRefusedCustomer(device);
  await device.expectText(/^Email wasn’t accepted/);

  await device.press('Edit');
  await device.fill('Email', 'zoe.marsh@example.com');
  await device.press('Save and send');

  await device.expectText('All changes sent');
  const customer = await api.getCustomer('Zoe Marsh');
  expect(await api.listItems(`/customers/${customer.id}/comm-entries`)).toHaveLength(1);
});

test('names the note that depends on a customer before discarding both', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales'});
  await queueRefusedCustomer(device);

  await device.press('Discard');
  await expect(device.page.getByRole('dialog')).toContainText('Note for Zoe Marsh');
  await device.press('Discard 2 changes');

  await device.expectText('All changes sent');
  expect(await api.getCustomer('Zoe Marsh')).toBeUndefined();
});

test('warns before signing out with an unsent note, and sends it at the next sign-in', async ({openDevice, api}) => {
  const customer = await api.sales.post('/customers', {name: 'Zoe Marsh'});
  const device = await openDevice({role: 'sales'});
  await openCustomer(device, 'Zoe Marsh');
  await device.goOffline();
  await addNote(device, 'Wants samples on Friday');

  await device.press('Account');
  await device.press('Sign out');
  await device.expectText('1 change hasn’t been sent');
  await device.press('Sign out anyway');
  await expect(device.getField('Password')).toBeVisible();
  await device.goOnline();
  await device.signIn('sales');

  expect(await api.listItems(`/customers/${customer.id}/comm-entries`)).toHaveLength(1);
});
