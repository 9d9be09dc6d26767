import {describe, expect, test} from 'vitest';
import {createBusinessFixture} from './support/business.ts';
import {API_KEY, createConnectionFixture} from './support/connections.ts';

const ERROR_CODES_BY_FAULT = [
  ['timeout', 'timeout'],
  ['serverError', 'server_error'],
  ['rateLimit', 'rate_limited'],
  ['malformedResponse', 'malformed_response'],
];

describe('credentials', () => {
  test('returns the webhook secret only when it is issued', async () => {
    const {adminClient} = await createBusinessFixture();
    const {body: saved} = await adminClient.put('/integrations/payment', {});

    const list = await adminClient.get('/integrations');

    expect(saved.webhookSecret).toMatch(/^whsec_/);
    expect(list.text).not.toContain(saved.webhookSecret);
  });

  test('issues no webhook secret with keepSecret', async () => {
    const {adminClient} = await createBusinessFixture();
    await adminClient.put('/integrations/payment', {});

    const response = await adminClient.put('/integrations/payment', {keepSecret: true});

    expect(response.body).not.toHaveProperty('webhookSecret');
  });

  test('stores an API key encrypted', async () => {
    const {connect, server} = await createConnectionFixture('pos');

    await connect();

    expect(server.database.connection.serialize().includes(API_KEY)).toBe(false);
  });

  test('requires the API key again for another origin', async () => {
    const {connect, adminClient, url} = await createConnectionFixture('pos');
    await connect();

    const response = await adminClient.put('/integrations/pos', {url: url.replace('http:', 'https:')});

    expect(response.body.code).toBe('api_key_required');
  });

  test('reports a wrong API key when tested', async () => {
    const {adminClient, url} = await createConnectionFixture('pos');
    await adminClient.put('/integrations/pos', {url, apiKey: 'wrong'});

    const integration = await adminClient.create('/integrations/pos/test');

    expect(integration).toMatchObject({status: 'error', lastErrorCode: 'unauthorized'});
  });

  test('hides a connection from another business', async () => {
    const {connect, server} = await createConnectionFixture('pos');
    await connect();
    const {adminClient} = await createBusinessFixture(server);

    const {body} = await adminClient.get('/integrations');

    expect(body.items[1]).toMatchObject({kind: 'pos', status: 'off', url: null, syncedCount: 0});
  });
});

describe.each([
  ['pos', 'products', 'product'],
  ['accounting', 'customers', 'customer'],
])('the %s connection', (kind, resource, recordName) => {
  test('records the time of a successful sync', async () => {
    const {connect, getIntegration} = await createConnectionFixture(kind);

    await connect();

    expect(await getIntegration()).toMatchObject({
      status: 'connected',
      lastSyncAt: '2027-02-20T15:00:00.000Z',
      syncedCount: 2,
    });
  });

  test.each(ERROR_CODES_BY_FAULT)('shows the fault %s as its last error', async (fault, lastErrorCode) => {
    const {connect, getIntegration} = await createConnectionFixture(kind);

    await connect(fault);

    expect(await getIntegration()).toMatchObject({status: 'error', lastErrorCode});
  });

  test.each(ERROR_CODES_BY_FAULT)('catches up by itself after the fault %s', async fault => {
    const {connect, setFault, server, system, getIntegration} = await createConnectionFixture(kind);
    await connect(fault);

    setFault(null);
    server.setTime('2027-02-20T15:02:00Z');
    await server.runDueJobs();

    expect(system.listItems(resource)).toHaveLength(1);
    expect(await getIntegration()).toMatchObject({status: 'connected', pendingCount: 0, syncedCount: 2});
  });

  test('waits for the Retry-After of a 429', async () => {
    const {connect, setFault, server, system} = await createConnectionFixture(kind);
    await connect('rateLimit');

    setFault(null);
    server.setTime('2027-02-20T15:01:59Z');
    await server.runDueJobs();

    expect(system.receivedIds).toEqual([]);
  });

  test('repeats a record under the same id when the response is lost', async () => {
    const {connect, syncNow, system, [recordName]: record} = await createConnectionFixture(kind);
    system.dropsNextBatchResponse = true;
    await connect();

    await syncNow();

    expect(system.receivedIds.slice(0, 2)).toEqual([record.id, record.id]);
    expect(system.listItems(resource)).toHaveLength(1);
  });

  test('does not resend unchanged records', async () => {
    const {connect, syncNow, system} = await createConnectionFixture(kind);
    await connect();

    await syncNow();

    expect(system.receivedIds).toHaveLength(2);
  });

  test('logs a refused record with its cause', async () => {
    const {connect, system, listLog, [recordName]: record} = await createConnectionFixture(kind);
    system.errorsById.set(record.id, 'Name is taken');

    await connect();

    expect(await listLog('failed')).toContainEqual(expect.objectContaining({resource, error: 'Name is taken'}));
  });

  test('sends refused records again on retry', async () => {
    const {
      connect,
      system,
      adminClient,
      server,
      getIntegration,
      [recordName]: record,
    } = await createConnectionFixture(kind);
    system.errorsById.set(record.id, 'Name is taken');
    await connect();
    system.errorsById.clear();

    await adminClient.create(`/integrations/${kind}/retry`);
    await server.runDueJobs();

    expect(await getIntegration()).toMatchObject({failedCount: 0, syncedCount: 2});
  });

  test('sends nothing after a disconnect', async () => {
    const {connect, system, adminClient, server, addProduct, addCustomer} = await createConnectionFixture(kind);
    await connect();
    await adminClient.delete(`/integrations/${kind}`);

    await Promise.all([addProduct(), addCustomer()]);
    server.setTime('2027-02-20T16:00:00Z');
    await server.runDueJobs();

    expect(system.receivedIds).toHaveLength(2);
  });
});

describe('POS records', () => {
  async function createCounterSaleFixture() {
    const fixture = await createConnectionFixture('pos');
    const lines = [{productId: fixture.product.id, qty: 20, amount: 100, tax: 8}];
    return {...fixture, sale: {id: 'R-1', locationId: fixture.locationId, soldAt: '2027-02-20T15:00:00Z', lines}};
  }

  test('stores the externalId of a product', async () => {
    const {connect, system, adminClient, product} = await createConnectionFixture('pos');

    await connect();

    expect((await adminClient.get(`/products/${product.id}`)).body.externalId).toBe(
      system.listItems('products')[0].externalId,
    );
  });

  test('keeps the externalId that a product already has', async () => {
    const {connect, adminClient, addProduct} = await createConnectionFixture('pos');
    const product = await addProduct({externalId: 'legacy-7'});

    await connect();

    expect((await adminClient.get(`/products/${product.id}`)).body.externalId).toBe('legacy-7');
  });

  test('sends a price change within a minute', async () => {
    const {connect, system, adminClient, product, server} = await createConnectionFixture('pos');
    await connect();

    await adminClient.patch(`/products/${product.id}`, {price: 6.25});
    server.setTime('2027-02-20T15:01:00Z');
    await server.runDueJobs();

    expect(system.listItems('products')).toMatchObject([{price: 6.25}]);
  });

  test('posts a counter sale as a sale movement', async () => {
    const {connect, system, sale, adminClient, product} = await createCounterSaleFixture();
    system.sales.push(sale);

    await connect();

    const {body} = await adminClient.get(`/stock/movements?productId=${product.id}`);
    expect(body.items[0]).toMatchObject({reason: 'sale', delta: -20});
  });

  test('posts a repeated counter sale once', async () => {
    const {connect, syncNow, system, sale} = await createCounterSaleFixture();
    system.sales.push(sale);
    await connect();

    system.sales.push({...sale, repeated: true});
    await syncNow();

    expect(system.listItems('stock')).toMatchObject([{onHand: 480}]);
  });

  test('does not post a counter sale again after a reconnection', async () => {
    const {connect, system, sale, adminClient, getStock, product} = await createCounterSaleFixture();
    system.sales.push(sale);
    await connect();

    await adminClient.delete('/integrations/pos');
    await connect();

    expect((await getStock(product.id)).onHand).toBe(480);
  });

  test('posts counter sales from several pages', async () => {
    const {connect, system, sale, getStock, product} = await createCounterSaleFixture();
    const lines = [{productId: product.id, qty: 1, amount: 5, tax: 0.4}];
    system.sales.push(...Array.from({length: 150}, (_, index) => ({...sale, id: `R-${index}`, lines})));

    await connect();

    expect((await getStock(product.id)).onHand).toBe(350);
  });

  test("posts no line of a sale that names another business's product", async () => {
    const {connect, system, sale, server, getStock, product, listLog} = await createCounterSaleFixture();
    const foreignProduct = await (await createBusinessFixture(server)).addProduct();
    system.sales.push({...sale, lines: [...sale.lines, {productId: foreignProduct.id, qty: 1}]});

    await connect();

    expect((await getStock(product.id)).onHand).toBe(500);
    expect(await listLog('failed')).toMatchObject([{resource: 'sales', label: 'R-1'}]);
  });
});
