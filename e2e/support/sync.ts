import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/server/logins.ts';
import {addNote, openSync} from './customers.ts';
import {VIEWPORTS} from './device.ts';
import {addQuantity, chooseCustomer} from './selling.ts';

const DOCUMENT_URL_PATTERN = /\/(quotes|orders)$/;

/** Queues a document of 5 units for Joon Park. The server refuses it with 422 for as long as its quantity is 5. */
export async function queueRefusedDocument(device, checkoutLabel) {
  await device.page.route(DOCUMENT_URL_PATTERN, (route, request) =>
    route.continue({postData: request.postData()?.replace('"requestedQty":5,', '"requestedQty":0,')}),
  );
  await device.goOffline();
  await addQuantity(device, 'AC-6010', '5');
  if (device.page.viewportSize().width < VIEWPORTS.tablet.width) {
    await device.press('Open cart');
  }
  await chooseCustomer(device, 'Joon Park');
  await device.press(checkoutLabel);
  await device.expectText('Pending sync');
}

export async function reviewRefusal(device) {
  await device.goOnline();
  await device.expectText('1 to review');
  await openSync(device);
}

/** Queues a customer, which the server refuses with 422, and a note for that customer. */
export async function queueRefusedCustomer(device) {
  await device.page.route('**/customers', (route, request) =>
    route.continue({postData: request.postData()?.replace('zoe@example.com', 'zoe@')}),
  );
  await device.openTab('Customers');
  await device.goOffline();
  await device.press('New customer');
  await device.fill('Name', 'Zoe Marsh');
  await device.fill('Email', 'zoe@example.com');
  await device.press('Save customer');
  await device.getByRole('heading', 'Zoe Marsh').waitFor();
  await addNote(device, 'Wants samples on Friday');
  await reviewRefusal(device);
}

/** Signs in to a catalog of more than one page, and holds every pull but the first until `resume` is called. */
export async function signInWithHeldSync(device, api) {
  const rows = Array.from({length: 1500}, (_, index) => `HELD-${index},Sample ${index},Mill,Samples,1`);
  const form = new FormData();
  form.append('file', new Blob([['SKU,Name,Manufacturer,Category,Price', ...rows].join('\n')]), 'samples.csv');
  await api.admin.post('/imports/products', form);
  let resume;
  const resumption = new Promise(resolve => (resume = resolve));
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
