import {addNote, openCustomer} from './support/customers.ts';
import {expect, test} from './support/fixtures.ts';
import {createBusiness} from './support/newBusiness.ts';

test('acceptance check 11: a note added offline shows pending sync, and is saved on reconnect', async ({
  openDevice,
  api,
}) => {
  const customer = await api.getCustomer('Joon Park');
  const device = await openDevice({role: 'sales'});
  await openCustomer(device, 'Joon Park');
  await device.goOffline();

  await addNote(device, 'Wants samples on Friday');
  await device.expectText('Pending sync');
  await device.goOnline();

  await device.expectNoText('Pending sync');
  await device.expectText('Wants samples on Friday');
  expect(await api.listItems(`/customers/${customer.id}/comm-entries`)).toContainEqual(
    expect.objectContaining({summary: 'Wants samples on Friday'}),
  );
});

test('points out a likely duplicate and opens the existing customer', async ({openDevice, api}) => {
  await api.sales.post('/customers', {name: 'Zoe Marsh', phone: '(737) 555-0123'});
  const device = await openDevice({role: 'sales', size: 'phone'});
  await device.openTab('Customers');
  await device.press('New customer');

  await device.fill('Phone', '+1 737.555.0123');
  await device.expectText('Zoe Marsh already has this phone number.');
  await device.press('Use existing');

  await expect(device.getByRole('heading', 'Zoe Marsh')).toBeVisible();
});

test("shows a customer's balance and opens the order behind it", async ({openDevice, api}) => {
  const customer = await api.sales.post('/customers', {name: 'Zoe Marsh'});
  const order = await api.sales.post('/orders', {
    customerId: customer.id,
    locationId: (await api.getLocation()).id,
    lines: [{name: 'Stair repair', unitPrice: 972, requestedQty: 1}],
    taxRate: 0,
  });
  await api.sales.post(`/orders/${order.id}/payments`, {method: 'cash', amount: 200});
  const device = await openDevice({role: 'sales'});

  await openCustomer(device, 'Zoe Marsh');
  await device.expectText('$772.00');
  await device.press(new RegExp(`^${order.number}`));

  await expect(device.getByRole('button', 'Record payment')).toBeVisible();
});

test('keeps the form open with an error when storage is full', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await openCustomer(device, 'Joon Park');
  await device.page.evaluate(() => {
    globalThis.Storage.prototype.setItem = () => {
      throw new Error('Simulated QuotaExceededError');
    };
  });

  await addNote(device, 'Wants samples on Friday');

  await device.expectText('That wasn’t saved.');
  await expect(device.getField('Note')).toHaveValue('Wants samples on Friday');
  await device.expectNoText('Pending sync');
});

test("opens the device's phone, messages and mail apps for a customer", async ({openDevice, api}) => {
  await api.sales.post('/customers', {name: 'Zoe Marsh', phone: '(737) 555-0123 ext. 4', email: 'zoe@example.com'});
  const device = await openDevice({role: 'sales'});
  await openCustomer(device, 'Zoe Marsh');
  // react-native-web opens a tel: URL in the same window, and any other URL in a new one.
  const openedUrls = await device.page.evaluateHandle(() => {
    const urls = [];
    window.open = url => void urls.push(url);
    window.navigation.addEventListener('navigate', event => {
      urls.push(event.destination.url);
      event.preventDefault();
    });
    return urls;
  });

  for (const buttonName of ['Call', 'Text', 'Email']) {
    await device.press(buttonName);
  }

  await expect
    .poll(() => openedUrls.jsonValue())
    .toEqual(['tel:7375550123', 'sms:7375550123', 'mailto:zoe@example.com']);
});

test('offers an Admin the import from the empty list', async ({openDevice}) => {
  const device = await openDevice();
  await createBusiness(device);
  await device.openTab('Customers');

  await device.press('Import customers');

  await expect(device.getByRole('button', 'Choose file')).toBeVisible();
});
