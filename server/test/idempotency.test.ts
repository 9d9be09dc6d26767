import {expect, test} from 'vitest';
import {createSaleFixture} from './support/business.ts';

const HEADERS = {'idempotency-key': 'key-1'};

test('creates one order for a repeated request', async () => {
  const {salesClient, documentInput} = await createSaleFixture();

  const first = await salesClient.post('/orders', documentInput, HEADERS);
  const repeat = await salesClient.post('/orders', documentInput, HEADERS);

  expect(repeat.body).toEqual(first.body);
  expect((await salesClient.get('/orders')).body.items).toHaveLength(1);
});

test('posts one movement for ten simultaneous copies of a request', async () => {
  const {adminClient, product, locationId, getStock} = await createSaleFixture();
  const movement = {productId: product.id, locationId, delta: 30, note: 'Found'};

  await Promise.all(Array.from({length: 10}, () => adminClient.post('/stock/movements', movement, HEADERS)));

  expect((await getStock(product.id)).onHand).toBe(30);
});

test('answers a repeated update with the current record and does not apply it again', async () => {
  const {salesClient, customer} = await createSaleFixture();
  await salesClient.patch(`/customers/${customer.id}`, {notes: 'First'}, HEADERS);
  await salesClient.patch(`/customers/${customer.id}`, {notes: 'Second'});

  const repeat = await salesClient.patch(`/customers/${customer.id}`, {notes: 'First'}, HEADERS);

  expect(repeat.body.notes).toBe('Second');
});

test('rejects a key that was used with another body', async () => {
  const {salesClient} = await createSaleFixture();
  await salesClient.post('/customers', {name: 'Joon Park'}, HEADERS);

  const response = await salesClient.post('/customers', {name: 'Ines Carvalho'}, HEADERS);

  expect(response.body).toMatchObject({status: 422, code: 'idempotency_key_reused'});
});

test('accepts a corrected request with the key of a rejected one', async () => {
  const {salesClient, documentInput} = await createSaleFixture();
  const rejected = await salesClient.post('/orders', {...documentInput, discountAmount: 5}, HEADERS);

  const corrected = await salesClient.post('/orders', documentInput, HEADERS);

  expect([rejected.status, corrected.status]).toEqual([422, 201]);
});

test('keeps the keys of two users apart', async () => {
  const {salesClient, adminClient} = await createSaleFixture();

  const first = await salesClient.post('/customers', {name: 'Joon Park'}, HEADERS);
  const second = await adminClient.post('/customers', {name: 'Joon Park'}, HEADERS);

  expect(second.body.id).not.toBe(first.body.id);
});

test('recognizes a key after a year', async () => {
  const {server, salesClient} = await createSaleFixture();
  const first = await salesClient.post('/customers', {name: 'Joon Park'}, HEADERS);
  server.setTime('2028-02-20T15:00:00Z');

  expect((await salesClient.post('/customers', {name: 'Joon Park'}, HEADERS)).body.id).toBe(first.body.id);
});
