import {expect, test} from 'vitest';
import {createBusinessFixture, createSaleFixture} from './support/business.ts';

/** A customer whose phone number the Admin has changed to 555-0001. */
async function createEditedCustomerFixture() {
  const fixture = await createSaleFixture();
  const path = `/customers/${fixture.customer.id}`;
  const base = {phone: fixture.customer.phone};
  await fixture.adminClient.patch(path, {phone: '555-0001', base});
  return {...fixture, path, base};
}

test('merges edits of different fields', async () => {
  const {salesClient, path} = await createEditedCustomerFixture();

  const response = await salesClient.patch(path, {notes: 'Two dogs', base: {notes: ''}});

  expect(response.body).toMatchObject({phone: '555-0001', notes: 'Two dogs'});
});

test('reports the current value and its editor when the same field was changed twice', async () => {
  const {adminClient, salesClient, path, base} = await createEditedCustomerFixture();

  const response = await salesClient.patch(path, {phone: '555-0002', base});

  expect(response.body).toMatchObject({
    status: 409,
    code: 'edit_conflict',
    conflicts: [{field: 'phone', value: '555-0001', editorId: adminClient.user.id}],
  });
});

test('applies no field of an update that has a conflict', async () => {
  const {salesClient, path, base} = await createEditedCustomerFixture();

  await salesClient.patch(path, {phone: '555-0002', notes: 'Two dogs', base: {...base, notes: ''}});

  expect((await salesClient.get(path)).body.notes).toBe('');
});

test('accepts two edits that set the same value', async () => {
  const {salesClient, path, base} = await createEditedCustomerFixture();

  expect((await salesClient.patch(path, {phone: '555-0001', base})).status).toBe(200);
});

test.each([{name: ' '}, {name: 'Joon Park', email: 'joon@'}])('rejects the customer %j', async input => {
  const {adminClient} = await createBusinessFixture();

  expect((await adminClient.post('/customers', input)).status).toBe(422);
});

test('logs a call with its author and the time at which it was entered offline', async () => {
  const {salesClient, customer} = await createSaleFixture();
  const path = `/customers/${customer.id}/comm-entries`;
  const occurredAt = '2027-02-19T10:00:00.000Z';

  await salesClient.create(path, {channel: 'call', summary: 'Asked about oak', occurredAt});

  expect((await salesClient.get(path)).body.items).toMatchObject([
    {channel: 'call', summary: 'Asked about oak', at: occurredAt, by: salesClient.user.id},
  ]);
});

test('clamps the time of a note from a device whose clock is ahead', async () => {
  const {salesClient, customer} = await createSaleFixture();
  const note = {summary: 'Two dogs', occurredAt: '2031-01-01T00:00:00.000Z'};

  expect((await salesClient.create(`/customers/${customer.id}/comm-entries`, note)).at).toBe(
    '2027-02-20T15:00:00.000Z',
  );
});

test("answers 404 to a note for another business's customer", async () => {
  const {server, customer} = await createSaleFixture();
  const {adminClient} = await createBusinessFixture(server);

  expect((await adminClient.post(`/customers/${customer.id}/comm-entries`, {summary: 'Note'})).status).toBe(404);
});
