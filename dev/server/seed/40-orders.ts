import {isStockLine} from '../../../server/src/domain/documentContent.ts';
import {getBalanceDue, getDepositDue, getRefundDue} from '../../../server/src/domain/payments.ts';
import type {Order} from '../../../server/src/modules/orders/schemas.ts';
import type {DemoDealer, SeedStep} from './demoDealer.ts';

const HISTORY_ORDER_COUNT = 36;
const HISTORY_DAYS = 86;
const LAST_HISTORY_DAY = -9;
const FLOOR_SKUS = ['HW-1020', 'LV-2010', 'TL-4020', 'HW-1040', 'CP-5010', 'LV-2030', 'LM-3010', 'HW-1060', 'LV-2050'];
const INSTALLATION_SKUS: Record<string, string> = {HW: 'SV-7010', TL: 'SV-7020', CP: 'SV-7030'};
const BALANCE_METHODS = ['card_terminal', 'check', 'card_terminal', 'cash', 'financing'];

/** Places an order and receives its goods, so that the opening stock stays as it is once they are delivered. */
async function placeOrder(dealer: DemoDealer, document: object, role: 'sales' | 'admin' = 'sales'): Promise<Order> {
  const order = await dealer.clients[role].post<Order>('/orders', document);
  for (const {productId, qty, unit} of order.lines.filter(isStockLine)) {
    await dealer.clients.inventory.post('/stock/movements', {
      productId,
      locationId: order.locationId,
      delta: qty,
      lot: unit === 'sqft' ? `26${order.number.slice(-2)}-B` : undefined,
      note: `Vendor delivery for ${order.number}`,
    });
  }
  return order;
}

function advanceOrder({clients}: DemoDealer, order: Order, step: 'reserve' | 'pick' | 'deliver') {
  return clients[step === 'reserve' ? 'sales' : 'inventory'].post(`/orders/${order.id}/${step}`, {
    allowMixedLots: true,
  });
}

function recordPayment({clients}: DemoDealer, order: Order, method: string, amount = getBalanceDue(order)) {
  return clients.sales.post<Order>(`/orders/${order.id}/payments`, {method, amount});
}

async function requestPayment({clients}: DemoDealer, order: Order, amount: number, outcome?: 'paid' | 'failed') {
  const {id} = await clients.sales.post(`/orders/${order.id}/payment-requests`, {amount, channel: 'email'});
  if (outcome) {
    await clients.sales.post(`/dev/payment-requests/${id}/${outcome}`);
  }
}

async function returnTwoBoxes({clients}: DemoDealer, order: Order): Promise<void> {
  const lines = order.lines.slice(0, 1).map(line => ({lineId: line.id, qty: 2 * (line.coveragePerBox ?? 1)}));
  const creditedOrder = await clients.sales.post<Order>(`/orders/${order.id}/returns`, {
    lines,
    restockingFee: 15,
    reason: 'Left over after the install',
  });
  await clients.admin.post(`/orders/${order.id}/refunds`, {amount: getRefundDue(creditedOrder)});
}

async function seedSalesHistory(dealer: DemoDealer): Promise<void> {
  for (let index = 0; index < HISTORY_ORDER_COUNT; index++) {
    const day = Math.round(-HISTORY_DAYS + (index * (HISTORY_DAYS + LAST_HISTORY_DAY)) / (HISTORY_ORDER_COUNT - 1));
    const sku = FLOOR_SKUS[index % FLOOR_SKUS.length] ?? '';
    const installationSku = INSTALLATION_SKUS[sku.slice(0, 2)];
    const area = 160 + ((index * 137) % 420) + index * 4;
    const customerName = dealer.customers[(index * 5) % dealer.customers.length]?.name ?? '';
    const document = {
      ...dealer.buildDocument(customerName, {[sku]: area, ...(installationSku ? {[installationSku]: area} : {})}),
      discountPercent: index % 4 === 0 ? 5 : null,
      ...(index % 7 === 6 ? {locationId: dealer.locationIds.outlet} : {}),
    };
    dealer.setClock(day, 9.5 + (index % 7));
    const order = await placeOrder(dealer, document, index % 3 === 0 ? 'admin' : 'sales');
    dealer.setClock(day + 1, 9);
    await advanceOrder(dealer, order, 'deliver');
    await recordPayment(dealer, order, BALANCE_METHODS[index % BALANCE_METHODS.length] ?? 'cash');
    if (index % 14 === 5) {
      await returnTwoBoxes(dealer, order);
    }
  }
}

async function seedOpenOrders(dealer: DemoDealer): Promise<void> {
  const {clients, buildDocument, setClock} = dealer;

  setClock(-7, 11);
  const cancelledOrder = await clients.sales.post<Order>('/orders', buildDocument('Noah Lindqvist', {'LM-3020': 210}));
  await recordPayment(dealer, cancelledOrder, 'cash', 200);
  setClock(-6, 9);
  await clients.sales.post(`/orders/${cancelledOrder.id}/cancel`, {reason: 'Landlord declined the work'});

  setClock(-6, 10);
  const tradeOrder = await placeOrder(dealer, {
    ...buildDocument('Linden & Vale Builders', {'HW-1030': 1450, 'TL-4030': 320}),
    discountPercent: 10,
  });
  await advanceOrder(dealer, tradeOrder, 'reserve');
  setClock(-5, 8.25);
  await advanceOrder(dealer, tradeOrder, 'pick');
  setClock(-5, 13.5);
  await advanceOrder(dealer, tradeOrder, 'deliver');
  await requestPayment(dealer, tradeOrder, tradeOrder.total);

  setClock(-4, 14);
  const unpaidOrder = await placeOrder(dealer, buildDocument('Priya Raman', {'LV-2020': 190}));
  await requestPayment(dealer, unpaidOrder, unpaidOrder.total, 'failed');

  setClock(-2, 15.25);
  const pickedOrder = await placeOrder(dealer, buildDocument('Tomás Herrera', {'LV-2040': 410, 'SV-7050': 1}));
  await advanceOrder(dealer, pickedOrder, 'reserve');
  await recordPayment(dealer, pickedOrder, 'card_terminal');
  setClock(-1, 8.5);
  await advanceOrder(dealer, pickedOrder, 'pick');

  setClock(0, 9.2);
  const depositOrder = await placeOrder(dealer, {
    ...buildDocument('Maya Okafor', {'HW-1050': 446, 'TL-4040': 68, 'AC-6010': 5, 'SV-7010': 446}),
    discountPercent: 5,
  });
  setClock(0, 9.25);
  await advanceOrder(dealer, depositOrder, 'reserve');
  setClock(0, 9.5);
  await requestPayment(dealer, depositOrder, getDepositDue(depositOrder, 50), 'paid');
}

export const seedOrders: SeedStep = async dealer => {
  await dealer.clients.admin.send('PUT', '/integrations/payment', {url: `${dealer.server.url}/dev/gateway`});
  await seedSalesHistory(dealer);
  await seedOpenOrders(dealer);
};
