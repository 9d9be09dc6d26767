import {addNote, changePhone, openCustomer, openSync} from '../support/customers.ts';
import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';
import {queueRefusedCustomer, queueRefusedDocument, reviewRefusal, signInWithHeldSync} from '../support/sync.ts';

async function queueConflict(device, adminClient, customer) {
  await openCustomer(device, customer.name);
  await device.goOffline();
  await changePhone(device, '(555) 010-4471');
  await addNote(device, 'Wants samples on Friday');
  await adminClient.send('PATCH', `/customers/${customer.id}`, {phone: '(555) 010-9920'});
  await openSync(device);
}

defineScreenshots('sync', 'sales', async ({device, capture, api}) => {
  await queueConflict(device, api.admin, await api.getCustomer('Joon Park'));
  await capture('offline-queue');
  await device.goOnline();
  await device.expectText('Needs your attention');
  await capture('conflict');
  await device.press('Keep mine');
  await device.expectText('All changes sent');
  await capture('all-sent');
});

defineScreenshots('sync/refused', 'sales', async ({device, capture}) => {
  await queueRefusedDocument(device, 'Place order');
  await device.press('Record payment');
  await device.fill('Amount', '20');
  await device.press('Record payment');
  await reviewRefusal(device);
  await capture('order');
  await device.press('Discard');
  await capture('discard');
  await device.press('Cancel');
  await device.press('Edit');
  await capture('cart');
});

defineScreenshots('sync/edit', 'sales', async ({device, capture}) => {
  await queueRefusedCustomer(device);
  await device.press('Edit');
  await capture('customer');
});

defineScreenshots('sync', undefined, async ({device, capture, api}) => {
  await signInWithHeldSync(device, api);
  await capture('home-during-first-sync');
  await openSync(device);
  await capture('first-sync');
});

defineLongTextScreenshots('sync', 'sales', async ({device, capture, business}) => {
  await queueConflict(device, business.clients.admin, business.customer);
  await capture('long-text-queue');
  await device.goOnline();
  await device.expectText('Needs your attention');
  await capture('long-text-conflict');
});
