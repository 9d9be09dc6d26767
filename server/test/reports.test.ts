import {describe, expect, test, vi} from 'vitest';
import {subtractDecimals, sumDecimals} from '../src/domain/decimal.ts';
import {REPORT_NAMES} from '../src/domain/reports.ts';
import {iteratePages, PAGE_SIZE} from '../src/modules/reports/pages.ts';
import {createBusinessFixture, createOrderFixture, createSaleFixture} from './support/business.ts';
import {createLedgerFixture} from './support/ledger.ts';

async function getReport(client, name, query = '') {
  return (await client.get(`/reports/${name}?${query}`)).body;
}

function sumAmounts(items) {
  return sumDecimals(items.map(item => item.amount));
}

describe('totals equal the ledger', () => {
  test.each(['salesByWeek', 'salesBySalesperson', 'salesByCategory', 'salesByProduct'])(
    '%s sums to the amount owed',
    async name => {
      const {adminClient, orders} = await createLedgerFixture();

      const report = await getReport(adminClient, name);

      expect(sumAmounts(report.groups)).toBe(sumDecimals(orders.map(order => order.amountOwed)));
    },
  );

  test('payments sum to the paid amounts, refunds included', async () => {
    const {adminClient} = await createLedgerFixture();

    expect((await getReport(adminClient, 'payments')).total.amount).toBe(393.34);
  });

  test('receivables sum to the positive balances', async () => {
    const {adminClient, orders} = await createLedgerFixture();
    const balances = orders.map(order => Math.max(0, subtractDecimals(order.amountOwed, order.paid)));

    expect((await getReport(adminClient, 'receivables')).total.amount).toBe(sumDecimals(balances));
  });

  test('tax and sales before tax sum to the amount owed', async () => {
    const {adminClient, orders} = await createLedgerFixture();

    const {total} = await getReport(adminClient, 'tax');

    expect(sumDecimals([total.amount, total.baseAmount])).toBe(sumDecimals(orders.map(order => order.amountOwed)));
  });

  test('the records behind every figure sum to that figure', async () => {
    const {adminClient, documentInput} = await createLedgerFixture();
    await adminClient.create('/quotes', documentInput);

    for (const name of REPORT_NAMES) {
      for (const group of (await getReport(adminClient, name)).groups) {
        const {items} = await getReport(adminClient, `${name}/records`, `group=${encodeURIComponent(group.key)}`);

        expect([sumAmounts(items), items.length], `${name} ${group.key}`).toEqual([group.amount, group.recordCount]);
      }
    }
  });
});

describe('figures', () => {
  test('margin is sales after discount and before tax, minus cost', async () => {
    const {adminClient} = await createOrderFixture();

    expect((await getReport(adminClient, 'margin')).total).toMatchObject({amount: 300, baseAmount: 900, rate: 1 / 3});
  });

  test('margin leaves out lines without a cost', async () => {
    const {adminClient} = await createOrderFixture({productFields: {cost: null}});

    expect((await getReport(adminClient, 'margin')).groups).toEqual([]);
  });

  test.each([
    [true, 150],
    [false, -150],
  ])('margin after returning half with restock=%s is %d', async (restock, expectedMargin) => {
    const {adminClient, order} = await createOrderFixture({onHand: 200});
    await adminClient.create(`/orders/${order.id}/deliver`);

    await adminClient.create(`/orders/${order.id}/returns`, {lines: [{lineId: order.lines[0].id, qty: 100}], restock});

    expect((await getReport(adminClient, 'margin')).total.amount).toBe(expectedMargin);
  });

  test('tax excludes returned goods', async () => {
    const {adminClient, order} = await createOrderFixture({onHand: 200});
    await adminClient.create(`/orders/${order.id}/deliver`);

    await adminClient.create(`/orders/${order.id}/returns`, {lines: [{lineId: order.lines[0].id, qty: 100}]});

    expect((await getReport(adminClient, 'tax')).groups).toMatchObject([{label: '8%', amount: 36, baseAmount: 450}]);
  });

  test('win rate groups quotes by the source of their lead', async () => {
    const {salesClient, customer, locationId, documentInput} = await createSaleFixture();
    await salesClient.create('/leads', {customerId: customer.id, locationId, source: 'Referral'});
    await salesClient.create('/quotes', documentInput);
    const quote = await salesClient.create('/quotes', documentInput);

    await salesClient.create(`/quotes/${quote.id}/convert`);

    expect((await getReport(salesClient, 'winRate')).groups).toMatchObject([
      {label: 'Referral', rate: 0.5, amount: 972},
    ]);
  });

  test.each([
    ['2027-02-20T23:00:00Z', [972, 0, 0, 0, 0]],
    ['2027-03-22T15:00:00Z', [0, 972, 0, 0, 0]],
    ['2027-03-23T15:00:00Z', [0, 0, 972, 0, 0]],
    ['2027-06-01T15:00:00Z', [0, 0, 0, 0, 972]],
  ])('receivables at %s are %j by age', async (time, expectedAmounts) => {
    const {adminClient, server} = await createOrderFixture();

    server.setTime(time);

    expect((await getReport(adminClient, 'receivables')).groups.map(group => group.amount)).toEqual(expectedAmounts);
  });

  test.each([
    ['2027-03-22T15:00:00Z', ':age0'],
    ['2027-03-23T15:00:00Z', ':age1'],
  ])('an order on 30-day terms at %s is in group %s', async (time, group) => {
    const {adminClient, server, documentInput} = await createSaleFixture();
    await adminClient.patch('/business', {paymentTermsDays: 30});
    await adminClient.create('/orders', documentInput);

    server.setTime(time);

    expect((await getReport(adminClient, 'receivables/records', `group=${group}`)).items).toMatchObject([
      {dueDate: '2027-03-22', amount: 972},
    ]);
  });

  test('stock value is on hand at cost and at retail', async () => {
    const {adminClient} = await createSaleFixture({onHand: 23.77});

    expect((await getReport(adminClient, 'stockValue')).total).toMatchObject({amount: 71.31, baseAmount: 118.85});
  });
});

describe('scope', () => {
  test("puts an order on Sunday night in that week of its location's time zone", async () => {
    const {adminClient, server, documentInput} = await createSaleFixture();
    server.setTime('2027-02-22T04:59:00Z');
    await adminClient.create('/orders', documentInput);

    const {groups} = await getReport(adminClient, 'salesByWeek', 'from=2027-02-21&to=2027-02-28');

    expect(groups).toMatchObject([
      {key: '2027-02-15', amount: 972},
      {key: '2027-02-22', amount: 0},
    ]);
  });

  test.each(['to=2027-02-19', 'from=2027-02-21'])('leaves out an order outside %s', async query => {
    const {adminClient} = await createOrderFixture();

    expect((await getReport(adminClient, 'salesByWeek', query)).total.amount).toBe(0);
  });

  test('filters by location', async () => {
    const {adminClient, addLocation} = await createOrderFixture();
    const warehouse = await addLocation();

    expect((await getReport(adminClient, 'salesByWeek', `locationId=${warehouse.id}`)).total.amount).toBe(0);
  });

  test('shows a sales user only their own orders', async () => {
    const {adminClient, salesClient, documentInput} = await createOrderFixture();
    await adminClient.create('/orders', documentInput);

    expect((await getReport(salesClient, 'salesByWeek')).total.amount).toBe(972);
  });

  test.each(['margin', 'margin/records', 'margin/export', 'stockValue'])('refuses %s to a sales user', async path => {
    const {salesClient} = await createSaleFixture();

    expect((await getReport(salesClient, path)).status).toBe(403);
  });

  test('refuses the export of margin records to a sales user', async () => {
    const {salesClient} = await createSaleFixture();

    expect((await getReport(salesClient, 'margin/export', 'rows=records')).status).toBe(403);
  });

  test("answers 404 for another business's location", async () => {
    const {server, locationId} = await createOrderFixture();
    const {adminClient} = await createBusinessFixture(server);

    expect((await getReport(adminClient, 'salesByWeek', `locationId=${locationId}`)).status).toBe(404);
  });

  test('rejects a period that ends before it starts', async () => {
    const {adminClient} = await createBusinessFixture();

    expect((await getReport(adminClient, 'tax', 'from=2027-02-02&to=2027-02-01')).status).toBe(422);
  });
});

describe('long reads', () => {
  test('continues a record list after its cursor when a newer order arrives', async () => {
    const {adminClient, server, documentInput} = await createOrderFixture();
    await adminClient.create('/orders', documentInput);
    const {nextCursor} = await getReport(adminClient, 'salesByWeek/records', 'limit=1');
    server.setTime('2027-02-21T15:00:00Z');
    await adminClient.create('/orders', documentInput);

    const page = await getReport(
      adminClient,
      'salesByWeek/records',
      `limit=1&cursor=${encodeURIComponent(nextCursor)}`,
    );

    expect(page).toMatchObject({items: [{number: 'SO-1002'}], nextCursor: null});
  });

  test('counts every order when more than a page share one time', async () => {
    const {adminClient, server} = await createOrderFixture();
    server.database.run(
      `WITH RECURSIVE copies (copy) AS (SELECT 1 UNION ALL SELECT copy + 1 FROM copies WHERE copy < ?)
       INSERT INTO orders (id, business_id, location_id, customer_id, salesperson_id, number, content_id, fulfillment, created_at)
       SELECT id || copy, business_id, location_id, customer_id, salesperson_id, number || copy, content_id, fulfillment, created_at
       FROM orders, copies`,
      [2 * PAGE_SIZE],
    );

    expect((await getReport(adminClient, 'salesByWeek')).total.amount).toBe(972 * (2 * PAGE_SIZE + 1));
  });

  test('runs other work between two pages', async () => {
    const runOtherWork = vi.fn();
    const pages = iteratePages(() => Array(PAGE_SIZE).fill({}));
    await pages.next();

    setImmediate(runOtherWork);
    await pages.next();

    expect(runOtherWork).toHaveBeenCalled();
  });
});
