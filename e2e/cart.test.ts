import {VIEWPORTS} from './support/device.ts';
import {expect, test} from './support/fixtures.ts';
import {addQuantity, chooseCustomer, enterRooms, openProduct} from './support/selling.ts';

async function addHallOfOak(device) {
  await openProduct(device, 'HW-1010');
  await enterRooms(device, [['Entry hall', '10', '10']]);
  await device.press(/^Add to cart/);
}

async function reserveAndExpectReserved(device, api) {
  await device.press('Reserve stock');
  await expect
    .poll(async () => (await api.listItems('/orders'))[0])
    .toMatchObject({fulfillment: 'reserved', total: 1092.28});
}

test('places an order directly and reserves it', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales'});
  await addHallOfOak(device);
  await chooseCustomer(device, 'Joon Park');

  await device.press('Place order');

  await reserveAndExpectReserved(device, api);
});

test('converts a saved quote and reserves its order, on a phone', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales', size: 'phone'});
  await addHallOfOak(device);
  await device.press('Open cart');
  await chooseCustomer(device, 'Joon Park');

  await device.press('Save quote');
  await device.press('Convert to order');

  await reserveAndExpectReserved(device, api);
});

test('keeps a parked cart through a restart', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await addHallOfOak(device);
  await device.press('Park and start a new cart');
  await device.expectText('Cart parked');

  await device.page.reload();
  await device.openTab('Catalog');
  await device.press('1 parked');
  await device.press(/No customer yet/);

  await device.expectText('Entry hall · 100 sq ft + 8% waste');
});

test('shows the new total before a swap, and keeps the rooms', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await addHallOfOak(device);

  await device.press(/Entry hall/);
  await device.press('Swap product');
  await device.fill('Name, manufacturer or SKU', 'LV-2020');
  await device.press(/LV-2020/);

  await device.expectText('New cart total $510.53, was $1,092.28');
  await device.press('Update line');
  await expect(device.getByRole('button', /Coastal Grey Oak.*Entry hall/)).toBeVisible();
});

test("offers the customer's measured rooms in a later cart", async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await addHallOfOak(device);
  await chooseCustomer(device, 'Joon Park');
  await device.press('Save quote');
  await device.press('Back');
  await chooseCustomer(device, 'Joon Park');

  await openProduct(device, 'LV-2020');
  await device.press('Entry hall · 100 sq ft');

  await device.expectText('Add to cart · $471.62');
});

test('adds a box for each barcode that a keyboard-style scanner types', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await device.openTab('Catalog');
  const searchField = device.getField('Name, manufacturer or SKU');

  for (const expectedText of ['1 box · 23.77 sq ft', '2 boxes · 47.54 sq ft']) {
    await searchField.pressSequentially('427183010105');
    await searchField.press('Enter');
    await device.expectText(expectedText);
  }
});

test('hides the margin while the customer is looking', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await addQuantity(device, 'AC-6010', '2');
  await device.expectText('Margin $45.18 · 45%');

  await device.press('Cart options');
  await device.press(/Show customer/);

  await device.expectNoText(/Margin/);
});

test('saves an edited quote as its next revision', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales'});
  await addQuantity(device, 'AC-6010', '2');
  await chooseCustomer(device, 'Joon Park');
  await device.press('Save quote');

  await device.press('Edit quote');
  await device.press(/2 units ×/);
  await device.press('One more');
  await device.press('Update line');
  await device.press('Save revision');

  await expect.poll(async () => (await api.listItems('/quotes'))[0]).toMatchObject({revision: 2, subtotal: 149.97});
});

test('keeps typed rooms when the tablet is rotated', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await openProduct(device, 'HW-1010');
  await enterRooms(device, [['Entry hall', '10', '10']]);

  await device.page.setViewportSize(VIEWPORTS.portrait);

  await expect(device.getField('Room 1 name')).toHaveValue('Entry hall');
});

test('keeps a half-edited line when the tablet is rotated', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await addQuantity(device, 'AC-6010', '5');
  await device.press(/5 units/);
  await device.fill('Quantity', '7');

  await device.page.setViewportSize(VIEWPORTS.portrait);

  await device.expectText('1 item');
  await expect(device.getField('Quantity')).toHaveValue('7');
});
