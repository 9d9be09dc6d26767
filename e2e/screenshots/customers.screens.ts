import {addNote, changePhone, openCustomer, openSync} from '../support/customers.ts';
import {captureFrom, captureSheet, defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('customers', 'sales', async ({device, capture, api}) => {
  await device.openTab('Customers');
  await capture('list');
  await device.fill('Search customers', 'Nobody');
  await capture('no-results');
  await device.press('Show everything');
  await device.press('New customer');
  await device.fill('Name', 'Maya Okafor');
  await capture('form-duplicate');
  await device.press('Use existing');
  await capture('detail');
  await device.getByRole('heading', 'Orders').evaluate(heading => heading.scrollIntoView());
  await capture('detail-end');

  await device.goOffline();
  await changePhone(device, '(555) 010-4471');
  await addNote(device, 'Wants samples on Friday');
  await changePhone(device, '(555) 010-4472');
  await capture('pending-sync');
  await openSync(device);
  await capture('sync-offline');
  await api.admin.send('PATCH', `/customers/${(await api.getCustomer('Maya Okafor')).id}`, {phone: '(555) 010-9920'});
  await device.page.route('**/comm-entries', route => route.continue({postData: '{}'}));
  await device.goOnline();
  await device.expectText('2 to review');
  await device.expectNoText(/^Review$/);
  await capture('sync-rejected');
  await device.press('Discard');
  await capture('sync-discard');
});

defineScreenshots('customers', 'admin', async ({device, capture}) => {
  await openCustomer(device, 'Linden');
  await device.press('Add note');
  await capture('note-form');
  await device.press('Close');
  await openSync(device);
  await capture('sync-idle');
});

defineLongTextScreenshots('customers', 'sales', async context => {
  await context.device.openTab('Customers');
  await context.device.press(/^The Residences/);
  await context.capture('long-detail');
  await captureSheet(context, 'long-form', 'Edit customer');
  await captureFrom(context, 'long-documents', /^Q-1001$/);
});
