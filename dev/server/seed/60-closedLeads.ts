import type {Order} from '../../../server/src/modules/orders/schemas.ts';
import type {DemoDealer, SeedStep} from './demoDealer.ts';

interface ClosedLead {
  name: string;
  source: string;
  dayOffset: number;
  area: number;
  /** The share of the order that was paid. Absent for a lead that was lost. */
  paidShare?: number;
}

/** Labor-only jobs, which leave the stock as it is. They fill the win rate and the older balances. */
const CLOSED_LEADS: ClosedLead[] = [
  {name: 'Walter Ostrow', source: 'Referral', dayOffset: -98, area: 380, paidShare: 0.5},
  {name: 'Beatrix Quill', source: 'Referral', dayOffset: -72, area: 820, paidShare: 0.5},
  {name: 'Yusuf Demir', source: 'Website', dayOffset: -65, area: 540},
  {name: 'Odile Fabre', source: 'Repeat', dayOffset: -52, area: 900, paidShare: 0},
  {name: 'Victor Szabo', source: 'Walk-in', dayOffset: -41, area: 460, paidShare: 1},
  {name: 'Wendy Ito', source: 'Website', dayOffset: -13, area: 610, paidShare: 1},
  {name: 'Uma Zeller', source: 'Referral', dayOffset: -11, area: 700, paidShare: 1},
];

async function closeLead(dealer: DemoDealer, {name, source, dayOffset, area, paidShare}: ClosedLead): Promise<void> {
  const client = dealer.clients.sales;
  dealer.setClock(dayOffset, 10);
  const customer = await client.post('/customers', {
    name,
    email: `${name.toLowerCase().replace(' ', '.')}@example.com`,
  });
  const parties = {customerId: customer.id, locationId: dealer.locationIds.showroom};
  const lead = await client.post('/leads', {...parties, source});
  const lines = ['SV-7040', 'SV-7010'].map(sku => ({productId: dealer.getProduct(sku).id, requestedQty: area}));
  const quote = await client.post('/quotes', {...parties, lines});

  dealer.setClock(dayOffset + 2, 14);
  if (paidShare === undefined) {
    await client.post(`/leads/${lead.id}/move`, {stage: 'lost', lostReason: 'Went with a lower bid'});
    return;
  }
  const order = await client.post<Order>(`/quotes/${quote.id}/convert`);
  await client.post(`/orders/${order.id}/deliver`);
  if (paidShare > 0) {
    await client.post(`/orders/${order.id}/payments`, {
      method: 'check',
      amount: Math.round(order.total * paidShare * 100) / 100,
    });
  }
  await client.post(`/leads/${lead.id}/move`, {stage: paidShare === 1 ? 'completed' : 'installed'});
}

export const seedClosedLeads: SeedStep = async dealer => {
  for (const lead of CLOSED_LEADS) {
    await closeLead(dealer, lead);
  }
};
