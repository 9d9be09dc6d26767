import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/server/logins.ts';
import {openSync} from './customers.ts';
import {addQuantity} from './selling.ts';

/** Queues a document of 5 units for Joon Park. The server refuses it with 422 for as long as its quantity is 5. */
export async function queueRefusedDocument(device, checkoutLabel) {
  await device.page.route(/\/(quotes|orders)$/, (route, request) =>
    route.continue({postData: request.postData()?.replace('"requestedQty":5,', '"requestedQty":0,')}),
  );
  await device.goOffline();
  await addQuantity(device, 'AC-6010', '5');
  if (await device.getByRole('button', /View cart/).isVisible()) {
    await device.press(/View cart/);
  }
  await device.press(/Add customer/);
  await device.fill('Search customers', 'Joon Park');
  await device.press(/^Joon Park/);
  await device.press(checkoutLabel);
  await device.expectText('Pending sync');
}

export async function reviewRefusal(device) {
  await device.goOnline();
  await device.expectText('1 to review');
  await openSync(device);
}

/** Signs in to a catalog of more than one page, and holds every pull but the first until `resume` is called. */
export async function signInWithHeldSync(device, api) {
  const rows = Array.from({length: 1500}, (_, index) => `HELD-${index},Sample ${index},Mill,Samples,1`);
  await api.admin.upload(
    '/imports/products',
    'samples.csv',
    ['SKU,Name,Manufacturer,Category,Price', ...rows].join('\n'),
  );
  const {promise: resumption, resolve: resume} = Promise.withResolvers();
  await device.page.route('**/sync/pull', async (route, request) => {
    if (Object.keys(request.postDataJSON().cursors).length > 0) {
      await resumption;
    }
    await route.continue();
  });
  await device.fill('Email', DEMO_LOGINS.admin.email);
  await device.fill('Password', DEMO_PASSWORD);
  await device.press('Sign in');
  await device.expectText(/^Syncing \d+%/);
  return {resume};
}
