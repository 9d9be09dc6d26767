import {defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('orders', 'admin', async ({device, capture, size, api}) => {
  async function openOrder(customerName, badge) {
    await device.fill('Customer or number', customerName);
    await device.press(new RegExp(`${customerName}.*${badge}`));
  }
  async function closeOrder() {
    if (size !== 'tablet') {
      await device.press('Back');
    }
  }
  async function captureSheet(name, ...buttonNames) {
    for (const buttonName of buttonNames) {
      await device.press(buttonName);
    }
    await capture(name);
    await device.press('Close');
  }

  await device.openTab('Orders');
  await capture('list');
  await openOrder('Maya Okafor', 'Reserved Part paid');
  await capture('detail');
  await captureSheet('pick', 'Mark picked');
  await captureSheet('change-order', 'Change order');
  await captureSheet('counter-sale', 'More actions', /Counter sale/);
  await captureSheet('invoice', 'More actions', 'Invoice PDF');
  await captureSheet('pick-list-pdf', 'More actions', 'Pick list PDF');
  await captureSheet('cancel', 'More actions', 'Cancel order');
  await captureSheet('request-payment', 'Request payment');
  await captureSheet('record-payment', 'Record payment');
  await captureSheet('receipt', /Payment link/, 'Receipt PDF');
  await closeOrder();
  await openOrder('Noah Lindqvist', 'Refund due');
  await capture('cancelled');
  await closeOrder();
  await openOrder('Linden & Vale Builders', 'Delivered Requested');
  await captureSheet('return', 'More actions', 'Return goods');
  await captureSheet('payment-request', /Request by email/);
  await closeOrder();
  await openOrder('Priya Raman', 'Payment failed');
  await device.goOffline();
  await capture('offline');

  const orders = await api.listItems('/orders?search=Linden');
  await device.page.goto(orders.flatMap(order => order.paymentRequests)[0].link);
  await capture('payment-page');
});

defineScreenshots('pick-lists', 'inventory', async ({device, capture}) => {
  await device.openTab('Inventory');
  await device.choose(/To pick/);
  await device.press(/Tomás Herrera/);
  await capture('pick-list');
});
