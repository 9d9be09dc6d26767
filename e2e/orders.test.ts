import {VIEWPORTS} from './support/device.ts';
import {expect, test} from './support/fixtures.ts';
import {enterRooms} from './support/selling.ts';
import {drawSignature} from './support/signature.ts';

const CUSTOMER_NAME = 'Olive Tester';

/** A $972 order for 10 boxes of lot 77-A. `steps` are the actions already posted on it. */
async function createOrder(api, {steps = [], onHand = 400} = {}) {
  const {id: locationId} = await api.getLocation();
  const product = await api.admin.post('/products', {
    sku: 'FL-100',
    name: 'Test Oak',
    manufacturer: 'Mill',
    category: 'Hardwood',
    unit: 'sqft',
    price: 5,
    coveragePerBox: 20,
  });
  await api.admin.post('/stock/movements', {
    productId: product.id,
    locationId,
    delta: onHand,
    lot: '77-A',
    note: 'Opening stock',
  });
  const customer = await api.sales.post('/customers', {name: CUSTOMER_NAME, email: 'olive@example.com'});
  const lines = [{productId: product.id, requestedQty: 200}];
  const order = await api.sales.post('/orders', {
    customerId: customer.id,
    locationId,
    lines,
    discountPercent: 10,
    taxRate: 0.08,
  });
  for (const step of steps) {
    await api.sales.post(`/orders/${order.id}/${step}`);
  }
  return {order, getOrder: () => api.sales.get(`/orders/${order.id}`)};
}

async function openOrder(openDevice, role = 'sales') {
  const device = await openDevice({role});
  await device.openTab('Orders');
  await device.press(new RegExp(CUSTOMER_NAME));
  return device;
}

async function chooseMenuAction(device, name) {
  await device.press('More actions');
  await device.press(name);
}

test('acceptance check 9: a $200 request paid at the checkout appears on the tablet', async ({
  openDevice,
  api,
  server,
  page,
}) => {
  await createOrder(api);
  const device = await openOrder(openDevice);

  await device.press('Request payment');
  await device.fill('Amount', '200');
  await device.press('Send request');
  await expect.poll(() => server.inbox.at(-1)?.to).toBe('olive@example.com');
  await page.goto(`${server.url}/dev/inbox`);
  await page.getByRole('link', {name: 'Open link'}).first().click();
  await page.getByRole('button', {name: 'Pay now'}).click();
  await page.getByRole('button', {name: 'Pay $200.00'}).click();

  await expect(page.getByText('Payment received')).toBeVisible();
  await device.expectText('Part paid, $200.00');
});

test('warns that a request replaces an open one', async ({openDevice, api}) => {
  const {order} = await createOrder(api);
  await api.sales.post(`/orders/${order.id}/payment-requests`, {amount: 600, channel: 'email'});
  const device = await openOrder(openDevice);

  await device.press('Request payment');

  await device.expectText('This replaces the open request for $600.00');
});

test('withdraws a payment request', async ({openDevice, api}) => {
  const {order, getOrder} = await createOrder(api);
  await api.sales.post(`/orders/${order.id}/payment-requests`, {amount: 600, channel: 'email'});
  const device = await openOrder(openDevice);

  await device.press(/Request by email/);
  await device.press('Withdraw');
  await device.press('Withdraw');

  await expect.poll(getOrder).toMatchObject({paymentRequests: [{status: 'expired'}]});
});

test('syncs cash and a partial delivery that were recorded offline', async ({openDevice, api}) => {
  const {getOrder} = await createOrder(api, {steps: ['pick']});
  const device = await openOrder(openDevice);
  await device.goOffline();

  await device.press('Record payment');
  await device.fill('Amount', '200');
  await device.press('Record payment');
  await device.expectText('Part paid, $200.00');
  await device.press('Mark delivered');
  await device.fill('Quantity of Test Oak', '4');
  await device.press('Mark delivered');
  await device.expectText('4 boxes delivered');
  await device.goOnline();

  await expect.poll(getOrder).toMatchObject({paid: 200, lines: [{deliveredQty: 80}]});
});

test("shows an inventory user's pick on the sales tablet", async ({openDevice, api}) => {
  await createOrder(api, {steps: ['reserve']});
  const salesDevice = await openOrder(openDevice);
  const inventoryDevice = await openDevice({role: 'inventory'});

  await inventoryDevice.openTab('Inventory');
  await inventoryDevice.choose(/To pick/);
  await inventoryDevice.press(new RegExp(CUSTOMER_NAME));
  await inventoryDevice.expectText('lot 77-A');
  await inventoryDevice.press('Mark picked');
  await inventoryDevice.press('Mark picked');

  await expect(salesDevice.getByRole('img', 'Picked, done')).toBeVisible();
});

test('takes cash and hands over the goods in a counter sale', async ({openDevice, api}) => {
  const {getOrder} = await createOrder(api);
  const device = await openOrder(openDevice);

  await chooseMenuAction(device, /Counter sale/);
  await device.fill('Cash received (optional)', '1000');
  await device.expectText('$28.00');
  await device.press('Take payment and hand over');

  await expect.poll(getOrder).toMatchObject({paymentStatus: 'paid', fulfillment: 'delivered'});
});

test('takes no money in a counter sale that is short of stock', async ({openDevice, api}) => {
  const {getOrder} = await createOrder(api, {onHand: 40});
  const device = await openOrder(openDevice);

  await chooseMenuAction(device, /Counter sale/);
  await device.press('Take payment and hand over');

  await device.expectText('There isn’t enough stock here');
  expect((await getOrder()).paid).toBe(0);
});

test('saves a signed change order with its difference', async ({openDevice, api}) => {
  const {getOrder} = await createOrder(api);
  const device = await openOrder(openDevice);

  await device.press('Change order');
  await device.press('More Test Oak');
  await device.fill('Reason', 'Added the closet');
  await device.expectText('+$97.20');
  await device.press('Sign and save');
  await drawSignature(device.page);
  await device.press('Save change order');

  await expect
    .poll(getOrder)
    .toMatchObject({changeOrders: [{difference: 97.2, signature: {signerName: CUSTOMER_NAME}}]});
});

test('remeasures a room and changes the discount and tax in a change order', async ({openDevice, api}) => {
  const {getOrder} = await createOrder(api, {steps: ['reserve']});
  const device = await openOrder(openDevice);

  await device.press('Change order');
  await device.press('Edit Test Oak');
  await device.choose('By room');
  await enterRooms(device, [['Den', '20', '12']]);
  await device.press('Update line');
  await device.press('Discount & job site');
  await device.fill('Discount', '20');
  await device.fill('Tax rate at the job site', '5');
  await device.press('Apply');
  await device.fill('Reason', 'Remeasured');
  await device.press('Save change order');

  await expect
    .poll(getOrder)
    .toMatchObject({total: 1092, lines: [{qty: 260, reservedQty: 260, rooms: [{name: 'Den'}]}]});
  await chooseMenuAction(device, 'View customer');
  await device.expectText(/Den/);
});

test('replaces a product in a change order and releases its reservation', async ({openDevice, api}) => {
  const {getOrder} = await createOrder(api, {steps: ['reserve']});
  const device = await openOrder(openDevice);

  await device.press('Change order');
  await device.press('Edit Test Oak');
  await device.press('Swap product');
  await device.fill('Name, manufacturer or SKU', 'HW-1010');
  await device.press(/HW-1010/);
  await device.press('Update line');
  await device.fill('Reason', 'Chose another color');
  await device.press('Save change order');

  await expect.poll(getOrder).toMatchObject({lines: [{sku: 'HW-1010', boxes: 9, reservedQty: 213.93}]});
});

test('leads from an offline counter sale to its delivery after reconnecting', async ({openDevice, api}) => {
  const {getOrder} = await createOrder(api);
  const device = await openOrder(openDevice);
  await device.goOffline();

  await chooseMenuAction(device, /Counter sale/);
  await device.press('Take payment only');
  await device.expectText('The goods still count as in stock');
  await device.press('Done');
  await device.goOnline();
  await device.press('Mark delivered');
  await device.press('Mark delivered');

  await expect.poll(getOrder).toMatchObject({paymentStatus: 'paid', fulfillment: 'delivered'});
});

test('keeps a half-filled change order when the tablet is rotated', async ({openDevice, api}) => {
  await createOrder(api);
  const device = await openOrder(openDevice);
  await device.press('Change order');
  await device.fill('Reason', 'Added the closet');

  await device.page.setViewportSize(VIEWPORTS.portrait);

  await expect(device.getByRole('heading', 'Items')).toHaveCount(0);
  await expect(device.getField('Reason')).toHaveValue('Added the closet');
});

test('refunds the credit of a return, less its restocking fee', async ({openDevice, api}) => {
  const {order, getOrder} = await createOrder(api, {steps: ['deliver']});
  await api.sales.post(`/orders/${order.id}/payments`, {method: 'cash', amount: 972});
  const device = await openOrder(openDevice, 'admin');

  await chooseMenuAction(device, 'Return goods');
  await device.fill('Quantity of Test Oak', '2');
  await device.fill('Restocking fee', '10');
  await device.press('Record return');
  await device.expectText('$174.96 refund due');
  await device.press('Record refund');
  await device.press('Record refund');

  await expect.poll(getOrder).toMatchObject({paid: 797.04, amountOwed: 797.04});
});

test('shows the consequences before cancelling', async ({openDevice, api}) => {
  const {order, getOrder} = await createOrder(api, {steps: ['reserve']});
  await api.sales.post(`/orders/${order.id}/payments`, {method: 'cash', amount: 200});
  const device = await openOrder(openDevice);

  await chooseMenuAction(device, 'Cancel order');
  await device.expectText('Reserved stock is released: Test Oak (10 boxes).');
  await device.expectText('$200.00 was paid and will show as refund due.');
  await device.press('Cancel order');

  await expect.poll(getOrder).toMatchObject({fulfillment: 'cancelled'});
});

test('filters the list by fulfillment', async ({openDevice, api}) => {
  await createOrder(api);
  const device = await openOrder(openDevice);

  await device.choose('Reserved');

  await device.expectNoText(CUSTOMER_NAME);
});
