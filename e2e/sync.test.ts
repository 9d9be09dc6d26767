import {openSync} from './support/customers.ts';
import {expect, test} from './support/fixtures.ts';
import {drawSignature} from './support/signature.ts';
import {queueRefusedDocument, reviewRefusal, signInWithHeldSync} from './support/sync.ts';

test('corrects a refused order in the cart, and then sends the payment that waited for it', async ({
  openDevice,
  api,
}) => {
  const device = await openDevice({role: 'sales', size: 'phone'});
  await queueRefusedDocument(device, 'Place order');
  await device.press('Record payment');
  await device.fill('Amount', '20');
  await device.press('Record payment');
  await reviewRefusal(device);

  await device.press('Edit');
  await device.press(/underlayment/i);
  await device.fill('Quantity', '6');
  await device.press('Update line');
  await device.press('Save and send');

  await device.expectText('All changes sent');
  expect((await api.listItems('/orders'))[0]).toMatchObject({lines: [{requestedQty: 6}], paid: 20});
});

test('keeps the cart of a refused quote through a restart', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await queueRefusedDocument(device, 'Save quote');
  await reviewRefusal(device);
  await device.press('Edit');
  await expect(device.getByRole('button', 'Save and send')).toBeVisible();

  await device.page.reload();
  await device.openTab('Catalog');

  await expect(device.getByRole('button', 'Save and send')).toBeVisible();
});

test('copies a refused quote that was signed, so that the signature covers nothing else', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await queueRefusedDocument(device, 'Save quote');
  await device.press('Get signature');
  await drawSignature(device.page);
  await device.press('Accept quote');
  await reviewRefusal(device);

  await device.press('Copy to a new cart');

  await expect(device.getByRole('button', 'Save quote')).toBeVisible();
});

for (const role of ['inventory', 'installer']) {
  test(`an ${role} user opens the Sync screen`, async ({openDevice}) => {
    const device = await openDevice({role});

    await openSync(device);

    await device.expectText('Ready to work offline');
  });
}

test('shows the progress of the first sync until it ends', async ({openDevice, api}) => {
  const device = await openDevice();
  const {resume} = await signInWithHeldSync(device, api);
  await openSync(device);
  await expect(device.getByRole('progressbar', 'First download')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);

  resume();

  await device.expectText('Ready to work offline');
});

test('shows no low-stock count before the products have arrived', async ({openDevice, api}) => {
  const device = await openDevice();

  await signInWithHeldSync(device, api);

  await expect(device.getByRole('button', 'Low stock, –, Loading')).toBeVisible();
});
