import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {sumDecimals} from '../src/domain/decimal.ts';
import {createOrderFixture, createSaleFixture} from './support/business.ts';

const FEBRUARY = 'from=2027-02-01&to=2027-02-28';
const MARCH = 'from=2027-03-01&to=2027-03-31';
const MARCH_TIME = '2027-03-05T15:00:00.000Z';
const FEBRUARY_TIME = '2027-02-27T15:00:00.000Z';
const MARCH_START_TIME = '2027-03-01T05:00:00.000Z';

async function getTotal(client, name, query = '') {
  return (await client.get(`/reports/${name}?${query}`)).body.total;
}

async function listInvoiceRows(client, query = '') {
  return parse((await client.get(`/exports/invoices?${query}`)).text, {columns: true, bom: true});
}

/** A $972 order with $72 of tax that was placed in February, half delivered. The clock is in March. */
async function createFebruaryOrderFixture() {
  const fixture = await createOrderFixture({onHand: 400});
  const {adminClient, order, server} = fixture;
  const lineId = order.lines[0].id;
  await adminClient.create(`/orders/${order.id}/deliver`, {lines: [{lineId, qty: 100}]});
  server.setTime(MARCH_TIME);
  const bodiesByAction = {
    returns: {lines: [{lineId, qty: 100}]},
    cancel: {},
    'change-orders': {reason: 'Add the hall', lines: [{id: lineId, requestedQty: 300}]},
    payments: {method: 'cash', amount: 100},
  };
  const postAction = (action, fields = {}) =>
    adminClient.create(`/orders/${order.id}/${action}`, {...bodiesByAction[action], ...fields});
  return {...fixture, postAction};
}

describe.each([
  ['returns', -36],
  ['cancel', -72],
  ['change-orders', 36],
])('%s in March on a February order', (action, expectedTax) => {
  test("keeps February's tax", async () => {
    const {adminClient, postAction} = await createFebruaryOrderFixture();

    await postAction(action);

    expect((await getTotal(adminClient, 'tax', FEBRUARY)).amount).toBe(72);
  });

  test(`counts ${expectedTax} of tax in March`, async () => {
    const {adminClient, postAction} = await createFebruaryOrderFixture();

    await postAction(action);

    expect((await getTotal(adminClient, 'tax', MARCH)).amount).toBe(expectedTax);
  });
});

test('exports a return as a document of its own month', async () => {
  const {adminClient, postAction} = await createFebruaryOrderFixture();

  await postAction('returns', {restockingFee: 20});

  expect(await listInvoiceRows(adminClient, MARCH)).toMatchObject([
    {'Invoice number': 'SO-1001-R1', 'Invoice date': '2027-03-05', Quantity: '-100', Amount: '-500', Tax: '-36'},
    {Item: 'Discount', Amount: '50', Type: 'Return'},
    {Item: 'Restocking fee', Amount: '20', Tax: '0'},
  ]);
});

test('exports a change order as its difference', async () => {
  const {adminClient, postAction} = await createFebruaryOrderFixture();

  await postAction('change-orders');

  expect(await listInvoiceRows(adminClient, MARCH)).toMatchObject([
    {'Invoice number': 'SO-1001-C1', Quantity: '100', Rate: '5', Amount: '500', Tax: '36'},
    {Item: 'Discount', Amount: '-50'},
  ]);
});

describe('closing a period', () => {
  const closeFebruary = client => client.put('/period-closing', {closedThrough: '2027-02-28'});

  test('an offline return counts in its own month while that month is open', async () => {
    const {adminClient, postAction} = await createFebruaryOrderFixture();

    await postAction('returns', {occurredAt: FEBRUARY_TIME});

    expect((await getTotal(adminClient, 'tax', FEBRUARY)).amount).toBe(36);
  });

  test.each([
    ['returns', 'returns'],
    ['cancel', 'returns'],
    ['change-orders', 'changeOrders'],
    ['payments', 'payments'],
  ])('late %s count on the first open day', async (action, field) => {
    const {adminClient, postAction} = await createFebruaryOrderFixture();
    await closeFebruary(adminClient);

    const order = await postAction(action, {occurredAt: FEBRUARY_TIME});

    expect(order[field]).toMatchObject([{at: MARCH_START_TIME}]);
  });

  test('a late order counts on the first open day', async () => {
    const {adminClient, documentInput} = await createFebruaryOrderFixture();
    await closeFebruary(adminClient);

    const order = await adminClient.create('/orders', {...documentInput, occurredAt: FEBRUARY_TIME});

    expect(order.createdAt).toBe(MARCH_START_TIME);
  });

  test('a late conversion of a quote that has since expired counts on the first open day', async () => {
    const {adminClient, server, documentInput} = await createSaleFixture();
    const quote = await adminClient.create('/quotes', {...documentInput, expiresAt: '2027-02-28T00:00:00.000Z'});
    server.setTime(MARCH_TIME);
    await closeFebruary(adminClient);

    const order = await adminClient.create(`/quotes/${quote.id}/convert`, {occurredAt: FEBRUARY_TIME});

    expect(order.createdAt).toBe(MARCH_START_TIME);
  });

  test("refuses a day that has not ended in the location's time zone", async () => {
    const {adminClient, server} = await createSaleFixture();
    server.setTime('2027-03-01T04:59:00Z');

    expect((await closeFebruary(adminClient)).body.code).toBe('period_not_ended');
  });

  test('an earlier date reopens nothing', async () => {
    const {adminClient} = await createFebruaryOrderFixture();
    await closeFebruary(adminClient);

    const response = await adminClient.put('/period-closing', {closedThrough: '2027-01-31'});

    expect(response.body).toEqual({closedThrough: '2027-02-28'});
  });
});

describe('any history of an order', () => {
  const SALES_REPORTS = ['salesByWeek', 'salesBySalesperson', 'salesByCategory', 'salesByProduct'];
  const termsArbitrary = fc.record({
    discountPercent: fc.constantFrom(0, 7.5, 33.333),
    taxRate: fc.constantFrom(0, 0.06, 0.08875),
  });
  const stepArbitrary = fc.oneof(
    fc.record({
      action: fc.constant('returns'),
      lineIndex: fc.nat(1),
      qty: fc.integer({min: 1, max: 7}),
      restock: fc.boolean(),
      restockingFee: fc.constantFrom(0, 0.35),
    }),
    fc.record({action: fc.constant('change-orders'), terms: termsArbitrary, addedQty: fc.integer({min: 0, max: 50})}),
  );

  function buildStepBody(order, {action, lineIndex, qty, terms, addedQty, ...fields}) {
    if (action === 'cancel') {
      return {};
    }
    if (action === 'returns') {
      return {...fields, lines: [{lineId: order.lines[lineIndex].id, qty}]};
    }
    const lines = order.lines.map(({id, requestedQty}, index) => ({
      id,
      requestedQty: sumDecimals([requestedQty, index * addedQty]),
    }));
    // The discount and the tax rate are final after a return.
    return {...(order.returns.length === 0 && terms), reason: 'Change', lines};
  }

  async function readFigures(client, query) {
    const readReport = async name => (await client.get(`/reports/${name}?${query}`)).body;
    return Promise.all([...[...SALES_REPORTS, 'margin', 'tax'].map(readReport), listInvoiceRows(client, query)]);
  }

  /** Takes one step a day, and checks after each that the days before it are unchanged. */
  async function runHistory(fixture, terms, steps) {
    const {adminClient, server, addProduct, addStock, documentInput} = fixture;
    const products = [
      await addProduct({price: 5.4999}),
      await addProduct({price: 2.33, category: 'Trim', taxable: false}),
    ];
    await Promise.all(products.map(product => addStock(product.id, 100)));
    const lines = products.map(product => ({productId: product.id, requestedQty: 30.33}));
    const {id} = await adminClient.create('/orders', {...documentInput, ...terms, lines});
    let order = await adminClient.create(`/orders/${id}/deliver`);
    for (const [index, step] of steps.entries()) {
      const pastQuery = `to=2027-02-${20 + index}`;
      const expectedFigures = await readFigures(adminClient, pastQuery);
      server.setTime(`2027-02-${21 + index}T15:00:00Z`);
      order = await adminClient.create(`/orders/${id}/${step.action}`, buildStepBody(order, step));
      expect(await readFigures(adminClient, pastQuery)).toEqual(expectedFigures);
    }
    return order;
  }

  const stepsArbitrary = fc.array(stepArbitrary, {minLength: 1, maxLength: 4});

  test('leaves earlier days unchanged and sums to the amount owed', {timeout: 60_000}, async () => {
    const property = fc.asyncProperty(termsArbitrary, stepsArbitrary, async (terms, steps) => {
      const fixture = await createSaleFixture();
      const {amountOwed} = await runHistory(fixture, terms, steps);

      const totals = await Promise.all(SALES_REPORTS.map(name => getTotal(fixture.adminClient, name)));
      const tax = await getTotal(fixture.adminClient, 'tax');
      const rows = await listInvoiceRows(fixture.adminClient);

      expect(totals.map(total => total.amount)).toEqual(SALES_REPORTS.map(() => amountOwed));
      expect(sumDecimals([tax.amount, tax.baseAmount])).toBe(amountOwed);
      expect(sumDecimals(rows.flatMap(row => [row.Amount, row.Tax]))).toBe(amountOwed);
      expect(sumDecimals(rows.map(row => row.Tax))).toBe(tax.amount);
    });
    await fc.assert(property, {numRuns: 10});
  });

  test('leaves no tax at any rate once cancelled', {timeout: 60_000}, async () => {
    const property = fc.asyncProperty(termsArbitrary, stepsArbitrary, async (terms, steps) => {
      const fixture = await createSaleFixture();
      await runHistory(fixture, terms, [...steps, {action: 'cancel'}]);

      const {groups} = (await fixture.adminClient.get('/reports/tax')).body;

      expect(groups.filter(group => group.amount !== 0 || group.baseAmount !== 0)).toEqual([]);
    });
    await fc.assert(property, {numRuns: 5});
  });
});

test('pages through records that lie years apart, newest first', async () => {
  const {adminClient, documentInput, server} = await createOrderFixture();
  for (const time of ['2027-02-21T04:30:00.000Z', '2027-02-22T15:00:00.000Z', '2034-06-01T15:00:00.000Z']) {
    server.setTime(time);
    await adminClient.create('/orders', documentInput);
  }

  const numbers = [];
  let query = {limit: 1};
  do {
    const {body} = await adminClient.get(`/reports/salesByWeek/records?${new URLSearchParams(query)}`);
    numbers.push(...body.items.map(item => item.number));
    query = {...query, cursor: body.nextCursor};
  } while (query.cursor);

  expect(numbers).toEqual(['SO-1004', 'SO-1003', 'SO-1001', 'SO-1002']);
});
