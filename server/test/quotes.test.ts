import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {getConvertedOrderId} from '../src/domain/quotes.ts';
import {getShortReference} from '../src/domain/reference.ts';
import {createBusinessFixture, createSaleFixture} from './support/business.ts';
import {createQuoteFixture, SIGNATURE} from './support/quotes.ts';

const LAST_VALID_TIME = '2027-03-23T03:59:59Z';
const FIRST_EXPIRED_TIME = '2027-03-23T04:00:00Z';

describe('saving', () => {
  test('totals $972 for $1,000 with 10% discount and 8% tax', async () => {
    const {quote} = await createQuoteFixture();

    expect(quote).toMatchObject({
      number: 'Q-1001',
      status: 'draft',
      subtotal: 1000,
      discount: 100,
      tax: 72,
      total: 972,
    });
  });

  test('gives 20 distinct numbers to two tablets that each sync 10 quotes', async () => {
    const {salesClient, adminClient, documentInput} = await createSaleFixture();
    const clients = [salesClient, adminClient].flatMap(client => Array(10).fill(client));

    const quotes = await Promise.all(
      clients.map(client => client.create('/quotes', {...documentInput, id: randomUUID()})),
    );

    expect(new Set(quotes.map(quote => quote.number)).size).toBe(20);
  });

  test('omits line costs for a sales user', async () => {
    const {quote} = await createQuoteFixture();

    expect(quote.lines[0]).not.toHaveProperty('cost');
  });

  test('answers 404 to another business', async () => {
    const {server, quotePath} = await createQuoteFixture();
    const {adminClient} = await createBusinessFixture(server);

    const response = await adminClient.post(`${quotePath}/accept`, {signature: SIGNATURE});

    expect(response.status).toBe(404);
  });

  test.each([
    ['customer', () => 'okafor'],
    ['number', () => 'q-1001'],
    ['reference', quote => getShortReference(quote.id).toLowerCase()],
  ])('finds a quote by %s', async (_field, getSearch) => {
    const {salesClient, quote, documentInput, addCustomer} = await createQuoteFixture();
    const otherCustomer = await addCustomer({name: 'Joon Park'});
    await salesClient.create('/quotes', {...documentInput, customerId: otherCustomer.id});

    const response = await salesClient.get(`/quotes?search=${getSearch(quote)}`);

    expect(response.body.items.map(item => item.id)).toEqual([quote.id]);
  });
});

describe('expiry', () => {
  test('converts in the last second of the last day in New York', async () => {
    const {server, salesClient, quotePath} = await createQuoteFixture();
    server.setTime(LAST_VALID_TIME);

    const response = await salesClient.post(`${quotePath}/convert`);

    expect(response.body.number).toBe('SO-1001');
  });

  test.each([
    ['convert', () => ({})],
    ['accept', () => ({signature: SIGNATURE})],
    ['send', () => ({channel: 'email'})],
    ['revisions', fixture => fixture.revisionInput],
  ])('refuses %s after the last day', async (action, getBody) => {
    const fixture = await createQuoteFixture();
    fixture.server.setTime(FIRST_EXPIRED_TIME);

    const response = await fixture.salesClient.post(`${fixture.quotePath}/${action}`, getBody(fixture));

    expect(response.body.code).toBe('quote_expired');
  });

  test('honors a conversion made offline before expiry', async () => {
    const {server, salesClient, quotePath} = await createQuoteFixture();
    server.setTime('2027-03-30T12:00:00Z');

    const response = await salesClient.post(`${quotePath}/convert`, {occurredAt: LAST_VALID_TIME});

    expect(response.body.total).toBe(972);
  });

  test('starts a new validity period from a signature given offline on the last day', async () => {
    const {server, salesClient, quotePath} = await createQuoteFixture();
    server.setTime('2027-03-30T12:00:00Z');

    const quote = await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE, occurredAt: LAST_VALID_TIME});

    expect(quote).toMatchObject({status: 'accepted', expiresAt: '2027-04-22T03:59:59.999Z'});
  });

  test('duplicates an expired quote as a draft at current prices', async () => {
    const {server, salesClient, adminClient, product, quotePath} = await createQuoteFixture();
    server.setTime(FIRST_EXPIRED_TIME);
    await adminClient.patch(`/products/${product.id}`, {price: 10});

    const duplicate = await salesClient.create(`${quotePath}/duplicate`);

    expect(duplicate).toMatchObject({number: 'Q-1002', status: 'draft', total: 1944});
  });
});

describe('revisions', () => {
  test('keeps the earlier revision after an edit', async () => {
    const {salesClient, quotePath, revisionInput} = await createQuoteFixture();
    await salesClient.create(`${quotePath}/revisions`, revisionInput);

    const response = await salesClient.get(`${quotePath}/revisions/1`);

    expect(response.body).toMatchObject({revision: 1, total: 972, revisions: [{total: 972}, {total: 1300}]});
  });

  test('orders revision 1 when it was signed offline while the office saved revision 2', async () => {
    const {salesClient, adminClient, quote, quotePath, revisionInput} = await createQuoteFixture();
    await adminClient.create(`${quotePath}/revisions`, revisionInput);

    await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE, revisionId: quote.revisionId});
    const order = await salesClient.create(`${quotePath}/convert`, {revisionId: quote.revisionId});

    expect(order.total).toBe(972);
  });

  test('marks a revision later than the signed one as superseded', async () => {
    const {salesClient, adminClient, quotePath, revisionInput} = await createQuoteFixture();
    await adminClient.create(`${quotePath}/revisions`, revisionInput);

    const quote = await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE, revision: 1});

    expect(quote.revisions.map(revision => revision.isSuperseded)).toEqual([false, true]);
  });

  test('signs the revision made offline although the office took its number', async () => {
    const {salesClient, adminClient, quotePath, revisionInput} = await createQuoteFixture();
    const revisionId = randomUUID();
    await adminClient.create(`${quotePath}/revisions`, revisionInput);
    await salesClient.create(`${quotePath}/revisions`, {...revisionInput, discountAmount: 300, revisionId});

    const quote = await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE, revisionId});

    expect(quote).toMatchObject({revision: 3, total: 1000});
  });

  test('refuses to edit an accepted quote', async () => {
    const {salesClient, quotePath, revisionInput} = await createQuoteFixture();
    await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE});

    const response = await salesClient.post(`${quotePath}/revisions`, revisionInput);

    expect(response.body.code).toBe('quote_locked');
  });

  test('keeps a confirmed signature on a superseded revision without accepting that revision', async () => {
    const {salesClient, quotePath, revisionInput} = await createQuoteFixture();
    await salesClient.create(`${quotePath}/revisions`, revisionInput);
    await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE});
    const signature = {...SIGNATURE, signerName: 'Ben Okafor'};

    const quote = await salesClient.create(`${quotePath}/accept`, {revision: 1, signature, allowSuperseded: true});

    expect(quote).toMatchObject({revision: 2, acceptance: {signature: SIGNATURE}});
    expect((await salesClient.get(`${quotePath}/revisions/1`)).body.acceptance.signature).toEqual(signature);
  });

  test('refuses to order a revision other than the signed one', async () => {
    const {salesClient, quotePath, revisionInput} = await createQuoteFixture();
    await salesClient.create(`${quotePath}/revisions`, revisionInput);
    await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE});

    const response = await salesClient.post(`${quotePath}/convert`, {revision: 1});

    expect(response.body.code).toBe('quote_revision_conflict');
  });
});

describe('conversion', () => {
  test('yields one order when two tablets convert', async () => {
    const {salesClient, adminClient, quotePath} = await createQuoteFixture();
    const firstOrder = await salesClient.create(`${quotePath}/convert`);

    const secondOrder = await adminClient.create(`${quotePath}/convert`);

    expect(secondOrder).toMatchObject({id: firstOrder.id, number: 'SO-1001'});
  });

  test('keeps the cash that the second converting tablet records', async () => {
    const {salesClient, adminClient, quote, quotePath} = await createQuoteFixture();
    await salesClient.create(`${quotePath}/convert`);
    await adminClient.create(`${quotePath}/convert`);

    await adminClient.create(`/orders/${getConvertedOrderId(quote.id)}/payments`, {method: 'cash', amount: 200});

    expect((await salesClient.get('/orders')).body.items).toMatchObject([{paid: 200}]);
  });

  test('keeps the line ids', async () => {
    const {salesClient, quote, quotePath} = await createQuoteFixture();

    const order = await salesClient.create(`${quotePath}/convert`);

    expect(order.lines[0].id).toBe(quote.lines[0].id);
  });

  test('keeps a signature that syncs after another tablet converted', async () => {
    const {salesClient, adminClient, quotePath} = await createQuoteFixture();
    await adminClient.create(`${quotePath}/convert`);

    const quote = await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE});

    expect(quote).toMatchObject({status: 'converted', acceptance: {signature: SIGNATURE}});
  });

  test('refuses a declined quote', async () => {
    const {salesClient, quotePath} = await createQuoteFixture();
    await salesClient.create(`${quotePath}/decline`, {reason: 'Over budget'});

    const response = await salesClient.post(`${quotePath}/convert`);

    expect(response.body.code).toBe('quote_declined');
  });
});
