import {describe, expect, test} from 'vitest';
import {createSaleFixture} from './support/business.ts';

async function createLeadFixture() {
  const fixture = await createSaleFixture({onHand: 1000});
  const {salesClient, customer, locationId, documentInput} = fixture;
  const lead = await salesClient.create('/leads', {
    customerId: customer.id,
    locationId,
    source: 'Referral',
    value: 500,
  });
  const bookAppointment = fields =>
    salesClient.create('/appointments', {
      customerId: customer.id,
      locationId,
      address: '3 Birch Close',
      start: '2027-03-15T13:00:00Z',
      end: '2027-03-15T14:00:00Z',
      assigneeIds: [],
      ...fields,
    });
  return {
    ...fixture,
    lead,
    bookAppointment,
    getLead: async () => (await salesClient.get(`/leads/${lead.id}`)).body,
    moveLead: body => salesClient.post(`/leads/${lead.id}/move`, body),
    placeOrder: () => salesClient.create('/orders', documentInput),
    async completeAppointment(fields) {
      await salesClient.create(`/appointments/${(await bookAppointment(fields)).id}/complete`);
    },
  };
}

describe('manual move', () => {
  test('rejects Lost without a reason', async () => {
    const {moveLead} = await createLeadFixture();

    const response = await moveLead({stage: 'lost'});

    expect(response.body.errors).toHaveProperty('lostReason');
  });

  test('clears the reason when a lead leaves Lost', async () => {
    const {moveLead} = await createLeadFixture();
    await moveLead({stage: 'lost', lostReason: 'Price'});

    const response = await moveLead({stage: 'quoted'});

    expect(response.body).toMatchObject({stage: 'quoted', lostReason: null});
  });

  test('is not undone by a later change of the order', async () => {
    const {salesClient, placeOrder, moveLead, getLead} = await createLeadFixture();
    const order = await placeOrder();
    await moveLead({stage: 'quoted'});

    await salesClient.create(`/orders/${order.id}/reserve`);

    expect((await getLead()).stage).toBe('quoted');
  });
});

describe('automatic move', () => {
  test('moves to Measured when a measurement is done', async () => {
    const {completeAppointment, getLead} = await createLeadFixture();

    await completeAppointment({type: 'measurement'});

    expect((await getLead()).stage).toBe('measured');
  });

  test('ignores a draft quote', async () => {
    const {salesClient, documentInput, getLead} = await createLeadFixture();

    await salesClient.create('/quotes', documentInput);

    expect((await getLead()).stage).toBe('consultation');
  });

  test("moves to Quoted with the quote's total when it is sent", async () => {
    const {salesClient, documentInput, getLead} = await createLeadFixture();
    const quote = await salesClient.create('/quotes', documentInput);

    await salesClient.create(`/quotes/${quote.id}/send`, {channel: 'email'});

    expect(await getLead()).toMatchObject({stage: 'quoted', value: 972, quoteId: quote.id});
  });

  test('moves to Won when an order is placed', async () => {
    const {placeOrder, getLead} = await createLeadFixture();

    const order = await placeOrder();

    expect(await getLead()).toMatchObject({stage: 'won', value: 972, orderId: order.id});
  });

  test('stays at Won while another installation is open', async () => {
    const {placeOrder, bookAppointment, completeAppointment, getLead} = await createLeadFixture();
    const installation = {type: 'installation', orderId: (await placeOrder()).id};
    await bookAppointment(installation);

    await completeAppointment(installation);

    expect((await getLead()).stage).toBe('won');
  });

  test('moves to Installed when the last installation is done', async () => {
    const {placeOrder, completeAppointment, getLead} = await createLeadFixture();

    await completeAppointment({type: 'installation', orderId: (await placeOrder()).id});

    expect((await getLead()).stage).toBe('installed');
  });

  test('moves to Completed when the installed order is paid', async () => {
    const {salesClient, placeOrder, completeAppointment, getLead} = await createLeadFixture();
    const order = await placeOrder();
    await completeAppointment({type: 'installation', orderId: order.id});

    await salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 972});

    expect((await getLead()).stage).toBe('completed');
  });

  test('never goes backwards', async () => {
    const {placeOrder, completeAppointment, getLead} = await createLeadFixture();
    await placeOrder();

    await completeAppointment({type: 'measurement'});

    expect((await getLead()).stage).toBe('won');
  });

  test('never leaves Lost', async () => {
    const {placeOrder, moveLead, getLead} = await createLeadFixture();
    await moveLead({stage: 'lost', lostReason: 'Price'});

    await placeOrder();

    expect((await getLead()).stage).toBe('lost');
  });
});
