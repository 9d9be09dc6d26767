import {defineScreenshots} from '../support/screenshots.ts';
import {openConnection, startCheckout, submitFakeControl} from '../support/syncSystems.ts';

async function answerServerError(route) {
  const json = {status: 500, code: 'internal_error', detail: 'Simulated failure'};
  await route.fulfill({response: await route.fetch(), status: 500, json});
}

defineScreenshots('connections', 'admin', async ({device, capture, size, server, api}) => {
  async function switchConnection(name) {
    if (size !== 'tablet') {
      await device.press('Back');
      await capture('list');
    }
    await device.press(name);
  }

  await openConnection(device, 'Payment gateway');
  await device.expectText(/^Paid:/);
  await capture('payment');
  await submitFakeControl(server, 'gateway', 'fault', {fault: 'serverError'});
  await startCheckout(api);
  await device.getByRole('button', 'Retry').scrollIntoViewIfNeeded();
  await capture('payment-failed-checkout');
  await device.press('Replace');
  await device.press('Replace');
  await device.getByText(/^whsec_/).scrollIntoViewIfNeeded();
  await capture('payment-secret');

  await switchConnection(/^Point of sale/);
  await device.expectText(/^Stock ·/);
  await capture('pos');
  await submitFakeControl(server, 'pos', 'sale', {stockId: 'unknown:unknown', qty: 1});
  await device.press('Sync now');
  await device.expectText('Failed 1');
  await submitFakeControl(server, 'pos', 'fault', {fault: 'serverError'});
  await device.press('Test');
  await capture('pos-error');
  await device.expectNoText(/^The other system had a problem\.$/);
  await device.press('Disconnect');
  await capture('disconnect');
  await device.press('Disconnect');
  await device.expectText('Disconnected');
  await capture('not-connected');
  await device.press('Connect');
  await device.fill('Address', 'pos');
  await device.press('Connect');
  await capture('form-errors');
});

defineScreenshots('connections/unavailable', 'admin', async ({device, capture}) => {
  const heldRequest = new Promise(resolve => device.page.route('**/integrations', resolve, {times: 1}));
  await device.openTab('Settings');
  await device.press(/^Connections/);
  await capture('loading');
  await device.page.route('**/integrations', answerServerError);
  await answerServerError(await heldRequest);
  await device.expectText('Try again');
  await capture('error');
  await device.page.unrouteAll({behavior: 'wait'});
  await device.goOffline();
  await capture('offline');
});
