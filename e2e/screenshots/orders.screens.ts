import {
  captureFrom,
  captureSheet,
  closeDetail,
  defineLongTextScreenshots,
  defineScreenshots,
} from '../support/screenshots.ts';

defineScreenshots('orders', 'admin', async context => {
  const {device, capture, api} = context;
  async function openOrder(customerName, badge) {
    await device.fill('Customer or number', customerName);
    await device.press(new RegExp(`${customerName}.*${badge}`));
  }

  await device.openTab('Orders');
  await capture('list');
  await device.fill('Customer or number', 'Nobody');
  await capture('no-results');
  await openOrder('Maya Okafor', 'Reserved Part paid');
  await capture('detail');
  await captureSheet(context, 'pick', 'Mark picked');
  await device.press('Change order');
  await capture('change-order');
  await captureSheet(context, 'change-order-line', `Edit ${(await api.getProduct('HW-1050')).name}`);
  await captureSheet(context, 'change-order-terms', 'Discount & job site');
  await device.press('Close');
  await captureSheet(context, 'menu', 'More actions');
  await captureSheet(context, 'counter-sale', 'More actions', /Counter sale/);
  await captureSheet(context, 'invoice', 'More actions', 'Invoice PDF');
  await captureSheet(context, 'pick-list-pdf', 'More actions', 'Pick list PDF');
  await captureSheet(context, 'cancel', 'More actions', 'Cancel order');
  await captureSheet(context, 'request-payment', 'Request payment');
  await captureSheet(context, 'record-payment', 'Record payment');
  await captureSheet(context, 'receipt', /Payment link/, 'Receipt PDF');
  await closeDetail(context);
  await openOrder('Noah Lindqvist', 'Refund due');
  await capture('cancelled');
  await captureSheet(context, 'refund', 'Record refund');
  await closeDetail(context);
  await openOrder('Linden & Vale Builders', 'Delivered Requested');
  await captureSheet(context, 'return', 'More actions', 'Return goods');
  await captureSheet(context, 'payment-request', /Request by email/);
  await closeDetail(context);
  await openOrder('Priya Raman', 'Payment failed');
  await device.goOffline();
  await capture('offline');
  await device.press('More actions');
  await device.press(/Counter sale/);
  await capture('counter-sale-offline');
  await captureSheet(context, 'counter-sale-paid', 'Take payment only');
  await capture('pending-sync');
  await device.openLink(`floorwright://orders/${crypto.randomUUID()}`);
  await device.expectText('Couldn’t open this order');
  await capture('error');

  const orders = await api.listItems('/orders?search=Linden');
  await device.page.goto(orders.flatMap(order => order.paymentRequests)[0].link);
  await capture('payment-page');
});

defineLongTextScreenshots('orders', 'admin', async context => {
  const {device, capture, business} = context;
  const {id, lines} = business.order;
  const {sales} = business.clients;
  await sales.post(`/orders/${id}/deliver`, {lines: [{lineId: lines[0].id, qty: 237.7}]});
  await sales.post(`/orders/${id}/returns`, {
    lines: [{lineId: lines[0].id, qty: 23.77}],
    restockingFee: 1500,
    reason: business.order.notes,
  });
  await device.openTab('Orders');
  await device.press(/SO-1001/);
  await capture('long-detail');
  await captureFrom(context, 'long-payment', /^Payment$/);
  await captureFrom(context, 'long-history', /^History$/);
  await captureSheet(context, 'long-change-order', 'Change order');
  await captureSheet(context, 'long-counter-sale', 'More actions', /Counter sale/);
  await captureSheet(context, 'long-return', 'More actions', 'Return goods');
  await captureSheet(context, 'long-request-payment', 'Request payment');
  await captureSheet(context, 'long-invoice', 'More actions', 'Invoice PDF');
});

defineScreenshots('pick-lists', 'inventory', async ({device, capture}) => {
  await device.openTab('Inventory');
  await device.choose(/To pick/);
  await device.press(/Tomás Herrera/);
  await capture('pick-list');
});
